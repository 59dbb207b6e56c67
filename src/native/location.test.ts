import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { location } from './location';

jest.mock('@react-native-community/geolocation', () => ({
  clearWatch: jest.fn(),
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(() => 1000),
}));

const NOW_MS = 1_800_000_000_000;
const COORDS = { latitude: 48.85, longitude: 2.35, accuracy: 8, speed: -1 };

jest.useFakeTimers({ now: NOW_MS });

function startWatch(platform, isBackground = false) {
  jest.replaceProperty(Platform, 'OS', platform);
  const watch = { isBackground, onFix: jest.fn(), onError: jest.fn() };
  const stopWatch = location.watchPosition(watch);
  const [emitFix, emitError, options] = Geolocation.watchPosition.mock.lastCall;
  const [configuration] = Geolocation.setRNConfiguration.mock.lastCall;
  return { ...watch, stopWatch, emitFix, emitError, options, configuration };
}

test('converts a fix', () => {
  const { emitFix, onFix } = startWatch('ios');

  emitFix({ coords: COORDS, timestamp: NOW_MS });

  expect(onFix).toHaveBeenCalledWith({
    lat: 48.85,
    lon: 2.35,
    accuracyM: 8,
    speedMps: -1,
    timestampMs: NOW_MS,
  });
});

test.each([
  ['cached an hour ago', { coords: COORDS, timestamp: NOW_MS - 3_600_000 }],
  [
    'marked invalid',
    { coords: { ...COORDS, accuracy: -1 }, timestamp: NOW_MS },
  ],
])('drops a fix that iOS %s', (_description, response) => {
  const { emitFix, onFix } = startWatch('ios');

  emitFix(response);

  expect(onFix).not.toHaveBeenCalled();
});

test('keeps fixes coming while the user stands still', () => {
  expect(startWatch('android').options.distanceFilter).toBe(0);
});

test('enables background updates on iOS for a background watch', () => {
  expect(startWatch('ios', true).configuration).toMatchObject({
    skipPermissionRequests: false,
    authorizationLevel: 'always',
  });
});

test('shows no permission prompt for a foreground watch', () => {
  expect(startWatch('ios').configuration.skipPermissionRequests).toBe(true);
});

test.each([
  [1, 'User denied access to location services.', 'denied'],
  [2, 'No location provider available.', 'servicesOff'],
  [2, 'Location not available (FusedLocationProvider).', 'unavailable'],
])('reports error %i "%s" as %s', (code, message, expectedError) => {
  const { emitError, onError } = startWatch('android');

  emitError({ code, message, PERMISSION_DENIED: 1 });

  expect(onError).toHaveBeenCalledWith(expectedError);
});

test('leaves no watcher after the watch is stopped', () => {
  startWatch('android').stopWatch();

  expect(Geolocation.clearWatch).toHaveBeenCalledWith(1000);
});
