import { LANGUAGES } from '@hereabouts/contracts';
import { describe, expect, test } from 'vitest';
import { buildPlace } from '../../../../tests/support/builders';
import { listFactTexts } from '../../../../tests/support/listFactTexts';
import {
  buildMapFacts,
  buildTypedPlace,
  buildWikidataFacts,
} from '../../../../tests/support/narrationBuilders';

test('varies the wording between places', () => {
  const texts = Array.from({ length: 20 }, (_, index) =>
    listFactTexts('identity', { place: buildPlace({ id: `node/${index}` }) }),
  ).flat();

  expect(new Set(texts).size).toBeGreaterThan(2);
});

describe('dates', () => {
  test.each([
    ['1848', 'dates from 1848'],
    ['1848-07', 'dates from 1848'],
    ['2010-03-31', 'dates from 2010'],
    ['16-06-2019', 'dates from 2019'],
    ['~1855', 'dates from around 1855'],
    ['1860s', 'dates from the 1860s'],
    ['C18', 'dates from the 18th century'],
    ['mid C14', 'dates from the mid 14th century'],
    ['before 1855', 'dates from before 1855'],
    ['480 BC', 'dates from 480 BC'],
    ['1914..1918', 'was built between 1914 and 1918'],
    ['1913-1914', 'was built between 1913 and 1914'],
    ['1924-30', 'was built between 1924 and 1930'],
    ['~1270;1663..1666', 'dates from around 1270'],
  ])('reads start_date=%s', (value, expected) => {
    expect(
      listFactTexts('date', { map: buildMapFacts({ start_date: value }) }),
    ).toEqual([`The church ${expected}.`]);
  });

  test.each(['', 'unknown', '85', '1918..1914'])(
    'ignores start_date=%s',
    (value) => {
      expect(
        listFactTexts('date', { map: buildMapFacts({ start_date: value }) }),
      ).toEqual([]);
    },
  );

  test('keeps the century precision of a Wikidata date in every language', () => {
    const wikidata = buildWikidataFacts({
      P571: [
        {
          type: 'time',
          year: 1200,
          precision: 'century',
          isApproximate: false,
        },
      ],
    });

    expect(
      LANGUAGES.flatMap((language) =>
        listFactTexts('date', { language, wikidata }),
      ),
    ).toEqual([
      'The church dates from the 12th century.',
      'Kirken stammer fra 1100-tallet.',
      'Die Kirche stammt aus dem 12. Jahrhundert.',
      'L’église date du XIIe siècle.',
      'La iglesia data del siglo XII.',
    ]);
  });

  test('does not say that an institution was built', () => {
    const place = buildTypedPlace('City Museum', 'museum');

    expect(
      listFactTexts('date', {
        place,
        map: buildMapFacts({ start_date: '1914..1918' }),
      }),
    ).toEqual(['The museum dates from the years 1914 to 1918.']);
  });
});

