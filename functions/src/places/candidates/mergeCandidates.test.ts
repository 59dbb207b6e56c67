import { expect, test } from 'vitest';
import {
  buildArticleCandidate,
  buildListingCandidate,
  buildMapCandidate,
  buildSquare,
  getPositionAt,
  ORIGIN,
} from '../../../../tests/support/candidates';
import { combineCandidates, mergeCandidates } from './mergeCandidates';

test('merges a node, a way and an article with one Wikidata id into the way', () => {
  const candidates = mergeCandidates([
    buildMapCandidate({ tourism: 'museum', wikidata: 'Q1' }),
    buildMapCandidate(
      { building: 'yes', wikidata: 'Q1' },
      { id: 'way/2', lines: [buildSquare(20)] },
    ),
    buildArticleCandidate({ wikidataId: 'Q1' }),
  ]);

  expect(candidates).toMatchObject([
    {
      feature: { id: 'way/2', tags: { tourism: 'museum' } },
      articles: { en: { title: 'Old Mill' } },
    },
  ]);
});

test('keeps the outline of every segment of a street', () => {
  const segments = [0, 100].map((eastM) =>
    buildMapCandidate(
      { highway: 'residential', wikipedia: 'en:Mill Lane' },
      {
        id: `way/${eastM + 1}`,
        lines: [[getPositionAt(eastM), getPositionAt(eastM + 100)]],
      },
    ),
  );

  expect(mergeCandidates(segments)[0].feature?.outline).toHaveLength(2);
});

test('merges long segments of one name that touch, in any order', () => {
  const segments = [0, 400, 200].map((eastM) =>
    buildMapCandidate(
      { historic: 'citywalls', name: 'Town Wall' },
      {
        id: `way/${eastM + 1}`,
        center: getPositionAt(eastM + 100),
        lines: [[getPositionAt(eastM), getPositionAt(eastM + 200)]],
      },
    ),
  );

  expect(mergeCandidates(segments)).toHaveLength(1);
});

test('matches a listing without a position by its Wikidata id', () => {
  const candidates = mergeCandidates([
    buildMapCandidate({ historic: 'mill', wikidata: 'Q1' }),
    buildListingCandidate({ wikiCode: 'de', wikidataId: 'Q1' }),
  ]);

  expect(candidates).toMatchObject([
    { listings: { de: { wikidataId: 'Q1' } } },
  ]);
});

test.each([
  { distanceM: 30, expectedCount: 1 },
  { distanceM: 200, expectedCount: 2 },
])(
  'finds $expectedCount place(s) for equal names $distanceM m apart',
  ({ distanceM, expectedCount }) => {
    const candidates = mergeCandidates([
      buildMapCandidate({ historic: 'mill', name: 'Old Mill' }),
      buildArticleCandidate({
        title: 'Old mill (Milltown)',
        position: getPositionAt(distanceM),
      }),
    ]);

    expect(candidates).toHaveLength(expectedCount);
  },
);

test('keeps namesakes with different Wikidata ids separate', () => {
  const candidates = mergeCandidates([
    buildMapCandidate({ name: 'Old Mill', wikidata: 'Q1' }),
    buildArticleCandidate({ wikidataId: 'Q2' }),
  ]);

  expect(candidates).toHaveLength(2);
});

test('merges listings in two languages at one position', () => {
  const candidates = mergeCandidates([
    buildListingCandidate({ name: 'Old Mill', position: ORIGIN }),
    buildListingCandidate({
      wikiCode: 'de',
      name: 'Alte Mühle',
      position: ORIGIN,
    }),
  ]);

  expect(candidates).toHaveLength(1);
});

test('does not restore a rejected link from an unverified candidate', () => {
  const unverified = buildMapCandidate({ historic: 'mill', wikidata: 'Q1' });
  const stored = { articles: {}, listings: {}, hasUnrelatedLink: true };

  expect(combineCandidates(unverified, stored).wikidataId).toBeUndefined();
});
