import { findYear } from '../narration/selection/findYear';
import type { Intent } from './intents';
import type { KnowledgeBase } from './knowledgeBase';
import { hasEvidence } from './listIntentPassages';
import type { ParsedQuestion } from './parseQuestion';
import type { Passage } from './passages/passage';
import { coversKeywords } from './ranking/coversKeywords';
import { hasRequestedValue } from './ranking/hasRequestedValue';
import { asksAboutPlace, isAboutPlace } from './ranking/placeFocus';

/** So few keywords match many sentences alike, so the introduction goes first. */
const MAX_SHORT_KEYWORD_COUNT = 2;
/** The answer type of these intents is too weak to recognize an answer. */
const EVIDENCE_INTENTS: (Intent | undefined)[] = [
  'creator',
  'material',
  'purpose',
];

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
  { words, answerType, intent, isYesNo, keywords }: ParsedQuestion,
  { matcher, sources }: KnowledgeBase,
): boolean {
  const { existencePhrases, presentAdverbs, presentVerbs, pastVerbs } =
    matcher.vocabulary;
  // The past does answer `Is it a prison?` and `Is the organ by Emil Hart?`.
  const asksForPresence =
    isYesNo && keywords.length === 1 && passage.subject !== 'place';
  const asksForPresentState =
    matcher.hasPhrase(words, presentAdverbs) ||
    (intent !== 'date' &&
      (['quantity', 'location'].includes(answerType) ||
        matcher.hasPhrase(words, existencePhrases) ||
        asksForPresence) &&
      matcher.hasPhrase(words, presentVerbs) &&
      !matcher.hasPhrase(words, pastVerbs));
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
  const requiresPlace = isShort && asksAboutPlace(question, base);
  const passages = new Set([
    ...(isShort ? listIntroduction(base) : []),
    ...base
      .rankPassages(question.words.join(' '))
      .filter((passage) => !requiresPlace || isAboutPlace(passage, base)),
  ]);
  return [...passages].filter(
    (passage) =>
      isEligible(passage, question, base) && isAnswer(passage, question, base),
  );
}
