import {
  ANSWER_WORD_RANGE,
  countWords,
  joinSentences,
  LANGUAGES,
} from '@hereabouts/contracts';
import { describe, expect, test } from 'vitest';
import { createSampleSources } from '../../../benchmarks/ask/createSampleSources';
import { CATHEDRAL } from '../../../dev/sample/sights/cathedral';
import {
  buildArticle,
  buildListing,
  buildMapFacts,
  buildPlaceSources,
  buildTypedPlace,
} from '../../../tests/support/narrationBuilders';
import { answerQuestion, listAnswerableQuestions } from './answerQuestion';
import { createKnowledgeBase } from './knowledgeBase';

const CONSTRUCTION =
  'The church was built between 1820 and 1831, after a fire had destroyed the market hall.';
const church = buildPlaceSources({
  place: buildTypedPlace('Millbrook Church', 'church'),
  article: buildArticle(
    `Millbrook Church is a parish church on the river Ouse. Its spire rises 61 metres above the market.
== History ==
${CONSTRUCTION} The organ was built in 1902 by Henry Willis. He tuned the pipes for six weeks.
== Architecture ==
A staircase of 140 steps leads to the belfry. The church inspired the design of Marble Arch.`,
    'Millbrook Church',
  ),
  guide: { source: buildListing(''), hours: 'Tu–Su 10:00–17:00' },
  map: buildMapFacts(
    { architect: 'Ada Field', start_date: '1831', fee: 'no' },
    {
      topicTown: 'Millbrook',
      neighbors: [
        {
          place: { ...buildTypedPlace('Abbey Park', 'park'), areaM2: 9000 },
          distanceM: 80,
          bearingDeg: 0,
        },
      ],
    },
  ),
  subjects: [
    {
      relation: 'architect',
      name: 'Ada Field',
      source: buildArticle('Ada Field was an English engineer.', 'Ada Field'),
    },
  ],
});
const churchBase = createKnowledgeBase(church);

function getLead(question: string, base = churchBase) {
  return answerQuestion(question, base)?.sentences[0].text;
}

test.each([
  ['When was this built?', CONSTRUCTION],
  ['Who built it?', 'The church was designed by Ada Field.'],
  ['How tall is it?', 'rises 61 metres'],
  ['Is it open today?', 'Tuesday to Sunday'],
  ['Do I need a ticket?', 'Admission is free.'],
  ['What is nearby?', 'Abbey Park'],
  ['What is this?', 'is a parish church'],
  ['When was the organ built?', 'in 1902'],
  ['How many stairs are there?', '140 steps'],
  ['Who was Ada Field?', 'an English engineer'],
])('leads with the answer to "%s"', (question, expectedText) => {
  expect(getLead(question)).toContain(expectedText);
});

test.each([
  ['an off-topic question', 'Who won the World Cup?'],
  ['a question about the guide', 'How old are you?'],
  ['a question about another landmark', 'How tall is the Eiffel Tower?'],
  ['a question about a neighbor', 'When was Abbey Park built?'],
  ['a question about the town in the name', 'How old is Millbrook?'],
  ['a question about an undescribed part', 'Who made the windows?'],
  ['an unstated property of a described part', 'How tall is the organ?'],
  ['an event whose sentence dates something else', 'When was the fire?'],
  ['a material that occurs only in a name', 'What is it made of?'],
  ['a sentence that needs the one before it', 'Were the pipes tuned?'],
  ['a question without words', '???'],
])('gives no answer for %s', (_description, question) => {
  expect(getLead(question)).toBeUndefined();
});

test('continues with the sentence that refers back to the lead', () => {
  const answer = answerQuestion('Who built the organ?', churchBase);

  expect(answer.sentences[1].text).toBe('He tuned the pipes for six weeks.');
});

test('cites the source of the lead', () => {
  const { sentences, sources } = answerQuestion('When is it open?', churchBase);

  expect(sources[sentences[0].sourceIndexes[0]].provider).toBe('Wikivoyage');
});

describe.each(LANGUAGES)('with a single fact in %s', (language) => {
  const base = createKnowledgeBase(
    buildPlaceSources({
      language,
      place: buildTypedPlace('Sankt Olav', 'statue', language),
      map: buildMapFacts({ height: '34' }),
    }),
  );
  const { suggestion } = base.matcher.vocabulary.intents.height;

  test('suggests only the question that the fact answers', () => {
    expect(listAnswerableQuestions(base)).toEqual([suggestion]);
  });

  test('reaches the minimum length', () => {
    const { sentences } = answerQuestion(suggestion, base);

    expect(countWords(joinSentences(sentences))).toBeGreaterThanOrEqual(
      ANSWER_WORD_RANGE.min,
    );
  });
});

test('does not lead with a sentence that exceeds the maximum length', () => {
  const article = buildArticle(`The crypt is ${'very '.repeat(120)}dark.`);

  expect(
    getLead('Is there a crypt?', createKnowledgeBase({ ...church, article })),
  ).toBeUndefined();
});

test('suggests "Tell me more" for the lead of a question beyond the limit', () => {
  const base = createKnowledgeBase(
    createSampleSources(CATHEDRAL, 'cathedral', 'en'),
  );

  expect(listAnswerableQuestions(base).slice(5)).toEqual(['Tell me more']);
});

describe('in an area', () => {
  const base = createKnowledgeBase(
    buildPlaceSources({
      place: buildTypedPlace('Millbrook', 'town'),
      article: buildArticle(
        'Millbrook is a town on the Ouse. The oldest house in Millbrook was built in 1291. The town was founded in 1120. The town has a mast that is 90 metres high.',
        'Millbrook',
      ),
    }),
  );

  test('dates the area and not a building in it', () => {
    expect(getLead('How old is this place?', base)).toContain('1120');
  });

  test('gives no height', () => {
    expect(getLead('How tall is it?', base)).toBeUndefined();
  });
});

describe('after a review', () => {
  function createReviewedBase(removedText: string, addedTexts: string[] = []) {
    return createKnowledgeBase(church, {
      removedTexts: [removedText],
      addedSentences: addedTexts.map((text) => ({
        text,
        source: church.article,
      })),
    });
  }

  test('omits a removed sentence and the fact that repeats it', () => {
    expect(
      getLead('How old is it?', createReviewedBase(CONSTRUCTION)),
    ).toBeUndefined();
  });

  test('omits a sentence whose shortened form was removed', () => {
    const base = createReviewedBase('The organ was built in 1902.');

    expect(getLead('When was the organ built?', base)).toBeUndefined();
  });

  test('omits a fact whose pronoun form was removed', () => {
    const base = createReviewedBase('It was designed by Ada Field.');

    expect(getLead('Who designed it?', base)).toBeUndefined();
  });

  test('leads with the corrected sentence', () => {
    const base = createReviewedBase(CONSTRUCTION, ['It was built in 1829.']);

    expect(getLead('How old is it?', base)).toBe('It was built in 1829.');
  });
});
