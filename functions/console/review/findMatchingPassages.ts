import { getSum, normalizeText, type SourceRef } from '@hereabouts/contracts';

interface Passage {
  text: string;
  startIndex: number;
  endIndex: number;
}

/** Function words alone rarely make two sentences this similar. */
const MIN_SIMILARITY = 0.3;

function listWords(text: string): string[] {
  return [...new Set(normalizeText(text).split(' '))].filter(Boolean);
}

function countLetters(words: string[]): number {
  return getSum(words.map((word) => word.length));
}

/** The Dice coefficient by letters, which discounts short function words. */
function getSimilarity(leftWords: string[], rightWords: string[]): number {
  const sharedWords = leftWords.filter((word) => rightWords.includes(word));
  return (
    (2 * countLetters(sharedWords)) /
    countLetters([...leftWords, ...rightWords])
  );
}

function createPassage(segment: string, startIndex: number): Passage {
  const text = segment.trimEnd();
  return { text, startIndex, endIndex: startIndex + text.length };
}

/** Narration shortens a sentence, so the match is by similarity. */
function findSimilarSentence(words: string[], extract: string): Passage[] {
  const segmenter = new Intl.Segmenter('en', { granularity: 'sentence' });
  return [...segmenter.segment(extract)]
    .map(({ segment, index }) => ({
      ...createPassage(segment, index),
      similarity: getSimilarity(words, listWords(segment)),
    }))
    .filter(({ similarity }) => similarity >= MIN_SIMILARITY)
    .sort((left, right) => right.similarity - left.similarity)
    .slice(0, 1);
}

/** Selects the `key: value` lines with a value that the sentence contains. */
function findStatedFacts(words: string[], extract: string): Passage[] {
  const isStated = (value: string): boolean => {
    // A parenthesis holds an annotation, such as a date's precision.
    const valueWords = listWords(value.replace(/\(.*\)/, ''));
    const statedWords = valueWords.filter((word) => words.includes(word));
    return countLetters(statedWords) > countLetters(valueWords) / 2;
  };
  return [...extract.matchAll(/^.+?: (.+)$/gm)]
    .filter(([, values]) => values.split(/[,;] /).some(isStated))
    .map((match) => createPassage(match[0], match.index));
}

/** Returns the parts of `extract` that `sentence` was made from, in order. */
export function findMatchingPassages(
  sentence: string,
  extract: string,
  provider: SourceRef['provider'],
): Passage[] {
  const words = listWords(sentence);
  if (provider === 'Wikidata' || provider === 'OpenStreetMap') {
    return findStatedFacts(words, extract);
  }
  const exactIndex = extract.indexOf(sentence);
  return exactIndex === -1
    ? findSimilarSentence(words, extract)
    : [createPassage(sentence, exactIndex)];
}
