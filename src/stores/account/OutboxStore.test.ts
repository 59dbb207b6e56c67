import { ApiError } from '@hereabouts/contracts';
import {
  createTestServices,
  launchStores,
} from '../../../tests/support/stores';

async function launchOffline(deleteRoute = () => ({})) {
  const launch = await launchStores(createTestServices({ deleteRoute }));
  launch.services.connectivity.setState({ isOnline: false });
  return launch;
}

function enqueueDeletion(stores, recordKey, routeId) {
  return stores.outbox.enqueueChange(recordKey, 'deleteRoute', { routeId });
}

async function reconnectNetwork(services) {
  services.connectivity.setState({ isOnline: true });
  await services.clock.advanceTime(0);
}

function listSentIds(services) {
  return services.api.listRequests('deleteRoute').map(({ routeId }) => routeId);
}

function failRoute(failingId, code) {
  return async ({ routeId }) => {
    if (routeId === failingId) {
      throw new ApiError(code, `routeId ${routeId} failed`);
    }
    return {};
  };
}

test('sends offline changes in order on reconnect', async () => {
  const { services, stores } = await launchOffline();
  await enqueueDeletion(stores, 'record', 'first');
  await enqueueDeletion(stores, 'record', 'second');

  await reconnectNetwork(services);

  expect(listSentIds(services)).toEqual(['first', 'second']);
});

test('sends a change that was made before a restart', async () => {
  const { rootStore, services, stores } = await launchOffline();
  await enqueueDeletion(stores, 'record', 'first');
  rootStore.stop();
  await launchStores(services);

  await reconnectNetwork(services);

  expect(listSentIds(services)).toEqual(['first']);
});

test('a failing change blocks its own record only', async () => {
  const { services, stores } = await launchOffline(
    failRoute('failing', 'internal'),
  );
  await enqueueDeletion(stores, 'record', 'failing');
  await enqueueDeletion(stores, 'record', 'blocked');
  await enqueueDeletion(stores, 'otherRecord', 'independent');

  await reconnectNetwork(services);

  expect(listSentIds(services)).toEqual(['failing', 'independent']);
});

test('doubles the delay between retries', async () => {
  const { services, stores } = await launchOffline(
    failRoute('failing', 'internal'),
  );
  await enqueueDeletion(stores, 'record', 'failing');
  await reconnectNetwork(services);

  await services.clock.advanceTime(2000 + 4000 + 8000);

  expect(listSentIds(services)).toHaveLength(4);
});

test('tells the user about a change that the server refuses', async () => {
  const { services, stores } = await launchOffline(
    failRoute('refused', 'invalidRequest'),
  );
  await enqueueDeletion(stores, 'record', 'refused');

  await reconnectNetwork(services);

  expect(stores.toasts.toast.message).toMatch('couldn’t be saved');
});
