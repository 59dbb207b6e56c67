import { createTownServices, launchGuide } from '../../../tests/support/guide';
import type { PermissionStatus } from '../../services/permissions';

async function requestCamera(status: PermissionStatus) {
  const services = createTownServices();
  services.permissions.statuses.camera = status;
  const app = await launchGuide(services);
  const result = app.permissions.requestPermission('camera');
  await app.advanceSeconds(0);
  return { ...app, result };
}

test('explains a permission before the system prompt', async () => {
  const { permissions } = await requestCamera('requestable');

  expect(permissions).toMatchObject({
    pendingExplanation: { name: 'camera', needsSettings: false },
    statuses: { camera: 'requestable' },
  });
});

test.each([true, false])(
  'resolves with %s when that is the answer to the explanation',
  async (isAccepted) => {
    const { permissions, result } = await requestCamera('requestable');

    permissions.answerExplanation(isAccepted);

    expect(await result).toBe(isAccepted);
  },
);

test('needs no answer for a granted permission', async () => {
  const { result } = await requestCamera('granted');

  expect(await result).toBe(true);
});

test('opens the settings for a blocked permission', async () => {
  const { permissions, result, services } = await requestCamera('blocked');

  permissions.answerExplanation(true);
  await result;

  expect(services.permissions.openSettingsCount).toBe(1);
});

test('reads the statuses again in the foreground', async () => {
  const app = await launchGuide();
  app.services.permissions.statuses.microphone = 'blocked';

  app.services.appLifecycle.setForeground(true);
  await app.advanceSeconds(0);

  expect(app.permissions.statuses.microphone).toBe('blocked');
});

test('offers an optional permission only once', async () => {
  const services = createTownServices();
  services.permissions.statuses.notifications = 'requestable';
  const { advanceSeconds, permissions } = await launchGuide(services);
  permissions.offerPermission('notifications');
  await advanceSeconds(0);
  permissions.answerExplanation(false);
  await advanceSeconds(0);

  permissions.offerPermission('notifications');
  await advanceSeconds(0);

  expect(permissions.pendingExplanation).toBeUndefined();
});
