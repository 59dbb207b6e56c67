import type { PlaceSources } from '../places/placeSources';
import {
  ANSWER_TYPES,
  INTENT_RULES,
  INTENTS,
  type AnswerType,
  type Intent,
} from './intents';
import { MATCHERS, type Matcher } from './languages/matchers';
import type { Refinement } from './languages/vocabulary';
import { isPlaceWord } from './placeWords';

export interface ParsedQuestion {
  words: string[];
  answerType: AnswerType;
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

/** The first question word decides, since a later one starts a subclause. */
export function detectAnswerType(
  words: readonly string[],
  matcher: Matcher,
): AnswerType {
  const matches = ANSWER_TYPES.flatMap((type) => {
    const { question } = matcher.vocabulary.answerTypes[type];
    const match = matcher.findPhrase(words, question);
    return match ? [{ type, index: match.index, length: match[0].length }] : [];
  }).sort(
    (first, second) =>
      first.index - second.index || second.length - first.length,
  );
  return matches[0]?.type ?? 'any';
}

function listContentWords(
  words: readonly string[],
  sources: PlaceSources,
): string[] {
  const matcher = MATCHERS[sources.language];
  const { answerTypes, fillerWords, presentAdverbs } = matcher.vocabulary;
  const townWords = matcher.listWords(sources.map?.town ?? '');
  // An answer to `In what year…?` has a year, but not the word.
  const timeWords = [answerTypes.time.question, presentAdverbs].flatMap(
    (wordList) => matcher.findPhrase(words, wordList)?.[0].split(' ') ?? [],
  );
  const meaningfulWords = [...new Set(words)].filter(
    (word) =>
      !timeWords.includes(word) &&
      !matcher.isStopWord(word) &&
      !matcher.hasPhrase([word], fillerWords),
  );
  const placeWords = meaningfulWords.filter((word) =>
    isPlaceWord(word, sources),
  );
  // `York` alone does not mean York Minster.
  return placeWords.every((word) => townWords.includes(word))
    ? meaningfulWords
    : meaningfulWords.filter((word) => !placeWords.includes(word));
}

function matchIntent(
  intent: Intent,
  { words, contentWords }: Pick<ParsedQuestion, 'words' | 'contentWords'>,
  matcher: Matcher,
): IntentMatch {
  const { cues, neutralWords, refinements } =
    matcher.vocabulary.intents[intent];
  const countCueWords = (cue: string): number =>
    matcher.countCueWords(words, cue);
  const refinement = refinements?.find(({ cue }) => countCueWords(cue) > 0);
  const allCues = refinement ? [...cues, refinement.cue] : cues;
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
  const words = matcher.listWords(text);
  const answerType = detectAnswerType(words, matcher);
  const contentWords = listContentWords(words, sources);
  const match = INTENTS.filter((intent) =>
    acceptsAnswerType(intent, answerType),
  )
    .filter((intent) => intent !== 'hours' || !asksForPastTime(words, matcher))
    .map((intent) => matchIntent(intent, { words, contentWords }, matcher))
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
    contentWords,
    intent: match?.intent,
    refinement: match?.refinement,
    keywords,
  };
}
