import { MAX_SEARCH_QUERY_LENGTH } from '@hereabouts/contracts';
import { buildPlace } from '../../../tests/support/builders';
import {
  createTestServices,
  delayReplies,
  launchStores,
  setNetwork,
} from '../../../tests/support/stores';
import { PlaceSearchStore, SEARCH_DELAY_MS } from './PlaceSearchStore';

function searchPlaces({ query }) {
  return { places: [buildPlace({ name: query })] };
}

async function launchSearch() {
  const launch = await launchStores(createTestServices({ searchPlaces }));
  const search = new PlaceSearchStore(launch.stores);
  search.start();
  return { launch, search, ...launch.services };
}

test('sends one request after typing has paused', async () => {
  const { api, clock, search } = await launchSearch();

  search.setText('mil');
  await clock.advanceTime(SEARCH_DELAY_MS - 1);
  search.setText('mill');
  await clock.advanceTime(SEARCH_DELAY_MS);

  expect(api.listRequests('searchPlaces')).toEqual([
    { query: 'mill', language: 'en' },
  ]);
});

test('does not repeat a submitted query after the delay', async () => {
  const { api, clock, search } = await launchSearch();

  search.setText('mill');
  await search.submitQuery();
  await clock.advanceTime(SEARCH_DELAY_MS);

  expect(api.listRequests('searchPlaces')).toHaveLength(1);
});

test('searches for a one-letter name on submit', async () => {
  const { search } = await launchSearch();

  search.setText('Å');
  await search.submitQuery();

  expect(search.state).toMatchObject({ places: [{ name: 'Å' }] });
});

test('removes surplus spaces from the query', async () => {
  const { search } = await launchSearch();

  search.setText('  old   mill ');
  await search.submitQuery();

  expect(search.state).toMatchObject({ query: 'old mill' });
});

test('ignores a reply that arrives after that of a later query', async () => {
  const { api, launch, search } = await launchSearch();
  const releaseReplies = delayReplies(launch, 'searchPlaces');
  search.setText('mill');
  search.submitQuery();
  api.handlers.searchPlaces = searchPlaces;
  search.setText('tower');
  await search.submitQuery();

  await releaseReplies();

  expect(search.state).toMatchObject({ places: [{ name: 'tower' }] });
});

test('ignores a reply that arrives after the text was cleared', async () => {
  const { launch, search } = await launchSearch();
  const releaseReplies = delayReplies(launch, 'searchPlaces');
  search.setText('mill');
  search.submitQuery();
  search.setText('');

  await releaseReplies();

  expect(search.state).toEqual({ kind: 'idle' });
});

test('sends no request for an oversized query', async () => {
  const { api, search } = await launchSearch();

  search.setText('a'.repeat(MAX_SEARCH_QUERY_LENGTH + 1));
  await search.submitQuery();

  expect(api.listRequests('searchPlaces')).toEqual([]);
});

test('repeats a failed search when the connection returns', async () => {
  const { launch, search } = await launchSearch();
  await setNetwork(launch, { isOnline: false });
  search.setText('mill');
  await search.submitQuery();

  await setNetwork(launch, { isOnline: true });

  expect(search.state.kind).toBe('loaded');
});
