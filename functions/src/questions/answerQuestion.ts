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

function listMatches(question: ParsedQuestion, base: KnowledgeBase): Passage[] {
  const { words, contentWords, keywords, intent } = question;
  const { matcher, passages } = base;
  if (keywords.length > 0) {
    return listRankedPassages(question, base);
  }
  const overviewPhrase = matcher.findPhrase(
    words,
    matcher.vocabulary.overviewPhrases,
  )?.[0];
  if (
    intent === 'more' &&
    overviewPhrase &&
    contentWords.every((word) => overviewPhrase.includes(word))
  ) {
    return passages.filter(({ topic }) => topic === 'identity');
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

/** One question per intent that the sources answer, each with its own lead. */
export function listAnswerableQuestions(base: KnowledgeBase): string[] {
  const leads = INTENTS.map((intent) =>
    listIntentPassages(intent, base).find(fitsAnswer),
  );
  return INTENTS.filter(
    (_intent, index) => leads[index] && leads.indexOf(leads[index]) === index,
  ).map((intent) => base.matcher.vocabulary.intents[intent].suggestion);
}
