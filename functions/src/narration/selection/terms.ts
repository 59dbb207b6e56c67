import { normalizeText, type Language } from '@hereabouts/contracts';
import { LEXICONS } from '../languages/lexicons';

/** Truncation equates most inflected forms in all five languages. */
const STEM_LENGTH = 6;
const MIN_TERM_LENGTH = 4;
const MAX_SHARED_TERM_RATIO = 0.4;
const YEAR = /^\d{4}$/;

/** The stems of the content words and the years of `text`. */
export function listTerms(text: string, language: Language): string[] {
  const { functionWords } = LEXICONS[language];
  return normalizeText(text)
    .split(' ')
    .filter((word) => word.length >= MIN_TERM_LENGTH)
    .filter((word) => !functionWords.includes(word))
    .map((word) => word.slice(0, STEM_LENGTH));
}

/** Whether two sentences with these terms state the same fact. */
export function isSameFact(first: Set<string>, second: Set<string>): boolean {
  const sharedTerms = [...first].filter((term) => second.has(term));
  return (
    // Two sentences with the same year nearly always tell the same event.
    sharedTerms.some((term) => YEAR.test(term)) ||
    sharedTerms.length >
      Math.max(1, MAX_SHARED_TERM_RATIO * Math.min(first.size, second.size))
  );
}
