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
  ['detour', 20, false],
  ['detour', 280, true],
  ['close', 20, true],
  ['close', 280, false],
])(
  'whether any wording says "%s" at %i m is %s',
  (word, distanceM, expected) => {
    const texts = Array.from({ length: 20 }, (_, index) => {
      const place = {
        ...buildTypedPlace('City Museum', 'museum'),
        id: `node/${index}`,
      };
      const neighbors = [{ place, distanceM, bearingDeg: 0 }];
      return listFactTexts('neighbors', {
        map: buildMapFacts({}, { neighbors }),
      });
    });

    expect(texts.join().includes(word)).toBe(expected);
  },
);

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

test('omits the institution that runs the place', () => {
  const neighbors = [
    {
      place: buildTypedPlace('City Museum', 'museum'),
      distanceM: 84,
      bearingDeg: 0,
    },
  ];

  expect(
    listFactTexts('neighbors', {
      map: buildMapFacts({ operator: 'City Museum' }, { neighbors }),
    }),
  ).toEqual([]);
});
