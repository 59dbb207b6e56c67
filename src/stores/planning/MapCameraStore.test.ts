import {
  createInsets,
  getDistanceM,
  projectToViewport,
} from '@hereabouts/contracts';
import { launchGuide } from '../../../tests/support/guide';
import { buildPlaceAt, getPosition } from '../../../tests/support/positions';
import { AREA_ZOOM, MapCameraStore } from './MapCameraStore';

function startCamera(app, focusPositions = []) {
  const camera = new MapCameraStore(
    app,
    { width: 390, height: 844 },
    focusPositions,
    createInsets(40),
  );
  camera.start();
  return camera;
}

test('centres on the first position that arrives', async () => {
  const app = await launchGuide();
  const camera = startCamera(app);

  await app.standAt(0);

  expect(camera.requestedCamera.center).toEqual(getPosition(0));
});

test('shows the saved places while there is no position', async () => {
  const app = await launchGuide();
  const place = buildPlaceAt('Mill', 5000);
  await app.savedPlaces.savePlace(place);

  const camera = startCamera(app);

  expect(getDistanceM(camera.requestedCamera.center, place)).toBeLessThan(50);
});

test('follows a walking user', async () => {
  const app = await launchGuide();
  const camera = startCamera(app);

  await app.moveTo(300);

  expect(
    getDistanceM(camera.requestedCamera.center, getPosition(300)),
  ).toBeLessThan(100);
});

test('stops following after a pan', async () => {
  const app = await launchGuide();
  await app.standAt(0);
  const camera = startCamera(app);
  camera.setRestingCamera({ center: getPosition(-500), zoom: AREA_ZOOM });

  await app.moveTo(300);

  expect(camera.viewport.center).toEqual(getPosition(-500));
});

test('stays on a focused place when a position arrives', async () => {
  const app = await launchGuide();
  const camera = startCamera(app, [getPosition(5000)]);
  const { requestedCamera } = camera;

  await app.standAt(0);

  expect(camera.requestedCamera).toBe(requestedCamera);
});

describe('when the controls cover more of the map', () => {
  const insets = { ...createInsets(40), bottom: 500 };

  test('fits the focus again', async () => {
    const camera = startCamera(await launchGuide(), [getPosition(0)]);

    camera.fitCamera(insets);

    expect(projectToViewport(getPosition(0), camera.viewport).y).toBeLessThan(
      844 - insets.bottom,
    );
  });

  test.each([
    ['pan', { center: getPosition(500), zoom: AREA_ZOOM }],
    ['pinch', { center: getPosition(0), zoom: AREA_ZOOM + 1 }],
  ])('stays where a %s has left it', async (_gesture, restingCamera) => {
    const camera = startCamera(await launchGuide(), [getPosition(0)]);
    camera.setRestingCamera(restingCamera);

    camera.fitCamera(insets);

    expect(camera.restingCamera).toBe(restingCamera);
  });

  test('stays on an area that was shown after the focus', async () => {
    const camera = startCamera(await launchGuide(), [getPosition(0)]);
    camera.showArea(getPosition(500));

    camera.fitCamera(insets);

    expect(camera.viewport.center).toEqual(getPosition(500));
  });
});
