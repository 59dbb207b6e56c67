import { toOrdinal } from 'n2words/es-ES';
import {
  CAPITALIZED_WORD,
  isFeminineName,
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

/** Rulers and centuries take ordinals up to ten, and cardinals above. */
const MAX_SPOKEN_ORDINAL = 10;
/** The holder of a title takes an ordinal of any size: el XII duque de Alba. */
const NOBLE_TITLES = 'duque|duquesa|marqués|marquesa|conde|condesa';

function formatOrdinal(value: number, isFeminine: boolean): string {
  return isFeminine ? toOrdinal(value).replace(/o\b/g, 'a') : toOrdinal(value);
}

function formatRomanNumeral(numeral: string, isFeminine = false): string {
  const value = parseRomanNumeral(numeral);
  return value > MAX_SPOKEN_ORDINAL
    ? String(value)
    : formatOrdinal(value, isFeminine);
}

/** Spanish years are plain cardinals, which every voice reads correctly. */
export const spanishRules: Rule[] = [
  joinDigitGroups,
  ...createAbbreviationRules({
    'St\\.': 'San',
    'Sta\\.': 'Santa',
    'Sto\\.': 'Santo',
    'Ntra\\.': 'Nuestra',
    'Sra\\.': 'Señora',
    'Sr\\.': 'señor',
    'Dr\\.': 'doctor',
    '[Nn]\\.?[º°]|núm\\.|Nr\\.': 'número',
    'aprox\\.': 'aproximadamente',
    'ca?\\.(?= \\d)': 'hacia',
    'p\\. ?ej\\.': 'por ejemplo',
    '&': 'y',
    'etc\\.': 'etcétera',
    'EE\\. ?UU\\.': 'Estados Unidos',
    'a\\. ?C\\.': 'antes de Cristo',
    'd\\. ?C\\.': 'después de Cristo',
    's\\.(?= [IVX]+\\b)': 'siglo',
  }),
  createRangeRule({
    to: 'a',
    between: 'entre',
    and: 'y',
    pointPrepositions: ['en', 'hacia'],
  }),
  createRule(
    `(${ROMAN_NUMERAL})[-–](${ROMAN_NUMERAL})`,
    ([, start, end]) => `${start} al ${end}`,
  ),
  createUnitRule({
    'km/h': ['un kilómetro por hora', 'kilómetros por hora'],
    'km²': ['un kilómetro cuadrado', 'kilómetros cuadrados'],
    'm²': ['un metro cuadrado', 'metros cuadrados'],
    km: ['un kilómetro', 'kilómetros'],
    cm: ['un centímetro', 'centímetros'],
    m: ['un metro', 'metros'],
    ha: ['una hectárea', 'hectáreas'],
    kg: ['un kilo', 'kilos'],
    t: ['una tonelada', 'toneladas'],
    '%': ['uno por ciento', 'por ciento'],
  }),
  createRule(
    `(${ROMAN_NUMERAL}) (${NOBLE_TITLES})`,
    ([, numeral, title]) =>
      `${formatOrdinal(parseRomanNumeral(numeral), title.endsWith('a')).replace(/(?<=primer|tercer)o$/, '')} ${title}`,
  ),
  createRule(
    `(?<=(?:[Ss]iglos?| el| del| al| y| o|[IVX],) )${ROMAN_NUMERAL}`,
    ([numeral]) => formatRomanNumeral(numeral),
  ),
  createRule(
    `(${CAPITALIZED_WORD}) (${ROMAN_NUMERAL})(?!\\. \\p{Lu})`,
    ([, name, numeral]) =>
      `${name} ${formatRomanNumeral(numeral, isFeminineName(name))}`,
  ),
  createRule(`(?<=\\b[Ll]a )${ROMAN_NUMERAL}`, ([numeral]) =>
    formatRomanNumeral(numeral, true),
  ),
  createRule(/([1-9]\d?)\.?([ºª])/u, ([, digits, suffix]) =>
    formatOrdinal(Number(digits), suffix === 'ª'),
  ),
];
