import { normalizeText } from '@hereabouts/contracts';
import { listWords } from '../text/words';

/** Excludes identifiers such as `oldMill`, and lists. */
const SINGLE_NAME = /^\p{Lu}[^,]*$/u;

/** Spellings of one name differ mostly in vowels and spaces. */
function getConsonants(text: string): string {
  return normalizeText(text).replace(/[aeiouy ]/g, '');
}

/** Whether a listener hears `otherName` as different from `name`. */
export function isDistinctName(otherName: string, name: string): boolean {
  return (
    SINGLE_NAME.test(otherName) &&
    !normalizeText(otherName).includes(normalizeText(name)) &&
    listWords(otherName).some(
      (word) => !getConsonants(name).includes(getConsonants(word)),
    )
  );
}
