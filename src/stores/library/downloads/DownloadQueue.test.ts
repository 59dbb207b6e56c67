import {
  buildNumberedPlace,
  buildStops,
  FakeBackend,
} from '../../../../tests/support/FakeBackend';
import {
  delayFiles,
  failCalls,
  restartOffline,
  restartStores,
  setNetwork,
  waitUntilIdle,
} from '../../../../tests/support/stores';

const [place, otherPlace] = buildStops(2);
const target = { type: 'place', id: place.id };
let phone;
let downloads;
let fileStorage;

beforeEach(async () => {
  phone = await new FakeBackend().launchPhone();
  downloads = phone.stores.downloads;
  fileStorage = phone.services.fileStorage;
});

async function downloadPlace() {
  await downloads.downloadPlace(place, 'light');
  return getSettledDownload();
}

async function getSettledDownload() {
  await waitUntilIdle(phone);
  return downloads.getDownload(target);
}

function failFiles(extension, failureCount) {
  const { fetchBlob } = fileStorage;
  let remainingCount = failureCount;
  fileStorage.fetchBlob = async (url) => {
    if (url.endsWith(extension) && remainingCount > 0) {
      remainingCount -= 1;
      throw new Error('the connection ended at 30% of the body');
    }
    return fetchBlob(url);
  };
}

test('reports the bytes that have arrived', async () => {
  fileStorage.fetchBlob = async () => ({ size: 1000 });
  delayFiles(phone, /tiles/);

  const { state, progress } = await downloadPlace();

  expect([state, progress.downloadedBytes]).toEqual(['downloading', 2000]);
  expect(progress.totalBytes).toBeGreaterThan(2000);
});

describe('a second download', () => {
  let releaseFiles;

  beforeEach(async () => {
    releaseFiles = delayFiles(phone);
    await downloadPlace();
    await downloads.downloadPlace(otherPlace, 'light');
  });

  test('waits for the first', () => {
    expect(downloads.items).toMatchObject([
      { state: 'downloading' },
      { state: 'queued' },
    ]);
  });

  test('runs after the first', async () => {
    await releaseFiles();

    expect(downloads.items).toMatchObject([
      { state: 'ready' },
      { state: 'ready' },
    ]);
  });
});

test('a cancelled download does not finish and leaves no tiles', async () => {
  const releaseFiles = delayFiles(phone, /tiles/);
  await downloadPlace();

  await downloads.cancelDownload(target);
  await releaseFiles();

  expect(downloads.items).toEqual([]);
  expect(await fileStorage.listFiles('users/user-1/tiles')).toEqual([]);
});

test('stays below 50 MB when tiles are far larger than estimated', async () => {
  fileStorage.fetchBlob = async (url) => ({
    size: url.includes('tiles') ? 400_000 : 0,
  });
  const stops = [place, buildNumberedPlace('way/100')];
  const { route } = await phone.stores.routes.createRoute({
    name: 'Long',
    stops,
  });

  await downloads.downloadRoute(route, 'light');
  await waitUntilIdle(phone);

  expect(downloads.totalBytes).toBeGreaterThan(45_000_000);
  expect(downloads.totalBytes).toBeLessThan(50_000_000);
});

describe('on mobile data', () => {
  beforeEach(() => setNetwork(phone, { isWifi: false }));

  test('a download waits for Wi-Fi', async () => {
    expect(await downloadPlace()).toMatchObject({
      state: 'queued',
      waitingFor: 'wifi',
    });
    expect(fileStorage.files.size).toBe(0);
  });

  test('the place of a waiting download stays on the phone', async () => {
    await downloadPlace();

    const { stores } = await restartOffline(phone);

    expect(stores.places.getPlace(place.id)).toEqual(place);
  });

  test.each([
    ['Wi-Fi returns', () => setNetwork(phone, { isWifi: true })],
    ['the user chooses Download now', () => downloads.allowMobileData(target)],
    [
      'the setting is turned off',
      () => phone.stores.preferences.updatePreferences({ isWifiOnly: false }),
    ],
  ])('a waiting download runs when %s', async (_, unblockDownload) => {
    await downloadPlace();

    await unblockDownload();

    expect((await getSettledDownload()).state).toBe('ready');
  });
});

