import { LANGUAGES, normalizeText } from '@hereabouts/contracts';
import {
  getLocalizedType,
  type PlaceType,
  type TypeNoun,
} from '../../places/placeTypes';
import { listWords } from '../text/words';
import { findNameNoun } from './findNameNoun';

/** Shorter words of a type are prepositions: `lieu de culte`. */
const MIN_NOUN_LENGTH = 4;

/** Whether `name` already says what the place is, as `Flood Memorial` does. */
export function includesType(name: string, { noun }: TypeNoun): boolean {
  const nameWords = normalizeText(name).split(' ');
  const typeWords = normalizeText(noun).split(' ');
  return typeWords.some((typeWord) =>
    typeWord.length >= MIN_NOUN_LENGTH
      ? nameWords.some((word) => word.includes(typeWord))
      : typeWords.length === 1 && nameWords.includes(typeWord),
  );
}

/** Equates `musée` with `museo`, and `cathédrale` with `katedral`. */
function getCognateKey(word: string): string {
  return normalizeText(word)
    .replaceAll('c', 'k')
    .replaceAll('th', 't')
    .slice(0, MIN_NOUN_LENGTH);
}

function includesCognate(name: string, { noun }: TypeNoun): boolean {
  return listWords(name).map(getCognateKey).includes(getCognateKey(noun));
}

export function isType({ noun }: TypeNoun, type: PlaceType): boolean {
  return LANGUAGES.some(
    (language) =>
      getLocalizedType(type, language).toLowerCase() === noun.toLowerCase(),
  );
}

/** Whether `type` would add nothing to `name`, as in `the Musée Rodin, a museum`. */
export function isTypeRedundant(name: string, type: TypeNoun): boolean {
  return (
    includesType(name, type) ||
    isType(type, 'sight') ||
    (findNameNoun(name) !== undefined &&
      (isType(type, 'building') || includesCognate(name, type)))
  );
}
