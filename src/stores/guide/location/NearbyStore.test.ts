import { autorun } from 'mobx';
import {
  createTownServices,
  downloadPlace,
  launchGuide,
  launchWalk,
  stallForever,
} from '../../../../tests/support/guide';
import { buildPark, buildPlaceAt } from '../../../../tests/support/positions';

const mill = buildPlaceAt('Mill', 0, 200);
const partialResponse = {
  places: [],
  areas: [],
  containingAreas: [],
  isPartial: true,
};

function countRequests({ services }: Awaited<ReturnType<typeof launchGuide>>) {
  return services.api.listRequests('listNearbyPlaces').length;
}

test('refreshes every 100 m', async () => {
  const app = await launchWalk();

  await app.moveTo(250);

  expect(countRequests(app)).toBe(3);
});

test('refreshes once a minute in a vehicle', async () => {
  const app = await launchWalk();

  await app.moveTo(1500, 12);

  expect(countRequests(app)).toBe(3);
});

test('makes no call during 10 minutes of standing', async () => {
  const app = await launchWalk(createTownServices({ places: [mill] }));
  const callCount = app.services.api.calls.length;

  await app.advanceSeconds(600);

  expect(app.services.api.calls).toHaveLength(callCount);
});

test('retries a partial reply five times and then stops', async () => {
  const services = createTownServices();
  services.api.handlers.listNearbyPlaces = () => partialResponse;
  const app = await launchWalk(services);

  await app.advanceSeconds(600);

  expect(countRequests(app)).toBe(6);
});

test('keeps the candidates that a partial reply lacks', async () => {
  const app = await launchWalk(createTownServices({ places: [mill] }));
  app.services.api.handlers.listNearbyPlaces = () => partialResponse;

  await app.moveTo(110);

  expect(app.nearby.candidates).toMatchObject([{ place: mill }]);
});

test('recovers from a failed request without movement', async () => {
  const services = createTownServices({ places: [mill] });
  const workingHandlers = { ...services.api.handlers };
  delete services.api.handlers.listNearbyPlaces;
  const app = await launchWalk(services);
  services.api.handlers = workingHandlers;

  await app.advanceSeconds(2);

  expect(app.nearby.candidates).toMatchObject([{ place: mill }]);
});

test('refreshes once on reconnect', async () => {
  const app = await launchWalk();

  app.services.connectivity.setState({ isOnline: false });
  app.services.connectivity.setState({ isOnline: true });
  await app.advanceSeconds(1);

  expect(countRequests(app)).toBe(2);
});

test('refreshes in the new language', async () => {
  const { preferences, services } = await launchWalk();

  await preferences.updatePreferences({ language: 'de' });

  expect(services.api.listRequests('listNearbyPlaces')).toMatchObject([
    { language: 'en' },
    { language: 'de' },
  ]);
});

test('lists a park at distance 0 from its middle', async () => {
  const app = await launchWalk(
    createTownServices({ places: [buildPark(-500)] }),
  );

  expect(app.nearby.candidates).toMatchObject([{ distanceM: 0 }]);
});

test('lists only downloaded places offline', async () => {
  const gate = buildPlaceAt('Gate', 150);
  const app = await launchWalk(createTownServices({ places: [mill, gate] }));
  await downloadPlace(app, gate);

  app.services.connectivity.setState({ isOnline: false });

  expect(app.nearby.candidates).toMatchObject([{ place: gate }]);
});

test('narrates a downloaded place while every request stalls', async () => {
  const app = await launchGuide();
  await downloadPlace(app, buildPlaceAt('Gate', 20));
  app.services.api.handlers = {
    listNearbyPlaces: stallForever,
    getEpisode: stallForever,
  };

  await app.walkLifecycle.startWalk();
  await app.standAt(0);

  expect(app.playedTitles).toEqual(['Gate']);
});

test('does not refresh on a reconnect in the background outside a walk', async () => {
  const app = await launchGuide();
  await app.standAt(0);
  app.services.appLifecycle.setForeground(false);

  app.services.connectivity.setState({ isOnline: false });
  app.services.connectivity.setState({ isOnline: true });

  expect(countRequests(app)).toBe(1);
});

test('searches the downloads every 100 m instead of on every fix', async () => {
  const app = await launchWalk();
  const responses = new Set([app.nearby.downloadedResponse]);
  autorun(() => responses.add(app.nearby.downloadedResponse));

  await app.moveTo(250);

  expect(responses.size).toBe(3);
});
