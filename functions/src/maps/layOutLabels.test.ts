import { expect, test } from 'vitest';
import type { MapFeature } from '../providers/vectorTiles';
import { layOutLabels } from './layOutLabels';
import { createSourceTile } from './sourceTile';

/** The size of a source tile at zoom 16. */
const SIZE_PT = 1024;
const TEXT_WIDTH_PT = 80;

function buildStreet(name: string, ...points: [number, number][]): MapFeature {
  const path = points.map(([x, y]) => ({ x: x / SIZE_PT, y: y / SIZE_PT }));
  return { kind: 'minorStreetName', names: [name], paths: [path] };
}

function listLabels(features: MapFeature[], zoom = 16) {
  return layOutLabels(createSourceTile(features), zoom, () => TEXT_WIDTH_PT);
}

const MILL_LANE = buildStreet('Mill Lane', [100, 200], [200, 200]);

test('names no street below zoom 16', () => {
  expect(
    listLabels([buildStreet('High Street', [0, 200], [900, 200])], 15),
  ).toEqual([]);
});

test('joins the ways of a street that are each too short for its name', () => {
  const ways = [
    buildStreet('Mill Lane', [150, 200], [100, 200]),
    buildStreet('Mill Lane', [150, 200], [200, 200]),
  ];

  expect(listLabels(ways)).toHaveLength(1);
});

test('keeps the name of a westbound street upright', () => {
  const [label] = listLabels([
    buildStreet('Mill Lane', [300, 300], [200, 200]),
  ]);

  expect(label.angleRad).toBeCloseTo(Math.PI / 4);
});

test('puts no name around a corner', () => {
  const corner = buildStreet('Mill Lane', [100, 200], [160, 200], [160, 260]);

  expect(listLabels([corner])).toEqual([]);
});

test('puts no name across the edge of the source tile', () => {
  expect(listLabels([buildStreet('Mill Lane', [-40, 200], [60, 200])])).toEqual(
    [],
  );
});

test('prefers the main street where two names would cross', () => {
  const highStreet: MapFeature = {
    ...buildStreet('High Street', [150, 150], [150, 250]),
    kind: 'mainStreetName',
  };

  expect(listLabels([MILL_LANE, highStreet])).toMatchObject([
    { text: 'High Street' },
  ]);
});

test('repeats the name along a long street', () => {
  expect(
    listLabels([buildStreet('High Street', [0, 200], [1024, 200])]),
  ).toHaveLength(3);
});

test('uses the Latin name when the font lacks the local script', () => {
  const street = { ...MILL_LANE, names: ['中央通り', 'Chūō-dōri'] };

  expect(listLabels([street])).toMatchObject([{ text: 'Chūō-dōri' }]);
});

test('moves the name of a town at the edge into the tile', () => {
  const town: MapFeature = {
    kind: 'town',
    names: ['Milltown'],
    paths: [[{ x: 0, y: 0.5 }]],
  };

  const [label] = listLabels([town], 11);

  expect(label.x).toBeGreaterThan(TEXT_WIDTH_PT / 2);
});
