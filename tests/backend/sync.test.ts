import { randomUUID } from 'node:crypto';
import type { Preferences, WalkSession } from '@hereabouts/contracts';
import { beforeEach, expect, test } from 'vitest';
import { createTestUser, type TestUser } from '../../dev/testUsers';
import {
  applyChange,
  assertCapacity,
} from '../../functions/src/accounts/applyChange';
import { getUserReference } from '../../functions/src/core/firebase';
import { WALK_PAGE_SIZE } from '../../functions/src/walks/listWalks';
import { getWalkCollection } from '../../functions/src/walks/walkDocuments';
import { setUpBackend } from '../support/backend';
import { buildWalk } from '../support/builders';
import { getOutcome } from '../support/getOutcome';

const backend = await setUpBackend();
const { dependencies } = backend;
let user: TestUser;

beforeEach(async () => {
  user = await createTestUser(backend);
});

function updatePreferences(
  preferences: Partial<Preferences>,
  changeId = randomUUID(),
) {
  return user.api.callFunction('updatePreferences', { changeId, preferences });
}

async function getProfile() {
  return (await user.api.callFunction('getProfile', {})).user;
}

function savePlace(
  placeId: string,
  { changeId = randomUUID(), savedAt = '2027-01-01T12:00:00.000Z' } = {},
) {
  return user.api.callFunction('savePlace', {
    changeId,
    savedPlace: { placeId, savedAt },
  });
}

async function listSavedPlaceIds() {
  const { savedPlaces } = await user.api.callFunction('listSavedPlaces', {});
  return savedPlaces.map(({ placeId }) => placeId);
}

function saveWalk(walk: WalkSession) {
  return user.api.callFunction('saveWalk', { changeId: randomUUID(), walk });
}

function deleteWalk(walkId: string, changeId = randomUUID()) {
  return user.api.callFunction('deleteWalk', { changeId, walkId });
}

function listWalks(cursor?: string) {
  return user.api.callFunction('listWalks', { cursor });
}

/** All of the walks have the same start time. */
async function storeWalks(count: number) {
  const walks = Array.from({ length: count }, () => buildWalk());
  const collection = getWalkCollection(dependencies, user.id);
  await Promise.all(walks.map((walk) => collection.doc(walk.id).set(walk)));
  return walks;
}

/** The question's id, the photo's id and its media key all equal the walk's id. */
async function storeWalkWithAttachments() {
  const [{ id: walkId }] = await storeWalks(1);
  const profile = getUserReference(dependencies, user.id);
  await profile.collection('questions').doc(walkId).set({ walkId });
  await profile
    .collection('cameraPhotos')
    .doc(walkId)
    .set({ walkId, mediaKey: walkId });
  await dependencies.mediaStore.put(walkId, Buffer.from('photo'));
  return walkId;
}

async function countAttachments(walkId: string) {
  const profile = getUserReference(dependencies, user.id);
  return [
    (await profile.collection('questions').doc(walkId).get()).data(),
    (await profile.collection('cameraPhotos').doc(walkId).get()).data(),
    await dependencies.mediaStore.get(walkId),
  ].filter(Boolean).length;
}

test('a preference update keeps the other preferences', async () => {
  await updatePreferences({ language: 'fr' });

  await updatePreferences({ textSize: 'large' });

  expect(await getProfile()).toMatchObject({
    language: 'fr',
    textSize: 'large',
  });
});

test('a preference update cannot change the email address', async () => {
  await updatePreferences({
    email: 'other@example.com',
  } as Partial<Preferences>);

  expect((await getProfile()).email).toBe(user.email);
});

test('a late duplicate does not undo a newer preference', async () => {
  const changeId = randomUUID();
  await updatePreferences({ language: 'fr' }, changeId);
  await updatePreferences({ language: 'es' });

  await updatePreferences({ language: 'fr' }, changeId);

  expect((await getProfile()).language).toBe('es');
});

