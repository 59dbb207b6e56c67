import { DAY_MS } from '@hereabouts/contracts';
import { buildEpisode } from '../../../tests/support/builders';
import { FakeBackend } from '../../../tests/support/FakeBackend';
import { setNetwork } from '../../../tests/support/stores';

let backend;
let phone;
let episodes;

beforeEach(async () => {
  backend = new FakeBackend();
  phone = await backend.launchPhone();
  episodes = phone.stores.episodes;
});

function loadEpisode() {
  return episodes.loadEpisode('way/1', 'en');
}

function countCalls() {
  return phone.services.api.listRequests('getEpisode').length;
}

test('concurrent and later loads share one call', async () => {
  await Promise.all([loadEpisode(), loadEpisode()]);
  await loadEpisode();

  expect(countCalls()).toBe(1);
});

test('caches each language and part separately', async () => {
  await loadEpisode();
  await episodes.loadEpisode('way/1', 'de');
  await episodes.loadEpisode('way/1', 'en', 1);

  expect(countCalls()).toBe(3);
});

test('remembers that a place has no episode, with its facts', async () => {
  const response = { episode: null, partCount: 0, facts: ['It is a bench.'] };
  phone.services.api.handlers.getEpisode = () => response;

  await loadEpisode();

  expect(episodes.getLookup('way/1', 'en')).toMatchObject(response);
});

test('does not cache a failure', async () => {
  await setNetwork(phone, { isOnline: false });
  await expect(loadEpisode()).rejects.toThrow();
  await setNetwork(phone, { isOnline: true });

  expect((await loadEpisode()).episode).toEqual(backend.getEpisode('way/1'));
});

test('asks the server again after the cached lookup has expired', async () => {
  await loadEpisode();
  phone.services.clock.skipTime(DAY_MS);

  await loadEpisode();

  expect(countCalls()).toBe(2);
});

test('a sync replaces a cached episode with its correction', async () => {
  await loadEpisode();
  const correction = backend.correctEpisode('way/1');

  await phone.rootStore.refreshFromServer();

  expect((await loadEpisode()).episode).toEqual(correction);
});

test('a sync removes a cached episode that was withdrawn', async () => {
  await loadEpisode();
  backend.removeEpisode('way/1');

  await phone.rootStore.refreshFromServer();

  expect((await loadEpisode()).episode).toBeNull();
});

test('has a remembered answer by id while offline', async () => {
  const answer = buildEpisode({ kind: 'answer' });
  await setNetwork(phone, { isOnline: false });

  episodes.rememberEpisode(answer);

  expect(await episodes.loadEpisodesById([answer.id])).toEqual([answer]);
});
