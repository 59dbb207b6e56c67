import { expect, test } from 'vitest';
import { listFactTexts } from '../../../../tests/support/listFactTexts';
import { buildMapFacts } from '../../../../tests/support/narrationBuilders';

test('reads the district from the address', () => {
  expect(
    listFactTexts('location', {
      map: buildMapFacts({ 'addr:suburb': 'Old Town' }),
    }),
  ).toEqual([expect.stringContaining('in the Old Town.')]);
});

test.each(['A-5', 'Avenue Albert II', 'Am Markt', 'Allées Jean Roux'])(
  'does not name the street %s',
  (street) => {
    expect(
      listFactTexts('location', { map: buildMapFacts({}, { street }) }),
    ).toEqual([]);
  },
);

test('omits a district that the street name contains', () => {
  const map = buildMapFacts(
    {},
    { street: 'Wendham Road', district: 'Wendham' },
  );

  expect(listFactTexts('location', { map })).toEqual([
    expect.stringMatching(/ Wendham Road\.$/),
  ]);
});
