import { act, fireEvent, screen } from '@testing-library/react-native';
import { createAnsweringServices, MILL } from '../../../tests/support/answers';
import { createFakeCameraView } from '../../../tests/support/fakeViews';
import { renderWalk } from '../../../tests/support/renderGuide';
import { failCalls } from '../../../tests/support/stores';

async function renderCamera(services = createAnsweringServices()) {
  const app = await renderWalk({
    ...services,
    CameraView: createFakeCameraView({ photoBase64: 'photo' }),
  });
  await app.pressButton('Camera');
  return app;
}

test.each([
  [0.79, 'Likely'],
  [0.8, 'Very likely'],
])('labels confidence %d as "%s"', async (confidence, expectedLabel) => {
  const app = await renderCamera();
  app.services.api.handlers.identifyPhoto = () => ({
    confidence,
    match: { place: MILL, episode: null },
  });

  await app.pressButton('Take a photo');

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});

test('narrates the nearby place that the user picks', async () => {
  const app = await renderCamera();
  app.services.api.handlers.identifyPhoto = () => ({
    confidence: 0,
    match: null,
  });
  await app.pressButton('Take a photo');

  await app.pressButton(/Gate/);

  expect(app.services.audioPlayer.activeRequest?.title).toBe('Gate');
});

test('offers no retry for a refused photo', async () => {
  const app = await renderCamera();
  failCalls(app, 'identifyPhoto', 'photoTooLarge');

  await app.pressButton('Take a photo');

  expect(screen.getByText(/too large/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

test('stops the camera while a photo is shown', async () => {
  const app = await renderCamera();

  await app.pressButton('Take a photo');

  expect(screen.queryByTestId('active-camera')).toBeNull();
});

test('stops the camera in the background', async () => {
  const app = await renderCamera();

  await act(async () => app.services.appLifecycle.setForeground(false));

  expect(screen.queryByTestId('active-camera')).toBeNull();
});

test('starts the camera once the explained permission is granted', async () => {
  const services = createAnsweringServices();
  services.permissions.statuses.camera = 'requestable';
  const app = await renderCamera(services);

  await app.pressButton('Continue');

  expect(screen.getByTestId('active-camera')).toBeOnTheScreen();
});

test('Continue is the only button before the system prompt on iOS', async () => {
  const services = createAnsweringServices();
  services.permissions.statuses.camera = 'requestable';

  await renderCamera(services);

  expect(screen.getByRole('button')).toHaveAccessibleName('Continue');
});

test('links to the settings when the permission is denied', async () => {
  const services = createAnsweringServices();
  services.permissions.statuses.camera = 'blocked';
  const app = await renderCamera(services);

  await app.pressButton('Open settings');

  expect(services.permissions.openSettingsCount).toBe(1);
});

test('says when the camera does not start', async () => {
  await renderCamera();

  fireEvent(
    screen.getByTestId('active-camera'),
    'error',
    new Error('no device'),
  );

  expect(screen.getByText('The camera didn’t start')).toBeOnTheScreen();
});

test('needs a connection', async () => {
  const app = await renderCamera();

  await act(async () =>
    app.services.connectivity.setState({ isOnline: false }),
  );

  expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
});