describe('unusable values', () => {
  test('ignores a material that has no label in the language', () => {
    const wikidata = buildWikidataFacts({
      P186: [{ type: 'item', id: 'Q2', name: 'limestone' }],
    });

    expect(listFactTexts('material', { language: 'de', wikidata })).toEqual([]);
  });

  test.each(['plexiglass', 'constructor'])(
    'ignores the unknown material %s',
    (material) => {
      expect(
        listFactTexts('material', { map: buildMapFacts({ material }) }),
      ).toEqual([]);
    },
  );

  test('ignores a height in another unit', () => {
    expect(
      listFactTexts('height', {
        place: buildTypedPlace('Old Tower', 'tower'),
        map: buildMapFacts({ height: '40 ft' }),
      }),
    ).toEqual([]);
  });

  test('ignores the height tag of a church', () => {
    expect(
      listFactTexts('height', { map: buildMapFacts({ height: '9' }) }),
    ).toEqual([]);
  });

  test.each([
    'Water-Mill Wend',
    'Watermill of Wynd',
    'Great Watermill of Wendel',
    'oldMill',
    'Mills I, II',
  ])('ignores the alternative name %s', (name) => {
    expect(
      listFactTexts('otherName', {
        place: buildTypedPlace('Watermill of Wend', 'mill'),
        map: buildMapFacts({ alt_name: name }),
      }),
    ).toEqual([]);
  });

  test.each(['operaHouse', 'museum'] as const)(
    'omits the current use of the type %s',
    (type) => {
      expect(
        listFactTexts('purpose', {
          place: buildTypedPlace('Apollo', type),
          map: buildMapFacts({ building: 'yes', amenity: 'theatre' }),
        }),
      ).toEqual([]);
    },
  );

  test('omits a denomination that the name states', () => {
    expect(
      listFactTexts('religion', {
        place: buildTypedPlace('Lutheran Church', 'church'),
        map: buildMapFacts({
          amenity: 'place_of_worship',
          religion: 'christian',
          denomination: 'lutheran',
        }),
      }),
    ).toEqual([]);
  });

  test('does not read an inscription of unknown language', () => {
    expect(
      listFactTexts('appearance', {
        map: buildMapFacts({ inscription: 'Tässä asui runoilija' }),
      }),
    ).toEqual([expect.stringContaining('an inscription')]);
  });
});

test('reads an inscription that is tagged with the language', () => {
  expect(
    listFactTexts('appearance', {
      map: buildMapFacts({ 'inscription:en': 'The water rose to here.' }),
    }),
  ).toEqual(['The inscription reads: “The water rose to here”.']);
});

test.each([
  ['limited', 'The church is only partly accessible by wheelchair.'],
  ['no', 'The church is not accessible by wheelchair.'],
])('reads wheelchair=%s', (wheelchair, expected) => {
  expect(
    listFactTexts('accessibility', { map: buildMapFacts({ wheelchair }) }),
  ).toEqual([expected]);
});

test('enumerates comma-separated architects', () => {
  expect(
    listFactTexts('creator', {
      map: buildMapFacts({ architect: 'Anna Brandt, Emil Hart' }),
    }),
  ).toEqual(['The church was designed by Anna Brandt and Emil Hart.']);
});

test('names a creator once', () => {
  const map = buildMapFacts({
    architect: 'Emil Otto Hart',
    artist_name: 'Emil Hart',
  });

  expect(listFactTexts('creator', { map })).toHaveLength(1);
});

test.each([
  ['material', 'Flood Stone', 'memorialStone', { material: 'stone' }],
  ['purpose', 'Historisches Museum', 'museum', { museum: 'history' }],
  ['appearance', 'Ruines Sainte-Anne', 'church', { ruins: 'yes' }],
] as const)(
  'omits the %s that the name or type of %s already gives',
  (topic, name, type, tags) => {
    expect(
      listFactTexts(topic, {
        place: buildTypedPlace(name, type),
        map: buildMapFacts(tags),
      }),
    ).toEqual([]);
  },
);

test('gives the date of a museum’s building to the building', () => {
  expect(
    listFactTexts('date', {
      place: buildTypedPlace('Salt Museum', 'museum'),
      map: buildMapFacts({ building: 'villa', start_date: '1848' }),
    }),
  ).toEqual(['The building dates from 1848.']);
});

test('gives the earliest record of a place without a date', () => {
  const wikidata = buildWikidataFacts({
    P1249: [
      { type: 'time', year: 1230, precision: 'year', isApproximate: false },
    ],
  });

  expect(listFactTexts('date', { wikidata })).toEqual([
    'The church is first mentioned in writing in 1230.',
  ]);
});

test.each([
  ['visitors', 'P1174', 'The number of visitors in a year is about 4,300,000.'],
  ['collection', 'P1436', 'The collection has about 4,300,000 items.'],
] as const)('rounds the count of %s', (topic, propertyId, expected) => {
  const wikidata = buildWikidataFacts({
    [propertyId]: [{ type: 'quantity', amount: 4_312_345, unit: 'count' }],
  });

  expect(listFactTexts(topic, { wikidata })).toEqual([expected]);
});

