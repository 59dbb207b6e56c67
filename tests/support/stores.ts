import {
  ApiError,
  DEFAULT_PREFERENCES,
  type ApiErrorCode,
  type CallableName,
} from '@hereabouts/contracts';
import { createFakeDevice } from '../../dev/fakes/createFakeDevice';
import { FakeApi, type FakeHandlers } from '../../dev/fakes/FakeApi';
import { FakeClock } from '../../dev/fakes/FakeClock';
import type { NetworkState } from '../../src/services/system';
import { RootStore } from '../../src/stores/RootStore';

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

type Launch = Awaited<ReturnType<typeof launchStores>>;

/** Kills the app and starts it with what the phone has stored. */
export function restartStores({ rootStore, services }: Launch) {
  rootStore.stop();
  return launchStores(services);
}

/** Resolves when all work that needs no timer has finished. */
export function waitUntilIdle({ services }: Launch) {
  return services.clock.advanceTime(0);
}

export async function setNetwork(launch: Launch, state: Partial<NetworkState>) {
  launch.services.connectivity.setState(state);
  await waitUntilIdle(launch);
}

export async function restartOffline(launch: Launch) {
  await waitUntilIdle(launch);
  await setNetwork(launch, { isOnline: false });
  return restartStores(launch);
}

function createDeferred() {
  let resolve: () => void;
  const promise = new Promise<void>((resolvePromise) => {
    resolve = resolvePromise;
  });
  return { promise, resolve };
}

/** Holds back the replies to `name` until the returned function is called. */
export function delayReplies(launch: Launch, name: CallableName) {
  const { handlers } = launch.services.api;
  const handleRequest = handlers[name];
  const { promise, resolve } = createDeferred();
  handlers[name] = async (request) => {
    const response = await handleRequest(request);
    await promise;
    return response;
  };
  return () => {
    resolve();
    return waitUntilIdle(launch);
  };
}

/** Holds back matching files until the returned function is called. */
export function delayFiles(launch: Launch, urlPattern = /./) {
  const { fileStorage } = launch.services;
  const { fetchBlob } = fileStorage;
  const { promise, resolve } = createDeferred();
  fileStorage.fetchBlob = async (url) => {
    if (urlPattern.test(url)) {
      await promise;
    }
    return fetchBlob(url);
  };
  return () => {
    resolve();
    return waitUntilIdle(launch);
  };
}

export function failCalls(
  { services }: Pick<Launch, 'services'>,
  name: CallableName,
  errorCode: ApiErrorCode,
) {
  services.api.handlers[name] = () => {
    throw new ApiError(errorCode, `${name} failed`);
  };
}
