import { countWords } from '@hereabouts/contracts';
import type { Lexicon } from '../languages/lexicon';
import {
  isInIntroduction,
  isNextSentence,
  type MaskedSentence,
} from './candidate';
import { findYear } from './findYear';

/** A paragraph that opens this briefly states only its topic: `It was no accident.` */
const MAX_TOPIC_WORD_COUNT = 8;

/**
 * Whether the sentence at `index` only announces the next one: `The mill has
 * three parts`, or a section's `After the war, changes came`.
 */
export function isLeadIn(
  sentences: readonly MaskedSentence[],
  index: number,
  lexicon: Lexicon,
): boolean {
  const sentence = sentences[index];
  const next: MaskedSentence | undefined = sentences[index + 1];
  const { text, sentenceIndex } = sentence;
  if (!next || !isNextSentence(sentence, next) || findYear(text)) {
    return false;
  }
  const announcesList = lexicon.smallNumber.test(text) && !/[,:;]/.test(text);
  const announcesStory =
    !isInIntroduction(sentence) && lexicon.storyPhrase.test(text);
  const isTopicSentence =
    index > 0 && countWords(text) <= MAX_TOPIC_WORD_COUNT && !/\d/.test(text);
  return (
    sentenceIndex === 0 && (announcesList || announcesStory || isTopicSentence)
  );
}
