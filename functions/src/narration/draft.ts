import { EPISODE_WORD_RANGE } from '@hereabouts/contracts';
import type { FactSentence } from './facts/factSentence';
import type { SourcedSentence } from './script';
import { countSentenceWords } from './selection/candidate';

/** A sentence whose final wording can depend on the sentences before it. */
export type DraftSentence = SourcedSentence &
  Pick<FactSentence, 'pronounText' | 'subjectNoun' | 'distanceM'>;

/** Says `it` after `the church`, but at most twice in a row. */
export function applyPronouns(
  sentences: readonly DraftSentence[],
): SourcedSentence[] {
  let runIndex = -1;
  return sentences.map(({ text, pronounText, subjectNoun, source }, index) => {
    if (subjectNoun !== sentences[index - 1]?.subjectNoun) {
      runIndex = -1;
    }
    runIndex = pronounText ? runIndex + 1 : -1;
    return {
      text: pronounText && runIndex % 3 > 0 ? pronounText : text,
      source,
    };
  });
}

export function countDraftWords(sentences: readonly DraftSentence[]): number {
  return countSentenceWords(applyPronouns(sentences));
}

export function isLongEnough(sentences: readonly DraftSentence[]): boolean {
  return countDraftWords(sentences) >= EPISODE_WORD_RANGE.min;
}

/** Appends each passage that fits, until there are `targetWordCount` words. */
export function appendPassages(
  sentences: readonly DraftSentence[],
  passages: readonly DraftSentence[][],
  targetWordCount: number,
): DraftSentence[] {
  const result = [...sentences];
  for (const passage of passages) {
    if (
      countDraftWords(result) < targetWordCount &&
      countDraftWords([...result, ...passage]) <= EPISODE_WORD_RANGE.max
    ) {
      result.push(...passage);
    }
  }
  return result;
}

export function padSentences(
  sentences: readonly DraftSentence[],
  padding: readonly DraftSentence[],
): DraftSentence[] {
  return appendPassages(
    sentences,
    padding.map((sentence) => [sentence]),
    EPISODE_WORD_RANGE.min,
  );
}

/** Appends as much of `ending` as the minimum length needs, its first sentence last. */
export function appendEnding(
  sentences: readonly DraftSentence[],
  ending: readonly DraftSentence[],
): DraftSentence[] {
  const result = [...sentences];
  for (const sentence of ending) {
    if (!isLongEnough(result)) {
      result.splice(sentences.length, 0, sentence);
    }
  }
  return result;
}
