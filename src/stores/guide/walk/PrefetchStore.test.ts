import {
  createTownServices,
  launchWalk,
  stallForever,
} from '../../../../tests/support/guide';
import { buildPlaceAt } from '../../../../tests/support/positions';

const photoUrl = 'http://127.0.0.1/gate.jpg';
const gate = buildPlaceAt('Gate', 500, 0, { photoUrl });

test('has the audio and the photo on the phone before the trigger', async () => {
  const app = await launchWalk(createTownServices({ places: [gate] }));

  await app.moveTo(450);

  expect(
    [...app.services.fileStorage.files.keys()]
      .map((path) => path.slice(-3))
      .sort(),
  ).toEqual(['jpg', 'mp3']);
});

test('requests a prefetched episode only once', async () => {
  const app = await launchWalk(createTownServices({ places: [gate] }));

  await app.moveTo(500);

  expect(app.services.api.listRequests('getEpisode')).toHaveLength(1);
});

test('gives no slot to places without an episode', async () => {
  const tower = buildPlaceAt('Tower', 60);
  const placesWithoutEpisode = [
    buildPlaceAt('Plaque', 45),
    buildPlaceAt('Stone', 50),
  ];

  const app = await launchWalk(
    createTownServices({ places: [tower], placesWithoutEpisode }),
  );

  expect(app.episodes.getLookup(tower.id, 'en')).toBeDefined();
});

test('prefetches nothing during a ride', async () => {
  const app = await launchWalk(createTownServices({ places: [gate] }));

  await app.moveTo(900, 7);

  expect(app.services.api.listRequests('getEpisode')).toEqual([]);
});

test('prefetches again in a new language', async () => {
  const app = await launchWalk(createTownServices({ places: [gate] }));
  await app.moveTo(450);

  await app.preferences.updatePreferences({ language: 'fr' });
  await app.advanceSeconds(0);

  expect(app.episodes.getLookup(gate.id, 'fr')).toBeDefined();
});

test('prefetches nothing while a narration is being prepared', async () => {
  const mill = buildPlaceAt('Mill', 10);
  const services = createTownServices({
    places: [mill, buildPlaceAt('Tower', 60)],
  });
  services.api.handlers.getEpisode = stallForever;

  await launchWalk(services);

  expect(services.api.listRequests('getEpisode')).toMatchObject([
    { placeId: mill.id },
  ]);
});
