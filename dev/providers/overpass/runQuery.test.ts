import { expect, test } from 'vitest';
import { createElementIndex } from './elementIndex';
import { QuerySyntaxError } from './QueryScanner';
import { runQuery } from './runQuery';

const SOUTH_EAST_HALF = [
  { lat: 0, lon: 0 },
  { lat: 0, lon: 1 },
  { lat: 1, lon: 1 },
];
const NORTH_WEST_HALF = [
  { lat: 1, lon: 1 },
  { lat: 1, lon: 0 },
  { lat: 0, lon: 0 },
];
const index = createElementIndex([
  { type: 'node', id: 1, lat: 2, lon: 2, tags: { historic: 'memorial' } },
  { type: 'node', id: 2, lat: 2, lon: 2, tags: { historic: 'no' } },
  {
    type: 'relation',
    id: 3,
    tags: { type: 'multipolygon', name: 'Park', leisure: 'park' },
    members: [
      { type: 'way', ref: 10, role: 'outer', geometry: SOUTH_EAST_HALF },
      { type: 'way', ref: 11, role: 'outer', geometry: NORTH_WEST_HALF },
    ],
  },
  {
    type: 'relation',
    id: 4,
    tags: { type: 'boundary', name: 'Incomplete district' },
    members: [
      { type: 'way', ref: 10, role: 'outer', geometry: SOUTH_EAST_HALF },
      { type: 'way', ref: 12, role: 'outer' },
      { type: 'node', ref: 5, role: 'label', lat: 0.5, lon: 0.5 },
    ],
  },
]);

function runStatements(statements: string) {
  return runQuery(index, `[out:json][timeout:7];${statements}`);
}

test('applies every tag filter', () => {
  expect(runStatements('nwr[historic][historic!=no]; out;')).toMatchObject([
    { id: 1 },
  ]);
});

test('subtracts one set from another', () => {
  const elements = runStatements(
    'node[historic~"^mem"]->.memorials; (node[historic]; - .memorials;); out;',
  );

  expect(elements).toMatchObject([{ id: 2 }]);
});

test.each(['0.4,0.4,0.6,0.6', 'around:300,0.5,0.5'])(
  'misses an area that encloses (%s)',
  (filter) => {
    expect(runStatements(`nwr[leisure](${filter}); out;`)).toEqual([]);
  },
);

test('matches an outline that crosses the box between two vertices', () => {
  expect(runStatements('nwr[leisure](0.4,0.9,0.6,1.1); out;')).toMatchObject([
    { id: 3 },
  ]);
});

test('finds only complete enclosing areas with is_in', () => {
  const elements = runStatements(
    'is_in(0.5,0.5)->.areas; wr(pivot.areas); out tags;',
  );

  expect(elements).toMatchObject([{ id: 3 }]);
});

test.each([
  ['a member way', '0.4,0.9,0.6,1.1', [{ id: 4 }]],
  ['only the label node', '0.4,0.4,0.6,0.6', []],
])(
  'recurses from a relation to its ways and back with %s in the box',
  (_, box, expectedElements) => {
    const elements = runStatements(
      `rel[type=boundary](${box})->.all; way(r.all)(${box})->.ways; rel.all(bw.ways); out tags;`,
    );

    expect(elements).toMatchObject(expectedElements);
  },
);

test('omits relation members under out tags geom', () => {
  const [park] = runStatements('rel[leisure]; out tags geom;');

  expect(park).not.toHaveProperty('members');
});

test('applies only the last geometry mode', () => {
  const [park] = runStatements('rel[leisure]; out geom center;');

  expect(park).toMatchObject({
    center: { lat: 0.5, lon: 0.5 },
    bounds: undefined,
  });
});

test('rejects a statement without a semicolon', () => {
  expect(() => runStatements('node[historic] out;')).toThrow(QuerySyntaxError);
});
