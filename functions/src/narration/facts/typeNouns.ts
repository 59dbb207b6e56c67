import {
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

const VAGUE_TYPES: PlaceType[] = ['sight', 'historicSite'];

/** General types of the map, and the type that a normalized name reveals instead. */
const REFINEMENTS: [PlaceType[], RegExp, PlaceType][] = [
  [['church'], /^(chapelle|capilla) |(chapel|kapelle?)$/, 'chapel'],
  [['church'], /^basili(que|ca) |basili[ck]a$/, 'basilica'],
  [['church', 'castle', ...VAGUE_TYPES], /^ruin|ruine?$/, 'ruin'],
  [['river'], /^[ck]anal |[ck]anal$/, 'canal'],
  [['park', ...VAGUE_TYPES], /^jardin |(gardens?|garten|hage)$/, 'garden'],
  [
    ['monument', 'artwork', 'building', 'historicBuilding', ...VAGUE_TYPES],
    /^(fontaine|fuente) |(fountain|brunnen)$/,
    'fountain',
  ],
  [VAGUE_TYPES, /^(pont|puente) |(bridge|brucke|bro)$/, 'bridge'],
  [VAGUE_TYPES, /^(place|plaza) |(square|platz|plass)$/, 'square'],
  [VAGUE_TYPES, /^(tour|torre) |(tower|turm)$/, 'tower'],
  [VAGUE_TYPES, /^(ile|isla) |(island|insel)$/, 'island'],
  [VAGUE_TYPES, /rempart|muralla|stadtmauer/, 'cityWall'],
  [
    ['building', 'historicBuilding', ...VAGUE_TYPES],
    /^(arco?|colonne|columna|porte|puerta|obelisque|obelisco|pyramide) |\b(arch|column|gate|obelisk|pyramid|tor)$|saule$|denkmal|ehrenmal|mahnmal/,
    'monument',
  ],
];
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
  const name = normalizeText(place.name);
  if (
    isType(noun, 'castle') &&
    ['de', 'nb'].includes(language) &&
    RESIDENCE_NOUN.test(name)
  ) {
    return getNoun('palace', language);
  }
  const [, , refinedType] =
    REFINEMENTS.find(
      ([types, pattern]) =>
        pattern.test(name) && types.some((type) => isType(noun, type)),
    ) ?? [];
  return refinedType ? getNoun(refinedType, language) : noun;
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
  const categoryType = isType(type, 'monument')
    ? 'monument'
    : CATEGORY_TYPES[place.category];
  return categoryType
    ? getNoun(categoryType, language)
    : TEMPLATES[language].genericNoun;
}
