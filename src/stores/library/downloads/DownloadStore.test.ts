import { getSum } from '@hereabouts/contracts';
import {
  AREA_ID,
  buildStops,
  FakeBackend,
  SIGHT_ID,
} from '../../../../tests/support/FakeBackend';
import {
  delayFiles,
  delayReplies,
  restartOffline,
  restartStores,
  setNetwork,
  waitUntilIdle,
} from '../../../../tests/support/stores';

const [place, secondPlace, thirdPlace] = buildStops(3);
const placeTarget = { type: 'place', id: place.id };
let backend;
let phone;
let downloads;
let routeTarget;

beforeEach(async () => {
  backend = new FakeBackend();
  phone = await backend.launchPhone();
  downloads = phone.stores.downloads;
  const { route } = await phone.stores.routes.createRoute({
    name: 'Old Town',
    stops: [place, secondPlace],
  });
  routeTarget = { type: 'route', id: route.id };
  await downloads.downloadRoute(route, 'light');
  await waitUntilIdle(phone);
});

/** The episode, provided that its audio is an existing file. */
async function loadPlayableEpisode(
  { services, stores },
  placeId = place.id,
  partIndex = 0,
) {
  const { fileStorage } = services;
  const { language } = stores.preferences.values;
  const { episode } = await stores.episodes.loadEpisode(
    placeId,
    language,
    partIndex,
  );
  const fileUris = [...fileStorage.files.keys()].map((path) =>
    fileStorage.getUri(path),
  );
  return fileUris.includes(stores.media.getUri(episode.audioUrl))
    ? episode
    : undefined;
}

test('a finished download has the size of its files', () => {
  const blobs = [...phone.services.fileStorage.files.values()];

  expect(downloads.items).toMatchObject([
    {
      title: 'Old Town',
      state: 'ready',
      isOutdated: false,
      sizeBytes: getSum(blobs.map(({ size }) => size)),
    },
  ]);
});

describe('after a cold start', () => {
  test.each([
    ['a stop', place.id, 0],
    ['a sight beside the line', SIGHT_ID, 0],
    ['the last part of an area', AREA_ID, 2],
  ])('plays %s offline', async (_, placeId, partIndex) => {
    const offlinePhone = await restartOffline(phone);

    expect(
      await loadPlayableEpisode(offlinePhone, placeId, partIndex),
    ).toMatchObject({ placeId, partIndex });
  });

  test('plays while every request stalls', async () => {
    Object.keys(phone.services.api.handlers).forEach((name) =>
      delayReplies(phone, name),
    );
    delayFiles(phone);

    expect(await loadPlayableEpisode(await restartStores(phone))).toBeDefined();
  });

  test('plays when the documents directory has moved', async () => {
    phone.services.fileStorage.documentsUri = 'file:///moved';

    expect(
      await loadPlayableEpisode(await restartOffline(phone)),
    ).toBeDefined();
  });

  test('fetches files again that have disappeared', async () => {
    phone.services.fileStorage.files.clear();

    expect(await loadPlayableEpisode(await restartStores(phone))).toBeDefined();
  });
});

describe('offline candidates', () => {
  test('are the downloaded places within 300 m, nearest first, and their areas', () => {
    expect(downloads.listNearbyPlaces(secondPlace)).toMatchObject({
      places: [secondPlace, place],
      areas: [{ id: AREA_ID }],
    });
  });

  test('never locate the user in the area of a downloaded route', () => {
    expect(downloads.listNearbyPlaces(secondPlace).containingAreas).toEqual([]);
  });

  test('are only the nearest sight when every download is far away', () => {
    expect(downloads.listNearbyPlaces({ lat: 51, lon: 8 })).toMatchObject({
      places: [],
      areas: [],
      nearestSight: { id: SIGHT_ID },
    });
  });
});

describe('deletion', () => {
  test('removes every file', async () => {
    await downloads.deleteDownload(routeTarget);
    await waitUntilIdle(phone);

    expect(phone.services.fileStorage.files.size).toBe(0);
  });

  test('keeps exactly the files that another download shares', async () => {
    await downloads.downloadPlace(place, 'light');
    await waitUntilIdle(phone);

    await downloads.deleteDownload(routeTarget);
    await waitUntilIdle(phone);

    const blobs = [...phone.services.fileStorage.files.values()];
    expect(getSum(blobs.map(({ size }) => size))).toBe(
      downloads.getDownload(placeTarget).sizeBytes,
    );
  });

  test('follows the deletion of the route', async () => {
    await phone.stores.routes.deleteRoute(routeTarget.id);

    expect(downloads.items).toEqual([]);
  });
});

