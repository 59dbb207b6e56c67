import {
  LANGUAGES,
  normalizeText,
  type Language,
  type Place,
  type PlaceCategory,
} from '@hereabouts/contracts';
import {
  findTypeNoun,
  getLocalizedType,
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

/** A general type of the map, with the types that a name can reveal instead. */
const SPECIFIC_TYPES: [PlaceType, PlaceType[]][] = [
  ['church', ['chapel', 'basilica']],
  ['park', ['garden']],
  ['river', ['canal']],
  ['monument', ['fountain']],
  ['artwork', ['fountain']],
  ['sight', ['bridge', 'fountain', 'square', 'garden', 'tower', 'island']],
];
/** German and Norwegian call only a fortified castle a `Burg` or a `borg`. */
const RESIDENCE_NOUN = /\b(chateau|palais|palacio)\b|schloss/;
/** The map draws these as buildings, but nobody calls them that. */
const MONUMENT_NOUN =
  /^(arco?|colonne|columna|porte|puerta|obelisque|obelisco|pyramide) |\b(arch|column|gate|obelisk|pyramid|tor)$|saule|denkmal|ehrenmal|mahnmal/;
const UNSPECIFIC_TYPES: PlaceType[] = [
  'sight',
  'historicSite',
  'building',
  'historicBuilding',
];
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

function hasTypeInName(name: string, type: PlaceType): boolean {
  const words = normalizeText(name).split(' ');
  return LANGUAGES.map((language) => getLocalizedType(type, language))
    .map(normalizeText)
    .some((noun) => noun === words[0] || words.at(-1)?.endsWith(noun));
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
  if (
    UNSPECIFIC_TYPES.some((type) => isType(noun, type)) &&
    MONUMENT_NOUN.test(normalizeText(place.name))
  ) {
    return getNoun('monument', language);
  }
  const specificType = SPECIFIC_TYPES.filter(([type]) => isType(noun, type))
    .flatMap(([, types]) => types)
    .find((type) => hasTypeInName(place.name, type));
  return specificType ? getNoun(specificType, language) : noun;
}

export function isVagueType(type: TypeNoun): boolean {
  return isType(type, 'sight') || isType(type, 'historicSite');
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
