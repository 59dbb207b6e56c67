import { expect, test } from 'vitest';
import {
  buildArticle,
  buildPlaceSources,
  buildTypedPlace,
} from '../../../../tests/support/narrationBuilders';
import type { Candidate } from './candidate';
import { listCandidates } from './listCandidates';

const DEFINITION = 'The Mill of the Monks is a watermill in Millbrook.';
const CONTEXT = 'A granary was added in 1700.';

function getLastCandidate(...lines: string[]): Candidate {
  const candidates = listCandidates(
    buildPlaceSources({
      place: buildTypedPlace('Mill of the Monks', 'mill'),
      article: buildArticle([DEFINITION, ...lines].join('\n')),
    }),
  );
  return candidates[candidates.length - 1];
}

test.each([
  [
    'does not mention the place',
    'Six oak posts carry the floor, which is uneven.',
  ],
  ['has another subject', 'The loft is higher than the mill.'],
  ['mentions only a complement of the name', 'The monks are buried in a row.'],
  ['tells an undated event', 'The mill was closed for a year.'],
])('a later paragraph that %s depends on the previous one', (_, text) => {
  expect(
    getLastCandidate('== History ==', CONTEXT, text).dependencies,
  ).toMatchObject([{ text: CONTEXT }]);
});

test('a later paragraph about the present place is independent', () => {
  expect(
    getLastCandidate('== History ==', CONTEXT, 'The mill has two wheels.')
      .dependencies,
  ).toEqual([]);
});

test.each([
  'The mill was never rebuilt.',
  'Brandt Hall was a fine house.',
  'After the war, the mill was sold.',
])('a sentence that presupposes its context depends on it: %s', (text) => {
  expect(getLastCandidate(CONTEXT, text).dependencies).toMatchObject([
    { text: CONTEXT },
  ]);
});

test('the body of an article without headings scores below its introduction', () => {
  const text = 'The mill has two wheels.';

  expect(getLastCandidate(CONTEXT, CONTEXT, CONTEXT, text).score).toBeLessThan(
    getLastCandidate(text).score,
  );
});

test('a statement that something is unknown has a negative score', () => {
  expect(
    getLastCandidate('The age of the mill is unknown.').score,
  ).toBeLessThan(0);
});

test('a leading connective lowers the score', () => {
  expect(getLastCandidate('But the mill is damp.').score).toBeLessThan(
    getLastCandidate('The mill is damp.').score,
  );
});

test('a measurement is not a year', () => {
  expect(
    getLastCandidate('The mill has a floor of 1450 m².').year,
  ).toBeUndefined();
});

test('omits a surname whose full name was cut from a long sentence', () => {
  const longSentence = `The mill has ${'very '.repeat(30)}thick walls; its door has a lion by Emil Hart.`;

  expect(
    getLastCandidate(`${longSentence} The cat is by Hart too.`).text,
  ).not.toContain('cat');
});

test('a description does not take the year of its section', () => {
  expect(
    getLastCandidate('== Design ==', CONTEXT, 'The mill has two wheels.').year,
  ).toBeUndefined();
});

test('a definite noun depends on the sentence that introduces it', () => {
  const introduction = 'The mill was part of an abbey in 1200.';

  expect(
    getLastCandidate(introduction, CONTEXT, 'The mill is older than the abbey.')
      .dependencies,
  ).toMatchObject([{ text: introduction }]);
});

test('a common noun after another named subject depends on that sentence', () => {
  const digression = 'The Wendham Works is a rival further down the river.';

  expect(
    getLastCandidate(`${digression} The mill has two wheels.`).dependencies,
  ).toMatchObject([{ text: digression }]);
});

test('a pronoun that opens a paragraph of the introduction needs only the definition', () => {
  expect(
    getLastCandidate('The {broken} sentence is here.', 'It has two wheels.')
      .dependencies,
  ).toMatchObject([{ text: DEFINITION }]);
});

