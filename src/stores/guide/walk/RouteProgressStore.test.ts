import {
  createTownServices,
  launchGuide,
  listAudioTitles,
} from '../../../../tests/support/guide';
import { buildPlaceAt } from '../../../../tests/support/positions';

const gate = buildPlaceAt('Gate', 200);
const tower = buildPlaceAt('Tower', 400);
const mill = buildPlaceAt('Mill', -100);

async function launchRouteWalk() {
  const app = await launchGuide(
    createTownServices({ places: [gate, tower, mill] }),
  );
  const { route } = await app.routes.createRoute({
    name: 'Old town',
    stops: [tower, gate],
  });
  await app.walkLifecycle.startWalk(route);
  await app.standAt(0);
  return app;
}

test('takes the nearest remaining stop as the next one', async () => {
  const { guide } = await launchRouteWalk();

  expect(guide.nextPlace).toMatchObject({ place: gate, isRouteStop: true });
});

test('prefetches the next stop from afar', async () => {
  const { episodes } = await launchRouteWalk();

  expect(episodes.getLookup(gate.id, 'en')).toBeDefined();
});

test('counts a stop as reached although its episode did not play', async () => {
  const app = await launchRouteWalk();
  app.player.pausePlayback();

  await app.moveTo(200);

  expect(app.routeProgress.reachedStopIds).toEqual([gate.id]);
});

test('narrates a place off the route', async () => {
  const app = await launchRouteWalk();

  await app.moveTo(-80);

  expect(app.playedTitles).toEqual(['Mill']);
});

test('announces the finish after the last stop’s episode', async () => {
  const app = await launchRouteWalk();
  app.services.deviceSynthesizer.installedLanguages = ['en'];

  await app.moveTo(450);

  expect(listAudioTitles(app.services)).toEqual([
    'Gate',
    'Tower',
    expect.stringContaining('last stop'),
  ]);
});

test('goes on as a free walk when the route is deleted', async () => {
  const { guide, routeProgress, routes } = await launchRouteWalk();

  await routes.deleteRoute(routeProgress.route!.id);

  expect(guide.nextPlace).toMatchObject({ place: mill, isRouteStop: false });
});
