import { ANSWER_WORD_RANGE, countWords } from '@hereabouts/contracts';
import type { Script } from '../narration/script';
import { composeAnswer } from './composeAnswer';
import { INTENTS } from './intents';
import type { KnowledgeBase } from './knowledgeBase';
import { listIntentPassages } from './listIntentPassages';
import { listRankedPassages } from './listRankedPassages';
import { parseQuestion, type ParsedQuestion } from './parseQuestion';
import type { Passage } from './passages/passage';

function fitsAnswer({ text }: Passage): boolean {
  return countWords(text) <= ANSWER_WORD_RANGE.max;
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

function listMatches(question: ParsedQuestion, base: KnowledgeBase): Passage[] {
  const { words, keywords, intent } = question;
  const { matcher, passages } = base;
  if (matcher.hasPhrase(words, matcher.vocabulary.smallTalkPhrases)) {
    return [];
  }
  if (asksForOverview(question, base)) {
    return passages.filter(({ topic }) => topic === 'identity').slice(0, 1);
  }
  if (keywords.length > 0) {
    return listRankedPassages(question, base);
  }
  return intent ? listIntentPassages(intent, base) : [];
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

/** One question per intent that has more to say than an earlier one's lead. */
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
  return questions;
}
