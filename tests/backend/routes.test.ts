import { randomUUID } from 'node:crypto';
import type { ApiClient, Route } from '@hereabouts/contracts';
import { expect, test } from 'vitest';
import { createTestUser } from '../../dev/testUsers';
import { MAX_ROUTE_COUNT } from '../../functions/src/routes/routes';
import { setUpBackend } from '../support/backend';

const backend = await setUpBackend();

const ROUTE: Route = {
  id: randomUUID(),
  name: 'Old town',
  origin: 'user',
  stopPlaceIds: ['way/1', 'way/2'],
  createdAt: '2027-01-01T12:00:00.000Z',
  distanceM: 500,
  legDistancesM: [500],
  pathPolyline: '',
  isApproximate: true,
};

function saveRoute(api: ApiClient, route: Route, changeId = randomUUID()) {
  return api.callFunction('saveRoute', { changeId, route });
}

function deleteRoute(api: ApiClient, routeId: string) {
  return api.callFunction('deleteRoute', { changeId: randomUUID(), routeId });
}

async function listRoutes(api: ApiClient) {
  return (await api.callFunction('listRoutes', {})).routes;
}

test('lists routes newest first', async () => {
  const { api } = await createTestUser(backend);
  const newerRoute = {
    ...ROUTE,
    id: randomUUID(),
    createdAt: '2027-02-01T12:00:00.000Z',
  };

  await saveRoute(api, ROUTE);
  await saveRoute(api, newerRoute);

  expect(await listRoutes(api)).toEqual([newerRoute, ROUTE]);
});

test('replaces a route that is saved with reordered stops', async () => {
  const { api } = await createTestUser(backend);
  const reorderedRoute = { ...ROUTE, stopPlaceIds: ['way/2', 'way/1'] };
  await saveRoute(api, ROUTE);

  await saveRoute(api, reorderedRoute);

  expect(await listRoutes(api)).toEqual([reorderedRoute]);
});

test('does not restore a deleted route when its save arrives again', async () => {
  const { api } = await createTestUser(backend);
  const changeId = randomUUID();
  await saveRoute(api, ROUTE, changeId);
  await deleteRoute(api, ROUTE.id);

  await saveRoute(api, ROUTE, changeId);

  expect(await listRoutes(api)).toEqual([]);
});

test('keeps a route when another user saves and deletes the same id', async () => {
  const owner = await createTestUser(backend);
  const otherUser = await createTestUser(backend);
  await saveRoute(owner.api, ROUTE);

  await saveRoute(otherUser.api, { ...ROUTE, name: 'Renamed' });
  await deleteRoute(otherUser.api, ROUTE.id);

  expect(await listRoutes(owner.api)).toEqual([ROUTE]);
});

test.each([
  ['a duplicate stop', 'stopPlaceIds', ['way/1', 'way/1']],
  [
    'a 26th stop',
    'stopPlaceIds',
    Array.from({ length: 26 }, (_, index) => `way/${index + 1}`),
  ],
  ['a blank name', 'name', '   '],
])('refuses %s and names the field %s', async (_title, field, value) => {
  const { api } = await createTestUser(backend);

  await expect(
    saveRoute(api, { ...ROUTE, [field]: value }),
  ).rejects.toMatchObject({
    code: 'invalidRequest',
    message: expect.stringContaining(`route.${field}`),
  });
});

test('refuses a route beyond the limit per user', async () => {
  const { api, id } = await createTestUser(backend);
  const { firestore } = backend.dependencies;
  const batch = firestore.batch();
  for (let index = 0; index < MAX_ROUTE_COUNT; index += 1) {
    batch.create(firestore.collection(`users/${id}/routes`).doc(), {});
  }
  await batch.commit();

  await expect(saveRoute(api, ROUTE)).rejects.toMatchObject({
    code: 'limitExceeded',
  });
});
