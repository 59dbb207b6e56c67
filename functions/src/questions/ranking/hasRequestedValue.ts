import { findYear } from '../../narration/selection/findYear';
import type { KnowledgeBase } from '../knowledgeBase';
import type { ParsedQuestion } from '../parseQuestion';
import type { Passage } from '../passages/passage';
import { listNameWords } from '../placeWords';
import { coversKeywords } from './coversKeywords';
import { hasAnswerType, isQuantity } from './hasAnswerType';

/** A number further than this many words from a keyword counts something else. */
const MAX_QUANTITY_DISTANCE = 3;
/** A comma within the first 20 characters only ends an opening: `In 1944,`. */
const CLAUSE_SEPARATOR = /(?<=.{20})[,;:] /;

function hasQuantity(
  passage: Passage,
  { words, contentWords }: ParsedQuestion,
  { matcher }: KnowledgeBase,
): boolean {
  const keywordIndexes = contentWords.flatMap((keyword) =>
    matcher.listKeywordIndexes(passage.words, keyword),
  );
  // `The population is 891` counts its keyword, unlike `The arches show 16 towns`.
  const { fillerWords, presentVerbs } = matcher.vocabulary;
  const isLinkingWord = (word: string): boolean =>
    matcher.isStopWord(word) ||
    matcher.hasPhrase([word], fillerWords) ||
    matcher.hasPhrase([word], presentVerbs);
  // `1860` is a year, unless it directly precedes what it counts.
  const isNearKeyword = (word: string, index: number): boolean =>
    keywordIndexes.some((keywordIndex) =>
      findYear(word)
        ? keywordIndex === index + 1
        : Math.abs(keywordIndex - index) <= MAX_QUANTITY_DISTANCE &&
          passage.words.slice(keywordIndex + 1, index).every(isLinkingWord),
    );
  return passage.words.some(
    (word, index) =>
      !words.includes(word) &&
      isQuantity(word, matcher) &&
      isNearKeyword(word, index),
  );
}

/** `owned by a charity` answers `Who owns it?` without a name. */
function hasPassiveAgent(
  { words }: Passage,
  { contentWords }: ParsedQuestion,
  { matcher }: KnowledgeBase,
): boolean {
  return (
    contentWords.length === 1 &&
    matcher
      .listKeywordIndexes(words, contentWords[0])
      .some((index) =>
        matcher.startsWithPhrase(
          words.slice(index + 1),
          matcher.vocabulary.answerTypes.person.evidence ?? '',
        ),
      )
  );
}

/** Whether `passage` has a value of the answer type for the question's words. */
export function hasRequestedValue(
  passage: Passage,
  question: ParsedQuestion,
  base: KnowledgeBase,
): boolean {
  const { answerType, words, contentWords } = question;
  const { matcher, sources } = base;
  if (answerType === 'quantity') {
    return hasQuantity(passage, question, base);
  }
  if (
    answerType === 'person' &&
    passage.subject === 'place' &&
    hasPassiveAgent(passage, question, base)
  ) {
    return true;
  }
  // One shared word is weak evidence, so the value must be in its clause,
  // and that must not be a relative clause.
  const texts =
    contentWords.length === 1 &&
    ['time', 'person', 'location'].includes(answerType)
      ? passage.text
          .split(CLAUSE_SEPARATOR)
          .filter((text) => text.search(matcher.vocabulary.foreignClause) !== 0)
          .filter((text) =>
            coversKeywords({ text, headings: [] }, contentWords, base),
          )
      : [passage.text];
  const knownWords = [...words, ...listNameWords(sources)];
  return texts.some((text) =>
    hasAnswerType(
      { text, words: matcher.listWords(text) },
      answerType,
      knownWords,
      matcher,
    ),
  );
}
