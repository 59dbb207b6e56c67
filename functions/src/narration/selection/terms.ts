import { normalizeText, type Language } from '@hereabouts/contracts';
import { LEXICONS } from '../languages/lexicons';
import type { Candidate } from './candidate';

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

/** Whether two sentences state the same fact. */
export function isSameFact(first: Candidate, second: Candidate): boolean {
  const sharedTerms = [...first.terms].filter((term) => second.terms.has(term));
  const isSameSection =
    first.source === second.source && first.section === second.section;
  return (
    // The same year in another section is nearly always the same event.
    (!isSameSection && sharedTerms.some((term) => YEAR.test(term))) ||
    sharedTerms.length >
      Math.max(
        1,
        MAX_SHARED_TERM_RATIO * Math.min(first.terms.size, second.terms.size),
      )
  );
}