test('does not fetch a file again for a second download', async () => {
  const fetchBlob = jest.spyOn(phone.services.fileStorage, 'fetchBlob');

  await downloads.downloadPlace(place, 'light');
  await waitUntilIdle(phone);

  expect(downloads.getDownload(placeTarget).state).toBe('ready');
  expect(fetchBlob).not.toHaveBeenCalled();
});

test('the total counts a file that two downloads share once', async () => {
  await downloads.downloadPlace(place, 'light');
  await waitUntilIdle(phone);

  const blobs = [...phone.services.fileStorage.files.values()];
  expect(downloads.totalBytes).toBe(getSum(blobs.map(({ size }) => size)));
});

test('a download is outdated after a stop is added', async () => {
  await phone.stores.routes.addStop(routeTarget.id, thirdPlace);

  expect(downloads.getDownload(routeTarget).isOutdated).toBe(true);
});

test('a download follows a renamed route without being outdated', async () => {
  await phone.stores.routes.updateRoute(routeTarget.id, {
    name: 'River',
    stops: [place, secondPlace],
  });

  expect(downloads.items).toMatchObject([
    { title: 'River', isOutdated: false },
  ]);
});

describe('after a language change', () => {
  beforeEach(() =>
    phone.stores.preferences.updatePreferences({ language: 'de' }),
  );

  test('the download is outdated', () => {
    expect(downloads.items).toMatchObject([
      { language: 'en', isOutdated: true },
    ]);
  });

  test('the old version plays offline until the update is ready', async () => {
    delayFiles(phone);
    await downloads.updateDownload(routeTarget, 'light');
    await waitUntilIdle(phone);

    await setNetwork(phone, { isOnline: false });

    expect(await loadPlayableEpisode(phone)).toMatchObject({ language: 'en' });
  });

  test('the update replaces the old version', async () => {
    await downloads.updateDownload(routeTarget, 'light');

    const offlinePhone = await restartOffline(phone);

    expect(await loadPlayableEpisode(offlinePhone)).toMatchObject({
      language: 'de',
    });
  });

  test('the update deletes the old audio', async () => {
    const { audioUrl } = backend.getEpisode(place.id);
    await downloads.updateDownload(routeTarget, 'light');

    const { stores } = await restartOffline(phone);

    expect(stores.media.hasFile(audioUrl)).toBe(false);
  });

  test('cancelling the update keeps the old version', async () => {
    const releaseFiles = delayFiles(phone);
    await downloads.updateDownload(routeTarget, 'light');
    await waitUntilIdle(phone);

    await downloads.cancelDownload(routeTarget);
    await releaseFiles();

    expect(downloads.items).toMatchObject([{ state: 'ready', language: 'en' }]);
  });
});

describe('a reviewer’s decision', () => {
  test('a correction reaches the download with its audio on the next sync', async () => {
    const correction = backend.correctEpisode(place.id);

    await phone.rootStore.refreshFromServer();

    expect(await loadPlayableEpisode(await restartOffline(phone))).toEqual(
      correction,
    );
  });

  test('on mobile data, the text is corrected', async () => {
    await setNetwork(phone, { isWifi: false });
    const correction = backend.correctEpisode(place.id);

    const { stores } = await restartStores(phone);

    expect(stores.episodes.getLookup(place.id, 'en').episode).toEqual(
      correction,
    );
  });

  test('on mobile data, the corrected audio waits for Wi-Fi', async () => {
    await setNetwork(phone, { isWifi: false });
    backend.correctEpisode(place.id);

    const { stores } = await restartStores(phone);

    expect(stores.downloads.items).toMatchObject([
      { waitingFor: 'wifi', isPlayable: true },
    ]);
  });

  test('a removal silences the downloaded episode', async () => {
    backend.removeEpisode(place.id);
    await phone.rootStore.refreshFromServer();

    const { stores } = await restartOffline(phone);

    expect(stores.episodes.getLookup(place.id, 'en').episode).toBeNull();
  });
});
