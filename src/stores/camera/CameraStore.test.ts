import { createAnsweringServices } from '../../../tests/support/answers';
import {
  launchWalk,
  listAudioTitles,
  NARRATION_SEC,
} from '../../../tests/support/guide';
import { delayReplies, failCalls } from '../../../tests/support/stores';
import { CameraStore } from './CameraStore';

const handle = { capturePhoto: async () => ({ base64: 'photo' }) };
let app;
let camera: CameraStore;

beforeEach(async () => {
  app = await launchWalk(createAnsweringServices());
  camera = new CameraStore(app);
  camera.start();
});

test('prepares the recognition once per opening', async () => {
  await app.moveTo(20);

  expect(app.services.api.listRequests('prepareCamera')).toHaveLength(1);
});

test('plays the result and then resumes the narration', async () => {
  await camera.takePhoto(handle);
  await app.advanceSeconds(NARRATION_SEC);

  expect(listAudioTitles(app.services)).toEqual(['Mill', 'Answer', 'Mill']);
});

test('sends the id of the walk, which owns the photo', async () => {
  await camera.takePhoto(handle);

  expect(app.services.api.listRequests('identifyPhoto')).toMatchObject([
    { walkId: app.walk.record.id },
  ]);
});

test('ignores the result of a cancelled photo', async () => {
  const releaseReplies = delayReplies(app, 'identifyPhoto');
  camera.takePhoto(handle);
  await app.advanceSeconds(0);

  camera.resetCamera();
  await releaseReplies();

  expect([camera.request.response, app.player.status]).toEqual([
    undefined,
    'playing',
  ]);
});

test('sends no photo when the screen closes during the capture', async () => {
  camera.takePhoto(handle);

  camera.stop();
  await app.advanceSeconds(0);

  expect(app.services.api.listRequests('identifyPhoto')).toEqual([]);
});

test('retries with the position at which the photo was taken', async () => {
  failCalls(app, 'identifyPhoto', 'timeout');
  await camera.takePhoto(handle);
  await app.moveTo(20);

  await camera.retryIdentification();

  const requests = app.services.api.listRequests('identifyPhoto');
  expect(requests).toEqual([requests[0], requests[0]]);
});

test('stays in the viewfinder after a failed capture', async () => {
  await camera.takePhoto({
    capturePhoto: () => Promise.reject(new Error('the session is not ready')),
  });

  expect([camera.captureStatus, camera.photoUri]).toEqual([
    'failed',
    undefined,
  ]);
});
