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
const MAX_STORY_SENTENCE_COUNT = 10;

/** Alone, `A tower was built in 1700` implies that the tower still stands. */
function tellsOfRemovedStructure(
  sentences: readonly MaskedSentence[],
  index: number,
  { storyPhrase, removalPhrase }: Lexicon,
): boolean {
  const sentence = sentences[index];
  return (
    !isInIntroduction(sentence) &&
    storyPhrase.test(sentence.text) &&
    !removalPhrase.test(sentence.text) &&
    sentences
      .slice(index + 1, index + MAX_STORY_SENTENCE_COUNT)
      .some(
        ({ text, paragraphIndex }) =>
          paragraphIndex === sentence.paragraphIndex &&
          removalPhrase.test(text),
      )
  );
}

/**
 * Whether the sentence at `index` is incomplete without what follows: `The mill
 * has three parts`, or a section's `After the war, changes came`.
 */
export function isLeadIn(
  sentences: readonly MaskedSentence[],
  index: number,
  lexicon: Lexicon,
): boolean {
  const sentence = sentences[index];
  const next: MaskedSentence | undefined = sentences[index + 1];
  const { text, sentenceIndex } = sentence;
  if (tellsOfRemovedStructure(sentences, index, lexicon)) {
    return true;
  }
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
