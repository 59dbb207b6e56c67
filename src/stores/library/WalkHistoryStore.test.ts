import { DAY_MS } from '@hereabouts/contracts';
import { buildWalk } from '../../../tests/support/builders';
import {
  FakeBackend,
  WALK_PAGE_SIZE,
} from '../../../tests/support/FakeBackend';
import {
  delayReplies,
  failCalls,
  launchStores,
  restartOffline,
  restartStores,
  setNetwork,
  waitUntilIdle,
} from '../../../tests/support/stores';
import { MAX_STORED_WALK_COUNT } from './WalkHistoryStore';

const SHARE = { shareSlug: 'slug', url: 'http://127.0.0.1/walk/slug' };
let backend;
let phone;
let walkHistory;
let walk;

beforeEach(async () => {
  backend = new FakeBackend();
  phone = await backend.launchPhone();
  walkHistory = phone.stores.walkHistory;
  walk = buildWalk({
    playedPlaceIds: ['way/1', 'way/2'],
    playedEpisodeIds: [backend.getEpisode('way/1').id],
  });
});

/** Newest first. */
function buildWalks(walkCount) {
  return Array.from({ length: walkCount }, (_, index) =>
    buildWalk({ startedAt: new Date((1000 - index) * DAY_MS).toISOString() }),
  );
}

async function saveWalks(walks) {
  await Promise.all(walks.map((item) => walkHistory.saveWalk(item)));
  await waitUntilIdle(phone);
}

async function readTranscripts({ stores }) {
  await stores.walkHistory.loadWalkContent(walk);
  return stores.episodes.getEpisodesById(walk.playedEpisodeIds);
}

describe('transcripts', () => {
  beforeEach(() => saveWalks([walk]));

  test('are readable offline on a second phone', async () => {
    const secondPhone = await restartOffline(await backend.launchPhone());

    expect(await readTranscripts(secondPhone)).toEqual([
      backend.getEpisode('way/1'),
    ]);
  });

  test('show a correction offline after a sync', async () => {
    const correction = backend.correctEpisode('way/1');

    const offlinePhone = await restartOffline(await restartStores(phone));

    expect(await readTranscripts(offlinePhone)).toEqual([correction]);
  });

  test('omit a removed episode offline after a sync', async () => {
    backend.removeEpisode('way/1');

    const offlinePhone = await restartOffline(await restartStores(phone));

    expect(await readTranscripts(offlinePhone)).toEqual([]);
  });

  test('are not fetched in advance on mobile data', async () => {
    const services = backend.createServices();
    services.connectivity.setState({ isWifi: false });

    await launchStores(services);

    expect(services.api.listRequests('getEpisodesById')).toEqual([]);
  });

  test('are fetched once when a sync overlaps their request', async () => {
    const episodeIds = [backend.getEpisode('way/3').id];
    const releaseReplies = delayReplies(phone, 'getEpisodesById');
    await saveWalks([buildWalk({ playedEpisodeIds: episodeIds })]);

    phone.rootStore.refreshFromServer();
    await waitUntilIdle(phone);
    await releaseReplies();

    expect(phone.services.api.listRequests('getEpisodesById')).toEqual([
      { episodeIds: walk.playedEpisodeIds },
      { episodeIds },
    ]);
  });

  test('are not read during start-up', async () => {
    const getItems = jest.spyOn(phone.services.keyValueStorage, 'getItems');

    await restartOffline(phone);

    expect(getItems.mock.calls.flat(2).join()).not.toMatch('/episodes/');
  });

  test('leave the phone at the first sync after their walk is deleted', async () => {
    await walkHistory.deleteWalk(walk.id);

    await phone.rootStore.refreshFromServer();

    const keys = await phone.services.keyValueStorage.listKeys();
    expect(keys.join()).not.toMatch('/episodes/');
  });
});

