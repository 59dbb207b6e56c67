import { LANGUAGES } from '@hereabouts/contracts';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseArticle } from './parseArticle';

const FIRST_SENTENCE = 'The mill is old.';

test('gives each sentence its section and paragraph', () => {
  const extract = `${FIRST_SENTENCE}\n\n== History ==\n=== Fire ===\nIt burned down. It was rebuilt.`;

  expect(parseArticle(extract, 'en').at(-1)).toEqual({
    text: 'It was rebuilt.',
    section: 'Fire',
    headings: ['History', 'Fire'],
    paragraphIndex: 1,
    sentenceIndex: 1,
  });
});

test.each([
  ['a cut-off sentence', 'It was built in the'],
  ['a sentence that is cut off at an abbreviation', 'It is dedicated to St.'],
  ['a sentence that is cut off at initials', 'It was restored by A.M.'],
  ['a sentence of 2,000 characters', `It is ${'very '.repeat(400)}old.`],
  ['an unbalanced bracket', 'It was built (in 1850.'],
  ['markup', 'It is {{convert|5|m}} high.'],
  ['a pronunciation guide', 'It is pronounced /ˈmɪl/ locally.'],
  ['a name in another script', 'It is called Μύλος in Greek.'],
  ['coordinates', 'It stands at 50°12′N 8°30′E.'],
  ['coordinates with apostrophes', 'It stands at 50°12’30 N.'],
  ['an ISO date', 'It was closed on 2019-03-01.'],
  ['a caption', 'The mill in the snow - a popular motif for painters.'],
  ['the gap of an omitted template', 'It is served by line .'],
  ['an article without its noun', 'Built in the, it is old.'],
  ['two sentences without a full stop', 'It grinds rye It is old.'],
  ['a foreign sentence', 'Die Mühle ist alt und wurde im Krieg zerstört.'],
  [
    'a foreign quotation',
    'The sign on the door of the mill says "Der Herr ist mit dem Müller".',
  ],
  [
    'list items',
    'The owners were:\nJohn Smith, miller from 1800.\nAnne Smith, his widow.',
  ],
  [
    'the references',
    '== References ==\nSmith has written a history of the mill.',
  ],
])('omits %s', (_, text) => {
  const sentences = parseArticle(`${FIRST_SENTENCE}\n${text}`, 'en');

  expect(sentences.map((sentence) => sentence.text)).toEqual([FIRST_SENTENCE]);
});

test('omits a sentence whose number came from a template', () => {
  expect(parseArticle('Wend ist eine Stadt mit Einwohnern.', 'de')).toEqual([]);
});

test('resumes after a list', () => {
  const sentences = parseArticle(
    `The owners were:\nJohn Smith\n${FIRST_SENTENCE}`,
    'en',
  );

  expect(sentences).toMatchObject([{ text: FIRST_SENTENCE }]);
});

test('keeps a quotation of several sentences with its speaker', () => {
  const text = 'Smith wrote: "It is ugly. It is a disgrace. It must go."';

  expect(parseArticle(text, 'en')).toMatchObject([{ text }]);
});

test('returns only terminated sentences without brackets for arbitrary Unicode', () => {
  const token = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 2 }),
    fc.constantFrom(...'()[]"«».\n\ud800', '== ', ' ==', '19. ', 'St. '),
    fc.constantFrom('The mill is old', '. ', ' It stands here. '),
  );

  fc.assert(
    fc.property(
      fc.string({ unit: token, size: 'medium' }),
      fc.constantFrom(...LANGUAGES),
      (extract, language) => {
        for (const { text } of parseArticle(extract, language)) {
          expect(text).toMatch(/^[^()[\]=\n]+[.!?"'«»]$/);
        }
      },
    ),
    { seed: 20270108, numRuns: 300 },
  );
});
