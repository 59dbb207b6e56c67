import { getDistanceM, moveCamera } from '@hereabouts/contracts';
import { createFlight, createFling, zoomCamera } from './cameraMotions';

const CAMERA = { center: { lat: 50, lon: 8 }, zoom: 16 };
const FOCUS = { x: 120, y: -200 };

test('keeps the position under the fingers in place while zooming', () => {
  const camera = zoomCamera(CAMERA, 1, FOCUS);

  expect(
    getDistanceM(
      moveCamera(camera, FOCUS).center,
      moveCamera(CAMERA, FOCUS).center,
    ),
  ).toBeCloseTo(0);
});

test('stops zooming at the highest tile zoom', () => {
  expect(zoomCamera(CAMERA, 5, FOCUS).zoom).toBe(18);
});

test('moves west after a fling to the right', () => {
  const { center } = createFling(CAMERA, { x: 800, y: 0 })(1);

  expect(center.lon).toBeLessThan(CAMERA.center.lon);
});

test('jumps to a distant camera instead of flying there', () => {
  const end = { center: { lat: 48, lon: 2 }, zoom: 16 };

  expect(createFlight(CAMERA, end)(0.1)).toBe(end);
});
