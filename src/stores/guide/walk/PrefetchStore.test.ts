import {
  createTownServices,
  launchWalk,
  stallForever,
} from '../../../../tests/support/guide';
import { buildPlaceAt } from '../../../../tests/support/positions';

const photoUrl = 'http://127.0.0.1/gate.jpg';
const thumbnailUrl = 'http://127.0.0.1/gate-thumbnail.jpg';
const gate = buildPlaceAt('Gate', 500, 0, { photoUrl, thumbnailUrl });

function listStoredPhotoUrls({
  media,
}: Awaited<ReturnType<typeof launchWalk>>) {
  return [photoUrl, thumbnailUrl].filter((url) => media.hasFile(url));
}

test('has the audio and the photo on the phone before the trigger', async () => {
  const app = await launchWalk(createTownServices({ places: [gate] }));

  await app.moveTo(454);

  expect(
    [...app.services.fileStorage.files.keys()]
      .map((path) => path.slice(-3))
      .sort(),
  ).toEqual(['jpg', 'mp3']);
});

test('fetches no photo of a place that the user passes at 70 m', async () => {
  const places = [buildPlaceAt('Gate', 100, 70, { photoUrl, thumbnailUrl })];
  const app = await launchWalk(createTownServices({ places }));

  await app.moveTo(200);

  expect(listStoredPhotoUrls(app)).toEqual([]);
});

test('fetches only the lock screen’s thumbnail in the background', async () => {
  const app = await launchWalk(createTownServices({ places: [gate] }));
  app.services.appLifecycle.setForeground(false);

  await app.moveTo(500);

  expect(listStoredPhotoUrls(app)).toEqual([thumbnailUrl]);
});

test.each([
  [5, []],
  [15, [photoUrl]],
])(
  'at %d s of a 16 s narration, has the photos %j of the pending place',
  async (durationSec, expectedUrls) => {
    const places = [
      buildPlaceAt('Mill', 10),
      buildPlaceAt('Gate', 20, 0, { photoUrl }),
    ];
    const app = await launchWalk(createTownServices({ places }));

    await app.advanceSeconds(durationSec);

    expect(listStoredPhotoUrls(app)).toEqual(expectedUrls);
  },
);

test('prefetches nothing during a call', async () => {
  const app = await launchWalk(createTownServices({ places: [gate] }));
  app.services.audioSession.state.isCallActive = true;

  await app.moveTo(500);

  expect(app.services.api.listRequests('getEpisode')).toEqual([]);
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
