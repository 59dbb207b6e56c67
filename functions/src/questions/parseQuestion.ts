import type { PlaceSources } from '../places/placeSources';
import { findAnswerType } from './findAnswerType';
import { INTENT_RULES, INTENTS, type AnswerType, type Intent } from './intents';
import { MATCHERS, type Matcher } from './languages/matchers';
import type { Refinement } from './languages/vocabulary';
import { listContentWords, listQuestionWords } from './questionWords';

export interface ParsedQuestion {
  words: string[];
  answerType: AnswerType;
  /** Whether it has no question word: `Is it old?`, or `It is old?`. */
  isYesNo: boolean;
  /** `words` without stop words, fillers and references to the place. */
  contentWords: string[];
  intent?: Intent;
  refinement?: Refinement;
  /**
   * The content words that `intent` does not account for, such as `organ` in
   * `When was the organ built?`. An answer must contain them.
   */
  keywords: string[];
}

interface IntentMatch {
  intent: Intent;
  refinement?: Refinement;
  /** The length of the longest matching cue, or 0 without a match. */
  cueWordCount: number;
  unexplainedWords: string[];
}

function matchIntent(
  intent: Intent,
  {
    words,
    contentWords,
    isYesNo,
  }: Pick<ParsedQuestion, 'words' | 'contentWords' | 'isYesNo'>,
  matcher: Matcher,
): IntentMatch {
  const { cues, yesNoCue, neutralWords, refinements } =
    matcher.vocabulary.intents[intent];
  const countCueWords = (cue: string): number =>
    matcher.countCueWords(words, cue);
  const intentCues = isYesNo && yesNoCue ? [...cues, yesNoCue] : cues;
  const hasIntentCue = intentCues.some((cue) => countCueWords(cue) > 0);
  const refinement = refinements?.find(
    ({ cue, requiresIntentCue }) =>
      countCueWords(cue) > 0 && (hasIntentCue || !requiresIntentCue),
  );
  const allCues = refinement ? [...intentCues, refinement.cue] : intentCues;
  const intentWords = [...allCues, neutralWords]
    .join()
    .split(/[\s,&'-]+/)
    .join();
  return {
    intent,
    refinement,
    cueWordCount: Math.max(...allCues.map(countCueWords)),
    unexplainedWords: contentWords.filter(
      (word) => !matcher.hasPhrase([word], intentWords),
    ),
  };
}

function acceptsAnswerType(intent: Intent, answerType: AnswerType): boolean {
  return ['any', 'permission', ...INTENT_RULES[intent].questionTypes].includes(
    answerType,
  );
}

/** `When did it close?` asks for an event, and not for the opening hours. */
function asksForPastTime(words: readonly string[], matcher: Matcher): boolean {
  const { answerTypes, pastVerbs } = matcher.vocabulary;
  const match = matcher.findPhrase(words, answerTypes.time.question);
  return (
    match !== null &&
    matcher.hasPhrase(match.input.slice(match.index).split(' '), pastVerbs)
  );
}

/** Selects the intent that explains the most words, then the longest cue. */
export function parseQuestion(
  text: string,
  sources: PlaceSources,
): ParsedQuestion {
  const matcher = MATCHERS[sources.language];
  const { intents } = matcher.vocabulary;
  const words = listQuestionWords(text, sources);
  const requestedType = findAnswerType(words, matcher);
  const answerType = requestedType ?? 'any';
  const isYesNo = requestedType === undefined;
  const contentWords = listContentWords(words, sources);
  const match = INTENTS.filter((intent) =>
    acceptsAnswerType(intent, answerType),
  )
    .filter((intent) => intent !== 'hours' || !asksForPastTime(words, matcher))
    .map((intent) =>
      matchIntent(intent, { words, contentWords, isYesNo }, matcher),
    )
    .filter(({ cueWordCount }) => cueWordCount > 0)
    .sort(
      (first, second) =>
        first.unexplainedWords.length - second.unexplainedWords.length ||
        second.cueWordCount - first.cueWordCount,
    )
    .at(0);
  const keywords = contentWords.filter(
    (word) =>
      !match ||
      match.unexplainedWords.includes(word) ||
      matcher.hasPhrase([word], intents[match.intent].specificWords),
  );
  return {
    words,
    answerType,
    isYesNo,
    contentWords,
    intent: match?.intent,
    refinement: match?.refinement,
    keywords,
  };
}
