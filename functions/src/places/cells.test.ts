import { getBoundsCenter, isInsideBounds } from '@hereabouts/contracts';
import { expect, test } from 'vitest';
import { CELL_SIZE_M, getCellBounds } from './cells';

test.each([
  { lat: 48.8534, lon: 2.3488 },
  { lat: -34.6, lon: -58.4 },
  { lat: 78.2, lon: 179.9999 },
  { lat: -90, lon: -180 },
])('returns a cell that contains %j', (position) => {
  expect(isInsideBounds(position, getCellBounds(position, CELL_SIZE_M))).toBe(
    true,
  );
});

test('returns the same bounds for different positions in one cell', () => {
  const bounds = getCellBounds({ lat: 48.8534, lon: 2.3488 }, CELL_SIZE_M);

  expect(getCellBounds(getBoundsCenter(bounds), CELL_SIZE_M)).toEqual(bounds);
});
