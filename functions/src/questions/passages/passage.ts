import type { SourcedSentence } from '../../narration/script';
import type { PlaceSources } from '../../places/placeSources';
import type { Topic } from '../intents';
import { MATCHERS } from '../languages/matchers';
import { isPlaceWord } from '../placeWords';
import type { RankableSentence } from '../ranking/createRanker';

/**
 * What a sentence is about: the place, a part of it (`Its dome…`), something
 * that it names, or something that only an earlier sentence names (`He…`).
 */
export type Subject = 'place' | 'part' | 'other' | 'unresolved';

const NUMERIC_TOPICS: (Topic | undefined)[] = ['date', 'height'];

/** One sentence that an answer can use. */
export interface Passage extends SourcedSentence, RankableSentence {
  origin: 'prose' | 'fact' | 'linkedSubject' | 'correction';
  /** The normalized words of `text`. */
  words: string[];
  subject: Subject;
  /** Whether it can follow any sentence, so that no question has to explain it. */
  isSelfContained: boolean;
  /** Whether it directly follows the previous passage in their source. */
  isContinuation: boolean;
  /** Set for a fact. The article's definition has the topic `identity`. */
  topic?: Topic;
  pronounText?: string;
}

/** Creates a passage that belongs to no paragraph. */
export function createPassage(
  sentence: SourcedSentence & Pick<Passage, 'topic' | 'pronounText'>,
  origin: Passage['origin'],
  { language }: PlaceSources,
): Passage {
  return {
    ...sentence,
    origin,
    words: MATCHERS[language].listWords(sentence.text),
    headings: [],
    paragraphId: sentence.text,
    subject: 'place',
    isSelfContained: true,
    isContinuation: false,
  };
}

/**
 * Whether `words` has every number and half of the content of `passage`. The
 * content of a date or height fact is its numbers.
 */
export function isRestatedBy(
  passage: Passage,
  words: readonly string[],
  sources: PlaceSources,
): boolean {
  const matcher = MATCHERS[sources.language];
  const numbers = passage.words.filter((word) => /^\d/.test(word));
  if (numbers.length > 0 && NUMERIC_TOPICS.includes(passage.topic)) {
    return numbers.every((number) => words.includes(number));
  }
  const contentWords = passage.words.filter(
    (word) => !matcher.isStopWord(word) && !isPlaceWord(word, sources),
  );
  const missingWords = contentWords.filter(
    (word) => matcher.listKeywordIndexes(words, word).length === 0,
  );
  return (
    contentWords.length > 0 &&
    missingWords.length <= contentWords.length / 2 &&
    !missingWords.some((word) => /\d/.test(word))
  );
}
