import { normalizeText, type Language } from '@hereabouts/contracts';
import type { TypeNoun } from '../../places/placeTypes';
import { listWords } from '../text/words';
import { findNameNoun } from './findNameNoun';
import { isType, listTypeTranslations } from './isType';

/** Shorter words of a type are prepositions: `lieu de culte`. */
const MIN_NOUN_LENGTH = 4;
const COGNATE_KEY_LENGTH = 3;

/** Whether `name` already says what the place is, as `Flood Memorial` does. */
export function includesType(
  name: string,
  { noun }: Pick<TypeNoun, 'noun'>,
): boolean {
  const nameWords = normalizeText(name).split(' ');
  const typeWords = normalizeText(noun).split(' ');
  return typeWords.some((typeWord) =>
    typeWord.length >= MIN_NOUN_LENGTH
      ? nameWords.some(
          (word) => word.startsWith(typeWord) || word.endsWith(typeWord),
        )
      : typeWords.length === 1 && nameWords.includes(typeWord),
  );
}

/** Equates `plaza` with `place`, and `cathédrale` with `katedral`. */
function getPrefixKey(word: string): string {
  return normalizeText(word)
    .replace(/ch?|qu/g, 'k')
    .replace('th', 't')
    .replace('y', 'i')
    .slice(0, COGNATE_KEY_LENGTH);
}

/** Whether `name` starts with a word like its type, as `pont` is like `puente`. */
export function startsWithSimilarNoun(
  name: string,
  { noun }: TypeNoun,
): boolean {
  const [nameKey, nounKey] = [name.split(' ')[0], noun].map((word) =>
    getPrefixKey(normalizeText(word).replace(/[aeio]|(?<!q)u/g, '')),
  );
  return nounKey.length === COGNATE_KEY_LENGTH && nameKey === nounKey;
}

/** Whether `name` has a foreign noun of its type that a listener recognizes. */
function includesCognate(name: string, { noun }: TypeNoun): boolean {
  const nameWords = listWords(name.toLowerCase());
  return [...nameWords.slice(0, 1), ...listTypeTranslations(noun)].some(
    (word) =>
      getPrefixKey(word) === getPrefixKey(noun) &&
      nameWords.some((nameWord) => nameWord.endsWith(word)),
  );
}

/** The noun of a name in the listener's language gives the type, a museum's aside. */
export function isTypeEvident(
  name: string,
  type: TypeNoun,
  language: Language,
): boolean {
  return (
    isTypeRedundant(name, type) ||
    startsWithSimilarNoun(name, type) ||
    (findNameNoun(name)?.language === language &&
      (!isType(type, 'museum') || /galer|sammlung/i.test(name)))
  );
}

/** Whether `name` can take the article of its type, as `Café de Paris` can. */
export function startsWithType(name: string, { noun }: TypeNoun): boolean {
  const [nameKey, nounKey] = [name, noun].map((text) =>
    normalizeText(text).replaceAll('c', 'k'),
  );
  return nameKey.startsWith(`${nounKey} `);
}

/** Whether `type` would add nothing to `name`, as in `the Musée Rodin, a museum`. */
export function isTypeRedundant(name: string, type: TypeNoun): boolean {
  return (
    includesType(name, type) ||
    (isType(type, 'monument') && /m[eé]morial/i.test(name)) ||
    (findNameNoun(name) !== undefined &&
      (isType(type, 'sight') ||
        isType(type, 'building') ||
        includesCognate(name, type)))
  );
}
