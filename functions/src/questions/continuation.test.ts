import {
  ANSWER_WORD_RANGE,
  countWords,
  joinSentences,
  LANGUAGES,
} from '@hereabouts/contracts';
import { describe, expect, test } from 'vitest';
import { createSampleSources } from '../../../benchmarks/ask/createSampleSources';
import { CATHEDRAL } from '../../../dev/sample/sights/cathedral';
import { composeScripts } from '../narration/composeScripts';
import { asksForMore } from './answerQuestion';
import { composeContinuation, composeNoMoreAnswer } from './continuation';
import { createKnowledgeBase } from './knowledgeBase';

describe.each(LANGUAGES)('in %s', (language) => {
  const sources = createSampleSources(CATHEDRAL, 'cathedral', language);
  const base = createKnowledgeBase(sources);

  function listAllTexts(heardTexts: string[] = []): string[] {
    const script = composeContinuation(heardTexts, base);
    return script
      ? listAllTexts([
          ...heardTexts,
          ...script.sentences.map(({ text }) => text),
        ])
      : heardTexts;
  }

  test('repeats no sentence of the episode or an earlier answer', () => {
    const episodeTexts = composeScripts(sources)[0].sentences.map(
      ({ text }) => text,
    );

    const texts = [...episodeTexts, ...listAllTexts()];

    expect(texts.length).toBeGreaterThan(episodeTexts.length);
    expect(texts).toEqual([...new Set(texts)]);
  });

  test('says that there is no more in an answer of the minimum length', () => {
    const { sentences } = composeNoMoreAnswer(base);

    expect(countWords(joinSentences(sentences))).toBeGreaterThanOrEqual(
      ANSWER_WORD_RANGE.min,
    );
  });
});

test.each([
  ['go on', true],
  ['what is this', false],
  ['tell me more about the dome', false],
  ['what is it famous for', false],
])('asksForMore("%s") is %s', (text, expected) => {
  const base = createKnowledgeBase(
    createSampleSources(CATHEDRAL, 'cathedral', 'en'),
  );

  expect(asksForMore(text, base)).toBe(expected);
});
