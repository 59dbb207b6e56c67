import { toCardinal } from 'n2words/fr-FR';
import {
  CAPITALIZED_WORD,
  isNumberedNoun,
  parseRomanNumeral,
  ROMAN_NUMERAL,
} from './romanNumerals';
import { createAbbreviationRules, createRule, type Rule } from './rules';

const FRENCH_NAME_NOUNS =
  'Allée|Avenue|Boulevard|Lycée|Place|Pont|Quai|Rue|Square|Stade';

/** Names keep their local spelling, so these precede each language's rules. */
export const sharedRules: Rule[] = [
  (text) => text.replace(/\s+/g, ' '),
  // Plain-text extracts lose the superscript of m².
  (text) => text.replace(/(?<=\d k?m)2\b/g, '²'),
  // A voice pronounces the slash of `March/April` and `and/or`. `km/h` is a unit.
  (text) => text.replace(/(?<=\p{Ll}{2}) ?\/ ?(?=\p{Lu})/gu, ', '),
  (text) => text.replace(/(?<=\p{L})(?<!km) ?\/ ?(?=\p{L})/gu, ' '),
  ...createAbbreviationRules({
    'St\\.(?=(?:[ -]\\p{Lu}\\p{L}+){1,2}(?: und | am |[ -]Kirche|(?<=kirche)))':
      'Sankt',
    'Kath\\.(?= \\p{L}*[Kk]irche)': 'Katholische',
    'Ev\\.(?= \\p{L}*[Kk]irche)': 'Evangelische',
  }),
  // French street names hyphenate a regnal number: Square Louis-XIII.
  createRule(
    `(${CAPITALIZED_WORD})-(${ROMAN_NUMERAL})`,
    ([, name, numeral]) => `${name} ${numeral}`,
  ),
  createRule(
    `(?!Les )(${CAPITALIZED_WORD})[ -][1I]er`,
    ([, name]) => `${name} I`,
  ),
  // The number in a French name stays French, like the rest of that name.
  createRule(
    `(?<!\\p{Lu}\\p{Ll}{3,30} )((?:${FRENCH_NAME_NOUNS}) \\p{Lu}[\\p{L}-]+) (${ROMAN_NUMERAL})`,
    ([, name, numeral]) =>
      `${name} ${numeral === 'I' ? 'premier' : toCardinal(parseRomanNumeral(numeral))}`,
  ),
  // German adds a full stop: Friedrich II. von Preußen.
  createRule(
    `(${CAPITALIZED_WORD} ${ROMAN_NUMERAL})\\.(?=,| [\\p{Ll}\\d])`,
    ([, name]) => name,
  ),
  createRule(
    `(${CAPITALIZED_WORD}) (${ROMAN_NUMERAL})`,
    ([text, noun, numeral]) =>
      isNumberedNoun(noun) ? `${noun} ${parseRomanNumeral(numeral)}` : text,
  ),
];
