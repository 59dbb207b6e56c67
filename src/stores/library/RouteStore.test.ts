import { estimateRouteGeometry } from '@hereabouts/contracts';
import {
  buildStops,
  FakeBackend,
  MEASURED_DISTANCE_M,
} from '../../../tests/support/FakeBackend';
import {
  delayReplies,
  restartOffline,
  setNetwork,
  waitUntilIdle,
} from '../../../tests/support/stores';

const [first, second, third] = buildStops(3);
let backend;
let phone;
let routes;

beforeEach(async () => {
  backend = new FakeBackend();
  phone = await backend.launchPhone();
  routes = phone.stores.routes;
});

async function createRoute(stops = [first, second]) {
  const { route } = await routes.createRoute({ name: 'Old Town', stops });
  await waitUntilIdle(phone);
  return route;
}

test('a new route has the straight-line distance times 1.3 at once', async () => {
  expect(await createRoute()).toMatchObject({
    distanceM: 145,
    isApproximate: true,
  });
});

test('the measured distance replaces the estimate', async () => {
  const { id } = await createRoute();

  expect(routes.getRoute(id)).toMatchObject({
    distanceM: MEASURED_DISTANCE_M,
    isApproximate: false,
  });
});

test('a route that was created offline is measured and synced on reconnect', async () => {
  await setNetwork(phone, { isOnline: false });
  const { id } = await createRoute();

  await setNetwork(phone, { isOnline: true });

  expect(backend.routes.get(id).distanceM).toBe(MEASURED_DISTANCE_M);
});

test('an approximate measurement sends no further change', async () => {
  phone.services.api.handlers.measureRoute = () =>
    estimateRouteGeometry([first, second]);

  await createRoute();

  expect(backend.appliedChangeIds.size).toBe(1);
});

test('a suggested route keeps the geometry of its suggestion', async () => {
  const stops = [first, second];
  const geometry = {
    ...estimateRouteGeometry(stops),
    distanceM: 200,
    isApproximate: false,
  };

  await routes.createRoute({
    name: 'Tour',
    stops,
    origin: 'suggested',
    geometry,
  });
  await waitUntilIdle(phone);

  expect(routes.items).toMatchObject([{ origin: 'suggested', ...geometry }]);
});

test('a late measurement does not restore a deleted route', async () => {
  const releaseReplies = delayReplies(phone, 'measureRoute');
  const { id } = await createRoute();
  await routes.deleteRoute(id);

  await releaseReplies();

  expect([...routes.items, ...backend.routes.values()]).toEqual([]);
});

test('a late measurement does not apply to edited stops', async () => {
  const releaseReplies = delayReplies(phone, 'measureRoute');
  const { id } = await createRoute();
  await setNetwork(phone, { isOnline: false });
  await routes.updateRoute(id, { name: 'Old Town', stops: [first, third] });

  await releaseReplies();

  expect(routes.getRoute(id).distanceM).toBe(289);
});

test('reordering the stops estimates the distance again', async () => {
  const { id } = await createRoute([first, second, third]);

  const { route } = await routes.updateRoute(id, {
    name: 'Old Town',
    stops: [second, first, third],
  });

  expect(route).toMatchObject({
    stopPlaceIds: [second.id, first.id, third.id],
    legDistancesM: [145, 289],
  });
});

test('renaming keeps the measured distance', async () => {
  const { id } = await createRoute();

  const { route } = await routes.updateRoute(id, {
    name: ' River ',
    stops: [first, second],
  });

  expect(route).toMatchObject({
    name: 'River',
    distanceM: MEASURED_DISTANCE_M,
  });
});

test('an added stop extends the measured distance by an estimated leg', async () => {
  const { id } = await createRoute();

  const { route } = await routes.addStop(id, third);

  expect(route.distanceM).toBe(MEASURED_DISTANCE_M + 145);
});

test('refuses to add a stop twice', async () => {
  const { id } = await createRoute();

  expect(await routes.addStop(id, first)).toEqual({ refusal: 'duplicateStop' });
});

test('refuses a 26th stop', async () => {
  const stops = buildStops(26);
  const { id } = await createRoute(stops.slice(0, 25));

  expect(await routes.addStop(id, stops[25])).toEqual({
    refusal: 'tooManyStops',
  });
});

test('refuses to edit a deleted route', async () => {
  const { id } = await createRoute();
  await routes.deleteRoute(id);

  expect(await routes.addStop(id, third)).toEqual({ refusal: 'routeDeleted' });
});

test.each([
  ['blankName', { name: '  ', stops: [first, second] }],
  ['nameTooLong', { name: 'x'.repeat(61), stops: [first, second] }],
  ['tooFewStops', { name: 'Old Town', stops: [first] }],
])('refuses a draft with %s', async (refusal, draft) => {
  expect(await routes.createRoute(draft)).toEqual({ refusal });
  expect(routes.items).toEqual([]);
});

test('has the stops of a route after an offline restart', async () => {
  const { stopPlaceIds } = await createRoute();

  const { stores } = await restartOffline(phone);

  expect(stores.places.getPlaces(stopPlaceIds)).toEqual([first, second]);
});

test('refuses to add another record of a place that is a stop', async () => {
  const { routes } = (await new FakeBackend().launchPhone()).stores;
  const stops = buildStops(2).map((stop, index) => ({
    ...stop,
    wikidataId: `Q${index + 1}`,
  }));
  const { route } = await routes.createRoute({ name: 'Stroll', stops });

  const result = await routes.addStop(route.id, {
    ...stops[0],
    id: 'wikidata/Q1',
  });

  expect(result.refusal).toBe('duplicateStop');
});
