import { LEXICONS } from '../narration/languages/lexicons';
import type { PlaceSources } from '../places/placeSources';
import { findAnswerType } from './findAnswerType';
import { MATCHERS } from './languages/matchers';
import { isPlaceWord } from './placeWords';

/** `words` without stop words, fillers and references to the place. */
export function listContentWords(
  words: readonly string[],
  sources: PlaceSources,
): string[] {
  const matcher = MATCHERS[sources.language];
  const { answerTypes, fillerWords, presentAdverbs } = matcher.vocabulary;
  const townWords = matcher.listWords(sources.map?.topicTown ?? '');
  // An answer to `In what year…?` has a year, but not the word.
  const timePhrases = `${answerTypes.time.question}, ${presentAdverbs}`;
  const meaningfulWords = [
    ...new Set(matcher.replacePhrases(words, timePhrases, '')),
  ].filter(
    (word) =>
      !matcher.isStopWord(word) && !matcher.hasPhrase([word], fillerWords),
  );
  const placeWords = meaningfulWords.filter((word) =>
    isPlaceWord(word, sources),
  );
  // `York` alone does not mean York Minster.
  return placeWords.every((word) => townWords.includes(word))
    ? meaningfulWords
    : meaningfulWords.filter((word) => !placeWords.includes(word));
}

/** The `when` of `Did people protest when it was built?` asks for no time. */
function removeSubordinator(words: string[], sources: PlaceSources): string[] {
  const matcher = MATCHERS[sources.language];
  const { subclauseOpenings, yesNoOpenings } = matcher.vocabulary;
  const subclauseIndex = words.findIndex((_word, index) =>
    matcher.startsWithPhrase(words.slice(index), subclauseOpenings),
  );
  const mainWords = words.slice(0, Math.max(0, subclauseIndex));
  const isCompleteQuestion =
    matcher.hasPhrase(mainWords, yesNoOpenings) &&
    findAnswerType(mainWords, matcher) === undefined &&
    listContentWords(mainWords, sources).length > 0;
  return isCompleteQuestion ? words.toSpliced(subclauseIndex, 1) : words;
}

/** Only a statement has a tag, and `on the right` does not end with one. */
function removeQuestionTag(
  words: string[],
  { language }: PlaceSources,
): string[] {
  const matcher = MATCHERS[language];
  const statement = matcher.replacePhrases(
    words,
    matcher.vocabulary.questionTags,
    '',
  );
  const isStatement =
    findAnswerType(statement, matcher) === undefined &&
    !LEXICONS[language].determiners.includes(statement.at(-1) ?? '');
  return isStatement ? statement : words;
}

/** The words of the question `text`, with its spoken forms made plain. */
export function listQuestionWords(
  text: string,
  sources: PlaceSources,
): string[] {
  const matcher = MATCHERS[sources.language];
  let words = matcher.listWords(text);
  for (const [plainText, wordList] of Object.entries(
    matcher.vocabulary.idioms,
  )) {
    words = matcher.replacePhrases(words, wordList, plainText);
  }
  return removeSubordinator(removeQuestionTag(words, sources), sources);
}
