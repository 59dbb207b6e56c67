import { findYear } from '../narration/selection/findYear';
import type { Intent } from './intents';
import type { KnowledgeBase } from './knowledgeBase';
import { hasEvidence } from './listIntentPassages';
import type { ParsedQuestion } from './parseQuestion';
import type { Passage } from './passages/passage';
import { listNameWords } from './placeWords';
import { hasAnswerType, isQuantity } from './ranking/hasAnswerType';

/** With up to three keywords, all must occur. A longer question may paraphrase. */
const MIN_KEYWORD_SHARE = 0.75;
/** So few keywords match many sentences alike, so the introduction goes first. */
const MAX_SHORT_KEYWORD_COUNT = 2;
/** A number further than this many words from a keyword counts something else. */
const MAX_QUANTITY_DISTANCE = 3;
/** The answer type of these intents is too weak to recognize an answer. */
const EVIDENCE_INTENTS: (Intent | undefined)[] = [
  'creator',
  'material',
  'purpose',
];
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
  const keywordIndexes = contentWords.flatMap((keyword) =>
    matcher.listKeywordIndexes(passage.words, keyword),
  );
  // `1860` is a year, unless it directly precedes what it counts.
  const isNearKeyword = (word: string, index: number): boolean =>
    keywordIndexes.some((keywordIndex) =>
      findYear(word)
        ? keywordIndex === index + 1
        : Math.abs(keywordIndex - index) <= MAX_QUANTITY_DISTANCE,
    );
  return passage.words.some(
    (word, index) =>
      !words.includes(word) &&
      isQuantity(word, matcher) &&
      isNearKeyword(word, index),
  );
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
  // One shared word is weak evidence, so the date or name must be in its clause,
  // and that must not be a relative clause.
  const texts =
    contentWords.length === 1 && ['time', 'person'].includes(answerType)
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

/** `In 1885, two arches were rebuilt` does not say how many there are. */
function isOutdated(
  passage: Passage,
  { words, answerType, intent }: ParsedQuestion,
  { matcher, sources }: KnowledgeBase,
): boolean {
  const { presentVerbs, pastVerbs } = matcher.vocabulary;
  const asksForPresentState =
    intent !== 'date' &&
    ['quantity', 'location'].includes(answerType) &&
    matcher.hasPhrase(words, presentVerbs) &&
    !matcher.hasPhrase(words, pastVerbs);
  const isPastEvent =
    !matcher.hasPhrase(passage.words, presentVerbs) &&
    (matcher.hasPhrase(passage.words, pastVerbs) ||
      findYear(passage.text) !== undefined);
  // A town's latest census is reported in the past tense.
  return (
    asksForPresentState && isPastEvent && sources.place.category !== 'area'
  );
}

/** Whether one independent clause has both the keywords and the intent's evidence. */
function hasIntentEvidence(
  passage: Passage,
  { intent, refinement, keywords }: ParsedQuestion,
  base: KnowledgeBase,
): boolean {
  return passage.text
    .split(/[:;] /)
    .map((text) => ({ ...passage, text, words: base.matcher.listWords(text) }))
    .some(
      (clause) =>
        intent &&
        coversKeywords(clause, keywords, base) &&
        hasEvidence(clause, { intent, refinement }, base),
    );
}

/** Any sentence on the flame has the words of `What is the flame for?`. */
function requiresEvidence({
  intent,
  refinement,
  keywords,
  contentWords,
}: ParsedQuestion): boolean {
  return (
    EVIDENCE_INTENTS.includes(intent) &&
    keywords.length <= MAX_SHORT_KEYWORD_COUNT &&
    (refinement !== undefined || keywords.length === contentWords.length)
  );
}

function isAnswer(
  passage: Passage,
  question: ParsedQuestion,
  base: KnowledgeBase,
): boolean {
  const { intent, refinement, keywords, contentWords } = question;
  const acceptsAnyDetail = intent === 'more' && !refinement;
  if (!coversKeywords(passage, keywords, base)) {
    return false;
  }
  if (
    hasIntentEvidence(passage, question, base) ||
    isRequestedDefinition(passage, question, base)
  ) {
    return true;
  }
  return (
    (acceptsAnyDetail || coversKeywords(passage, contentWords, base)) &&
    hasRequestedValue(passage, question, base) &&
    !requiresEvidence(question) &&
    !isOutdated(passage, question, base)
  );
}

/** Empty for an article without sections. */
function listIntroduction({ passages }: KnowledgeBase): Passage[] {
  const endIndex = passages.findIndex(({ headings }) => headings.length > 0);
  return passages.slice(0, Math.max(0, endIndex));
}

/** The best-ranked passages that have the keywords and the requested value. */
export function listRankedPassages(
  question: ParsedQuestion,
  base: KnowledgeBase,
): Passage[] {
  const isShort = question.keywords.length <= MAX_SHORT_KEYWORD_COUNT;
  const passages = new Set([
    ...(isShort ? listIntroduction(base) : []),
    ...base.rankPassages(question.words.join(' ')),
  ]);
  return [...passages].filter(
    (passage) =>
      isEligible(passage, question, base) && isAnswer(passage, question, base),
  );
}
