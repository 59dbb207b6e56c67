import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createTestUser } from '../../dev/testUsers';
import { getDestination } from '../../dev/testWalks';
import { setUpBackend } from '../support/backend';
import { createBlankImage, createVisitorPhoto } from '../support/cameraPhotos';
import { getOutcome } from '../support/getOutcome';
import { PROVIDER_FAULTS, runWithFault } from '../support/providerFaults';

const backend = await setUpBackend();
const { mediaStore } = backend.dependencies;
const { api } = await createTestUser(backend);
const cathedralPhoto = await createVisitorPhoto('cathedral.jpg');
const wallPhoto = await createBlankImage().jpeg().toBuffer();

function identifyPhotoAt(destinationName, photo, walkId = randomUUID()) {
  return api.callFunction('identifyPhoto', {
    id: randomUUID(),
    walkId,
    position: getDestination(backend, destinationName),
    language: 'en',
    photoBase64: photo.toString('base64'),
  });
}

async function uploadPhoto(walkId = randomUUID()) {
  const previousKeys = await mediaStore.listKeys();
  await identifyPhotoAt('Lindenfurt Cathedral', wallPhoto, walkId);
  return (await mediaStore.listKeys()).filter(
    (key) => !previousKeys.includes(key),
  );
}

test('names a nearby place from another view of it', async () => {
  const { match } = await identifyPhotoAt(
    'Lindenfurt Cathedral',
    cathedralPhoto,
  );

  expect(match).toMatchObject({
    place: { name: 'Lindenfurt Cathedral' },
    episode: { kind: 'camera' },
  });
});

test('gives a blank wall no confidence', async () => {
  expect(await identifyPhotoAt('Lindenfurt Cathedral', wallPhoto)).toEqual({
    confidence: 0,
    match: null,
  });
});

test('does not name a place from the position alone', async () => {
  const photo = await createVisitorPhoto('aqueduct.jpg');

  expect(
    (await identifyPhotoAt('Lindenfurt Cathedral', photo)).match,
  ).toBeNull();
});

test.each(PROVIDER_FAULTS)(
  'reports a failure when the image host %s',
  async (_description, fault) => {
    const call = runWithFault(backend, ['images'], fault, () =>
      identifyPhotoAt('Roman Aqueduct', wallPhoto),
    );

    expect(await getOutcome(call)).toBe('sourcesUnavailable');
  },
);

test('reports a failure when a partial result has no place with a photo', async () => {
  backend.providerServer.setFaults({ overpass: { status: 500 } });

  expect(await getOutcome(identifyPhotoAt('Open fields', wallPhoto))).toBe(
    'sourcesUnavailable',
  );
});

test('the media endpoint does not serve a stored photo', async () => {
  const keys = await uploadPhoto();

  const responses = await Promise.all(
    keys.map((key) => fetch(mediaStore.getUrl(key))),
  );

  expect(responses.map(({ status }) => status)).toEqual([404]);
});

test('deleting a walk deletes its photo', async () => {
  const walkId = randomUUID();
  await uploadPhoto(walkId);
  const keyCount = (await mediaStore.listKeys()).length;

  await api.callFunction('deleteWalk', { changeId: randomUUID(), walkId });

  expect(await mediaStore.listKeys()).toHaveLength(keyCount - 1);
});
