import { addOffset, DETOUR_FACTOR, type Place } from '@hereabouts/contracts';
import { expect, test } from 'vitest';
import { buildPlace } from '../../../tests/support/builders';
import { selectStops } from './selectStops';

const START = { lat: 50, lon: 8 };

function buildSight(
  name: string,
  eastM: number,
  overrides: Partial<Place> = {},
) {
  return buildPlace({
    name,
    ...addOffset(START, { eastM, northM: 0 }),
    ...overrides,
  });
}

/** 30 minutes cover three stops and at most 1,470 m in a straight line. */
function selectStopNames(places: Place[]) {
  const constraints = {
    start: START,
    durationMinutes: 30,
    stopCount: 3,
    detourFactor: DETOUR_FACTOR,
  };
  return selectStops(places, constraints).map(({ name }) => name);
}

const GATE = buildSight('Gate', 0);
const MILL = buildSight('Mill', 600);
const TOWER = buildSight('Tower', 1300);

test('orders the stops away from the start without backtracking', () => {
  expect(selectStopNames([TOWER, GATE, MILL])).toEqual([
    'Gate',
    'Mill',
    'Tower',
  ]);
});

test('prefers the better-known place', () => {
  const palace = buildSight('Palace', 700, { importance: 0.9 });

  expect(selectStopNames([GATE, MILL, palace, TOWER])).toEqual([
    'Gate',
    'Palace',
    'Tower',
  ]);
});

test('prefers another type of place among equally known ones', () => {
  const park = buildSight('Park', 700, { category: 'park' });

  expect(selectStopNames([GATE, MILL, park, TOWER])).toEqual([
    'Gate',
    'Park',
    'Tower',
  ]);
});

test('goes beyond the nearest places to fill the duration', () => {
  const nearPlaces = [GATE, buildSight('Well', 210), buildSight('Inn', 420)];

  expect(selectStopNames([...nearPlaces, TOWER])).toContain('Tower');
});

test('returns fewer stops instead of exceeding the duration', () => {
  const abbey = buildSight('Abbey', 3000, { importance: 1 });

  expect(selectStopNames([GATE, MILL, abbey])).toEqual(['Gate', 'Mill']);
});

test('keeps only the better known of two places on one spot', () => {
  const cellar = buildSight('Cellar', 610, { importance: 0.4 });

  expect(selectStopNames([GATE, cellar, MILL])).toEqual(['Gate', 'Mill']);
});

test('returns no stops when only one place is in reach', () => {
  expect(selectStopNames([GATE, buildSight('Abbey', 3000)])).toEqual([]);
});
