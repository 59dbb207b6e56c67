import { expect, test } from 'vitest';
import { convertToSearchTerms } from './wikipedia';

test.each([
  ['  Église   SAINT-Merri ', 'église saint merri'],
  ['Bishop’s Palace', "bishop's palace"],
  ['insource:/mill/ -"old" tower* OR gate~', 'insource mill old tower or gate'],
  ['?!', ''],
])('converts “%s” to the search terms “%s”', (query, expectedTerms) => {
  expect(convertToSearchTerms(query)).toBe(expectedTerms);
});
