import { addOffset, getPathLengthM } from '@hereabouts/contracts';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getShortestPathLengthM } from '../../../benchmarks/routes/shortestPath';
import { orderStops } from './orderStops';

const START = { lat: 50, lon: 8 };

test('stays within 5% of the shortest path on random stops', () => {
  const offsetM = fc.noBias(fc.integer({ min: -2000, max: 2000 }));
  const stop = fc
    .record({ eastM: offsetM, northM: offsetM })
    .map((offset) => addOffset(START, offset));
  const stopLists = fc.sample(fc.array(stop, { minLength: 2, maxLength: 10 }), {
    numRuns: 50,
    seed: 1,
  });

  const ratios = stopLists.map(
    (stops) =>
      getPathLengthM(orderStops(stops, START)) / getShortestPathLengthM(stops),
  );

  expect(Math.max(...ratios)).toBeLessThanOrEqual(1.05);
});
