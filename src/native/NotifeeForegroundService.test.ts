import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import TrackPlayer from 'react-native-track-player';
import { NotifeeForegroundService } from './NotifeeForegroundService';

jest.mock('@notifee/react-native', () =>
  jest.requireActual('@notifee/react-native/jest-mock'),
);
jest.mock('react-native-track-player', () => ({
  __esModule: true,
  default: {
    abandonWakeLock: jest.fn(),
    acquireWakeLock: jest.fn(),
    setupPlayer: jest.fn(),
    updateOptions: jest.fn(),
  },
  AndroidAudioContentType: {},
  AppKilledPlaybackBehavior: {},
  Capability: {},
  IOSCategory: {},
  IOSCategoryMode: {},
  IOSCategoryOptions: {},
}));
jest.mock('./specs/NativeDevice', () => ({}));

const NOTIFICATION = {
  channelName: 'Walk',
  title: 'Arts & <Crafts>',
  body: 'Now playing',
  actions: [{ id: 'endWalk', label: 'End walk' }],
};

let service;

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  service = new NotifeeForegroundService();
});

function getTaskState() {
  const [[runTask]] = notifee.registerForegroundService.mock.calls;
  return Promise.race([
    runTask().then(() => 'finished'),
    new Promise((resolve) => setImmediate(resolve, 'pending')),
  ]);
}

test('removes the notification of an earlier launch', () => {
  expect(notifee.cancelDisplayedNotification).toHaveBeenCalledWith('walk');
});

test('keeps the service task pending during a walk', async () => {
  await service.startService(NOTIFICATION);

  expect(await getTaskState()).toBe('pending');
});

test('finishes the service task at the end of a walk', async () => {
  await service.startService(NOTIFICATION);

  await service.stopService();

  expect(await getTaskState()).toBe('finished');
});

test('takes the wake lock for a walk', async () => {
  await service.startService(NOTIFICATION);

  expect(TrackPlayer.acquireWakeLock).toHaveBeenCalledTimes(1);
});

test('releases the wake lock even if the service fails to stop', async () => {
  await service.startService(NOTIFICATION);
  notifee.stopForegroundService.mockRejectedValueOnce(new Error('stop failed'));

  await expect(service.stopService()).rejects.toThrow('stop failed');

  expect(TrackPlayer.abandonWakeLock).toHaveBeenCalledTimes(1);
});

test('shows a place name on Android as text, not as HTML', async () => {
  await service.startService(NOTIFICATION);

  const [[{ title }]] = notifee.displayNotification.mock.calls;
  expect(title).toBe('Arts &amp; &lt;Crafts>');
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])(
  'reports a pressed action from %s',
  async (methodName) => {
    const listener = jest.fn();
    service.onAction(listener);
    const [[emitEvent]] = notifee[methodName].mock.calls;

    await emitEvent({
      type: EventType.ACTION_PRESS,
      detail: { pressAction: { id: 'endWalk' } },
    });

    expect(listener).toHaveBeenCalledWith('endWalk');
  },
);

test('starts a walk on iOS without the notification if it is not allowed', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  notifee.getNotificationSettings.mockResolvedValueOnce({
    authorizationStatus: AuthorizationStatus.DENIED,
  });

  await service.startService(NOTIFICATION);

  expect(notifee.displayNotification).not.toHaveBeenCalled();
});
