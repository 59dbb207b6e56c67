import { close, flush } from '@sentry/react-native';
import { createTestServices, launchStores } from '../../tests/support/stores';
import { crashReporter, startCrashReporting } from './crashReporter';

// Without its native module, the real SDK sends events with `fetch`.
const fetchSpy = jest.spyOn(globalThis, 'fetch');

// `flush` and `close` poll with the SDK's own timers.
jest.useRealTimers();

afterAll(() => close());

test('the app opens when the report of a start-up error cannot reach Sentry', async () => {
  fetchSpy.mockRejectedValue(new TypeError('Network request failed'));
  startCrashReporting('http://key@127.0.0.1/1');
  const services = createTestServices();
  services.keyValueStorage.items.set('device/session/current', '{');

  const { rootStore } = await launchStores({ ...services, crashReporter });
  await flush();

  expect(JSON.stringify(fetchSpy.mock.calls)).toContain('invalid record');
  expect(rootStore.isReady).toBe(true);
});
