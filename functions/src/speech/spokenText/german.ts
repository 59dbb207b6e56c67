import { toCardinal, toOrdinal } from 'n2words/de-DE';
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
  createScaleRule,
  createUnitRule,
  createYearRule,
  getTextBefore,
  joinDigitGroups,
  splitYear,
  type Rule,
} from './rules';

type GrammaticalCase = 'nominative' | 'accusative' | 'dative' | 'genitive';

/** The article and the ending that follows the ordinal's final -e. */
const MASCULINE_FORMS: Record<GrammaticalCase, [string, string]> = {
  nominative: ['der', ''],
  accusative: ['den', 'n'],
  dative: ['dem', 'n'],
  genitive: ['des', 'n'],
};
const FEMININE_FORMS: Record<GrammaticalCase, [string, string]> = {
  nominative: ['die', ''],
  accusative: ['die', ''],
  dative: ['der', 'n'],
  genitive: ['der', 'n'],
};

const DATIVE_WORD =
  /^(bei|beim|dem|mit|nach|seinem|ihrem|seit|unter|vom|von|zu|zum)$/i;
const ACCUSATIVE_WORD = /^(an|auf|den|durch|für|gegen|seinen|ihren|über|um)$/i;
const GENITIVE_WORD = /^(des|seines|ihres)$/i;
/** A final -s marks the genitive, except in these names. */
const NOMINATIVE_WITH_S =
  /(us|Andreas|Charles|Clemens|François|Hans|James|Johannes|Louis|Matthias|Ramses)$/;
const MONUMENT_NOUN = /(standbild|denkmal|büste|grabmal) $/i;
const MONTHS =
  'Januar|Februar|März|April|Mai|Juni|Juli|August|September|Oktober|November|Dezember';
const COUNTED_NOUNS =
  '\\p{L}*(?:[Mm]etern?|[Pp]lätzen?)|Hektar|Kilogramm|Tonnen|Euro|Mark|Menschen|Personen|Einwohnern?|Besuchern?|Zuschauern?|Soldaten|Pfeifen|Jahren?';

function isGenitiveName(name: string): boolean {
  return name.endsWith('s') && !NOMINATIVE_WITH_S.test(name);
}

/** Reads the case from the word before a ruler's titles and names. */
function findCase(textBefore: string, name: string): GrammaticalCase {
  if (isGenitiveName(name)) {
    return 'genitive';
  }
  for (const word of textBefore.trimEnd().split(' ').reverse()) {
    if (DATIVE_WORD.test(word)) {
      return 'dative';
    }
    if (ACCUSATIVE_WORD.test(word)) {
      return 'accusative';
    }
    if (GENITIVE_WORD.test(word)) {
      return 'genitive';
    }
    if (!/^\p{Lu}\p{L}+$|(?:sch|lich|ig|er)en$/u.test(word)) {
      break;
    }
  }
  return 'nominative';
}

function formatRegnalNumber(match: RegExpExecArray): string {
  const [, writtenName, numeral] = match;
  // A monument's name leaves out the genitive ending: `Standbild Otto II.`
  const name =
    MONUMENT_NOUN.test(getTextBefore(match)) && !writtenName.endsWith('s')
      ? `${writtenName}s`
      : writtenName;
  const forms = isFeminineName(isGenitiveName(name) ? name.slice(0, -1) : name)
    ? FEMININE_FORMS
    : MASCULINE_FORMS;
  const [article, ending] = forms[findCase(getTextBefore(match), name)];
  return `${name} ${article} ${toOrdinal(parseRomanNumeral(numeral))}${ending}`;
}