test('a late duplicate does not restore a deleted saved place', async () => {
  const changeId = randomUUID();
  await savePlace('way/1', { changeId });
  await user.api.callFunction('deleteSavedPlace', {
    changeId: randomUUID(),
    placeId: 'way/1',
  });

  await savePlace('way/1', { changeId });

  expect(await listSavedPlaceIds()).toEqual([]);
});

test('a change that failed is applied by its retry', async () => {
  const changeId = randomUUID();
  await getOutcome(
    applyChange(dependencies, user.id, changeId, () =>
      Promise.reject(new Error('injected failure')),
    ),
  );

  await savePlace('way/1', { changeId });

  expect(await listSavedPlaceIds()).toEqual(['way/1']);
});

test('lists saved places newest first', async () => {
  await savePlace('voyage/en/Lindenfurt/Ferry Steps', {
    savedAt: '2027-01-02T12:00:00.000Z',
  });
  await savePlace('way/1');

  expect(await listSavedPlaceIds()).toEqual([
    'voyage/en/Lindenfurt/Ferry Steps',
    'way/1',
  ]);
});

test('a place that two phones saved is listed once', async () => {
  await savePlace('way/1');
  await savePlace('way/1');

  expect(await listSavedPlaceIds()).toEqual(['way/1']);
});

test('a full collection refuses a new document', async () => {
  await storeWalks(2);

  const check = assertCapacity(
    getWalkCollection(dependencies, user.id).doc('new'),
    2,
  );

  expect(await getOutcome(check)).toBe('limitExceeded');
});

test('a full collection accepts an update', async () => {
  const [walk] = await storeWalks(2);

  const check = assertCapacity(
    getWalkCollection(dependencies, user.id).doc(walk.id),
    2,
  );

  expect(await getOutcome(check)).toBe('accepted');
});

test('saving a walk again replaces it', async () => {
  const walk = buildWalk();
  await saveWalk({ ...walk, title: 'In progress', endedAt: undefined });

  await saveWalk(walk);

  expect(await listWalks()).toEqual({ walks: [walk] });
});

test('lists walks newest first', async () => {
  const newer = buildWalk({ startedAt: '2027-01-02T12:00:00.000Z' });
  const older = buildWalk();
  await saveWalk(newer);
  await saveWalk(older);

  expect((await listWalks()).walks).toEqual([newer, older]);
});

test('pages contain every walk once when start times are equal', async () => {
  const walks = await storeWalks(WALK_PAGE_SIZE + 1);

  const firstPage = await listWalks();
  const secondPage = await listWalks(firstPage.nextCursor);

  const listedIds = [...firstPage.walks, ...secondPage.walks].map(
    ({ id }) => id,
  );
  expect(listedIds.sort()).toEqual(walks.map(({ id }) => id).sort());
});

test('a cursor stays valid when its walk is deleted', async () => {
  await storeWalks(WALK_PAGE_SIZE + 1);
  const { walks, nextCursor } = await listWalks();

  await deleteWalk(walks[WALK_PAGE_SIZE - 1].id);

  expect((await listWalks(nextCursor)).walks).toHaveLength(1);
});

test('refuses a malformed cursor', async () => {
  expect(await getOutcome(listWalks('../walks'))).toBe('invalidRequest');
});

test('deleting a walk deletes its questions and camera photos', async () => {
  const walkId = await storeWalkWithAttachments();

  await deleteWalk(walkId);

  expect(await countAttachments(walkId)).toBe(0);
});

test('deleting a walk keeps the questions and photos of other walks', async () => {
  const otherWalkId = await storeWalkWithAttachments();

  await deleteWalk(await storeWalkWithAttachments());

  expect(await countAttachments(otherWalkId)).toBe(3);
});

test('the retry of a failed walk deletion deletes the remaining photos', async () => {
  const walkId = await storeWalkWithAttachments();
  const changeId = randomUUID();
  await dependencies.mediaStore.setFault({ isFailing: true });
  await getOutcome(deleteWalk(walkId, changeId));
  await dependencies.mediaStore.setFault({});

  await deleteWalk(walkId, changeId);

  expect(await countAttachments(walkId)).toBe(0);
});
