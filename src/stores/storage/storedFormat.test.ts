import {
  createTestServices,
  launchStores,
  setNetwork,
  waitUntilIdle,
} from '../../../tests/support/stores';
import formatVersion1 from './formatVersion1.json';
import { RecordStorage } from './RecordStorage';

test('the fixture has a record of every collection', async () => {
  const openCollection = jest.spyOn(RecordStorage.prototype, 'openCollection');
  const keys = Object.keys(formatVersion1.records);

  await launchStores();

  expect(new Set(openCollection.mock.calls.map(([name]) => name))).toEqual(
    new Set(keys.map((key) => /^(?:device|users\/user-1)\/(\w+)/.exec(key)[1])),
  );
});

// The fixture is what released phones hold. Never edit it to make a test pass.
describe('a phone with format version 1', () => {
  let phone;
  let stores;

  beforeEach(async () => {
    const services = createTestServices({ submitReport: () => ({}) });
    for (const [key, record] of Object.entries(formatVersion1.records)) {
      await services.keyValueStorage.setItem(key, JSON.stringify(record));
    }
    for (const path of formatVersion1.files) {
      await services.fileStorage.writeFile(path, new Blob([path]));
    }
    services.connectivity.setState({ isOnline: false });
    phone = await launchStores(services);
    stores = phone.stores;
  });

  test('has no invalid record', () => {
    expect(phone.services.crashReporter.errors).toEqual([]);
  });

  test('keeps its preferences', () => {
    expect(stores.preferences.values.textSize).toBe('large');
  });

  test.each([
    ['savedPlaces', [{ placeId: 'way/1' }]],
    ['routes', [{ name: 'Old Town' }]],
    ['walkHistory', [{ title: 'Morning walk' }]],
    ['reports', [{ state: 'waitingToSend' }]],
    ['downloads', [{ state: 'queued' }, { state: 'ready' }]],
  ])('keeps its %s', (storeName, expectedItems) => {
    expect(stores[storeName].items).toMatchObject(expectedItems);
  });

  test('keeps its interrupted walk', () => {
    expect(stores.walkLifecycle.interruptedWalk).toMatchObject({
      title: 'Evening walk',
      playedPlaceIds: ['way/1'],
    });
  });

  test('keeps the questions of its interrupted walk', async () => {
    await stores.walkLifecycle.continueWalk();

    expect(stores.questions.history).toMatchObject([
      { text: 'When was this built?' },
    ]);
  });

  test('does not offer a permission a second time', async () => {
    phone.services.permissions.statuses.notifications = 'requestable';

    stores.walkLifecycle.continueWalk();
    await waitUntilIdle(phone);

    expect(stores.permissions.pendingExplanation).toBeUndefined();
  });

  test('keeps its places', () => {
    expect(stores.places.getPlace('way/2').name).toBe('way/2 in en');
  });

  test('keeps the transcripts of its walks apart from downloads', async () => {
    const [{ playedEpisodeIds }] = stores.walkHistory.items;
    await stores.downloads.deleteDownload({ type: 'place', id: 'way/1' });

    expect(
      await stores.episodes.loadEpisodesById(playedEpisodeIds),
    ).toMatchObject([{ title: 'Old Mill' }]);
  });

  test('finds its downloaded files', async () => {
    const place = stores.places.getPlace('way/1');
    const { episode } = await stores.episodes.loadEpisode(place.id, 'en');
    const tile = { z: 12, x: 2138, y: 1389 };

    expect([
      stores.media.getUri(episode.audioUrl),
      stores.media.getUri(place.photoUrl),
      stores.tiles.getTileImage(tile, 'light').uri,
    ]).toEqual(formatVersion1.files.map((path) => `file:///documents/${path}`));
  });

  test('sends its unsent changes', async () => {
    await setNetwork(phone, { isOnline: true });

    expect(phone.services.api.listRequests('submitReport')).toMatchObject([
      { report: { note: 'It is a sawmill.' } },
    ]);
  });
});
