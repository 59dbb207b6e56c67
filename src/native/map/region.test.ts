import { convertToCamera, convertToRegion } from './region';

const SIZE = { width: 390, height: 780 };
const CAMERA = { center: { lat: 60, lon: 10.75 }, zoom: 15.5 };

test('converts a camera to a region and back', () => {
  const { center, zoom } = convertToCamera(convertToRegion(CAMERA, SIZE), SIZE);

  expect({ center, zoom }).toEqual({ ...CAMERA, zoom: expect.closeTo(15.5) });
});

test('spans equal degrees at 60° north on a view twice as high as wide', () => {
  const { latitudeDelta, longitudeDelta } = convertToRegion(CAMERA, SIZE);

  expect(latitudeDelta / longitudeDelta).toBeCloseTo(1);
});

test('reads the zoom of a region that crosses the antimeridian', () => {
  const region = convertToRegion(CAMERA, SIZE);

  const { zoom } = convertToCamera(
    { ...region, longitudeDelta: region.longitudeDelta - 360 },
    SIZE,
  );

  expect(zoom).toBeCloseTo(15.5);
});
