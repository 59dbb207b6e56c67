import { toCardinal, toOrdinal } from 'n2words/nb-NO';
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
  createYearRule,
  joinDigitGroups,
  splitYear,
  type Rule,
} from './rules';

/** Norwegian also writes these rulers with an Arabic ordinal: Christian 4. */
const RULER_NAMES =
  'Carl|Christian|Frederik|Fredrik|Gustav|Haakon|Henrik|Håkon|Karl|Kristian|Ludvig|Magnus|Olav|Oscar';
const COUNTED_NOUNS =
  '\\p{L}*meter|hektar|dekar|kilo|tonn|kroner|mennesker|personer|innbyggere|\\p{L}*plasser|mann|år';

function formatCardinal(value: number): string {
  return toCardinal(value).replace('-', '');
}

/** n2words inflects compound ordinals incorrectly. `value` is from 1 to 99. */
function formatOrdinal(value: number): string {
  const ones = value % 10;
  if (value < 20) {
    return toOrdinal(value);
  }
  const tens = toCardinal(value - ones);
  return ones === 0 ? tens.replace(/e?$/, 'ende') : tens + toOrdinal(ones);
}

function formatYear(year: number): string {
  const { hundreds, rest } = splitYear(year);
  if (rest === 0) {
    return `${formatCardinal(hundreds)} hundre`;
  }
  return `${formatCardinal(hundreds)} ${rest < 10 ? 'hundre og ' : ''}${formatCardinal(rest)}`;
}

export const norwegianRules: Rule[] = [
  joinDigitGroups,
  ...createAbbreviationRules({
    'St\\.': 'Sankt',
    '[Ff]\\. ?eks\\.': 'for eksempel',
    '[Bb]l\\. ?a\\.': 'blant annet',
    '[Cc]a\\.?(?= \\d)': 'cirka',
    'dvs\\.': 'det vil si',
    '&': 'og',
    'osv\\.': 'og så videre',
    'pga\\.': 'på grunn av',
    'm\\.m\\.': 'med mer',
    'm\\.fl\\.': 'med flere',
    'moh\\.?': 'meter over havet',
    'mill\\.': 'millioner',
    '[Nn]r\\.': 'nummer',
    'f\\. ?Kr\\.': 'før Kristus',
    'e\\. ?Kr\\.': 'etter Kristus',
  }),
  createRangeRule({
    to: 'til',
    between: 'mellom',
    and: 'og',
    pointPrepositions: ['i', 'rundt'],
  }),
  createRule(
    /(\d{1,2}\.)–(\d{1,2})/u,
    ([, start, end]) => `${start} til ${end}`,
  ),
  createUnitRule({
    'km/t': ['én kilometer i timen', 'kilometer i timen'],
    '°': ['én grad', 'grader'],
    'km²': ['én kvadratkilometer', 'kvadratkilometer'],
    'm²': ['én kvadratmeter', 'kvadratmeter'],
    km: ['én kilometer', 'kilometer'],
    cm: ['én centimeter', 'centimeter'],
    m: ['én meter', 'meter'],
    ha: ['én hektar', 'hektar'],
    kg: ['én kilo', 'kilo'],
    kr: ['én krone', 'kroner'],
    '%': ['én prosent', 'prosent'],
  }),
  createRule(
    `(${CAPITALIZED_WORD}) (${ROMAN_NUMERAL})(?!\\. \\p{Lu}|-)['’]?(s?)`,
    ([, name, numeral, genitive]) =>
      `${name} den ${formatOrdinal(parseRomanNumeral(numeral))}${genitive}`,
  ),
  createRule(
    `(${RULER_NAMES}) ([1-9]\\d?)\\.(s?)`,
    ([, name, digits, genitive]) =>
      `${name} den ${formatOrdinal(Number(digits))}${genitive}`,
  ),
  createRule(/([1-9]\d?)\.(?= \p{Ll})/u, ([, digits]) =>
    formatOrdinal(Number(digits)),
  ),
  createYearRule(COUNTED_NOUNS, formatYear),
];
