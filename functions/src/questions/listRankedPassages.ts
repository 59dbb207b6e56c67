import type { KnowledgeBase } from './knowledgeBase';
import { hasEvidence } from './listIntentPassages';
import type { ParsedQuestion } from './parseQuestion';
import type { Passage } from './passages/passage';
import { listNameWords } from './placeWords';
import { hasAnswerType, isQuantity } from './ranking/hasAnswerType';

/** With up to three keywords, all must occur. A longer question may paraphrase. */
const MIN_KEYWORD_SHARE = 0.75;
/** A number further than this many words from a keyword counts something else. */
const MAX_QUANTITY_DISTANCE = 3;
/** A comma within the first 20 characters only ends an opening: `In 1944,`. */
const CLAUSE_SEPARATOR = /(?<=.{20})[,;:] /;

function coversKeywords(
  passage: Pick<Passage, 'text' | 'headings'>,
  keywords: readonly string[],
  { matcher, sources }: KnowledgeBase,
): boolean {
  // The place's name says nothing about the town or the saint that it contains.
  const text = passage.text.replace(sources.place.name, '');
  const words = matcher.listWords([text, ...passage.headings].join(' '));
  const coveredKeywords = keywords.filter(
    (keyword) => matcher.listKeywordIndexes(words, keyword).length > 0,
  );
  return coveredKeywords.length >= MIN_KEYWORD_SHARE * keywords.length;
}

function hasQuantity(
  passage: Passage,
  { words, contentWords }: ParsedQuestion,
  { matcher }: KnowledgeBase,
): boolean {
  return contentWords
    .flatMap((keyword) => matcher.listKeywordIndexes(passage.words, keyword))
    .flatMap((index) =>
      passage.words.slice(
        Math.max(0, index - MAX_QUANTITY_DISTANCE),
        index + MAX_QUANTITY_DISTANCE + 1,
      ),
    )
    .some((word) => !words.includes(word) && isQuantity(word, matcher));
}

function hasRequestedValue(
  passage: Passage,
  question: ParsedQuestion,
  base: KnowledgeBase,
): boolean {
  const { answerType, words, contentWords } = question;
  const { matcher, sources } = base;
  if (answerType === 'quantity') {
    return hasQuantity(passage, question, base);
  }
  // One shared word is weak evidence, so the date or name must be in its clause.
  const texts =
    contentWords.length === 1 && ['time', 'person'].includes(answerType)
      ? passage.text
          .split(CLAUSE_SEPARATOR)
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

/** Whether `question` asks who the subject of the definition `passage` is. */
function isRequestedDefinition(
  { origin, source }: Passage,
  { answerType, contentWords }: ParsedQuestion,
  base: KnowledgeBase,
): boolean {
  return (
    origin === 'linkedSubject' &&
    answerType === 'person' &&
    coversKeywords({ text: source.title, headings: [] }, contentWords, base)
  );
}

function isEligible(
  { subject, topic, source }: Passage,
  { words, intent }: ParsedQuestion,
  { matcher }: KnowledgeBase,
): boolean {
  if (topic === 'neighbors') {
    return intent === 'nearby';
  }
  return (
    subject !== 'unresolved' &&
    (source.kind !== 'encyclopedia' ||
      !matcher.hasPhrase(words, matcher.vocabulary.practicalWords))
  );
}

function isAnswer(
  passage: Passage,
  question: ParsedQuestion,
  base: KnowledgeBase,
): boolean {
  const { intent, keywords, contentWords } = question;
  if (!coversKeywords(passage, keywords, base)) {
    return false;
  }
  if (
    (intent && hasEvidence(passage, intent, base)) ||
    isRequestedDefinition(passage, question, base)
  ) {
    return true;
  }
  return (
    (intent === 'more' || coversKeywords(passage, contentWords, base)) &&
    hasRequestedValue(passage, question, base)
  );
}

/** The best-ranked passages that have the keywords and the requested value. */
export function listRankedPassages(
  question: ParsedQuestion,
  base: KnowledgeBase,
): Passage[] {
  return base
    .rankPassages(question.words.join(' '))
    .filter(
      (passage) =>
        isEligible(passage, question, base) &&
        isAnswer(passage, question, base),
    );
}
