import { getBounds, padBounds } from '@hereabouts/contracts';
import { expect, test } from 'vitest';
import {
  buildElement,
  buildSquare,
  getPositionAt,
  ORIGIN,
} from '../../../../tests/support/candidates';
import type { OsmElement, OverpassResult } from '../../providers/overpass';
import { listContainingAreas, listTopicAreas } from './areaLookup';
import { listSurroundingAreas } from './surroundingAreas';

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

function listAreas(sections: Partial<OverpassResult>) {
  return listSurroundingAreas(
    { matches: [], enclosing: [], settlements: [], borders: [], ...sections },
    padBounds(getBounds([ORIGIN]), 550),
  );
}

function listAreaNames(
  sections: Partial<OverpassResult>,
  positions = [ORIGIN],
) {
  return listContainingAreas(listAreas(sections), positions).map(
    ({ tags }) => tags.name,
  );
}

function listTopicNames(sections: Partial<OverpassResult>) {
  return listTopicAreas(listAreas(sections), ORIGIN).map(
    ({ tags }) => tags.name,
  );
}

const suburbNode = buildElement({
  name: 'Riverside',
  place: 'suburb',
  wikidata: 'Q1',
});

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

  expect(listAreaNames(sections, [getPositionAt(150, 50)])).toEqual(['East']);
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

  expect(listTopicNames({ settlements })).toEqual([]);
});

test('does not locate a position by a label node', () => {
  expect(listAreaNames({ settlements: [suburbNode] })).toEqual([]);
});

test('lists a label node without a boundary as nearby', () => {
  expect(listTopicNames({ settlements: [suburbNode] })).toEqual(['Riverside']);
});

test('lists no nearby neighbourhood inside the boundary of another', () => {
  const sections = {
    enclosing: [buildBoundary('Hillside', 9)],
    settlements: [suburbNode],
  };

  expect(listTopicNames(sections)).toEqual(['Hillside']);
});

test('lists a containing neighbourhood before a nearby town', () => {
  const sections = {
    enclosing: [buildBoundary('Hillside', 9)],
    settlements: [buildElement({ name: 'Town', place: 'town' })],
  };

  expect(listTopicNames(sections)).toEqual(['Hillside', 'Town']);
});

test('joins a boundary and a node of another name by their Wikidata id', () => {
  const boundary = buildBoundary('District of Riverside', 9);
  boundary.tags.wikidata = 'Q1';

  expect(
    listAreas({ enclosing: [boundary], settlements: [suburbNode] }),
  ).toMatchObject([{ area: { id: boundary.id } }]);
});

test('locates a position by the outline of a neighbourhood', () => {
  const outline = buildElement(
    { name: 'Docks', place: 'neighbourhood' },
    { id: 'way/1', lines: [buildSquare(200)] },
  );

  expect(
    listAreaNames({ borders: [outline] }, [getPositionAt(50, 50)]),
  ).toEqual(['Docks']);
});

test('omits the town of the cell centre when its border crosses the cell without geometry', () => {
  const sections = {
    enclosing: [buildBoundary('Town', 7)],
    borders: [buildBoundary('Town', 7)],
  };

  expect(listAreaNames(sections, [getPositionAt(200)])).toEqual([]);
});

test('lists only the areas that contain all positions', () => {
  const sections = {
    enclosing: [buildBoundary('Town', 8)],
    borders: [buildBoundary('West', 9, [buildSquare(200)])],
  };
  const stops = [getPositionAt(50, 50), getPositionAt(250, 50)];

  expect(listAreaNames(sections, stops)).toEqual(['Town']);
});
