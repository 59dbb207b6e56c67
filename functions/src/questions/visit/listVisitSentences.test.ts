import { expect, test } from 'vitest';
import {
  buildListing,
  buildMapFacts,
  buildPlaceSources,
} from '../../../../tests/support/narrationBuilders';
import type { PlaceSources } from '../../places/placeSources';
import { listVisitSentences } from './listVisitSentences';

const source = buildListing('A water mill.');

function getVisitText(overrides: Partial<PlaceSources>) {
  return listVisitSentences(buildPlaceSources(overrides))
    .map(({ text }) => text)
    .join(' ');
}

test.each([
  ['en', '24/7', 'every day around the clock'],
  [
    'en',
    'Mo-Fr 09:00-12:00, 14:00-17:30; Sa,PH off',
    'Monday to Friday from 9:00 to 12:00 and from 14:00 to 17:30; Saturday and public holidays closed',
  ],
  ['en', 'Apr-Oct: 08:00-20:00', 'April to October, every day from 8:00'],
  ['nb', 'Tu-Su 10:00-16:00', 'tirsdag til søndag fra 10:00 til 16:00'],
  [
    'de',
    'Sa 10:00-16:00, Su off',
    'Samstag von 10:00 bis 16:00 Uhr; Sonntag geschlossen',
  ],
  ['fr', 'Mo-Sa 09:30-18:00', 'lundi à samedi de 9 h 30 à 18 h'],
  ['es', 'Sa,Su 10:00-14:00', 'sábado y domingo de 10:00 a 14:00'],
] as const)(
  'words the map’s hours in %s: %s',
  (language, value, expectedText) => {
    const map = buildMapFacts({ opening_hours: value });

    expect(getVisitText({ map, language })).toContain(expectedText);
  },
);

test.each([
  'Mo-Su 10:00-18:00; Dec 25 off',
  'sunrise-sunset',
  'Su[1] 10:00-12:00',
  '"by appointment"',
])('says nothing for the unsupported hours %s', (value) => {
  expect(getVisitText({ map: buildMapFacts({ opening_hours: value }) })).toBe(
    '',
  );
});

test('says nothing for a guide’s hours of 2,000 characters', () => {
  const hours = '9AM-5PM or '.repeat(182);

  expect(getVisitText({ guide: { source, hours } })).toBe('');
});

test('prefers the guide’s hours to the map’s', () => {
  expect(
    getVisitText({
      guide: { source, hours: 'M-F 9AM-5PM (summer only).' },
      map: buildMapFacts({ opening_hours: '24/7' }),
    }),
  ).toBe(
    'The travel guide gives these opening hours: Monday to Friday 9AM-5PM, summer only.',
  );
});

test('does not read a range of months as a weekday', () => {
  const guide = { source, hours: 'mar-oct 10:00-18:00' };

  expect(getVisitText({ guide, language: 'es' })).toContain('mar-oct');
});

test('names the currency of the map’s charge', () => {
  expect(getVisitText({ map: buildMapFacts({ charge: '7.5 EUR' }) })).toContain(
    '7.50 euros',
  );
});

test('adds the price to the extract that a reviewer sees', () => {
  const [sentence] = listVisitSentences(
    buildPlaceSources({ guide: { source, price: '€4' } }),
  );

  expect(sentence.source.extract).toContain('price: €4');
});
