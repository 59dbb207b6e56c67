import { expect, test } from 'vitest';
import {
  buildElement,
  buildSquare,
  getPositionAt,
  ORIGIN,
} from '../../../../tests/support/candidates';
import type { OsmElement, OverpassResult } from '../../providers/overpass';
import { listAreasAt, listSurroundingAreas } from './surroundingAreas';

function buildBoundary(
  name: string,
  adminLevel: number,
  lines: OsmElement['lines'] = [],
) {
  return buildElement(
    { name, boundary: 'administrative', admin_level: String(adminLevel) },
    { id: `relation/${name}`, lines },
  );
}

function listAreaNames(sections: Partial<OverpassResult>, position = ORIGIN) {
  const result = {
    matches: [],
    enclosing: [],
    settlements: [],
    borders: [],
    ...sections,
  };
  return listAreasAt(listSurroundingAreas(result, ORIGIN), position).map(
    ({ tags }) => tags.name,
  );
}

test('lists the smallest neighbourhood and then the town', () => {
  const enclosing = [
    buildBoundary('State', 4),
    buildBoundary('Town', 8),
    buildBoundary('Borough', 9),
    buildBoundary('Quarter', 10),
  ];

  expect(listAreaNames({ enclosing })).toEqual(['Quarter', 'Town']);
});

test('selects the district of the position and not of the cell centre', () => {
  const sections = {
    enclosing: [buildBoundary('West', 9)],
    borders: [
      buildBoundary('West', 9, [buildSquare(200, -100)]),
      buildBoundary('East', 9, [buildSquare(200, 100)]),
    ],
  };

  expect(listAreaNames(sections, getPositionAt(150, 50))).toEqual(['East']);
});

test('recognises a city state by its settlement node', () => {
  const sections = {
    enclosing: [buildBoundary('Capital', 4)],
    settlements: [
      buildElement(
        { name: 'Capital', place: 'city' },
        { center: getPositionAt(9000) },
      ),
      buildElement(
        { name: 'Border Village', place: 'village' },
        { center: getPositionAt(500) },
      ),
    ],
  };

  expect(listAreaNames(sections)).toEqual(['Capital']);
});

test('ignores a village that is several kilometres away', () => {
  const settlements = [
    buildElement(
      { name: 'Milltown', place: 'village' },
      { center: getPositionAt(4000) },
    ),
  ];

  expect(listAreaNames({ settlements })).toEqual([]);
});
