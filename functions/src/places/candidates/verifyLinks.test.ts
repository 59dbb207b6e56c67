import { expect, test } from 'vitest';
import {
  addItem,
  buildMapCandidate,
  getPositionAt,
} from '../../../../tests/support/candidates';
import type { Tags } from '../../providers/overpass';
import type { Item } from '../../providers/wikidata';
import { getArticleTitles } from './candidate';
import { removeUnrelatedLinks } from './verifyLinks';

function verifyLink(tags: Tags, claims: Item['claims']) {
  return removeUnrelatedLinks(
    addItem(buildMapCandidate(tags), {
      claims,
      articleTitles: { en: 'Linked' },
    }),
  );
}

function buildPositionClaims(eastM: number): Item['claims'] {
  return { P625: [{ type: 'position', position: getPositionAt(eastM) }] };
}

test('drops an article located 1,000 km from the map element', () => {
  const candidate = verifyLink(
    { historic: 'castle' },
    buildPositionClaims(1_000_000),
  );

  expect(getArticleTitles(candidate)).toEqual({});
});

test('keeps an article with imprecise coordinates', () => {
  const candidate = verifyLink(
    { historic: 'castle' },
    buildPositionClaims(900),
  );

  expect(getArticleTitles(candidate)).toEqual({ en: 'Linked' });
});

test('keeps the article of a river whose mouth is far away', () => {
  const candidate = verifyLink(
    { waterway: 'river' },
    buildPositionClaims(300_000),
  );

  expect(getArticleTitles(candidate)).toEqual({ en: 'Linked' });
});

test('converts a statue’s link to a person into its subject', () => {
  const candidate = verifyLink(
    { memorial: 'statue' },
    { P31: [{ type: 'item', id: 'Q5' }] },
  );

  expect([candidate.wikidataId, candidate.subjectId]).toEqual([
    undefined,
    'Q1',
  ]);
});

test('drops a link to a general concept', () => {
  const candidate = verifyLink(
    { amenity: 'fountain' },
    { P279: [{ type: 'item', id: 'Q483453' }] },
  );

  expect(candidate.wikidataId).toBeUndefined();
});

test.each<[Tags, string | undefined]>([
  [{ amenity: 'cafe' }, undefined],
  [{ tourism: 'museum' }, 'Q1'],
])('resolves the link of %j to an organisation as %s', (tags, expectedId) => {
  const candidate = verifyLink(tags, { P159: [{ type: 'item', id: 'Q2' }] });

  expect(candidate.wikidataId).toBe(expectedId);
});
