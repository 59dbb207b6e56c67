import {
  countWords,
  getMaxWordCount,
  joinSentences,
  type CorrectedSentence,
  type Episode,
} from '@hereabouts/contracts';

/** A draft has one of these per sentence of the edited version. */
export interface DraftSentence extends CorrectedSentence {
  isRemoved: boolean;
}

export function createDraftSentence({
  text,
  sourceIndexes,
}: CorrectedSentence): DraftSentence {
  return { text, sourceIndexes, isRemoved: false };
}

export function isSentenceChanged(
  sentence: DraftSentence,
  original: CorrectedSentence,
): boolean {
  return (
    sentence.isRemoved ||
    sentence.text.trim() !== original.text ||
    sentence.sourceIndexes.toSorted().join() !==
      original.sourceIndexes.toSorted().join()
  );
}

export function isDraftChanged(
  draft: DraftSentence[],
  episode: Episode,
): boolean {
  return draft.some((sentence, index) =>
    isSentenceChanged(sentence, episode.sentences[index]),
  );
}

export function listKeptSentences(draft: DraftSentence[]): CorrectedSentence[] {
  return draft.filter(({ isRemoved }) => !isRemoved);
}

export function countDraftWords(draft: DraftSentence[]): number {
  return countWords(joinSentences(listKeptSentences(draft)));
}

/** Returns what the reviewer must fix before the draft can be confirmed. */
export function findDraftError(
  draft: DraftSentence[],
  { kind }: Episode,
): string | undefined {
  for (const [index, { text, sourceIndexes, isRemoved }] of draft.entries()) {
    if (!isRemoved && countWords(text) === 0) {
      return `Sentence ${index + 1} is empty. Write it or remove it.`;
    }
    if (!isRemoved && sourceIndexes.length === 0) {
      return `Sentence ${index + 1} must cite a source.`;
    }
  }
  const wordCount = countDraftWords(draft);
  if (wordCount === 0) {
    return 'Keep at least one sentence, or withdraw the episode.';
  }
  if (wordCount > getMaxWordCount(kind)) {
    return `The text has ${wordCount} words. Shorten it to ${getMaxWordCount(kind)}.`;
  }
  return undefined;
}
