import sharp from 'sharp';
import { expect, test } from 'vitest';
import { PHOTOS } from '../../dev/sample/photoFiles';
import {
  getPhotoUrl,
  type PhotoSize,
} from '../../functions/src/places/photos/photoUrls';
import { listReferencePhotos } from '../../functions/src/places/referencePhotos';
import { downloadImage } from '../../functions/src/providers/images';
import { setUpBackend } from '../support/backend';
import { loadPlaceAt } from '../support/placeQueries';

const backend = await setUpBackend();
const { dependencies, providerServer, functionsBaseUrl } = backend;

function getUrl({ name }: { name: string }, size: PhotoSize = 'photo') {
  return getPhotoUrl(dependencies.config, { fileName: name, size });
}

function countDownloads() {
  return providerServer.requests.filter(({ provider }) => provider === 'images')
    .length;
}

test('serves a photo as an immutable JPEG', async () => {
  const response = await fetch(getUrl(PHOTOS.riverPalace));

  expect(Object.fromEntries(response.headers)).toMatchObject({
    'content-type': 'image/jpeg',
    'cache-control': 'public, max-age=31536000, immutable',
  });
});

test('serves a thumbnail 250 px wide', async () => {
  const response = await fetch(getUrl(PHOTOS.riverPalace, 'thumbnail'));

  const { width } = await sharp(await response.arrayBuffer()).metadata();
  expect(width).toBe(250);
});

test('downloads a photo once for concurrent requests of both sizes', async () => {
  const downloadCount = countDownloads();

  await Promise.all([
    fetch(getUrl(PHOTOS.cathedral)),
    fetch(getUrl(PHOTOS.cathedral, 'thumbnail')),
  ]);

  expect(countDownloads()).toBe(downloadCount + 1);
});

test('refuses a URL that was signed with another secret', async () => {
  const url = getPhotoUrl(
    { ...dependencies.config, serverSecret: 'other' },
    { fileName: PHOTOS.riverPalace.name, size: 'photo' },
  );

  expect((await fetch(url)).status).toBe(404);
});

test('refuses to download from an origin that is not an image host', async () => {
  await expect(
    downloadImage(dependencies, `${functionsBaseUrl}/photo.jpg`),
  ).rejects.toThrow('outside imageOrigins');
});

test('serves a photo after an earlier download was malformed', async () => {
  providerServer.setFaults({ images: { isMalformed: true } });
  const failedResponse = await fetch(getUrl(PHOTOS.basilica));
  providerServer.setFaults({});

  const response = await fetch(getUrl(PHOTOS.basilica));

  expect([failedResponse.status, response.status]).toEqual([503, 200]);
});

test('lists a place’s photo as a camera reference', async () => {
  const { id } = await loadPlaceAt(backend, 'River Palace');

  expect(await listReferencePhotos(dependencies, id)).toMatchObject([
    { id: PHOTOS.riverPalace.name },
  ]);
});
