import { getBounds, padBounds, type Position } from '@hereabouts/contracts';
import { expect, test } from 'vitest';
import {
  buildMapCandidate,
  buildSquare,
  getPositionAt,
  ORIGIN,
} from '../../../../tests/support/candidates';
import { restoreOutline } from './restoreOutline';

const queryBounds = padBounds(getBounds([ORIGIN]), 550);

function buildSegment(eastM: number): Position[] {
  return [getPositionAt(eastM), getPositionAt(eastM + 100)];
}

function restoreLines(lines: Position[][], storedLines: Position[][]) {
  return restoreOutline(
    buildMapCandidate({}, { lines }).feature!,
    buildMapCandidate({}, { lines: storedLines }).feature!,
    queryBounds,
  );
}

test.each([
  ['keeps a stored segment outside the box', 1000, 2],
  ['drops a stored segment that is missing inside the box', 300, 1],
  ['drops a stored segment over 5 km from the box', 6000, 1],
])('%s', (_, eastM, expectedCount) => {
  const { outline } = restoreLines([buildSegment(0)], [buildSegment(eastM)]);

  expect(outline).toHaveLength(expectedCount);
});

test('keeps the area of a large part outside the box', () => {
  const gatehouse = buildSquare(20);

  const { areaM2 } = restoreLines(
    [gatehouse, buildSquare(20, 100)],
    [gatehouse, buildSquare(200, 600)],
  );

  expect(areaM2).toBeGreaterThan(10_000);
});

test('drops the stored building when its link has moved to another one', () => {
  const { outline } = restoreLines([buildSquare(20)], [buildSquare(20, 1000)]);

  expect(outline).toHaveLength(1);
});
