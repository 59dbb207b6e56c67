import { LANGUAGES, normalizeText } from '@hereabouts/contracts';
import { getLocalizedType, type TypeNoun } from '../../places/placeTypes';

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

/** Whether `type` would add nothing to `name`. The type `sight` never does. */
export function isTypeRedundant(name: string, type: TypeNoun): boolean {
  return (
    includesType(name, type) ||
    LANGUAGES.some(
      (language) =>
        getLocalizedType('sight', language).toLowerCase() ===
        type.noun.toLowerCase(),
    )
  );
}
