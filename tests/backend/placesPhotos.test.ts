import sharp from 'sharp';
import { expect, test } from 'vitest';
import { PHOTOS } from '../../dev/sample/photoFiles';
import { getPhotoUrl } from '../../functions/src/places/photos/photoUrls';
import { getPlaceRecord } from '../../functions/src/places/placeRecords';
import { listReferencePhotos } from '../../functions/src/places/referencePhotos';
import { storeCandidates } from '../../functions/src/places/storeCandidates';
import { downloadImage } from '../../functions/src/providers/images';
import { setUpBackend } from '../support/backend';
import { loadPlaceAt } from '../support/placeQueries';

const backend = await setUpBackend();
const { dependencies, providerServer, functionsBaseUrl } = backend;
const palace = await loadPlaceAt(backend, 'River Palace');

function countDownloads() {
  return providerServer.requests.filter(({ provider }) => provider === 'images')
    .length;
}

test('serves a photo as an immutable JPEG', async () => {
  const response = await fetch(palace.photoUrl);

  expect(Object.fromEntries(response.headers)).toMatchObject({
    'content-type': 'image/jpeg',
    'cache-control': 'public, max-age=31536000, immutable',
  });
});

test('serves a detailed photo in less than 100 kB', async () => {
  const photo = await (await fetch(palace.photoUrl)).blob();

  expect(photo.size).toBeLessThan(100_000);
});

test('serves a thumbnail 250 px wide', async () => {
  const response = await fetch(palace.thumbnailUrl);

  const { width } = await sharp(await response.arrayBuffer()).metadata();
  expect(width).toBe(250);
});

test('downloads a photo once for concurrent requests of both sizes', async () => {
  const { photoUrl, thumbnailUrl } = await loadPlaceAt(
    backend,
    'Lindenfurt Cathedral',
  );
  const downloadCount = countDownloads();

  await Promise.all([fetch(photoUrl), fetch(thumbnailUrl)]);

  expect(countDownloads()).toBe(downloadCount + 1);
});

test('serves the previous photo of a place whose photo was replaced', async () => {
  const { id, photoUrl } = await loadPlaceAt(backend, 'Imperial Baths');
  const { photo } = await getPlaceRecord(dependencies, palace.id);
  await storeCandidates(dependencies, [
    { ...(await getPlaceRecord(dependencies, id)), photo },
  ]);

  const { status } = await fetch(photoUrl);

  expect(status).toBe(200);
});

test('a photo URL does not depend on the server secret', () => {
  const config = { ...dependencies.config, serverSecret: 'rotated' };

  expect(getPhotoUrl(config, PHOTOS.riverPalace.name, 'photo')).toBe(
    palace.photoUrl,
  );
});

test('sends no provider request for a file that no stored place shows', async () => {
  const requestCount = providerServer.requests.length;
  const url = getPhotoUrl(dependencies.config, 'Other.jpg', 'photo');

  const { status } = await fetch(url);

  expect([status, providerServer.requests.length]).toEqual([404, requestCount]);
});

test('refuses to download from an origin that is not an image host', async () => {
  await expect(
    downloadImage(dependencies, `${functionsBaseUrl}/photo.jpg`),
  ).rejects.toThrow('outside imageOrigins');
});

test('serves a photo after an earlier download was malformed', async () => {
  const { photoUrl } = await loadPlaceAt(backend, 'Roman Basilica');
  providerServer.setFaults({ images: { isMalformed: true } });
  const failedResponse = await fetch(photoUrl);
  providerServer.setFaults({});

  const response = await fetch(photoUrl);

  expect([failedResponse.status, response.status]).toEqual([503, 200]);
});

test('lists a place’s photo as a camera reference', async () => {
  expect(await listReferencePhotos(dependencies, palace.id)).toMatchObject([
    { id: PHOTOS.riverPalace.name },
  ]);
});
