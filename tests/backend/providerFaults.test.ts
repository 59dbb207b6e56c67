import { HOUR_MS, SECOND_MS } from '@hereabouts/contracts';
import { afterEach, describe, expect, test, vi } from 'vitest';
import type { ProviderName } from '../../dev/providers/providerFaults';
import { loadPlaceSources } from '../../functions/src/places/loadPlaceSources';
import { searchPlaces } from '../../functions/src/places/searchPlaces';
import {
  createEmptyBackend,
  overrideTimeouts,
  setUpBackend,
} from '../support/backend';
import { listPlacesNear, loadPlaceAt } from '../support/placeQueries';
import {
  PROVIDER_FAULTS,
  runWithFault,
  STALL_FAULT,
} from '../support/providerFaults';

const PROVIDERS: ProviderName[] = [
  'overpass',
  'wikipedia',
  'wikivoyage',
  'wikidata',
  'commons',
];
const SOURCES_UNAVAILABLE = { code: 'sourcesUnavailable' };

const sharedBackend = await setUpBackend();

afterEach(() => {
  vi.useRealTimers();
});

describe.each(PROVIDER_FAULTS)('when a provider %s', (_description, fault) => {
  test.each(PROVIDERS)(
    'lists a partial result without %s',
    async (provider) => {
      const backend = createEmptyBackend(sharedBackend);

      const response = await runWithFault(backend, [provider], fault, () =>
        listPlacesNear(backend, 'River Palace'),
      );

      expect(response).toMatchObject({
        isPartial: true,
        places: expect.arrayContaining([
          expect.objectContaining({ name: 'River Palace' }),
        ]),
      });
    },
  );

  test('throws sourcesUnavailable if all the others do too', async () => {
    const backend = createEmptyBackend(sharedBackend);

    const call = runWithFault(backend, PROVIDERS, fault, () =>
      listPlacesNear(backend, 'River Palace'),
    );

    await expect(call).rejects.toMatchObject(SOURCES_UNAVAILABLE);
  });

  test('search throws sourcesUnavailable, and works after the recovery', async () => {
    const backend = createEmptyBackend(sharedBackend);
    const runSearch = () =>
      searchPlaces(backend.dependencies, { query: 'palace', language: 'en' });
    await expect(
      runWithFault(backend, ['wikipedia'], fault, runSearch),
    ).rejects.toMatchObject(SOURCES_UNAVAILABLE);

    const { places } = await runSearch();

    expect(places[0].name).toBe('River Palace');
  });

  test('loading an article throws sourcesUnavailable, and works after the recovery', async () => {
    const backend = createEmptyBackend(sharedBackend);
    const { id } = await loadPlaceAt(backend, 'River Palace');
    const loadSources = () => loadPlaceSources(backend.dependencies, id, 'en');
    await expect(
      runWithFault(backend, ['wikipedia'], fault, loadSources),
    ).rejects.toMatchObject(SOURCES_UNAVAILABLE);

    const { article } = await loadSources();

    expect(article?.title).toBe('River Palace');
  });
});

test('lists an empty partial result while every provider is late', async () => {
  const backend = createEmptyBackend(sharedBackend);
  backend.providerServer.setFaults({ all: STALL_FAULT });
  overrideTimeouts(backend, { places: 0 });

  expect(await listPlacesNear(backend, 'River Palace')).toEqual({
    places: [],
    areas: [],
    containingAreas: [],
    isPartial: true,
  });
});

test('the retry after 2 s gets the replies that were late', async () => {
  const backend = createEmptyBackend(sharedBackend);
  overrideTimeouts(backend, { places: 0 });
  await listPlacesNear(backend, 'River Palace');
  overrideTimeouts(backend, { places: HOUR_MS });

  vi.setSystemTime(Date.now() + 2 * SECOND_MS);

  expect(await listPlacesNear(backend, 'River Palace')).toMatchObject({
    isPartial: false,
  });
});

test.each(PROVIDERS.filter((provider) => provider !== 'commons'))(
  'refuses to load sources while %s fails',
  async (provider) => {
    const backend = createEmptyBackend(sharedBackend);
    backend.providerServer.setFaults({ [provider]: { status: 500 } });
    const { places } = await listPlacesNear(backend, 'River Palace');

    await expect(
      loadPlaceSources(backend.dependencies, places[0].id, 'en'),
    ).rejects.toMatchObject(SOURCES_UNAVAILABLE);
  },
);

test('loads sources while only photo credits fail', async () => {
  const backend = createEmptyBackend(sharedBackend);
  backend.providerServer.setFaults({ commons: { status: 500 } });
  const { id } = await loadPlaceAt(backend, 'River Palace');

  const { article } = await loadPlaceSources(backend.dependencies, id, 'en');

  expect(article?.title).toBe('River Palace');
});

test('completes a place from a partial result under the same id', async () => {
  const backend = createEmptyBackend(sharedBackend);
  backend.providerServer.setFaults({ overpass: { status: 500 } });
  const { places } = await listPlacesNear(backend, 'River Palace');
  backend.providerServer.setFaults({});

  expect(await loadPlaceAt(backend, 'River Palace')).toMatchObject({
    id: places[0].id,
    outline: [expect.any(String)],
  });
});