describe('the places of a past walk', () => {
  beforeEach(() => saveWalks([walk]));

  test('are available offline when the walk is opened', async () => {
    const offlinePhone = await restartOffline(phone);

    await offlinePhone.stores.walkHistory.loadWalkContent(walk);
    await waitUntilIdle(offlinePhone);

    expect(
      offlinePhone.stores.places.getPlaces(walk.playedPlaceIds),
    ).toHaveLength(2);
  });

  test('are not read during start-up, except the first', async () => {
    const { stores } = await restartOffline(phone);

    expect(stores.places.getPlaces(walk.playedPlaceIds)).toMatchObject([
      { id: 'way/1' },
    ]);
  });

  test('are not fetched at a change of language, except the first', async () => {
    await phone.stores.preferences.updatePreferences({ language: 'de' });
    await waitUntilIdle(phone);

    expect(phone.services.api.listRequests('getPlaces').at(-1)).toEqual({
      placeIds: ['way/1'],
      language: 'de',
    });
  });
});

describe('paging', () => {
  const walks = buildWalks(3 * WALK_PAGE_SIZE);
  beforeEach(() => saveWalks(walks));

  test('adds one page at a time', async () => {
    const { stores } = await backend.launchPhone();

    await stores.walkHistory.loadMoreWalks();

    expect(stores.walkHistory.items).toEqual(
      walks.slice(0, 2 * WALK_PAGE_SIZE),
    );
  });

  test('continues past pages that the phone already has', async () => {
    const secondPhone = await backend.launchPhone();
    await secondPhone.stores.walkHistory.loadMoreWalks();
    const { stores } = await restartStores(secondPhone);

    await stores.walkHistory.loadMoreWalks();

    expect(stores.walkHistory.items).toEqual(walks);
    expect(stores.walkHistory.hasMoreWalks).toBe(false);
  });

  test('a refresh removes a deleted walk and keeps those beyond its page', async () => {
    backend.walks.delete(walks[0].id);

    await walkHistory.refreshFromServer();

    expect(walkHistory.items).toEqual(walks.slice(1));
  });

  test('exposes the error of a failed page', async () => {
    await walkHistory.refreshFromServer();
    failCalls(phone, 'listWalks', 'timeout');

    await walkHistory.loadMoreWalks();

    expect(walkHistory.loadMoreErrorCode).toBe('timeout');
  });
});

test('a restart evicts the oldest walks beyond the limit, except unsent ones', async () => {
  const walks = buildWalks(MAX_STORED_WALK_COUNT + 2);
  await saveWalks(walks.slice(0, -1));
  await setNetwork(phone, { isOnline: false });
  await saveWalks(walks.slice(-1));

  const { stores } = await restartOffline(phone);

  expect(stores.walkHistory.items.slice(MAX_STORED_WALK_COUNT)).toEqual(
    walks.slice(-1),
  );
});

describe('sharing', () => {
  beforeEach(() => {
    phone.services.api.handlers.shareWalk = () => SHARE;
    phone.services.api.handlers.stopSharingWalk = () => ({});
  });

  test('opens the share sheet with the link', async () => {
    await walkHistory.shareWalk(walk);

    expect(phone.services.shareSheet.sharedUrls).toEqual([SHARE.url]);
  });

  test('a walk that was shared in progress is still shared when it is saved', async () => {
    await walkHistory.shareWalk({ ...walk, endedAt: undefined });

    await saveWalks([walk]);

    expect(walkHistory.isShared(walk.id)).toBe(true);
  });

  test('is not undone by a refresh that began before it', async () => {
    await saveWalks([walk]);
    const releaseReplies = delayReplies(phone, 'listWalks');
    walkHistory.refreshFromServer();

    await walkHistory.shareWalk(walk);
    await releaseReplies();

    expect(walkHistory.isShared(walk.id)).toBe(true);
  });

  test('can be stopped', async () => {
    await saveWalks([walk]);
    await walkHistory.shareWalk(walk);

    await walkHistory.stopSharingWalk(walk.id);

    expect(walkHistory.isShared(walk.id)).toBe(false);
  });

  test('needs a connection', async () => {
    await setNetwork(phone, { isOnline: false });

    await expect(walkHistory.shareWalk(walk)).rejects.toMatchObject({
      code: 'offline',
    });
  });
});