describe('an interruption', () => {
  test('leaving Wi-Fi pauses the download', async () => {
    const releaseFiles = delayFiles(phone);
    await downloadPlace();

    await setNetwork(phone, { isWifi: false });
    await releaseFiles();

    expect(await getSettledDownload()).toMatchObject({
      waitingFor: 'wifi',
      isPlayable: false,
    });
  });

  test('the download continues by itself after a lost connection', async () => {
    const releaseFiles = delayFiles(phone);
    await downloadPlace();
    await setNetwork(phone, { isOnline: false });
    await releaseFiles();

    await setNetwork(phone, { isOnline: true });

    expect((await getSettledDownload()).state).toBe('ready');
  });

  test('the download continues after a restart with the missing files only', async () => {
    const fetchBlob = jest.fn(fileStorage.fetchBlob);
    delayFiles(phone, /tiles\/light\/17/);
    await downloadPlace();
    fileStorage.fetchBlob = fetchBlob;

    const { stores } = await restartStores(phone);

    expect(stores.downloads.getDownload(target).state).toBe('ready');
    expect(
      fetchBlob.mock.calls.filter(([url]) => !url.includes('/light/17/')),
    ).toEqual([]);
  });
});

describe('a failure', () => {
  test('of a single attempt at a file goes unnoticed', async () => {
    failFiles('.mp3', 1);

    expect((await downloadPlace()).state).toBe('ready');
  });

  test('that leaves a file incomplete is never ready', async () => {
    failFiles('.mp3', 2);

    expect(await downloadPlace()).toMatchObject({
      state: 'failed',
      failure: 'interrupted',
      isPlayable: false,
    });
  });

  test('is completed by a retry', async () => {
    failFiles('.mp3', 2);
    await downloadPlace();

    await downloads.retryDownload(target);

    expect((await getSettledDownload()).state).toBe('ready');
  });

  test('to prepare an episode fails the download', async () => {
    failCalls(phone, 'getEpisode', 'sourcesUnavailable');

    expect((await downloadPlace()).state).toBe('failed');
  });

  test('to read the free space fails the download', async () => {
    jest.spyOn(fileStorage, 'getFreeBytes').mockRejectedValue(new Error('EIO'));

    expect((await downloadPlace()).state).toBe('failed');
  });

  test('to store the manifest is never ready', async () => {
    const { keyValueStorage } = phone.services;
    const setItem = keyValueStorage.setItem.bind(keyValueStorage);
    keyValueStorage.setItem = (key, value) =>
      key.includes('/manifests/')
        ? Promise.reject(new Error('SQLITE_FULL'))
        : setItem(key, value);

    expect(await downloadPlace()).toMatchObject({
      state: 'failed',
      isPlayable: false,
    });
  });
});

describe('a photo that fails to load', () => {
  test('leaves the download ready to play', async () => {
    failFiles('.jpg', Infinity);

    expect(await downloadPlace()).toMatchObject({
      state: 'ready',
      isPlayable: true,
    });
  });

  test('does not queue the download again after a restart', async () => {
    failFiles('.jpg', Infinity);
    await downloadPlace();

    const { stores } = await restartOffline(phone);

    expect(stores.downloads.getDownload(target).state).toBe('ready');
  });

  test('is fetched by the next sync', async () => {
    failFiles('.jpg', 2);
    await downloadPlace();

    await phone.rootStore.refreshFromServer();

    expect(phone.stores.media.hasFile(place.photoUrl)).toBe(true);
  });

  test('is not fetched by a sync on mobile data', async () => {
    failFiles('.jpg', 2);
    await downloadPlace();
    await setNetwork(phone, { isWifi: false });

    await phone.rootStore.refreshFromServer();

    expect(phone.stores.media.hasFile(place.photoUrl)).toBe(false);
  });
});

describe('a full disk', () => {
  test('is reported before any file is fetched', async () => {
    fileStorage.freeBytes = 1_000_000;

    expect((await downloadPlace()).failure).toBe('storageFull');
    expect(fileStorage.files.size).toBe(0);
  });

  test('is reported when it fills during the download', async () => {
    const releaseFiles = delayFiles(phone, /tiles/);
    await downloadPlace();

    fileStorage.freeBytes = 0;
    await releaseFiles();

    expect((await getSettledDownload()).failure).toBe('storageFull');
  });
});
