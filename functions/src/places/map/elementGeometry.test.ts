import { decodePath, getDistanceToPlaceM } from '@hereabouts/contracts';
import { expect, test } from 'vitest';
import {
  buildElement,
  buildSquare,
  getPositionAt,
} from '../../../../tests/support/candidates';
import { getElementGeometry } from './elementGeometry';

test('joins ways of opposite directions into one ring', () => {
  const ring = buildSquare(100);
  const element = buildElement(
    {},
    { lines: [ring.slice(0, 3), ring.slice(2).reverse()] },
  );

  expect(getElementGeometry(element).areaM2).toBe(10_000);
});

test('removes vertices that lie on a straight line', () => {
  const line = [0, 10, 20, 30].map((eastM) => getPositionAt(eastM));

  const { outline } = getElementGeometry(buildElement({}, { lines: [line] }));

  expect(decodePath(outline[0])).toHaveLength(2);
});

test('does not treat the inside of a ring road as part of it', () => {
  const element = buildElement(
    { highway: 'primary' },
    { id: 'way/1', lines: [buildSquare(400)] },
  );

  const distanceM = getDistanceToPlaceM(
    getPositionAt(200, 200),
    getElementGeometry(element),
  );

  expect(distanceM).toBeGreaterThan(190);
});
