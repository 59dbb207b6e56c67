import { LANGUAGES } from '@hereabouts/contracts';
import { NOUNS_BY_CATEGORY } from '../../places/placeTypeNouns';
import {
  getLocalizedType,
  type PlaceType,
  type TypeNoun,
} from '../../places/placeTypes';

const PLACE_TYPES = Object.values(NOUNS_BY_CATEGORY).flatMap(
  (nouns) => Object.keys(nouns) as PlaceType[],
);

export function isType(
  { noun }: Pick<TypeNoun, 'noun'>,
  type: PlaceType,
): boolean {
  return LANGUAGES.some(
    (language) =>
      getLocalizedType(type, language).toLowerCase() === noun.toLowerCase(),
  );
}

/** The lowercase nouns of the type that `noun` means, in every language. */
export function listTypeTranslations(noun: string): string[] {
  return PLACE_TYPES.filter((type) => isType({ noun }, type)).flatMap((type) =>
    LANGUAGES.map((language) => getLocalizedType(type, language).toLowerCase()),
  );
}
