import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createTownServices } from '../../tests/support/guide';
import { renderWalk } from '../../tests/support/renderGuide';
import type { PermissionStatus } from '../services/permissions';

afterEach(() => jest.restoreAllMocks());

function startWalk(backgroundLocation: PermissionStatus) {
  const services = createTownServices();
  services.permissions.statuses.backgroundLocation = backgroundLocation;
  return renderWalk(services);
}

test('explains a permission before the system prompt', async () => {
  const { permissions } = await startWalk('requestable');

  expect(screen.getByRole('heading')).toHaveTextContent(
    'Keep your phone in your pocket',
  );
  expect(permissions.statuses.backgroundLocation).toBe('requestable');
});

test('Continue shows the system prompt', async () => {
  const app = await startWalk('requestable');

  await app.pressButton('Continue');

  expect(app.permissions.statuses.backgroundLocation).toBe('granted');
});

test('Continue is the only button before the system prompt on iOS', async () => {
  await startWalk('requestable');

  expect(screen.getByRole('button')).toHaveAccessibleName('Continue');
});

test('dismissing the explanation shows the system prompt on iOS', async () => {
  const app = await startWalk('requestable');

  fireEvent(screen.getByRole('heading'), 'accessibilityEscape');
  await app.advanceSeconds(0);

  expect(app.permissions.statuses.backgroundLocation).toBe('granted');
});

test('Not now starts the walk without the permission on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const app = await startWalk('requestable');

  await app.pressButton('Not now');

  expect(app.pocketMode.needsScreenOn).toBe(true);
});

test('leads to the settings for a blocked permission', async () => {
  const app = await startWalk('blocked');
  await app.pressButton('Always allow location');

  await app.pressButton('Open settings');

  expect(app.services.permissions.openSettingsCount).toBe(1);
});
