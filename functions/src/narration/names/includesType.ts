import { LANGUAGES, normalizeText, type Language } from '@hereabouts/contracts';
import { NOUNS_BY_CATEGORY } from '../../places/placeTypeNouns';
import {
  getLocalizedType,
  type PlaceType,
  type TypeNoun,
} from '../../places/placeTypes';
import { listWords } from '../text/words';
import { findNameNoun } from './findNameNoun';

/** Shorter words of a type are prepositions: `lieu de culte`. */
const MIN_NOUN_LENGTH = 4;
const COGNATE_KEY_LENGTH = 3;
const PLACE_TYPES = Object.values(NOUNS_BY_CATEGORY).flatMap(
  (nouns) => Object.keys(nouns) as PlaceType[],
);

/** Whether `name` already says what the place is, as `Flood Memorial` does. */
export function includesType(
  name: string,
  { noun }: Pick<TypeNoun, 'noun'>,
): boolean {
  const nameWords = normalizeText(name).split(' ');
  const typeWords = normalizeText(noun).split(' ');
  return typeWords.some((typeWord) =>
    typeWord.length >= MIN_NOUN_LENGTH
      ? nameWords.some((word) => word.includes(typeWord))
      : typeWords.length === 1 && nameWords.includes(typeWord),
  );
}

/** Equates `plaza` with `place` by its start, and `pont` with `puente` by its consonants. */
function listCognateKeys(word: string): string[] {
  const letters = normalizeText(word)
    .replace(/ch?|qu/g, 'k')
    .replace('th', 't');
  return [letters, letters.replace(/[aeiou]/g, '').toUpperCase()]
    .filter((key) => key.length >= COGNATE_KEY_LENGTH)
    .map((key) => key.slice(0, COGNATE_KEY_LENGTH));
}

/** Whether `name` has a noun of its type that a listener recognizes. */
function includesCognate(name: string, typeNoun: TypeNoun): boolean {
  const nounKeys = listCognateKeys(typeNoun.noun);
  const translations = PLACE_TYPES.filter((type) => isType(typeNoun, type))
    .flatMap((type) =>
      LANGUAGES.map((language) => getLocalizedType(type, language)),
    )
    .filter((noun) => includesType(name, { noun }));
  return [...listWords(name).slice(0, 1), ...translations]
    .flatMap(listCognateKeys)
    .some((key) => nounKeys.includes(key));
}

export function isType(
  { noun }: Pick<TypeNoun, 'noun'>,
  type: PlaceType,
): boolean {
  return LANGUAGES.some(
    (language) =>
      getLocalizedType(type, language).toLowerCase() === noun.toLowerCase(),
  );
}

/** Whether both nouns mean one type, each in any language. */
export function isSameType(firstNoun: string, secondNoun: string): boolean {
  return PLACE_TYPES.some(
    (type) =>
      isType({ noun: firstNoun }, type) && isType({ noun: secondNoun }, type),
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
    (findNameNoun(name)?.language === language &&
      (!isType(type, 'museum') || /galer|sammlung/i.test(name)))
  );
}

/** Whether `name` can take the article of its type, as `Café de Paris` can. */
export function startsWithType(name: string, { noun }: TypeNoun): boolean {
  return normalizeText(name).startsWith(`${normalizeText(noun)} `);
}

/** Whether `type` would add nothing to `name`, as in `the Musée Rodin, a museum`. */
export function isTypeRedundant(name: string, type: TypeNoun): boolean {
  return (
    includesType(name, type) ||
    (findNameNoun(name) !== undefined &&
      (isType(type, 'sight') ||
        isType(type, 'building') ||
        includesCognate(name, type)))
  );
}
