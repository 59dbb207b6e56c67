import { parseRomanNumeral } from '../../speech/spokenText/romanNumerals';
import type { ArticleSentence } from '../text/parseArticle';

const YEAR = /(?<![\d.,])\b(?:1\d{3}|20\d{2})(?!\d| (?:k?m\b|k?m2|m[eè]t[er]))/;
/** Norwegian writes a century like a year: `1300-tallet`. */
const ARABIC_CENTURY = /\b\d{1,2}(?=(?:st|nd|rd|th)[ -]century|\. Jahrhundert)/;
const ROMAN_CENTURY = /\b[IVX]{1,5}(?=er? siècle)|(?<=siglo )[IVX]{1,5}\b/i;

/** The first year in `text`, or else the middle of its first century. */
export function findYear(text: string): number | undefined {
  const year = YEAR.exec(text)?.[0];
  if (year) {
    return Number(year);
  }
  const numeral = ROMAN_CENTURY.exec(text)?.[0].toUpperCase();
  const century = numeral
    ? parseRomanNumeral(numeral)
    : Number(ARABIC_CENTURY.exec(text)?.[0]);
  return century ? century * 100 - 50 : undefined;
}

/** A sentence without a date takes the one that its section has reached. */
export function listSentenceYears(
  sentences: readonly ArticleSentence[],
): (number | undefined)[] {
  let year: number | undefined;
  return sentences.map(({ text, section }, index) => {
    const isSameSection =
      section !== '' && section === sentences[index - 1]?.section;
    year = findYear(text) ?? (isSameSection ? year : undefined);
    return year;
  });
}
