import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase-admin/app';
import { beforeAll, describe, expect, test } from 'vitest';
import type {
  ProviderFault,
  ProviderName,
} from '../../dev/providers/providerFaults';
import { connectFirestore } from '../../functions/src/core/firebase';
import { loadPlaceSources } from '../../functions/src/places/loadPlaceSources';
import { searchPlaces } from '../../functions/src/places/searchPlaces';
import { setUpBackend } from '../support/backend';
import { listPlacesNear, loadPlaceAt } from '../support/placeQueries';

const PROVIDERS: ProviderName[] = [
  'overpass',
  'wikipedia',
  'wikivoyage',
  'wikidata',
  'commons',
];
const FAULTS: [string, ProviderFault][] = [
  ['answers 500', { status: 500 }],
  ['answers 429', { status: 429 }],
  ['sends malformed data', { isMalformed: true }],
  ['times out', { delayMs: 60_000 }],
];
const SOURCES_UNAVAILABLE = { code: 'sourcesUnavailable' };

const sharedBackend = await setUpBackend();

// Loading the lazily imported libraries must not count against a test's deadline.
beforeAll(async () => {
  await loadPlaceAt(sharedBackend, 'River Palace');
});

/** A separate database keeps a late request from filling the next test's caches. */
function createEmptyBackend() {
  const projectId = `demo-${randomUUID().slice(0, 8)}`;
  const firestore = connectFirestore(initializeApp({ projectId }, projectId));
  return {
    ...sharedBackend,
    dependencies: { ...sharedBackend.dependencies, firestore },
  };
}

describe.each(FAULTS)('when a provider %s', (_name, fault) => {
  test.each(PROVIDERS)(
    'lists a partial result without %s',
    async (provider) => {
      const backend = createEmptyBackend();
      backend.providerServer.setFaults({ [provider]: fault });

      expect(await listPlacesNear(backend, 'River Palace')).toMatchObject({
        isPartial: true,
        places: expect.arrayContaining([
          expect.objectContaining({ name: 'River Palace' }),
        ]),
      });
    },
  );

  test('throws sourcesUnavailable if all the others do too', async () => {
    const backend = createEmptyBackend();
    backend.providerServer.setFaults({ all: fault });

    await expect(listPlacesNear(backend, 'River Palace')).rejects.toMatchObject(
      SOURCES_UNAVAILABLE,
    );
  });
});

test.each(PROVIDERS.filter((provider) => provider !== 'commons'))(
  'refuses to load sources while %s fails',
  async (provider) => {
    const backend = createEmptyBackend();
    backend.providerServer.setFaults({ [provider]: { status: 500 } });
    const { places } = await listPlacesNear(backend, 'River Palace');

    await expect(
      loadPlaceSources(backend.dependencies, places[0].id, 'en'),
    ).rejects.toMatchObject(SOURCES_UNAVAILABLE);
  },
);

test('loads sources while only photo credits fail', async () => {
  const backend = createEmptyBackend();
  backend.providerServer.setFaults({ commons: { status: 500 } });
  const { id } = await loadPlaceAt(backend, 'River Palace');

  const { article } = await loadPlaceSources(backend.dependencies, id, 'en');

  expect(article?.title).toBe('River Palace');
});

test('completes a place from a partial result under the same id', async () => {
  const backend = createEmptyBackend();
  backend.providerServer.setFaults({ overpass: { status: 500 } });
  const { places } = await listPlacesNear(backend, 'River Palace');
  backend.providerServer.setFaults({});

  expect(await loadPlaceAt(backend, 'River Palace')).toMatchObject({
    id: places[0].id,
    outline: [expect.any(String)],
  });
});

test('throws sourcesUnavailable from search when Wikipedia fails', async () => {
  const { dependencies, providerServer } = createEmptyBackend();
  providerServer.setFaults({ wikipedia: { status: 500 } });

  await expect(
    searchPlaces(dependencies, { query: 'palace', language: 'en' }),
  ).rejects.toMatchObject(SOURCES_UNAVAILABLE);
});
