import type { Language } from '@hereabouts/contracts';
import { expect, test } from 'vitest';
import { shortenSentence } from './shortenSentence';

const LONG_PHRASE = 'very '.repeat(45).trim();

test('drops the trailing clause of a long sentence', () => {
  const text = `The mill was the largest building in the whole valley, which was ${LONG_PHRASE} wide.`;

  expect(shortenSentence(text, 'en')).toBe(
    'The mill was the largest building in the whole valley.',
  );
});

test('drops the apposition of a long sentence', () => {
  expect(
    shortenSentence(
      `The mill, also called the ${LONG_PHRASE} old mill, is a museum.`,
      'en',
    ),
  ).toBe('The mill is a museum.');
});

test('does not cut before the main verb', () => {
  const text = `Although the mill was the largest building in the valley, which was ${LONG_PHRASE} wide, it closed.`;

  expect(shortenSentence(text, 'en')).toBeUndefined();
});

test.each<[Language, string, string]>([
  ['en', 'It is a mill at 12 High Street.', 'It is a mill at High Street.'],
  ['nb', 'Den ligger i Storgata 12 i Moss.', 'Den ligger i Storgata i Moss.'],
  [
    'de',
    'Sie steht in der Hauptstraße 12 in Ulm.',
    'Sie steht in der Hauptstraße in Ulm.',
  ],
  ['fr', 'Il est situé au no 12 rue Haute.', 'Il est situé rue Haute.'],
  ['es', 'Está en el número 12 de la calle Mayor.', 'Está en la calle Mayor.'],
])('removes a house number in %s', (language, text, expected) => {
  expect(shortenSentence(text, language)).toBe(expected);
});

test.each([
  [
    'inside an aside',
    `The mayor – a miller – has asked four painters of the town – Ada, Bo, Cy and Di – for a ${LONG_PHRASE} big mural.`,
  ],
  [
    'before the end of a range',
    `The lane runs through the whole town from the mill, with its ${LONG_PHRASE} big wheel, to the weir.`,
  ],
])('does not cut %s', (_, text) => {
  expect(shortenSentence(text, 'en')).toBeUndefined();
});

test('keeps an aside that the rest of the sentence describes', () => {
  const text = `The mill is on Salt Square—once Star Square—named for its ${'very '.repeat(20)}odd shape.`;

  expect(shortenSentence(text, 'en')).toBe(text);
});

test.each([', but', '; however,', ', which is large, although'])(
  'does not cut a correction that follows "%s"',
  (connective) => {
    const text = `The mill is the official seat of the mayor${connective} no mayor has lived there for ${LONG_PHRASE} long.`;

    expect(shortenSentence(text, 'en')).toBeUndefined();
  },
);

test('cuts a clause about a person despite its contrast', () => {
  const statement = 'The mill is the former home of Anna Brandt';

  expect(
    shortenSentence(
      `${statement}, who was poor but ${LONG_PHRASE} kind.`,
      'en',
    ),
  ).toBe(`${statement}.`);
});
