import { toCardinal, toOrdinal } from 'n2words/en-GB';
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
  splitYear,
  type Rule,
} from './rules';

/** Numbered things take a cardinal: World War Two. */
const NUMBERED_NOUN =
  /^(Act|Book|Chapter|Class|Grade|Hall|Paris|Part|Phase|Room|Type|Vatican|Volume|War)$/;
const WORD_BEFORE_PRONOUN =
  /^(After|And|Before|But|Here|How|Now|That|Then|Today|What|When|Where|Why)$/;
const COUNTED_NOUNS =
  'metres|meters|kilometres|square|feet|hectares|kilograms|tonnes|tons|people|inhabitants|seats|years';

function formatYear(year: number): string {
  const { hundreds, rest } = splitYear(year);
  if (year % 1000 < 10) {
    return toCardinal(year);
  }
  if (rest === 0) {
    return `${toCardinal(hundreds)} hundred`;
  }
  return `${toCardinal(hundreds)} ${rest < 10 ? 'oh ' : ''}${toCardinal(rest)}`;
}

function formatRegnalNumber([text, name, numeral]: RegExpExecArray): string {
  const value = parseRomanNumeral(numeral);
  if (WORD_BEFORE_PRONOUN.test(name)) {
    return text;
  }
  return NUMBERED_NOUN.test(name)
    ? `${name} ${toCardinal(value)}`
    : `${name} the ${toOrdinal(value)}`;
}

export const englishRules: Rule[] = [
  ...createAbbreviationRules({
    'St\\.?(?=[ -]\\p{Lu})': 'Saint',
    'St\\.': 'Street',
    'Mt\\.?(?= \\p{Lu})': 'Mount',
    'Dr\\.?(?= \\p{Lu})': 'Doctor',
    'Jr\\.': 'Junior',
    'ca?\\.(?= \\d)': 'around',
    'approx\\.': 'approximately',
    '[Nn]o\\.(?= \\d)': 'number',
    'e\\.g\\.': 'for example',
    'i\\.e\\.': 'that is',
    'etc\\.': 'and so on',
    BCE: 'B C E',
    'B\\.C\\.|BC': 'B C',
    'A\\.D\\.|AD': 'A-D',
    CE: 'C E',
  }),
  createRangeRule({ to: 'to', between: 'between', and: 'and' }),
  createRule(
    /(\d+(?:st|nd|rd|th|s))–(\d+\w+)/u,
    ([, start, end]) => `${start} to ${end}`,
  ),
  createUnitRule({
    'km²': ['one square kilometre', 'square kilometres'],
    'm²': ['one square metre', 'square metres'],
    km: ['one kilometre', 'kilometres'],
    cm: ['one centimetre', 'centimetres'],
    m: ['one metre', 'metres'],
    'sq ft': ['one square foot', 'square feet'],
    'sq mi': ['one square mile', 'square miles'],
    ft: ['one foot', 'feet'],
    mi: ['one mile', 'miles'],
    ha: ['one hectare', 'hectares'],
    kg: ['one kilogram', 'kilograms'],
    t: ['one tonne', 'tonnes'],
    '%': ['one per cent', 'per cent'],
  }),
  // A single letter with a full stop before a surname is an initial.
  createRule(
    `(${CAPITALIZED_WORD}) (${ROMAN_NUMERAL})(?!\\. \\p{Lu}|-)`,
    formatRegnalNumber,
  ),
  createRule(/([1-9]\d?)(?:st|nd|rd|th)/u, ([, digits]) =>
    toOrdinal(Number(digits)),
  ),
  createRule(
    /([12]\d\d0)['’]?s/u,
    ([, year]) => `${formatYear(Number(year)).replace(/y$/, 'ie')}s`,
  ),
  createRule(/(?<=(?:[Ii]n|since|until) )10\d\d/u, ([year]) =>
    formatYear(Number(year)),
  ),
  createYearRule(COUNTED_NOUNS, formatYear),
];