describe('grammar', () => {
  test('agrees a participle with a feminine type', () => {
    expect(
      listFactTexts('creator', {
        language: 'fr',
        map: buildMapFacts({ architect: 'Ada Roy;Léo Roux' }),
      }),
    ).toEqual(['L’église a été conçue par Ada Roy et Léo Roux.']);
  });

  test('elides a French preposition before a vowel', () => {
    expect(
      listFactTexts('style', {
        language: 'fr',
        map: buildMapFacts({ 'building:architecture': 'gothic' }),
      }),
    ).toEqual(['L’église constitue un exemple d’architecture gothique.']);
  });

  test.each([
    ['Alter Markt', 'am Alten Markt'],
    ['Berliner Straße', 'an der Berliner Straße'],
    ['Danziger Platz', 'am Danziger Platz'],
    ['Am Graben', 'an der Straße „Am Graben“'],
  ])('puts the German street %s in the dative', (street, expected) => {
    expect(
      listFactTexts('location', {
        language: 'de',
        map: buildMapFacts({}, { street }),
      }),
    ).toEqual([expect.stringContaining(` ${expected}.`)]);
  });

  test('declines the German name of a commemorated event', () => {
    const wikidata = buildWikidataFacts({
      P547: [{ type: 'item', id: 'Q361', label: 'Erster Weltkrieg' }],
    });

    expect(listFactTexts('subject', { language: 'de', wikidata })).toEqual([
      'Die Kirche erinnert an den Ersten Weltkrieg.',
    ]);
  });

  test('writes a decimal in the form of the language', () => {
    expect(
      listFactTexts('height', {
        language: 'es',
        place: buildTypedPlace('Torre Alta', 'tower', 'es'),
        map: buildMapFacts({ height: '12.5 m' }),
      }),
    ).toEqual(['La torre mide 12,5 metros de altura.']);
  });
});

test('does not refer to a place by a type that the opening has not said', () => {
  expect(
    listFactTexts('date', {
      language: 'es',
      place: buildTypedPlace('Palacio de Sal', 'artsCentre', 'es'),
      map: buildMapFacts({ start_date: '1848' }),
    }),
  ).toEqual(['El edificio data del año 1848.']);
});

test('gives a museum without a building its year of establishment', () => {
  expect(
    listFactTexts('date', {
      place: buildTypedPlace('Salt Museum', 'museum'),
      map: buildMapFacts({ start_date: '1987' }),
    }),
  ).toEqual(['The museum has existed since 1987.']);
});

test('omits the date of a reconstruction', () => {
  const map = buildMapFacts({
    start_date: '1987',
    'building:architecture': 'baroque',
  });

  expect(listFactTexts('date', { map })).toEqual([]);
});

test('gives building:material to the facade', () => {
  expect(
    listFactTexts('material', {
      map: buildMapFacts({ 'building:material': 'brick' }),
    }),
  ).toEqual(['The facade is made of brick.']);
});

test('takes the map’s date of a monument for its erection', () => {
  expect(
    listFactTexts('date', {
      place: buildTypedPlace('Salt Obelisk', 'monument'),
      map: buildMapFacts({ start_date: '1836' }),
    }),
  ).toEqual(['The monument was erected in 1836.']);
});

test('gives a ruin no roof', () => {
  const map = buildMapFacts({ ruins: 'yes', 'roof:shape': 'gabled' });

  expect(listFactTexts('appearance', { map })).toEqual([
    'Today only ruins remain.',
  ]);
});

test('omits another name that belongs to a neighbor', () => {
  const neighbors = [
    {
      place: buildTypedPlace('Salt Tower', 'tower'),
      distanceM: 84,
      bearingDeg: 0,
    },
  ];
  const map = buildMapFacts({ alt_name: 'Salt Tower' }, { neighbors });

  expect(listFactTexts('otherName', { map })).toEqual([]);
});
