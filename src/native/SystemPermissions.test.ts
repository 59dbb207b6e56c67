import { Platform } from 'react-native';
import {
  checkLocationAccuracy,
  checkMultiple,
  PERMISSIONS,
  requestMultiple,
} from 'react-native-permissions';
import { SystemPermissions } from './SystemPermissions';

jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);

const { ANDROID, IOS } = PERMISSIONS;

/** A permission that `statuses` omits is granted. */
function createPermissions(platform, statuses = {}) {
  jest.replaceProperty(Platform, 'OS', platform);
  checkMultiple.mockImplementation(async (names) =>
    Object.fromEntries(
      names.map((name) => [name, statuses[name] ?? 'granted']),
    ),
  );
  return new SystemPermissions();
}

async function createPermissionsWithBlockedCamera() {
  const permissions = createPermissions('android', {
    [ANDROID.CAMERA]: 'denied',
  });
  requestMultiple.mockResolvedValueOnce({ [ANDROID.CAMERA]: 'blocked' });
  await permissions.requestPermission('camera');
  return permissions;
}

test.each([
  ['granted', 'granted'],
  ['denied', 'requestable'],
  ['blocked', 'blocked'],
])('reports a %s location as %s', async (systemStatus, expectedStatus) => {
  const permissions = createPermissions('ios', {
    [IOS.LOCATION_WHEN_IN_USE]: systemStatus,
  });

  expect(await permissions.getStatus('location')).toBe(expectedStatus);
});

test('reports the coarse location alone on Android as approximate', async () => {
  const permissions = createPermissions('android', {
    [ANDROID.ACCESS_FINE_LOCATION]: 'denied',
  });

  expect(await permissions.getStatus('location')).toBe('approximate');
});

test('reports reduced accuracy on iOS as approximate', async () => {
  const permissions = createPermissions('ios');
  checkLocationAccuracy.mockResolvedValueOnce('reduced');

  expect(await permissions.getStatus('location')).toBe('approximate');
});

test('needs no background permission where Android has none', async () => {
  const permissions = createPermissions('android', {
    [ANDROID.ACCESS_BACKGROUND_LOCATION]: 'unavailable',
  });

  expect(await permissions.getStatus('backgroundLocation')).toBe('granted');
});

test('reports the microphone on iOS as blocked if speech recognition is', async () => {
  const permissions = createPermissions('ios', {
    [IOS.SPEECH_RECOGNITION]: 'blocked',
  });

  expect(await permissions.getStatus('microphone')).toBe('blocked');
});

test('remembers that Android blocked a request', async () => {
  const permissions = await createPermissionsWithBlockedCamera();

  expect(await permissions.getStatus('camera')).toBe('blocked');
});

test('allows another request after a visit to the settings', async () => {
  const permissions = await createPermissionsWithBlockedCamera();

  await permissions.openSettings();

  expect(await permissions.getStatus('camera')).toBe('requestable');
});