/** An ordinal agrees with the article or adjective before it, or before its list. */
function getOrdinalEnding(match: RegExpExecArray): string {
  const textBefore = getTextBefore(match).replace(
    /(?:\d{1,2}\.(?:,| und| bis| oder) ){1,5}$/,
    '',
  );
  const isDate = new RegExp(`^ (?:${MONTHS})`).test(
    match.input.slice(match.index + match[0].length),
  );
  if (/(?:^| )(?:das|die|ins|frühe|späte) $/i.test(textBefore)) {
    return '';
  }
  if (/(?:^| )der $/i.test(textBefore)) {
    // "Der" is masculine nominative before a date or at the start of a sentence.
    return isDate || textBefore === 'Der ' ? '' : 'n';
  }
  return 'n';
}

function formatYear(year: number): string {
  const { hundreds, rest } = splitYear(year);
  return `${toCardinal(hundreds)}hundert${rest === 0 ? '' : toCardinal(rest)}`;
}

export const germanRules: Rule[] = [
  joinDigitGroups,
  ...createAbbreviationRules({
    'St\\.': 'Sankt',
    '[Hh]l\\.': 'heiligen',
    'Dr\\.': 'Doktor',
    'z\\. ?B\\.': 'zum Beispiel',
    'u\\. ?a\\.': 'unter anderem',
    'd\\. ?h\\.': 'das heißt',
    'z\\. ?T\\.': 'zum Teil',
    'bzw\\.': 'beziehungsweise',
    'e\\. ?V\\.': 'e V',
    '&': 'und',
    'usw\\.': 'und so weiter',
    '[Cc]a\\.': 'circa',
    'Nr\\.': 'Nummer',
    'Mio\\.': 'Millionen',
    'Mrd\\.': 'Milliarden',
    '(?<=des \\d{1,2}\\. )Jh(?:d|s)?\\.': 'Jahrhunderts',
    'Jhd?\\.': 'Jahrhundert',
    'v\\. ?Chr\\.': 'vor Christus',
    'n\\. ?Chr\\.': 'nach Christus',
  }),
  createRangeRule({
    to: 'bis',
    between: 'zwischen',
    and: 'und',
    pointPrepositions: ['um'],
  }),
  createRule(
    /(\d{1,2}\.)([–/])(\d{1,2})/u,
    ([, start, separator, end]) =>
      `${start} ${separator === '/' ? 'und' : 'bis'} ${end}`,
  ),
  createScaleRule('eins zu'),
  createUnitRule({
    'km/h': ['ein Kilometer pro Stunde', 'Kilometer pro Stunde'],
    '°': ['ein Grad', 'Grad'],
    'km²': ['ein Quadratkilometer', 'Quadratkilometer'],
    'm²': ['ein Quadratmeter', 'Quadratmeter'],
    km: ['ein Kilometer', 'Kilometer'],
    cm: ['ein Zentimeter', 'Zentimeter'],
    m: ['ein Meter', 'Meter'],
    ha: ['ein Hektar', 'Hektar'],
    kg: ['ein Kilogramm', 'Kilogramm'],
    t: ['eine Tonne', 'Tonnen'],
    '%': ['ein Prozent', 'Prozent'],
  }),
  // The dative has no ending before what is measured: `von 30 Meter Höhe`.
  createRule(
    /(?<=(?:von|mit|auf|bei|nach) (?:\p{Ll}+ )?[\d.,]+ )(?<! 1 )\p{L}*[Mm]eter(?! (?:\p{Lu}|groß|lang|hoh|breit|tief|entfernt))/u,
    ([unit]) => `${unit}n`,
  ),
  createRule(
    `(${CAPITALIZED_WORD}) (${ROMAN_NUMERAL})(?!-)\\.?`,
    formatRegnalNumber,
  ),
  createRule(
    /([1-9]\d{0,2})\.(?=,? [\p{L}\d])/u,
    (match) => toOrdinal(Number(match[1])) + getOrdinalEnding(match),
  ),
  createRule(
    /(1[1-9]\d0)(ern?)/u,
    ([, year, ending]) => formatYear(Number(year)) + ending,
  ),
  createRule(
    /([2-9]0)(ern?)/u,
    ([, decade, ending]) => toCardinal(Number(decade)) + ending,
  ),
  createYearRule(COUNTED_NOUNS, formatYear),
];
