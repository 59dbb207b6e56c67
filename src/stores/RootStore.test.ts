import { CALL_TIMEOUT_MS, DAY_MS } from '@hereabouts/contracts';
import {
  buildNumberedPlace,
  FakeBackend,
} from '../../tests/support/FakeBackend';
import {
  delayFiles,
  delayReplies,
  failCalls,
  launchStores,
  restartOffline,
  setNetwork,
  TEST_USER,
  waitUntilIdle,
} from '../../tests/support/stores';
import { RootStore } from './RootStore';

const place = buildNumberedPlace('way/1');
let backend;
let phone;

beforeEach(async () => {
  backend = new FakeBackend();
  phone = await backend.launchPhone();
});

function listUserData() {
  const { fileStorage, keyValueStorage } = phone.services;
  return [
    ...[...keyValueStorage.items].flat(),
    ...fileStorage.files.keys(),
  ].filter(
    (text) => text.includes(TEST_USER.id) || text.includes(TEST_USER.email),
  );
}

async function signIn() {
  await phone.rootStore.signIn(TEST_USER.email, '123456');
  await waitUntilIdle(phone);
  return phone.rootStore.stores;
}

async function restartRootStore() {
  phone.rootStore.stop();
  const rootStore = new RootStore(phone.services);
  await rootStore.start();
  await waitUntilIdle(phone);
  return rootStore;
}

async function downloadPlace() {
  await phone.stores.downloads.downloadPlace(place, 'light');
  await waitUntilIdle(phone);
}

async function savePlaceWithError(errorCode) {
  const { savePlace } = phone.services.api.handlers;
  failCalls(phone, 'savePlace', errorCode);
  await phone.stores.savedPlaces.savePlace(place);
  await waitUntilIdle(phone);
  phone.services.api.handlers.savePlace = savePlace;
}

describe('sign-out', () => {
  test('leaves no record or file of the user', async () => {
    await phone.stores.savedPlaces.savePlace(place);
    await downloadPlace();

    await phone.rootStore.signOut();

    expect(listUserData()).toEqual([]);
  });

  test('leaves no file of a download that was in flight', async () => {
    const releaseFiles = delayFiles(phone);
    await downloadPlace();

    await phone.rootStore.signOut();
    await releaseFiles();

    expect(listUserData()).toEqual([]);
  });

  test('stores nothing from a reply that arrives afterwards', async () => {
    const releaseReplies = delayReplies(phone, 'getProfile');
    phone.rootStore.refreshFromServer();

    await phone.rootStore.signOut();
    await releaseReplies();

    expect(listUserData()).toEqual([]);
  });

  test('is finished by the next start after a kill', async () => {
    await downloadPlace();
    jest
      .spyOn(phone.services.keyValueStorage, 'removeItems')
      .mockReturnValueOnce(new Promise(() => undefined));
    phone.rootStore.signOut();
    await waitUntilIdle(phone);

    await restartRootStore();

    expect(listUserData()).toEqual([]);
  });

  test('leaves no timer running', async () => {
    await savePlaceWithError('internal');

    await phone.rootStore.signOut();

    expect(phone.services.clock.timerCount).toBe(0);
  });
});

describe('sign-out during a walk', () => {
  beforeEach(() => phone.stores.walkLifecycle.startWalk());

  test('saves the walk to the account first', async () => {
    await phone.rootStore.endWalkAndSignOut();

    expect(backend.walks.size).toBe(1);
  });

  test('does not wait while offline', async () => {
    await setNetwork(phone, { isOnline: false });

    await phone.rootStore.endWalkAndSignOut();

    expect(phone.rootStore.stores).toBeUndefined();
  });

  test('finishes after the timeout when the server does not reply', async () => {
    delayReplies(phone, 'saveWalk');

    phone.rootStore.endWalkAndSignOut();
    await phone.services.clock.advanceTime(CALL_TIMEOUT_MS);

    expect(phone.rootStore.stores).toBeUndefined();
  });
});

describe('a deleted account', () => {
  test('signs the phone out when the outbox meets it', async () => {
    await savePlaceWithError('accountDeleted');

    expect(phone.rootStore.stores).toBeUndefined();
    expect(listUserData()).toEqual([]);
  });

  test('signs the phone out when a read meets it', async () => {
    failCalls(phone, 'getEpisode', 'accountDeleted');

    await expect(
      phone.stores.episodes.loadEpisode(place.id, 'en'),
    ).rejects.toThrow();

    expect(phone.rootStore.stores).toBeUndefined();
  });

  test('signs the phone out when it is met during start-up', async () => {
    await savePlaceWithError('internal');
    failCalls(phone, 'savePlace', 'accountDeleted');

    const rootStore = await restartRootStore();

    expect(rootStore.stores).toBeUndefined();
    expect(listUserData()).toEqual([]);
  });

  test('is what the retry of a successful deletion reports', async () => {
    failCalls(phone, 'deleteAccount', 'accountDeleted');

    await phone.rootStore.deleteAccount();

    expect(listUserData()).toEqual([]);
  });
});

