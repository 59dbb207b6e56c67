import {
  buildNumberedPlace,
  FakeBackend,
} from '../../../tests/support/FakeBackend';
import {
  restartOffline,
  setNetwork,
  waitUntilIdle,
} from '../../../tests/support/stores';
import { MAX_CACHE_BYTES } from './MediaFileStore';

const PHOTO_URL = 'http://127.0.0.1/photo.jpg';
const AUDIO_URL = 'http://127.0.0.1/audio.mp3';
const OTHER_URL = 'http://127.0.0.1/other.mp3';
let phone;
let media;

beforeEach(async () => {
  phone = await new FakeBackend().launchPhone();
  media = phone.stores.media;
});

async function loadHalfCacheFiles(urls) {
  phone.services.fileStorage.fetchBlob = async () => ({
    size: MAX_CACHE_BYTES / 2,
  });
  for (const url of urls) {
    await media.loadFile(url);
  }
}

test('returns the URL of a file that is not on the phone', () => {
  expect(media.getUri(PHOTO_URL)).toBe(PHOTO_URL);
});

test('returns the local file, with its extension, after a restart', async () => {
  await media.loadFile(AUDIO_URL);

  const { stores } = await restartOffline(phone);

  expect(stores.media.getUri(AUDIO_URL)).toMatch(/^file:.*\.mp3$/);
});

test('concurrent and later loads share one download', async () => {
  const fetchBlob = jest.spyOn(phone.services.fileStorage, 'fetchBlob');

  await Promise.all([media.loadFile(AUDIO_URL), media.loadFile(AUDIO_URL)]);
  await media.loadFile(AUDIO_URL);

  expect(fetchBlob).toHaveBeenCalledTimes(1);
});

test('keeps the URI of an image that is showing when its file arrives', async () => {
  media.getUri(PHOTO_URL);

  await media.loadFile(PHOTO_URL);

  expect(media.getUri(PHOTO_URL)).toBe(PHOTO_URL);
});

test('switches an image to its file when the connection ends', async () => {
  media.getUri(PHOTO_URL);
  await media.loadFile(PHOTO_URL);

  await setNetwork(phone, { isOnline: false });

  expect(media.getUri(PHOTO_URL)).toMatch(/^file:/);
});

test('offers no new photo from the server in the background', () => {
  phone.services.appLifecycle.setForeground(false);

  expect(media.getUri(PHOTO_URL)).toBeUndefined();
});

test('does not prefetch a photo that a screen has loaded', async () => {
  media.getUri(PHOTO_URL);

  await media.prefetchPhoto(PHOTO_URL);

  expect(media.hasFile(PHOTO_URL)).toBe(false);
});

test('evicts the least recently loaded file from a full cache', async () => {
  await loadHalfCacheFiles([PHOTO_URL, AUDIO_URL, PHOTO_URL, OTHER_URL]);

  expect(
    [PHOTO_URL, AUDIO_URL, OTHER_URL].filter((url) => media.hasFile(url)),
  ).toEqual([PHOTO_URL, OTHER_URL]);
  expect(phone.services.fileStorage.files.size).toBe(2);
});

test('never evicts the file of a download', async () => {
  const place = buildNumberedPlace('way/1');
  await phone.stores.downloads.downloadPlace(place, 'light');
  await waitUntilIdle(phone);

  await loadHalfCacheFiles([PHOTO_URL, AUDIO_URL, OTHER_URL]);

  expect(media.hasFile(place.photoUrl)).toBe(true);
});