test('a pronoun skips the sentences that have the place as their subject', () => {
  expect(
    getLastCandidate('The mill is damp. It has a loft.').dependencies,
  ).toMatchObject([{ text: DEFINITION }]);
});

test.each([
  ['where the place is', 'The mill is located in the north of the town.'],
  ['exact dimensions', 'The mill is 12.45 m long and 8.12 m wide.'],
])('a sentence that only gives %s has a negative score', (_, text) => {
  expect(getLastCandidate(`${CONTEXT} ${text}`).score).toBeLessThan(0);
});

test.each([
  ['a sentence without a verb', 'On the spot where the first mill stood.'],
  ['a temporary closure', 'The mill is currently closed.'],
])('omits %s', (_, text) => {
  expect(getLastCandidate(text).text).toBe(DEFINITION);
});

test('a paragraph that describes what to see is independent', () => {
  expect(
    getLastCandidate('== Exterior ==', CONTEXT, 'The portal has two lions.')
      .dependencies,
  ).toEqual([]);
});

test('a later clause may refer back to its own sentence', () => {
  expect(
    getLastCandidate(CONTEXT, 'The mill was burned in 1750, and then rebuilt.')
      .dependencies,
  ).toEqual([]);
});

test('a demonstrative inside a section depends on the building named before it', () => {
  expect(
    getLastCandidate(
      '== History ==',
      `${CONTEXT} This building was destroyed in 1724.`,
    ).dependencies,
  ).toMatchObject([{ text: CONTEXT }]);
});

test('keeps a long chain of dependent sentences that fits in an episode', () => {
  const chain = 'Then a wall fell. '.repeat(10);

  expect(getLastCandidate(`${CONTEXT} ${chain}`).dependencies).toHaveLength(10);
});

test('a short opening of a paragraph needs its next sentence', () => {
  const opening = 'The site is no accident.';

  expect(
    getLastCandidate(`${opening} Two streams are close.`).dependencies,
  ).toMatchObject([{ text: opening, isLeadIn: true }]);
});

test('the saint in a name is not a mention of the place', () => {
  const [, { maskedText }] = listCandidates(
    buildPlaceSources({
      place: buildTypedPlace('Saint Anne', 'church'),
      article: buildArticle(
        'Saint Anne is a church. A relic of the saint is lost.',
      ),
    }),
  );

  expect(maskedText).toBe('A relic of the saint is lost.');
});

test('the Spanish word for east is not a demonstrative', () => {
  const [, { dependencies }] = listCandidates(
    buildPlaceSources({
      language: 'es',
      place: buildTypedPlace('Molino Viejo', 'mill', 'es'),
      article: buildArticle(
        'El Molino Viejo es un molino de agua.\nEl molino tiene un huerto al este del río.',
      ),
    }),
  );

  expect(dependencies).toEqual([]);
});

test('the years of statistics in the introduction do not lower the score of history', () => {
  const statistics =
    'As of 2020, it has 12 employees. It is a member of a guild since 1990.';

  expect(getLastCandidate(statistics, '== History ==', CONTEXT).score).toBe(
    getLastCandidate('== History ==', CONTEXT).score,
  );
});

test('a part named inside a paragraph depends on the building named before it', () => {
  expect(
    getLastCandidate('== Design ==', `${CONTEXT} The dome is gilded.`)
      .dependencies,
  ).toMatchObject([{ text: CONTEXT }]);
});

test('a noun before an unlisted verb is the subject, although the place follows', () => {
  expect(
    getLastCandidate(
      '== History ==',
      `${CONTEXT} The lions remained until 1850, when the mill was sold.`,
    ).dependencies,
  ).toMatchObject([{ text: CONTEXT }]);
});

test('a construction needs the sentence that tells its demolition', () => {
  const construction = 'In 1712, a tower was built on the mill.';

  expect(
    getLastCandidate(
      '== History ==',
      `${construction} It was demolished in 1813.`,
    ).dependencies,
  ).toMatchObject([{ text: construction, isLeadIn: true }]);
});
