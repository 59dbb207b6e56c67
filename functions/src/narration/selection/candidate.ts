import { countWords, getSum } from '@hereabouts/contracts';
import type { SourcedSentence } from '../script';
import type { ArticleSentence } from '../text/parseArticle';

export const ROLES = ['story', 'sight', 'surprise'] as const;
export type Role = (typeof ROLES)[number];

export interface MaskedSentence extends ArticleSentence {
  /** The sentence before it was shortened to `text`. */
  fullText: string;
  /** `text` with `PLACE_TOKEN` for each mention of the place. */
  maskedText: string;
  /** Whether its subject is the name of something else. */
  isDigression: boolean;
}

/** A sentence of an article or a travel guide that an episode may use. */
export interface Candidate extends MaskedSentence, SourcedSentence {
  /** Whether it is the sentence that says what the place is. */
  isDefinition: boolean;
  /** Whether it needs the next sentence to make its point. */
  isLeadIn: boolean;
  /** The year that it states, or in the past tense the one of its section. */
  year: number | undefined;
  /** An episode has one sentence per topic: `location`, `heritage`, `oldest`. */
  topics: string[];
  roles: Role[];
  score: number;
  /** Every sentence that must be spoken first, including indirect ones. */
  dependencies: Candidate[];
  terms: Set<string>;
  termPairs: string[];
}

/** Later paragraphs before a heading are the body of an unstructured article. */
const MAX_INTRODUCTION_PARAGRAPH_COUNT = 4;

export function isInIntroduction({
  section,
  paragraphIndex,
}: ArticleSentence): boolean {
  return section === '' && paragraphIndex < MAX_INTRODUCTION_PARAGRAPH_COUNT;
}

export function countSentenceWords(
  sentences: readonly { text: string }[],
): number {
  return getSum(sentences.map(({ text }) => countWords(text)));
}

export function isNextSentence(
  first: ArticleSentence,
  second: ArticleSentence,
): boolean {
  return (
    first.paragraphIndex === second.paragraphIndex &&
    first.sentenceIndex + 1 === second.sentenceIndex
  );
}

/** Whether `second` is the next sentence, or opens the next paragraph. */
export function isAdjacent(
  first: ArticleSentence,
  second: ArticleSentence,
): boolean {
  return (
    first.headings === second.headings &&
    (isNextSentence(first, second) ||
      (second.sentenceIndex === 0 &&
        first.paragraphIndex + 1 === second.paragraphIndex))
  );
}

export function isContinuation(first: Candidate, second: Candidate): boolean {
  return first.source === second.source && isNextSentence(first, second);
}
