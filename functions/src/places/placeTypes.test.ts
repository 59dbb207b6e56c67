import { expect, test } from 'vitest';
import { findTypeNoun, getLocalizedType } from './placeTypes';

test.each([
  ['en', 'bridge', 'neuter'],
  ['nb', 'bro', 'masculine'],
  ['de', 'Brücke', 'feminine'],
  ['fr', 'pont', 'masculine'],
  ['es', 'puente', 'masculine'],
] as const)(
  'finds the noun and gender of a localized type in %s',
  (language, noun, gender) => {
    expect(
      findTypeNoun(getLocalizedType('bridge', language), language),
    ).toEqual({ noun, gender });
  },
);
