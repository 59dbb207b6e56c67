import { expect, test } from 'vitest';
import { resolveCandidates } from '../../functions/src/places/candidates/resolveCandidates';
import { SourceCollector } from '../../functions/src/places/candidates/SourceCollector';
import { getPlace } from '../../functions/src/places/getPlaces';
import { searchPlaces } from '../../functions/src/places/searchPlaces';
import { storeCandidates } from '../../functions/src/places/storeCandidates';
import { setUpBackend } from '../support/backend';
import {
  buildArticleCandidate,
  buildMapCandidate,
  buildSquare,
  getPositionAt,
} from '../support/candidates';
import { loadPlaceAt } from '../support/placeQueries';

const backend = await setUpBackend();
const { dependencies } = backend;

test('keeps the id of a search result when the walker reaches the place', async () => {
  const { places } = await searchPlaces(dependencies, {
    query: 'River Palace',
    language: 'en',
  });

  const reachedPlace = await loadPlaceAt(backend, 'River Palace', 'de');

  expect(reachedPlace.id).toBe(places[0].id);
});

test('gives a travel-guide listing the same id in two languages', async () => {
  const frenchPlace = await loadPlaceAt(backend, 'Ferry Steps', 'fr');
  const spanishPlace = await loadPlaceAt(backend, 'Ferry Steps', 'es');

  expect(spanishPlace.id).toBe(frenchPlace.id);
});

test('keeps the outline when a later result lacks the map element', async () => {
  await storeCandidates(dependencies, [
    buildMapCandidate(
      { wikidata: 'Q11' },
      { id: 'way/900011', lines: [buildSquare(20)] },
    ),
  ]);

  const [{ id }] = await storeCandidates(dependencies, [
    buildArticleCandidate({ wikidataId: 'Q11' }),
  ]);

  expect(await getPlace(dependencies, id, 'en')).toMatchObject({
    id: 'way/900011',
    areaM2: 400,
  });
});

test('assigns one id when two instances store a place concurrently', async () => {
  const [[first], [second]] = await Promise.all([
    storeCandidates({ ...dependencies }, [
      buildMapCandidate({ wikidata: 'Q12' }, { id: 'way/900012' }),
    ]),
    storeCandidates({ ...dependencies }, [
      buildArticleCandidate({ title: 'Tower', wikidataId: 'Q12' }),
    ]),
  ]);

  expect(second.id).toBe(first.id);
});

test('does not give a distant article the id of an element that links to it', async () => {
  await storeCandidates(dependencies, [
    buildMapCandidate({ wikidata: 'Q13' }, { id: 'way/900013' }),
  ]);

  const [record] = await storeCandidates(dependencies, [
    buildArticleCandidate({
      title: 'Gate',
      wikidataId: 'Q13',
      position: getPositionAt(1_000_000),
    }),
  ]);

  expect(record.id).toBe('wikidata/Q13');
});

test('drops a wikipedia tag whose article is located 1,000 km away', async () => {
  const castle = buildMapCandidate(
    { historic: 'castle', wikipedia: 'en:River Palace' },
    { center: getPositionAt(1_000_000) },
  );

  const [candidate] = await resolveCandidates(
    dependencies,
    new SourceCollector(60_000),
    [castle],
  );

  expect([candidate.articles, candidate.wikidataId]).toEqual([{}, undefined]);
});
