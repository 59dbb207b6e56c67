import { createFakeDevice } from '../../dev/fakes/createFakeDevice';
import { FakeApi, type FakeHandlers } from '../../dev/fakes/FakeApi';
import { FakeClock } from '../../dev/fakes/FakeClock';
import { RootStore } from '../../src/stores/RootStore';
import { DEFAULT_PREFERENCES } from '@hereabouts/contracts';

export const TEST_USER = {
  ...DEFAULT_PREFERENCES,
  id: 'user-1',
  email: 'anna@example.com',
  createdAt: '2027-01-01T00:00:00.000Z',
};

/** A phone with simulated time, a scripted API and instant downloads. */
export function createTestServices(handlers: FakeHandlers = {}) {
  const device = createFakeDevice(new FakeClock());
  device.fileStorage.fetchBlob = async (url) => new Blob([url]);
  return {
    ...device,
    api: new FakeApi(device.connectivity, {
      verifyLoginCode: () => ({ customToken: 'token', user: TEST_USER }),
      ...handlers,
    }),
    auth: {
      signIn: async () => undefined,
      signOut: async () => undefined,
      isSessionLost: async () => false,
    },
    CameraView: () => null,
    MapView: () => null,
  };
}

/** Launches the app's stores signed in. Call it again to simulate a restart. */
export async function launchStores(services = createTestServices()) {
  const rootStore = new RootStore(services);
  await rootStore.start();
  if (!rootStore.stores) {
    await rootStore.signIn(TEST_USER.email, '123456');
  }
  await services.clock.advanceTime(0);
  return { rootStore, services, stores: rootStore.stores! };
}
