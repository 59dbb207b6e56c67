import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cleanParagraph } from './cleanParagraph';

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 200 };

test.each([
  [
    'nested parentheses',
    'The fort (Norwegian: Festning (old spelling), pronounced [ˈfɛ̂stnɪŋ]) is old.',
    'The fort is old.',
  ],
  [
    'reference marks',
    'It is old.[1][citation needed] It is big.',
    'It is old. It is big.',
  ],
  ['repeated words', 'It is in town in town.', 'It is in town.'],
  ['page references', 'It is old.: 12–14 It is big.', 'It is old. It is big.'],
  [
    'empty parentheses before a comma',
    'The fort ( ; ), a ruin, is old.',
    'The fort, a ruin, is old.',
  ],
  [
    'zero-width spaces',
    'Es antiguo.\u200b Es grande.',
    'Es antiguo. Es grande.',
  ],
])('removes %s', (_, text, expected) => {
  expect(cleanParagraph(text)).toBe(expected);
});

test('restores the space between joined sentences', () => {
  expect(cleanParagraph('It opened in 1850.The tower fell.')).toBe(
    'It opened in 1850. The tower fell.',
  );
});

test.each([
  ['Es de los siglos xvi y xvii.', 'Es de los siglos XVI y XVII.'],
  ['Il date du xiie siècle.', 'Il date du XIIe siècle.'],
])('restores the capitals of a century: %s', (text, expected) => {
  expect(cleanParagraph(text)).toBe(expected);
});

test('keeps the text after an unbalanced bracket', () => {
  expect(cleanParagraph('It is (old. It is big.')).toBe(
    'It is (old. It is big.',
  );
});

test('removes brackets nested to any depth', () => {
  const depth = 50_000;

  expect(
    cleanParagraph(`It ${'('.repeat(depth)}x${')'.repeat(depth)} stands.`),
  ).toBe('It stands.');
});

test('removes a parenthesis whatever Unicode it contains', () => {
  const content = fc
    .string({ unit: 'binary' })
    .filter((text) => !/[()[\]]/.test(text));

  fc.assert(
    fc.property(content, (text) => {
      expect(cleanParagraph(`The fort (${text}) is old.`)).toBe(
        'The fort is old.',
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('leaves no control character or repeated space in arbitrary Unicode', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', size: 'medium' }), (text) => {
      expect(cleanParagraph(text)).not.toMatch(/\p{C}| {2}/u);
    }),
    PROPERTY_OPTIONS,
  );
});