describe('a lost Auth session', () => {
  beforeEach(async () => {
    await downloadPlace();
    phone.services.auth.isSessionLost = async () => true;
    await savePlaceWithError('unauthenticated');
  });

  test('leads to sign-in', () => {
    expect(phone.rootStore.stores).toBeUndefined();
  });

  test('has the download ready once the user has signed in again', async () => {
    const fetchSpy = jest.spyOn(phone.services.fileStorage, 'fetchBlob');

    const { downloads } = await signIn();

    expect(downloads.items).toMatchObject([{ state: 'ready' }]);
    expect(fetchSpy).not.toHaveBeenCalled();
  });

  test('keeps the downloaded files at a start 29 days later', async () => {
    phone.services.clock.skipTime(29 * DAY_MS);

    await restartRootStore();

    expect(listUserData()).toContainEqual(expect.stringMatching(/\.mp3$/));
  });

  test('leaves nothing at a start 30 days later', async () => {
    phone.services.clock.skipTime(30 * DAY_MS);

    await restartRootStore();

    expect(listUserData()).toEqual([]);
  });

  test('shows the unsent changes once the user has signed in again', async () => {
    const releaseReplies = delayReplies(phone, 'savePlace');
    const stores = await signIn();

    await releaseReplies();

    expect(stores.savedPlaces.isSaved(place.id)).toBe(true);
  });

  test('offers the same address after a restart', async () => {
    const { session } = await restartRootStore();

    expect(session.expiredEmail).toBe(TEST_USER.email);
  });

  test('sends the unsent changes once the user has signed in again', async () => {
    await signIn();

    expect([...backend.savedPlaces.keys()]).toEqual([place.id]);
  });

  test('leaves nothing once the address belongs to a new account', async () => {
    backend.user = { ...TEST_USER, id: 'user-2' };

    await signIn();

    expect(listUserData().join()).not.toContain(TEST_USER.id);
  });

  test('does not send the unsent changes for another user', async () => {
    backend.user = { ...TEST_USER, id: 'user-2', email: 'ben@example.com' };

    await signIn();

    expect(backend.savedPlaces.size).toBe(0);
  });

  test('leaves nothing for another user who signs in', async () => {
    backend.user = { ...TEST_USER, id: 'user-2', email: 'ben@example.com' };

    await signIn();

    expect(listUserData()).toEqual([]);
  });
});

test('a download that a lost Auth session interrupted finishes after sign-in', async () => {
  const releaseFiles = delayFiles(phone);
  await downloadPlace();
  phone.services.auth.isSessionLost = async () => true;
  await savePlaceWithError('unauthenticated');
  await releaseFiles();

  const { downloads } = await signIn();

  expect(downloads.items).toMatchObject([{ state: 'ready' }]);
});

test('a failed token refresh keeps the user signed in and retries the change', async () => {
  await savePlaceWithError('unauthenticated');

  await phone.services.clock.advanceTime(2000);

  expect(phone.rootStore.stores).toBe(phone.stores);
  expect(backend.savedPlaces.size).toBe(1);
});

describe('the language of the sign-in screen', () => {
  beforeEach(async () => {
    await phone.rootStore.signOut();
    backend.user = { ...TEST_USER, language: 'fr' };
  });

  test('gives way to the account’s when the user did not pick it', async () => {
    await signIn();

    expect([phone.rootStore.language, backend.user.language]).toEqual([
      'fr',
      'fr',
    ]);
  });

  test('replaces the account’s when the user picked it', async () => {
    await phone.rootStore.session.setSignInLanguage('de');

    await signIn();

    expect([phone.rootStore.language, backend.user.language]).toEqual([
      'de',
      'de',
    ]);
  });
});

describe('start-up', () => {
  test('keeps unsent changes when the session record is corrupt', async () => {
    await savePlaceWithError('internal');
    phone.rootStore.stop();
    phone.services.keyValueStorage.items.set('device/session/current', '{');

    await launchStores(phone.services);

    expect(backend.savedPlaces.size).toBe(1);
  });

  test('continues when the files cannot be listed', async () => {
    await phone.stores.savedPlaces.savePlace(place);
    jest
      .spyOn(phone.services.fileStorage, 'listFiles')
      .mockRejectedValue(new Error('EIO'));

    const { stores } = await restartOffline(phone);

    expect(stores.savedPlaces.isSaved(place.id)).toBe(true);
  });
});
