import type { PlaceSources } from '../../places/placeSources';
import { MATCHERS } from '../languages/matchers';
import { isPlaceWord, listNameWords } from '../placeWords';
import type { Passage } from './passage';

const PHRASE_AFTER_NAME = /(?<=\p{Lu}\p{L}+), (\p{Ll}+)/gu;

/**
 * Ends `passage` before its first clause about something other than the place.
 * In `It resembles Marble Arch, built in 1827`, the date is the arch's.
 */
export function removeForeignClauses(
  passage: Passage,
  sources: PlaceSources,
): Passage {
  // In `It is a church in York, built in 1827`, every clause is about the place.
  if (passage.topic === 'identity') {
    return passage;
  }
  const matcher = MATCHERS[sources.language];
  const { foreignClause } = matcher.vocabulary;
  const nameWords = listNameWords(sources);
  const followsPlaceWord = (index: number): boolean =>
    matcher
      .listWords(passage.text.slice(0, index))
      .slice(-1)
      .some((word) => isPlaceWord(word, sources) || nameWords.includes(word));
  const participles = [...passage.text.matchAll(PHRASE_AFTER_NAME)].filter(
    ([, word]) => !matcher.isStopWord(matcher.listWords(word)[0]),
  );
  const startIndexes = [...participles, ...passage.text.matchAll(foreignClause)]
    .map(({ index }) => index)
    .filter((index) => !followsPlaceWord(index));
  const text = passage.text.slice(0, Math.min(...startIndexes));
  return { ...passage, text, words: matcher.listWords(text) };
}
