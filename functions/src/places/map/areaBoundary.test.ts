import {
  encodePath,
  getBounds,
  padBounds,
  type Position,
} from '@hereabouts/contracts';
import { expect, test } from 'vitest';
import {
  buildElement,
  buildSquare,
  getPositionAt,
  ORIGIN,
} from '../../../../tests/support/candidates';
import {
  containsPlace,
  containsPosition,
  createAreaBoundary,
} from './areaBoundary';

const bounds = padBounds(getBounds([ORIGIN]), 550);
const district = { bounds, rings: [buildSquare(500)] };

/** A ring of 360 vertices with a radius of 10 km, whose west end is the origin. */
function buildCityRing(): Position[] {
  const vertices = Array.from({ length: 360 }, (_, angleDeg) => {
    const angleRad = (angleDeg * Math.PI) / 180;
    return getPositionAt(
      10_000 * (1 + Math.cos(angleRad)),
      10_000 * Math.sin(angleRad),
    );
  });
  return [...vertices, vertices[0]];
}

function createBoundary(lines: Position[][], innerLines?: Position[][]) {
  return createAreaBoundary(buildElement({}, { lines, innerLines }), bounds);
}

test('rejects a boundary with a gap in one of its rings', () => {
  expect(
    createBoundary([buildSquare(100), buildSquare(100, 200).slice(1)]),
  ).toBeUndefined();
});

test('excludes an enclave', () => {
  const boundary = createBoundary([buildCityRing()], [buildSquare(100, 200)])!;

  expect(containsPosition(boundary, getPositionAt(250, 50))).toBe(false);
});

test('keeps few of the vertices that lie far from the box', () => {
  expect(createBoundary([buildCityRing()])?.rings?.[0].length).toBeLessThan(20);
});

test.each([
  [2, true],
  [-2, false],
])('contains a position %d m inside a long border: %s', (eastM, expected) => {
  const boundary = createBoundary([buildCityRing()])!;

  expect(containsPosition(boundary, getPositionAt(eastM))).toBe(expected);
});

test('contains no position outside the queried box', () => {
  expect(containsPosition({ bounds }, getPositionAt(600))).toBe(false);
});

test.each([
  [50, true],
  [30, false],
])(
  'contains a place %d m from the border with a margin of 40 m: %s',
  (eastM, expected) => {
    const place = { ...getPositionAt(eastM, 250), outline: [] };

    expect(containsPlace(district, place, 40)).toBe(expected);
  },
);

test('does not contain a bridge whose far end is across the border', () => {
  const outline = [
    encodePath([getPositionAt(-100, 250), getPositionAt(300, 250)]),
  ];

  expect(
    containsPlace(district, { ...getPositionAt(100, 250), outline }, 40),
  ).toBe(false);
});
