import { findYear } from '../../narration/selection/findYear';
import type { AnswerType } from '../intents';
import type { Matcher } from '../languages/matchers';

/** A capitalized word, with the word before it as group 1. */
const NAME = /(?<=([\p{L}.]+) )\p{Lu}\p{L}+/gu;

function hasPersonalName(
  text: string,
  knownWords: readonly string[],
  matcher: Matcher,
): boolean {
  const { evidence } = matcher.vocabulary.answerTypes.person;
  return [...text.matchAll(NAME)].some(([name, previousText]) => {
    const previousWords = matcher.listWords(previousText);
    const [nameWord] = matcher.listWords(name);
    const followsName =
      /^\p{Lu}/u.test(previousText) && !matcher.isStopWord(previousWords[0]);
    return (
      !knownWords.includes(nameWord) &&
      // Neither `by March` nor `Mill Abbey` names a person.
      !matcher.isMonthName(nameWord) &&
      ![...previousWords, nameWord].some((word) => matcher.isPlaceNoun(word)) &&
      (followsName || matcher.hasPhrase(previousWords, evidence))
    );
  });
}

export function isQuantity(word: string, matcher: Matcher): boolean {
  return (
    /^\d+$/.test(word) ||
    matcher.hasPhrase([word], matcher.vocabulary.answerTypes.quantity.evidence)
  );
}

/** Whether `sentence` has a value of `answerType` that is not in `knownWords`. */
export function hasAnswerType(
  sentence: { text: string; words: readonly string[] },
  answerType: AnswerType,
  knownWords: readonly string[],
  matcher: Matcher,
): boolean {
  const { evidence } = matcher.vocabulary.answerTypes[answerType];
  const newWords = sentence.words.filter((word) => !knownWords.includes(word));
  switch (answerType) {
    case 'any':
      return true;
    case 'person':
      return hasPersonalName(sentence.text, knownWords, matcher);
    case 'quantity':
      return newWords.some((word) => isQuantity(word, matcher));
    case 'time':
      return (
        newWords.some((word) => findYear(word) !== undefined) ||
        matcher.hasPhrase(sentence.words, evidence)
      );
    default:
      return matcher.hasPhrase(sentence.words, evidence);
  }
}
