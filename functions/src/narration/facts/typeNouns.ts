import {
  normalizeText,
  type Language,
  type Place,
  type PlaceCategory,
} from '@hereabouts/contracts';
import {
  findTypeNoun,
  getLocalizedType,
  VAGUE_TYPES,
  type PlaceType,
  type TypeNoun,
} from '../../places/placeTypes';
import { TEMPLATES } from '../languages/templatesByLanguage';
import {
  includesType,
  isTypeRedundant,
  startsWithSimilarNoun,
} from '../names/includesType';
import { isType } from '../names/isType';

/** German and Norwegian call only a fortified castle a `Burg` or a `borg`. */
const RESIDENCE_NOUN = /\b(chateau|palais|palacio)\b|schloss/;
const CATEGORY_TYPES: Partial<Record<PlaceCategory, PlaceType>> = {
  building: 'building',
  castle: 'building',
  worship: 'building',
  memorial: 'monument',
  artwork: 'artwork',
};

export function getNoun(type: PlaceType, language: Language): TypeNoun {
  return (
    findTypeNoun(getLocalizedType(type, language), language) ??
    TEMPLATES[language].genericNoun
  );
}

export function getTypeNoun(place: Place, language: Language): TypeNoun {
  const noun = findTypeNoun(place.localizedType, language);
  if (!noun) {
    return TEMPLATES[language].genericNoun;
  }
  if (
    isType(noun, 'castle') &&
    ['de', 'nb'].includes(language) &&
    RESIDENCE_NOUN.test(normalizeText(place.name))
  ) {
    return getNoun('palace', language);
  }
  return noun;
}

export function isVagueType(noun: TypeNoun): boolean {
  return VAGUE_TYPES.some((type) => isType(noun, type));
}

/** The noun by which sentences refer to the place after `description` has named it. */
export function getSubjectNoun(
  place: Place,
  description: string,
  language: Language,
): TypeNoun {
  const type = getTypeNoun(place, language);
  const isIntroduced =
    includesType(description, type) ||
    description.startsWith(TEMPLATES[language].getDefiniteNoun(type)) ||
    isTypeRedundant(place.name, type) ||
    startsWithSimilarNoun(place.name, type);
  if (isIntroduced && !isVagueType(type) && !isType(type, 'historicBuilding')) {
    return type;
  }
  const categoryType = CATEGORY_TYPES[place.category];
  return categoryType
    ? getNoun(categoryType, language)
    : TEMPLATES[language].genericNoun;
}
