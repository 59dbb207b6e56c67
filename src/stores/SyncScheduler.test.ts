import { MINUTE_MS } from '@hereabouts/contracts';
import { FakeBackend } from '../../tests/support/FakeBackend';
import {
  failCalls,
  setNetwork,
  waitUntilIdle,
} from '../../tests/support/stores';

let phone;

beforeEach(async () => {
  phone = await new FakeBackend().launchPhone();
});

/** Includes the sync at sign-in. */
function countSyncs() {
  return phone.services.api.listRequests('listWalks').length;
}

async function enterForeground() {
  phone.services.appLifecycle.setForeground(false);
  phone.services.appLifecycle.setForeground(true);
  await waitUntilIdle(phone);
}

async function reconnectNetwork() {
  await setNetwork(phone, { isOnline: false });
  await setNetwork(phone, { isOnline: true });
}

test('syncs on reconnect', async () => {
  await reconnectNetwork();

  expect(countSyncs()).toBe(2);
});

test('syncs on entering the foreground', async () => {
  await enterForeground();

  expect(countSyncs()).toBe(2);
});

test('does not sync on a reconnect in the background', async () => {
  phone.services.appLifecycle.setForeground(false);

  await reconnectNetwork();

  expect(countSyncs()).toBe(1);
});

describe('unlocking the phone during a walk', () => {
  beforeEach(() => phone.stores.walkLifecycle.startWalk());

  test('does not repeat a recent sync', async () => {
    await enterForeground();

    expect(countSyncs()).toBe(1);
  });

  test('syncs after 30 minutes', async () => {
    phone.services.clock.skipTime(30 * MINUTE_MS);

    await enterForeground();

    expect(countSyncs()).toBe(2);
  });

  test('repeats a recent sync that failed', async () => {
    failCalls(phone, 'listRoutes', 'timeout');
    await reconnectNetwork();

    await enterForeground();

    expect(countSyncs()).toBe(3);
  });
});
