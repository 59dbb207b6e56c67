import { addOffset, encodePath } from '@hereabouts/contracts';
import { expect, test } from 'vitest';
import { listFactTexts } from '../../../../tests/support/listFactTexts';
import {
  buildMapFacts,
  buildTypedPlace,
} from '../../../../tests/support/narrationBuilders';

test('gives the rounded distance and the direction of a neighbor', () => {
  const neighbors = [
    {
      place: buildTypedPlace('City Museum', 'museum'),
      distanceM: 84,
      bearingDeg: 350,
    },
  ];

  expect(
    listFactTexts('neighbors', { map: buildMapFacts({}, { neighbors }) }),
  ).toEqual([
    expect.stringMatching(/(?=.* 80 metres)(?=.* north[ ,]).* the City Museum/),
  ]);
});

test('omits a neighbor of an unknown type', () => {
  const neighbors = [
    {
      place: buildTypedPlace('Blue Moon', 'sight'),
      distanceM: 84,
      bearingDeg: 0,
    },
  ];

  expect(
    listFactTexts('neighbors', { map: buildMapFacts({}, { neighbors }) }),
  ).toEqual([]);
});

test.each([
  [20, /detour/],
  [280, /close/],
])('words a neighbor at %i m without %s', (distanceM, pattern) => {
  const neighbors = ['North', 'East', 'South', 'West'].map((name) => ({
    place: buildTypedPlace(`${name} Museum`, 'museum'),
    distanceM,
    bearingDeg: 0,
  }));

  expect(
    listFactTexts('neighbors', {
      map: buildMapFacts({}, { neighbors }),
    }).join(),
  ).not.toMatch(pattern);
});

test('omits an unnamed neighbor', () => {
  const neighbors = [
    {
      place: buildTypedPlace('Statue', 'statue'),
      distanceM: 84,
      bearingDeg: 0,
    },
  ];

  expect(
    listFactTexts('neighbors', { map: buildMapFacts({}, { neighbors }) }),
  ).toEqual([]);
});

test('gives no distance to a park without an outline', () => {
  const neighbors = [
    {
      place: buildTypedPlace('Abbey Park', 'park'),
      distanceM: 84,
      bearingDeg: 0,
    },
  ];

  expect(
    listFactTexts('neighbors', { map: buildMapFacts({}, { neighbors }) }),
  ).toEqual([]);
});

test('omits a neighbor that is the street of the place', () => {
  const neighbors = [
    {
      place: buildTypedPlace('Mill-Square – Peace Esplanade', 'square'),
      distanceM: 84,
      bearingDeg: 0,
    },
  ];

  expect(
    listFactTexts('neighbors', {
      map: buildMapFacts({}, { neighbors, street: 'Mill Square' }),
    }),
  ).toEqual([]);
});

test('says the type of two similar neighbors once', () => {
  const neighbors = ['Hôtel Roux', 'Hôtel Blanc'].map((name) => ({
    place: buildTypedPlace(name, 'mansion'),
    distanceM: 84,
    bearingDeg: 0,
  }));

  expect(
    listFactTexts('neighbors', { map: buildMapFacts({}, { neighbors }) })
      .join()
      .match(/mansion/g),
  ).toHaveLength(1);
});

test('gives no distance from a place that the listener can reach anywhere along 400 m', () => {
  const bridge = buildTypedPlace('Long Bridge', 'bridge');
  const place = {
    ...bridge,
    outline: [
      encodePath([bridge, addOffset(bridge, { eastM: 400, northM: 0 })]),
    ],
  };
  const neighbors = [
    {
      place: buildTypedPlace('City Museum', 'museum'),
      distanceM: 84,
      bearingDeg: 0,
    },
  ];

  expect(
    listFactTexts('neighbors', {
      place,
      map: buildMapFacts({}, { neighbors }),
    }),
  ).toEqual([expect.stringMatching(/^\D+ the City Museum\.$/)]);
});
