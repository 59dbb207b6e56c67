import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import {
  DEFAULT_PREFERENCES,
  PLAYBACK_RATES,
  preferencesSchema,
} from '@hereabouts/contracts';
import { setLogLevel } from 'firebase/firestore';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { HOST, PORTS } from '../../dev/addresses';
import { getProjectPath } from '../../scripts/projectPaths';

const PROFILE_PATH = 'users/owner';
const OWNER_COLLECTIONS = ['savedPlaces', 'routes', 'walks', 'questions'].map(
  (name) => `${PROFILE_PATH}/${name}`,
);
const SERVER_COLLECTIONS = [
  `${PROFILE_PATH}/appliedChanges`,
  `${PROFILE_PATH}/cameraPhotos`,
  'accountDeletions',
  'caches',
  'episodes',
  'episodeSlots',
  'extracts',
  'leases',
  'loginCodes',
  'media',
  'places',
  'providerBlocks',
  'rateLimits',
  'shares',
  'unlistedCollection',
  'wikimediaRequests',
];
const ALL_COLLECTIONS = [
  ...OWNER_COLLECTIONS,
  'reports',
  ...SERVER_COLLECTIONS,
];
const DENIED = 'permission-denied';
const NO_ACCESS = {
  get: DENIED,
  list: DENIED,
  create: DENIED,
  update: DENIED,
  delete: DENIED,
};

setLogLevel('silent');
const environment = await initializeTestEnvironment({
  projectId: `demo-${randomUUID().slice(0, 8)}`,
  firestore: {
    host: HOST,
    port: PORTS.firestore,
    rules: readFileSync(getProjectPath('firestore.rules'), 'utf8'),
  },
});
const owner = environment.authenticatedContext('owner').firestore();
const otherClients = {
  'a signed-out client': environment.unauthenticatedContext().firestore(),
  'another user': environment.authenticatedContext('other').firestore(),
  'a reviewer': environment
    .authenticatedContext('reviewer', { role: 'reviewer' })
    .firestore(),
  'the owner with a password sign-in': environment
    .authenticatedContext('owner', {
      firebase: { sign_in_provider: 'password' },
    })
    .firestore(),
};

beforeAll(() =>
  environment.withSecurityRulesDisabled(async (context) => {
    const database = context.firestore();
    await database
      .doc(PROFILE_PATH)
      .set({ ...DEFAULT_PREFERENCES, email: 'owner@example.com' });
    for (const path of ALL_COLLECTIONS) {
      await database.doc(`${path}/stored`).set({ userId: 'owner' });
    }
  }),
);

afterAll(() => environment.cleanup());

function getOutcome(operation: Promise<unknown>) {
  return operation.then(
    () => 'allowed',
    (error) => error.code,
  );
}

async function getAccess(database: typeof owner, documentPath: string) {
  const document = database.doc(documentPath);
  return {
    get: await getOutcome(document.get()),
    list: await getOutcome(document.parent.get()),
    create: await getOutcome(document.parent.add({ userId: 'owner' })),
    update: await getOutcome(document.update({ language: 'de' })),
    delete: await getOutcome(document.delete()),
  };
}

describe.each(Object.entries(otherClients))('%s', (_name, database) => {
  test('has no access to a profile', async () => {
    expect(await getAccess(database, PROFILE_PATH)).toEqual(NO_ACCESS);
  });

  test.each(ALL_COLLECTIONS)('has no access to %s', async (path) => {
    expect(await getAccess(database, `${path}/stored`)).toEqual(NO_ACCESS);
  });
});

describe('the owner', () => {
  test('can only get and update their profile', async () => {
    expect(await getAccess(owner, PROFILE_PATH)).toEqual({
      ...NO_ACCESS,
      get: 'allowed',
      update: 'allowed',
    });
  });

  test.each(OWNER_COLLECTIONS)('can only read %s', async (path) => {
    expect(await getAccess(owner, `${path}/stored`)).toEqual({
      ...NO_ACCESS,
      get: 'allowed',
      list: 'allowed',
    });
  });

  test.each(SERVER_COLLECTIONS)('has no access to %s', async (path) => {
    expect(await getAccess(owner, `${path}/stored`)).toEqual(NO_ACCESS);
  });

  test('can only get their report', async () => {
    expect(await getAccess(owner, 'reports/stored')).toEqual({
      ...NO_ACCESS,
      get: 'allowed',
    });
  });

  test('can query their own reports', async () => {
    const query = owner.collection('reports').where('userId', '==', 'owner');

    expect(await getOutcome(query.get())).toBe('allowed');
  });

  const { language, textSize, betweenMode, voice } = preferencesSchema.shape;
  const validUpdates = Object.entries({
    language: language.options,
    textSize: textSize.options,
    betweenMode: betweenMode.options,
    voice: voice.options,
    isWifiOnly: [false, true],
    playbackRate: PLAYBACK_RATES,
  }).flatMap(([field, values]) => values.map((value) => ({ [field]: value })));

  test.each(validUpdates)('can set the preference %j', async (update) => {
    expect(await getOutcome(owner.doc(PROFILE_PATH).update(update))).toBe(
      'allowed',
    );
  });

  test.each(Object.keys(DEFAULT_PREFERENCES))(
    'cannot set %s to an invalid value',
    async (field) => {
      const update = owner.doc(PROFILE_PATH).update({ [field]: 'invalid' });

      expect(await getOutcome(update)).toBe(DENIED);
    },
  );

  test.each([{ role: 'reviewer' }, { email: 'other@example.com' }])(
    'cannot write %j to their profile',
    async (update) => {
      expect(await getOutcome(owner.doc(PROFILE_PATH).update(update))).toBe(
        DENIED,
      );
    },
  );
});

test('a deleted user cannot recreate their profile', async () => {
  const database = environment.authenticatedContext('deleted').firestore();

  const write = database.doc('users/deleted').set(DEFAULT_PREFERENCES);

  expect(await getOutcome(write)).toBe(DENIED);
});
