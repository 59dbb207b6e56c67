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
  createScaleRule,
  createUnitRule,
  createYearRule,
  splitYear,
  type Rule,
} from './rules';

const WORD_BEFORE_PRONOUN =
  /^(After|And|Before|But|Here|How|Now|That|Then|Today|What|When|Where|Why)$/;
const COUNTED_NOUNS =
  'metres|meters|kilometres|square|feet|hectares|kilograms|tonnes|tons|people|inhabitants|seats|years';
const MONTHS =
  'January|February|March|April|May|June|July|August|September|October|November|December';
const DAYS = '[1-9]\\d?(?: (?:to|and) [1-9]\\d?)?';
const CURRENCIES: Record<string, string> = {
  $: 'dollars',
  '€': 'euros',
  '£': 'pounds',
};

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
  return WORD_BEFORE_PRONOUN.test(name)
    ? text
    : `${name} the ${toOrdinal(parseRomanNumeral(numeral))}`;
}

function formatDays(days: string): string {
  return days.replace(/\d+/g, (day) => `the ${toOrdinal(Number(day))}`);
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
    '[Nn][or]\\.(?= \\d)': 'number',
    'e\\.g\\.': 'for example',
    'i\\.e\\.': 'that is',
    'etc\\.': 'and so on',
    '&': 'and',
    BCE: 'B C E',
    'B\\.C\\.|BC': 'B C',
    'A\\.D\\.|AD': 'A-D',
    CE: 'C E',
  }),
  createRangeRule({
    to: 'to',
    between: 'between',
    and: 'and',
    pointPrepositions: ['in', 'around'],
  }),
  createRule(
    /(\d+(?:st|nd|rd|th|s))–(\d+\w+)/u,
    ([, start, end]) => `${start} to ${end}`,
  ),
  createRule(
    /(\d\d)(\d0)s?[-–](\d0s)/u,
    ([, century, start, end]) => `${century}${start}s to ${century}${end}`,
  ),
  createRule(
    `(?:[Tt]he )?(${DAYS}) (${MONTHS})`,
    ([, days, month]) => `${formatDays(days)} of ${month}`,
  ),
  createRule(
    `(${MONTHS}) (${DAYS})(?![.,]\\d)`,
    ([, month, days]) => `${month} ${formatDays(days)}`,
  ),
  createRule(
    /(?:US)?([$€£])(\d+(?:[.,]\d+)*(?: [mb]illion)?)/u,
    ([, symbol, amount]) => `${amount} ${CURRENCIES[symbol]}`,
  ),
  createScaleRule('one to'),
  createUnitRule({
    'km/h': ['one kilometre per hour', 'kilometres per hour'],
    '°': ['one degree', 'degrees'],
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
  // A unit before its noun is singular: `a 150 metre tower`.
  createRule(
    /([Aa]n? [\d.,]+ (?:square )?(?:\w*metre|hectare|tonne|mile))s/u,
    ([, measurement]) => measurement,
  ),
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
