import type { SourceRef } from '@hereabouts/contracts';
import { expect, test } from 'vitest';
import { findMatchingPassages } from './findMatchingPassages';

const ARTICLE = [
  'The Old Mill (German: Alte Mühle) is a watermill in Lindenfurt. It was built in 1905.',
  '== Wheel ==',
  'The wheel of the mill is made of oak.',
].join('\n');

function findTexts(
  sentence: string,
  extract = ARTICLE,
  provider: SourceRef['provider'] = 'Wikipedia',
) {
  return findMatchingPassages(sentence, extract, provider).map(
    ({ startIndex, endIndex }) => extract.slice(startIndex, endIndex),
  );
}

test('finds a sentence that was quoted verbatim', () => {
  expect(findTexts('It was built in 1905.')).toEqual(['It was built in 1905.']);
});

test('finds a sentence whose parenthesis was dropped', () => {
  expect(findTexts('The Old Mill is a watermill in Lindenfurt.')).toEqual([
    'The Old Mill (German: Alte Mühle) is a watermill in Lindenfurt.',
  ]);
});

test('finds nothing for a sentence that shares only function words', () => {
  expect(findTexts('The tower is the tallest of the region.')).toEqual([]);
});

test('finds each fact that a sentence states', () => {
  const facts = 'architect: Anna Müller\nheight: 19\ninception: 1905 (year)';

  expect(findTexts('Anna Müller built it in 1905.', facts, 'Wikidata')).toEqual(
    ['architect: Anna Müller', 'inception: 1905 (year)'],
  );
});
