import { randomUUID } from 'node:crypto';
import {
  callableContracts,
  type ApiClient,
  type ApiRequest,
  type CallableName,
} from '@hereabouts/contracts';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { createHttpApiClient } from '../../dev/httpApiClient';
import { exchangeCustomToken } from '../../dev/httpApiClient';
import { createTestUser } from '../../dev/testUsers';
import { getDestination } from '../../dev/testWalks';
import { createFunctions } from '../../functions/src/createFunctions';
import { setUpBackend } from '../support/backend';
import { createPopulatedUser } from '../support/createPopulatedUser';
import { findUserData } from '../support/findUserData';
import { getOutcome } from '../support/getOutcome';
import { publishEpisode } from '../support/publishEpisode';

const PUBLIC_NAMES = ['requestLoginCode', 'verifyLoginCode'];
const REVIEWER_NAMES = ['listReportQueue', 'getReportReview', 'resolveReport'];

const backend = await setUpBackend();
const protectedNames = Object.entries(
  createFunctions(() => backend.dependencies),
)
  .filter(
    ([name, { __endpoint }]) =>
      __endpoint.callableTrigger && !PUBLIC_NAMES.includes(name),
  )
  .map(([name]) => name as CallableName);

const episode = await publishEpisode(backend);
const owner = await createPopulatedUser(backend, episode);
const initialOwnerData = await findUserData(backend, owner);
const deletedUser = await createTestUser(backend);
await deletedUser.api.callFunction('deleteAccount', {});
// In production an ID token outlives its Auth record. With the emulator it
// verifies only while one exists, which would hide a missing check of ours.
const deletedUserApi = createHttpApiClient(
  backend.functionsBaseUrl,
  await exchangeCustomToken(
    await backend.dependencies.auth.createCustomToken(deletedUser.id),
  ),
);

/**
 * Refers to each of the owner's records. Schemas drop unknown fields, so it is
 * valid for every callable; a callable with a new field must add it here.
 */
const request = {
  changeId: randomUUID(),
  id: owner.attachmentId,
  placeId: owner.savedPlace.placeId,
  placeIds: owner.route.stopPlaceIds,
  savedPlace: { ...owner.savedPlace, savedAt: '2030-01-01T00:00:00.000Z' },
  routeId: owner.route.id,
  route: { ...owner.route, name: 'Overwritten' },
  stopPlaceIds: owner.route.stopPlaceIds,
  pathPolyline: owner.route.pathPolyline,
  walkId: owner.walk.id,
  walk: { ...owner.walk, title: 'Overwritten' },
  reportId: owner.reportId,
  report: {
    id: owner.reportId,
    episodeId: episode.id,
    episodeVersion: episode.version,
    sentenceIndexes: [0],
    category: 'other',
    note: 'Overwritten',
  },
  currentEpisodeId: episode.id,
  resolution: { action: 'withdraw' },
  state: 'open',
  episodeIds: [episode.id],
  preferences: { language: 'fr' },
  language: 'en',
  position: getDestination(backend, 'Open fields'),
  durationMinutes: 30,
  query: 'mill',
  text: 'When was this built?',
  photoBase64: await createBlankPhoto(),
};

async function createBlankPhoto() {
  const image = sharp({
    create: { width: 64, height: 64, channels: 3, background: 'white' },
  });
  return (await image.jpeg().toBuffer()).toString('base64');
}

function callFunction(
  api: ApiClient,
  name: CallableName,
  data: unknown = request,
) {
  return api.callFunction(name, data as ApiRequest<CallableName>);
}

/** Resolves with the response or the error, as text. */
async function callAsAnotherUser(name: CallableName) {
  const { api } = await createTestUser(backend);
  return callFunction(api, name).then(JSON.stringify, String);
}

describe.each(protectedNames)('%s', (name) => {
  test('accepts the shape of the shared request', () => {
    expect(
      callableContracts[name].request.safeParse(request).error,
    ).toBeUndefined();
  });

  test('refuses a signed-out client', async () => {
    const api = createHttpApiClient(backend.functionsBaseUrl);

    expect(await getOutcome(callFunction(api, name))).toBe('unauthenticated');
  });

  test('refuses a deleted user', async () => {
    expect(await getOutcome(callFunction(deletedUserApi, name))).toBe(
      'accountDeleted',
    );
  });

  test('refuses a non-reviewer only if it is for reviewers', async () => {
    const expected = REVIEWER_NAMES.includes(name)
      ? 'permissionDenied'
      : 'invalidRequest';

    // Validation follows authorization, so `null` stops before the handler.
    expect(await getOutcome(callFunction(owner.api, name, null))).toBe(
      expected,
    );
  });

  test("reveals none of the owner's data to another user", async () => {
    expect(await callAsAnotherUser(name)).not.toMatch(
      new RegExp(
        `${owner.id}|${owner.email}|${owner.privateText}|${owner.shareUrl}`,
      ),
    );
  });
});

test("no callable lets another user change the owner's data", async () => {
  for (const name of protectedNames) {
    await callAsAnotherUser(name);
  }

  expect(await findUserData(backend, owner)).toEqual(
    expect.arrayContaining(initialOwnerData),
  );
});
