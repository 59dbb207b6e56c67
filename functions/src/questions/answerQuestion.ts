import type { Script } from '../narration/script';
import { composeAnswer, fitsAnswer } from './composeAnswer';
import { composeContinuation } from './continuation';
import { INTENTS } from './intents';
import type { KnowledgeBase } from './knowledgeBase';
import { listIntentPassages } from './listIntentPassages';
import { listRankedPassages } from './listRankedPassages';
import { parseQuestion, type ParsedQuestion } from './parseQuestion';
import type { Passage } from './passages/passage';
import { isPlaceWord } from './placeWords';

/** More would push the answers off a small phone's screen. */
const MAX_SUGGESTION_COUNT = 6;

function isSmallTalk(
  { words }: ParsedQuestion,
  { matcher }: KnowledgeBase,
): boolean {
  return matcher.hasPhrase(words, matcher.vocabulary.smallTalkPhrases);
}

function asksForOverview(
  { words, contentWords, intent }: ParsedQuestion,
  { matcher }: KnowledgeBase,
): boolean {
  const phrase = matcher.findPhrase(words, matcher.vocabulary.overviewPhrases);
  return (
    intent === 'more' &&
    phrase !== null &&
    contentWords.every((word) => phrase[0].includes(word))
  );
}

/** `This is a church, right?` has no content but a noun for the place. */
function asksToConfirmType(
  { words, contentWords, intent, isYesNo }: ParsedQuestion,
  { matcher, sources }: KnowledgeBase,
): boolean {
  const { existencePhrases, pastVerbs } = matcher.vocabulary;
  return (
    isYesNo &&
    !intent &&
    contentWords.length === 0 &&
    words.some(
      (word) => isPlaceWord(word, sources) && matcher.isPlaceNoun(word),
    ) &&
    !matcher.hasPhrase(words, existencePhrases) &&
    !matcher.hasPhrase(words, pastVerbs)
  );
}

function listMatches(question: ParsedQuestion, base: KnowledgeBase): Passage[] {
  const { keywords, intent, refinement } = question;
  if (isSmallTalk(question, base)) {
    return [];
  }
  if (asksForOverview(question, base) || asksToConfirmType(question, base)) {
    return base.passages
      .filter(({ topic }) => topic === 'identity')
      .slice(0, 1);
  }
  if (keywords.length > 0) {
    return listRankedPassages(question, base);
  }
  return intent ? listIntentPassages({ intent, refinement }, base) : [];
}

/** Whether `text` is a form of `Tell me more`, which `composeContinuation` answers. */
export function asksForMore(text: string, base: KnowledgeBase): boolean {
  const question = parseQuestion(text, base.sources);
  return (
    question.intent === 'more' &&
    question.keywords.length === 0 &&
    !question.refinement &&
    !isSmallTalk(question, base) &&
    !asksForOverview(question, base)
  );
}

/** Returns undefined when the sources do not answer `text`. */
export function answerQuestion(
  text: string,
  base: KnowledgeBase,
): Script | undefined {
  const question = parseQuestion(text, base.sources);
  const matches = listMatches(question, base).filter(fitsAnswer);
  return matches.length > 0
    ? composeAnswer(matches, question.intent, base)
    : undefined;
}

/**
 * One question per intent that has more to say than an earlier one's lead.
 * `Tell me more` comes last, if the listed questions leave something to tell.
 */
export function listAnswerableQuestions(base: KnowledgeBase): string[] {
  const questions: string[] = [];
  const leads: Passage[] = [];
  for (const intent of INTENTS) {
    const { suggestion } = base.matcher.vocabulary.intents[intent];
    const matches = listMatches(
      parseQuestion(suggestion, base.sources),
      base,
    ).filter(fitsAnswer);
    if (matches.some((passage) => !leads.includes(passage))) {
      questions.push(suggestion);
      leads.push(matches[0]);
    }
  }
  const lastIndex = MAX_SUGGESTION_COUNT - 1;
  const leadTexts = leads.slice(0, lastIndex).map(({ text }) => text);
  const { more } = base.matcher.vocabulary.intents;
  return composeContinuation(leadTexts, base)
    ? [...questions.slice(0, lastIndex), more.suggestion]
    : questions.slice(0, MAX_SUGGESTION_COUNT);
}
