import { normalizeText } from '@hereabouts/contracts';
import { hasNumber, listWords } from '../text/words';

/** Excludes identifiers such as `oldMill`, and lists. */
const SINGLE_NAME = /^\p{Lu}[^,]*$/u;
/** `Former school` describes a place, and was never its name. */
const DESCRIPTION_START = /^(former|tidligere|ehemalig|ancien|antigu)/i;
/** Shorter words are mostly articles and prepositions. */
const STEM_LENGTH = 4;

/** Spellings of one name differ mostly in vowels, spaces and doubled letters. */
function getConsonants(text: string): string {
  return normalizeText(text)
    .replace(/[aeiouy ]/g, '')
    .replaceAll('j', 'g')
    .replace(/(.)\1/g, '$1');
}

function includesSimilarWord(name: string, word: string): boolean {
  return (
    getConsonants(name).includes(getConsonants(word)) ||
    normalizeText(name).includes(normalizeText(word).slice(0, STEM_LENGTH))
  );
}

/** Whether at least half of the words of `otherName` are new to a listener. */
export function isDistinctName(otherName: string, name: string): boolean {
  const words = listWords(otherName).filter(
    (word) => word.length >= STEM_LENGTH,
  );
  const newWords = words.filter((word) => !includesSimilarWord(name, word));
  return (
    SINGLE_NAME.test(otherName) &&
    !hasNumber(otherName) &&
    !DESCRIPTION_START.test(otherName) &&
    !normalizeText(otherName).includes(normalizeText(name)) &&
    newWords.length >= Math.max(1, words.length / 2)
  );
}
