import { expect, test } from 'vitest';
import { buildPlaceAt } from '../../../tests/support/positions';
import { summarizeRemovals, summarizeRoute } from './routeSummary';

const STOPS = [
  buildPlaceAt('Gate', 0, 0, { importance: 0.2 }),
  buildPlaceAt('Garden', 150, 0, { importance: 0.4, category: 'park' }),
  buildPlaceAt('Mill', 250, 100, { importance: 0.6 }),
  buildPlaceAt('Tower', 900, 0, { importance: 0.9 }),
];

test.each([...STOPS.keys()])(
  'the removal at index %d has the summary of the remaining stops',
  (index) => {
    const expected = summarizeRoute(STOPS.toSpliced(index, 1));

    expect(summarizeRemovals(STOPS)[index]).toEqual({
      ...expected,
      lengthM: expect.closeTo(expected.lengthM),
      totalImportance: expect.closeTo(expected.totalImportance),
    });
  },
);
