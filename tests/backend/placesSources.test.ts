import type { Language } from '@hereabouts/contracts';
import { expect, test } from 'vitest';
import { CUSTOMS_HOUSE } from '../../dev/sample/subjects/nonPlaces';
import type { Candidate } from '../../functions/src/places/candidates/candidate';
import { loadPlaceSources } from '../../functions/src/places/loadPlaceSources';
import { searchPlaces } from '../../functions/src/places/searchPlaces';
import { storeCandidates } from '../../functions/src/places/storeCandidates';
import { setUpBackend } from '../support/backend';
import {
  buildArticleCandidate,
  buildMapCandidate,
} from '../support/candidates';
import { loadPlaceAt } from '../support/placeQueries';

const backend = await setUpBackend();
const { dependencies } = backend;

async function loadSourcesAt(
  destinationName: string,
  language: Language = 'en',
) {
  const { id } = await loadPlaceAt(backend, destinationName);
  return loadPlaceSources(dependencies, id, language);
}

async function loadCandidateSources(candidate: Candidate) {
  const [{ id }] = await storeCandidates(dependencies, [candidate]);
  return loadPlaceSources(dependencies, id, 'en');
}

test('loads the whole article with a link to its revision', async () => {
  const { article } = await loadSourcesAt('River Palace', 'nb');

  expect(article).toMatchObject({
    language: 'nb',
    url: `https://no.wikipedia.org/w/index.php?oldid=${article?.revisionId}`,
    extract: expect.stringContaining('== Historie =='),
  });
});

test('loads statements with labels in the requested language', async () => {
  const { wikidata } = await loadSourcesAt('River Palace', 'de');

  expect(wikidata?.statements).toMatchObject({
    P571: [{ year: 1559 }],
    P186: [{ label: 'Kalkstein' }],
    P2048: [{ amount: 32, unit: 'm' }],
  });
});

test('matches a German listing that has only a Wikidata id', async () => {
  const { guide } = await loadSourcesAt('River Palace', 'de');

  expect(guide).toMatchObject({
    hours: 'Di–So 10–17 Uhr',
    source: { language: 'de' },
  });
});

test('locates a place by street, district and town', async () => {
  const { map } = await loadSourcesAt('Flood Memorial');

  expect(map).toMatchObject({
    street: 'Hafenufer',
    district: 'Old Town',
    town: 'Lindenfurt',
  });
});

test('lists other places as neighbours', async () => {
  const { map } = await loadSourcesAt('River Palace');

  const names = map?.neighbors.map(({ place }) => place.name);
  expect(names).toContain('Lindenfurt Cathedral');
  expect(names).not.toContain('River Palace');
});

test('links an article in another language without loading it', async () => {
  expect(await loadSourcesAt('St. Martin’s Church')).toMatchObject({
    article: undefined,
    foreignSources: [{ provider: 'Wikipedia', language: 'de' }],
  });
});

test('loads a statue’s subject:wikipedia as its subject, in the requested language', async () => {
  const statue = buildMapCandidate(
    { memorial: 'statue', 'subject:wikipedia': 'de:Hochwasser von 1784' },
    { id: 'node/900001' },
  );

  expect(await loadCandidateSources(statue)).toMatchObject({
    article: undefined,
    subjects: [
      {
        relation: 'subject',
        name: 'Great Flood of 1784',
        source: { language: 'en' },
      },
    ],
  });
});

test('counts a wikipedia tag as a foreign source when its item is missing', async () => {
  const mill = buildMapCandidate(
    { building: 'yes', wikidata: 'Q77', wikipedia: 'fr:Vieux Moulin' },
    { id: 'node/900002' },
  );

  expect(await loadCandidateSources(mill)).toMatchObject({
    wikidata: undefined,
    foreignSources: [{ title: 'Vieux Moulin', language: 'fr' }],
  });
});

test('loads no article for a demolished building from a partial result', async () => {
  const customsHouse = buildArticleCandidate({
    title: CUSTOMS_HOUSE.names.en,
    wikidataId: CUSTOMS_HOUSE.wikidataId,
  });

  const { article } = await loadCandidateSources(customsHouse);

  expect(article).toBeUndefined();
});

test('loads the article and the travel guide of a town', async () => {
  const { places } = await searchPlaces(dependencies, {
    query: 'Lindenfurt',
    language: 'en',
  });

  expect(
    await loadPlaceSources(dependencies, places[0].id, 'en'),
  ).toMatchObject({
    place: { category: 'area' },
    article: { title: 'Lindenfurt' },
    guide: { source: { provider: 'Wikivoyage' } },
  });
});

test('links a tagged article in the requested language when its page is missing', async () => {
  const tower = buildMapCandidate(
    { building: 'yes', wikipedia: 'en:Mill Tower' },
    { id: 'node/900003' },
  );

  expect(await loadCandidateSources(tower)).toMatchObject({
    article: undefined,
    foreignSources: [{ title: 'Mill Tower', language: 'en' }],
  });
});
