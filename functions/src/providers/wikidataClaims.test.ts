import { expect, test } from 'vitest';
import { parseClaims } from './wikidataClaims';

function buildClaim(value: unknown, overrides = {}) {
  return {
    rank: 'normal',
    mainsnak: { snaktype: 'value', datavalue: { value } },
    qualifiers: {},
    ...overrides,
  };
}

function buildTime(year: string, precision = 9) {
  return { time: `${year}-00-00T00:00:00Z`, precision };
}

test('uses only preferred claims when there are any', () => {
  const claims = [
    buildClaim({ id: 'Q1' }),
    buildClaim({ id: 'Q2' }, { rank: 'preferred' }),
  ];

  expect(parseClaims(claims)).toEqual([{ type: 'item', id: 'Q2' }]);
});

test.each([
  ['is deprecated', { rank: 'deprecated' }],
  ['has ended', { qualifiers: { P582: [] } }],
  ['applies to a part', { qualifiers: { P518: [] } }],
  ['has no value', { mainsnak: { snaktype: 'novalue' } }],
])('omits a claim that %s', (_name, overrides) => {
  expect(parseClaims([buildClaim({ id: 'Q1' }, overrides)])).toEqual([]);
});

test.each([
  [buildTime('-0044'), -44, 'year'],
  [buildTime('+1889', 11), 1889, 'year'],
  [buildTime('+1200', 7), 1200, 'century'],
])('parses the time %j', (time, year, precision) => {
  expect(parseClaims([buildClaim(time)])).toMatchObject([{ year, precision }]);
});

test('marks a time with a sourcing qualifier as approximate', () => {
  const claim = buildClaim(buildTime('+1200'), { qualifiers: { P1480: [] } });

  expect(parseClaims([claim])).toMatchObject([{ isApproximate: true }]);
});

test('converts feet to metres', () => {
  const claim = buildClaim({
    amount: '+100',
    unit: 'http://www.wikidata.org/entity/Q3710',
  });

  expect(parseClaims([claim])).toEqual([
    { type: 'quantity', amount: 30.48, unit: 'm' },
  ]);
});

test('lists the most recent count first', () => {
  const claims = ['+1900', '+2020'].map((year, index) =>
    buildClaim(
      { amount: `+${index}`, unit: '1' },
      { qualifiers: { P585: [{ datavalue: { value: buildTime(year) } }] } },
    ),
  );

  expect(parseClaims(claims)).toMatchObject([{ amount: 1 }, { amount: 0 }]);
});
