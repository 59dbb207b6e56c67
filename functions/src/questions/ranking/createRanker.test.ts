import type { Language } from '@hereabouts/contracts';
import { expect, test } from 'vitest';
import { createRanker } from './createRanker';

function findBestIndex(
  question: string,
  texts: string[],
  language: Language = 'en',
) {
  const sentences = texts.map((text) => ({
    text,
    headings: [],
    paragraphId: '0',
  }));
  return sentences.indexOf(createRanker(sentences, language)(question)[0]);
}

test('matches another form of a word', () => {
  expect(
    findBestIndex('Any paintings?', ['The roof is flat.', 'Monks painted it.']),
  ).toBe(1);
});

test('matches a part of a compound', () => {
  expect(
    findBestIndex(
      'Hat er eine Kuppel?',
      ['Er hat eine Orgel.', 'Die Kupferkuppel glänzt.'],
      'de',
    ),
  ).toBe(1);
});

test('prefers the sentence with the expected type of answer', () => {
  expect(
    findBestIndex('When did the bell crack?', [
      'The bell cracked badly.',
      'The great bell cracked in 1846.',
    ]),
  ).toBe(1);
});

test('prefers the sentence under a matching heading', () => {
  const sentences = ['Pulpit', 'Organ'].map((heading) => ({
    text: 'The case is carved from oak.',
    headings: [heading],
    paragraphId: heading,
  }));

  expect(createRanker(sentences, 'en')('Is the organ carved?')[0]).toBe(
    sentences[1],
  );
});
