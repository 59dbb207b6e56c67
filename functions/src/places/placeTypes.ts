import {
  LANGUAGES,
  type Language,
  type PlaceCategory,
} from '@hereabouts/contracts';
import { NOUNS_BY_CATEGORY, type NounRow } from './placeTypeNouns';

export type PlaceType = {
  [Category in PlaceCategory]: keyof (typeof NOUNS_BY_CATEGORY)[Category];
}[PlaceCategory];

export type Gender = 'masculine' | 'feminine' | 'neuter';

export interface TypeNoun {
  /** Singular, as written inside a sentence: `church`, `Kirche`. */
  noun: string;
  /** English nouns are neuter. */
  gender: Gender;
}

/** Types that do not say what a place is. */
export const VAGUE_TYPES: PlaceType[] = ['sight', 'historicSite'];

const GENDERS: Record<string, Gender> = {
  m: 'masculine',
  f: 'feminine',
  n: 'neuter',
};

const DEFINITIONS = Object.fromEntries(
  Object.entries(NOUNS_BY_CATEGORY).flatMap(([category, rows]) =>
    Object.entries(rows).map(([type, nouns]) => [type, { category, nouns }]),
  ),
) as Record<PlaceType, { category: PlaceCategory; nouns: NounRow }>;

function parseNoun(nouns: NounRow, language: Language): TypeNoun {
  const [noun, genderCode = 'n'] =
    nouns[LANGUAGES.indexOf(language)].split(':');
  return { noun, gender: GENDERS[genderCode] };
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function getCategory(type: PlaceType): PlaceCategory {
  return DEFINITIONS[type].category;
}

/** The value of `Place.localizedType`, which starts with a capital letter. */
export function getLocalizedType(type: PlaceType, language: Language): string {
  return capitalizeText(parseNoun(DEFINITIONS[type].nouns, language).noun);
}

/** Finds the noun and gender of a `Place.localizedType`, ignoring case. */
export function findTypeNoun(
  localizedType: string,
  language: Language,
): TypeNoun | undefined {
  return Object.values(DEFINITIONS)
    .map(({ nouns }) => parseNoun(nouns, language))
    .find(({ noun }) => noun.toLowerCase() === localizedType.toLowerCase());
}
