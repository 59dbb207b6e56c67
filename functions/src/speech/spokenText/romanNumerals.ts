import { normalizeText } from '@hereabouts/contracts';

/** I to XXXIX. L, C, D and M are far more often initials than numerals. */
export const ROMAN_NUMERAL = '(?=[IVX])X{0,3}(?:IX|IV|V?I{0,3})(?<=[IVX])';
export const CAPITALIZED_WORD = '\\p{Lu}\\p{Ll}{2,}';

const DIGIT_VALUES: Record<string, number> = { I: 1, V: 5, X: 10 };

/** Queens' names that do not end in -a. */
const FEMININE_NAME =
  /a$|^(anne|beatri[xz]|catherine|eli[sz]abeth|isabel|leonor|margar?eth?e?|margrethe|marie|mary)$/;

/** Nouns of any of the languages whose numeral is a cardinal: World War Two. */
const NUMBERED_NOUN =
  /(halle|saal|turm|werk)$|^(act|bind|book|box|chapter|class|del|fase|grade|hall|haus|kapittel|klasse|paris|part|phase|room|sal|sala|teil|tor|type|vatican|volume|war)$/i;

export function isNumberedNoun(word: string): boolean {
  return NUMBERED_NOUN.test(word);
}

export function parseRomanNumeral(numeral: string): number {
  const values = [...numeral].map((digit) => DIGIT_VALUES[digit]);
  return values.reduce(
    (sum, value, index) => sum + (value < values[index + 1] ? -value : value),
    0,
  );
}

export function isFeminineName(name: string): boolean {
  return FEMININE_NAME.test(normalizeText(name));
}
