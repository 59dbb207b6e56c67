import type { Lexicon } from '../languages/lexicon';
import { hasMainVerb } from './hasMainVerb';

/** A longer noun phrase probably has a verb that the lexicon does not detect. */
const MAX_NOUN_PHRASE_WORD_COUNT = 14;
const YEAR = /^\d{4}$/;

function isPossibleVerb(
  words: readonly string[],
  index: number,
  lexicon: Lexicon,
): boolean {
  const word = words[index];
  const followsLeadingYear = index === 1 && YEAR.test(words[0]);
  return (
    /^\p{Ll}/u.test(word) &&
    !lexicon.functionWords.includes(word) &&
    (followsLeadingYear ||
      lexicon.inflectedVerb.test(word) ||
      lexicon.wordsBeforeVerb.includes(words[index - 1]) ||
      lexicon.wordsAfterVerb.includes(words[index + 1]))
  );
}

/** Whether `text` is a noun phrase or a prepositional phrase, as a caption is. */
export function isFragment(text: string, lexicon: Lexicon): boolean {
  const [firstWord = '', ...otherWords] = text.match(/[\p{L}\d]+/gu) ?? [];
  const words = [firstWord.toLowerCase(), ...otherWords];
  const startsWithNoun =
    lexicon.determiners.includes(words[0]) ||
    !lexicon.functionWords.includes(words[0]);
  if (
    hasMainVerb(text, lexicon) ||
    (startsWithNoun && words.length > MAX_NOUN_PHRASE_WORD_COUNT)
  ) {
    return false;
  }
  const isVerb = (index: number): boolean =>
    index >= 0 &&
    (lexicon.finiteVerb.test(words[index]) ||
      isPossibleVerb(words, index, lexicon));
  // Each relative clause takes the next verb, with its participle.
  let openClauseCount = 0;
  for (const [index, word] of words.entries()) {
    const precedesName = /^\p{Lu}/u.test(words[index + 1] ?? '');
    if (lexicon.relativePronoun.test(word) && index > 0 && !precedesName) {
      openClauseCount += 1;
    } else if (isVerb(index) && !isVerb(index - 1)) {
      if (openClauseCount === 0) {
        return false;
      }
      openClauseCount -= 1;
    }
  }
  return true;
}
