import { isInsideRing } from '@hereabouts/contracts';
import { expect, test } from 'vitest';
import { assembleOcean, assemblePolygons } from './polygons';

/** Each vertex is `[east, north]` in thousandths of a degree. */
function buildPath(...vertices: [number, number][]) {
  return vertices.map(([x, y]) => ({ lat: y / 1000, lon: x / 1000 }));
}

test('joins member ways of opposite direction into one ring', () => {
  const ways = [
    buildPath([0, 0], [4, 0], [4, 4]),
    buildPath([0, 0], [0, 4], [4, 4]),
  ];

  expect(assemblePolygons(ways, [])).toHaveLength(1);
});

test('fills the area between river banks that the extract cuts off', () => {
  const banks = [
    buildPath([0, 0], [5, 0], [9, 0]),
    buildPath([0, 2], [5, 2], [9, 2]),
  ];
  const [midstream] = buildPath([8, 1]);

  const [[ring]] = assemblePolygons(banks, []);

  expect(isInsideRing(midstream, ring)).toBe(true);
});

test('assigns a hole to the ring that contains it', () => {
  const west = buildPath([0, 0], [4, 0], [0, 4], [0, 0]);
  const east = buildPath([5, 0], [9, 0], [5, 4], [5, 0]);
  const hole = buildPath([6, 1], [7, 1], [6, 2], [6, 1]);

  expect(assemblePolygons([west, east], [hole])).toEqual([
    [west],
    [east, hole],
  ]);
});

test('puts the sea to the right of a coastline', () => {
  const eastboundCoast = buildPath([0, 0], [4, 1], [8, 0]);
  const [southOfCoast] = buildPath([4, -2]);

  const [[ring]] = assembleOcean([eastboundCoast]);

  expect(isInsideRing(southOfCoast, ring)).toBe(true);
});
