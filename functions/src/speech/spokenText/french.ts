import { toCardinal, toOrdinal } from 'n2words/fr-FR';
import {
  CAPITALIZED_WORD,
  parseRomanNumeral,
  ROMAN_NUMERAL,
} from './romanNumerals';
import {
  createAbbreviationRules,
  createRangeRule,
  createRule,
  createUnitRule,
  joinDigitGroups,
  type Rule,
} from './rules';

const ORDINAL_SUFFIX = '(er|re|ère|ème|e|ᵉ)';

function formatOrdinal(value: number, suffix: string): string {
  return value === 1 && suffix.endsWith('re') ? 'première' : toOrdinal(value);
}

/** French years are plain cardinals, which every voice reads correctly. */
export const frenchRules: Rule[] = [
  joinDigitGroups,
  ...createAbbreviationRules({
    'Ste\\.?(?=[ -]\\p{Lu})': 'Sainte',
    'St\\.?(?=[ -]\\p{Lu})': 'Saint',
    '(?<!\\p{Lu}\\p{L}*\\.? )M\\.(?= \\p{Lu})': 'Monsieur',
    '&': 'et',
    Mme: 'Madame',
    Mgr: 'Monseigneur',
    'Dr\\.?(?= \\p{Lu})': 'docteur',
    '(?:[Nn][o°º]|Nr\\.)(?= \\d)': 'numéro',
    'env\\.': 'environ',
    'etc\\.': 'et cetera',
    '(?:av\\.|avant) J\\.-?C\\.?': 'avant Jésus-Christ',
    '(?:apr?\\.|après) J\\.-?C\\.?': 'après Jésus-Christ',
    '(?<=[IVX]e )s\\.': 'siècle',
  }),
  createRangeRule({
    to: 'à',
    between: 'entre',
    and: 'et',
    pointPrepositions: ['en', 'vers'],
  }),
  createRule(
    /(\d{1,2}) ?h ?(\d\d)/u,
    ([, hours, minutes]) => `${hours} heures ${minutes}`,
  ),
  createRule(
    /(?<!\/)(\d)\/(\d+)(?!\/)/u,
    ([, dividend, divisor]) => `${dividend} sur ${divisor}`,
  ),
  createUnitRule({
    'km/h': ['un kilomètre-heure', 'kilomètres-heure'],
    '°': ['un degré', 'degrés'],
    'km²': ['un kilomètre carré', 'kilomètres carrés'],
    'm²': ['un mètre carré', 'mètres carrés'],
    km: ['un kilomètre', 'kilomètres'],
    cm: ['un centimètre', 'centimètres'],
    m: ['un mètre', 'mètres'],
    ha: ['un hectare', 'hectares'],
    kg: ['un kilo', 'kilos'],
    t: ['une tonne', 'tonnes'],
    '%': ['un pour cent', 'pour cent'],
  }),
  // "Ver" and "Vers" are words, so only I takes the suffixes of "premier".
  createRule(
    `(?!\\w*[VX](?:er|re))(${ROMAN_NUMERAL})${ORDINAL_SUFFIX}`,
    ([, numeral, suffix]) => formatOrdinal(parseRomanNumeral(numeral), suffix),
  ),
  createRule(`([1-9]\\d{0,2})${ORDINAL_SUFFIX}`, ([, digits, suffix]) =>
    formatOrdinal(Number(digits), suffix),
  ),
  createRule(
    `(${CAPITALIZED_WORD}) (${ROMAN_NUMERAL})(?!\\. \\p{Lu})`,
    ([, name, numeral]) =>
      `${name} ${numeral === 'I' ? 'premier' : toCardinal(parseRomanNumeral(numeral))}`,
  ),
];
