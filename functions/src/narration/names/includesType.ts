import { normalizeText } from '@hereabouts/contracts';
import type { TypeNoun } from '../../places/placeTypes';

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
