import {
  addOffset,
  decodePath,
  encodePath,
  getDistanceM,
  getDistanceToPathM,
  type Position,
} from '@hereabouts/contracts';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  createHiddenZones,
  isPlaceHidden,
  listVisibleLines,
} from './hiddenZones';

const ORIGIN = { lat: 50, lon: 8 };
const PROPERTY_OPTIONS = { seed: 200, numRuns: 1000 };

function buildPath(...offsets: [eastM: number, northM: number][]) {
  return offsets.map(([eastM, northM]) => addOffset(ORIGIN, { eastM, northM }));
}

/** Includes the rounding of the stored polylines. */
function sharePath(path: Position[], seed = 'seed') {
  return listVisibleLines(path, createHiddenZones(path, seed)).map((line) =>
    decodePath(encodePath(line)),
  );
}

const offsetArbitrary = fc.record({
  eastM: fc.integer({ min: -900, max: 900 }),
  northM: fc.integer({ min: -900, max: 900 }),
});

/** Paths that cross their own ends often, on any meridian. */
const pathArbitrary = fc
  .tuple(
    fc.record({
      lat: fc.integer({ min: -80, max: 80 }),
      lon: fc.integer({ min: -180, max: 180 }),
    }),
    fc.array(offsetArbitrary, { minLength: 1, maxLength: 30, size: 'max' }),
  )
  .map(([origin, offsets]) =>
    offsets.map((offset) => addOffset(origin, offset)),
  );

test('no shared segment comes within 200 m of the first or last point', () => {
  fc.assert(
    fc.property(pathArbitrary, fc.string(), (path, seed) => {
      const distancesM = sharePath(path, seed).flatMap((line) => [
        getDistanceToPathM(path[0], line),
        getDistanceToPathM(path[path.length - 1], line),
      ]);

      expect(Math.min(...distancesM)).toBeGreaterThan(200);
    }),
    PROPERTY_OPTIONS,
  );
});

test('every point more than 400 m from both ends stays on a shared line', () => {
  fc.assert(
    fc.property(pathArbitrary, fc.string(), (path, seed) => {
      const lines = sharePath(path, seed);

      const missingPoints = path.filter(
        (point) =>
          getDistanceM(point, path[0]) > 400 &&
          getDistanceM(point, path[path.length - 1]) > 400 &&
          lines.every((line) => getDistanceToPathM(point, line) > 1),
      );

      expect(missingPoints).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('splits a segment that passes the start between two distant points', () => {
  const path = buildPath([0, 0], [1000, 0], [-1000, 0], [-1000, 2000]);

  expect(sharePath(path)).toHaveLength(2);
});

test('a short walk has no shared line', () => {
  expect(sharePath(buildPath([0, 0], [350, 0]))).toEqual([]);
});

test('an empty path has no shared line', () => {
  expect(sharePath([])).toEqual([]);
});

test('the cut ends are not equidistant from the start', () => {
  const [outward, onward] = sharePath(
    buildPath([0, 0], [0, 1000], [1000, 0], [-3000, 0]),
  );

  const distancesM = [outward[0], outward[outward.length - 1], onward[0]].map(
    (cutEnd) => getDistanceM(ORIGIN, cutEnd),
  );

  expect(Math.max(...distancesM) - Math.min(...distancesM)).toBeGreaterThan(10);
});

test('another seed moves the cut ends', () => {
  const path = buildPath([0, 0], [2000, 0]);

  expect(sharePath(path, 'first')).not.toEqual(sharePath(path, 'second'));
});

test('hides a distant place whose outline reaches the start', () => {
  const [center] = buildPath([0, 600]);
  const outline = [encodePath(buildPath([0, 50], [0, 1200]))];

  const zones = createHiddenZones(buildPath([0, 0], [3000, 0]), 'seed');

  expect(isPlaceHidden({ ...center, outline }, zones)).toBe(true);
});
