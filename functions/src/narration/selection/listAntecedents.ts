import type { Lexicon } from '../languages/lexicon';
import { isAdjacent, isInIntroduction, type MaskedSentence } from './candidate';
import { hasBackReference } from './isSelfContained';
import { findDeterminer, startsWithPlace } from './subjects';

/** Further back, a pronoun may have changed its referent. */
const MAX_ANTECEDENT_COUNT = 5;

/** The sentences before `index`, nearest first, up to one that cleaning rejected. */
function listPreviousSentences(
  sentences: readonly MaskedSentence[],
  index: number,
): MaskedSentence[] {
  const previousSentences = sentences
    .slice(Math.max(0, index - MAX_ANTECEDENT_COUNT), index)
    .reverse();
  const gapIndex = previousSentences.findIndex(
    (sentence, offset) => !isAdjacent(sentence, sentences[index - offset]),
  );
  return gapIndex === -1
    ? previousSentences
    : previousSentences.slice(0, gapIndex);
}

/** Those of `previousSentences` with the subject that `firstWord` stands for. */
function listSameSubjectSentences(
  previousSentences: readonly MaskedSentence[],
  firstWord: string,
  lexicon: Lexicon,
): MaskedSentence[] {
  // Spanish starts with the verb instead of a pronoun.
  const prefix = lexicon.pronoun.test(firstWord) ? `${firstWord} ` : '';
  const nounIndex = previousSentences.findIndex(
    ({ text }) =>
      !text.startsWith(prefix) || !lexicon.pronounSubjectPrefix.test(text),
  );
  if (nounIndex === -1) {
    return [...previousSentences];
  }
  // The pronoun has the gender of the nearest noun, which its article shows.
  const determiner = findDeterminer(previousSentences[nounIndex].text, lexicon);
  const endIndex = previousSentences.findIndex(
    ({ text, maskedText }, index) =>
      index >= nounIndex &&
      (!startsWithPlace(maskedText, lexicon) ||
        findDeterminer(text, lexicon) !== determiner),
  );
  return previousSentences.slice(
    0,
    endIndex === -1 ? undefined : Math.max(endIndex, nounIndex + 1),
  );
}

/**
 * The sentences after any one of which the sentence at `index` is understood,
 * earliest first. In `X is… It was… It has…`, the third needs only the first.
 */
export function listAntecedents(
  sentences: readonly MaskedSentence[],
  index: number,
  lexicon: Lexicon,
): MaskedSentence[] {
  const sentence = sentences[index];
  const previousSentences = listPreviousSentences(sentences, index);
  if (
    !lexicon.pronounSubjectPrefix.test(sentence.text) ||
    hasBackReference(sentence.maskedText, lexicon)
  ) {
    return previousSentences.slice(0, 1);
  }
  // A pronoun that opens a paragraph of the introduction means the place.
  if (isInIntroduction(sentence) && sentence.sentenceIndex === 0) {
    return sentences.slice(0, Math.min(1, index));
  }
  return listSameSubjectSentences(
    previousSentences,
    sentence.text.split(' ')[0],
    lexicon,
  ).reverse();
}
