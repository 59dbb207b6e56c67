import { randomUUID } from 'node:crypto';
import type { Episode } from '@hereabouts/contracts';
import { beforeEach, expect, test } from 'vitest';
import { createTestUser } from '../../dev/testUsers';
import { purgeData } from '../../functions/src/accounts/purgeData';
import { saveWalk } from '../../functions/src/walks/saveWalk';
import { setUpBackend } from '../support/backend';
import {
  createPopulatedUser,
  type PopulatedUser,
} from '../support/createPopulatedUser';
import { findUserData } from '../support/findUserData';
import { getOutcome } from '../support/getOutcome';
import { publishEpisode } from '../support/publishEpisode';

const backend = await setUpBackend();
const { dependencies } = backend;
let variant: string;
let episode: Episode;
let user: PopulatedUser;

beforeEach(async () => {
  variant = randomUUID();
  episode = await publishEpisode(backend, { variant });
  user = await createPopulatedUser(backend, episode);
});

function deleteAccount() {
  return user.api.callFunction('deleteAccount', {});
}

async function interruptDeletion() {
  await dependencies.mediaStore.setFault({ isFailing: true });
  await deleteAccount();
  await dependencies.mediaStore.setFault({});
}

test('no document or media object mentions a deleted user', async () => {
  await deleteAccount();

  expect(await findUserData(backend, user)).toEqual([]);
});

test('deletes the Auth user', async () => {
  await deleteAccount();

  await expect(dependencies.auth.getUser(user.id)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
});

test('the same address starts again with empty Saved and Routes', async () => {
  await deleteAccount();

  const { api } = await createTestUser(backend, user.email);

  expect({
    ...(await api.callFunction('listSavedPlaces', {})),
    ...(await api.callFunction('listRoutes', {})),
  }).toEqual({ savedPlaces: [], routes: [] });
});

test('keeps the data of other users', async () => {
  const otherUser = await createPopulatedUser(backend, episode);
  const expected = await findUserData(backend, otherUser);

  await deleteAccount();

  expect(await findUserData(backend, otherUser)).toEqual(expected);
});

test('an episode that the user reported stays, and is no longer under review', async () => {
  await deleteAccount();

  expect(await publishEpisode(backend, { variant })).toEqual(episode);
});

test("another phone's outbox cannot bring the data back", async () => {
  await deleteAccount();

  await getOutcome(
    user.api.callFunction('saveRoute', {
      changeId: randomUUID(),
      route: user.route,
    }),
  );

  expect(await findUserData(backend, user)).toEqual([]);
});

test('refuses a write that was authorized before the deletion', async () => {
  await deleteAccount();

  const write = saveWalk(
    dependencies,
    { changeId: randomUUID(), walk: user.walk },
    user.id,
  );

  expect(await getOutcome(write)).toBe('accountDeleted');
});

test('an interrupted deletion has already removed the shared walk', async () => {
  await interruptDeletion();

  expect((await fetch(user.shareUrl)).status).toBe(404);
});

test('a media failure leaves only the photo and the pending deletion', async () => {
  await interruptDeletion();

  expect(await findUserData(backend, user)).toEqual([
    expect.stringContaining('accountDeletions/'),
    expect.stringContaining('/cameraPhotos/'),
    `${user.privateText} photo`,
  ]);
});

test('the scheduled job finishes an interrupted deletion', async () => {
  await interruptDeletion();

  await purgeData(dependencies);

  expect(await findUserData(backend, user)).toEqual([]);
});
