import { normalizeText, type Language } from '@hereabouts/contracts';
import { LEXICONS } from '../languages/lexicons';
import { isInIntroduction, type Candidate } from './candidate';

/** Truncation equates most inflected forms in all five languages. */
const STEM_LENGTH = 6;
const MIN_TERM_LENGTH = 4;
const PERIOD_TERM = /centur|tallet|jahrhu|siecle|siglo|revolu|guerr/;
const MAX_SHARED_TERM_RATIO = 0.4;
/** An author rarely repeats a fact within one section. */
const MAX_SHARED_TERM_RATIO_IN_SECTION = 0.6;

/** The stems of the content words and the years of `text`. */
export function listTerms(text: string, language: Language): string[] {
  const { functionWords } = LEXICONS[language];
  return normalizeText(text)
    .split(' ')
    .filter((word) => word.length >= MIN_TERM_LENGTH)
    .filter((word) => !functionWords.includes(word))
    .map((word) => word.slice(0, STEM_LENGTH));
}

/** Consecutive terms make up a name or a phrase. Periods and the place recur. */
export function listTermPairs(
  text: string,
  placeName: string,
  language: Language,
): string[] {
  const nameTerms = listTerms(placeName, language);
  const terms = listTerms(text, language);
  const isSpecific = (term: string): boolean =>
    !PERIOD_TERM.test(term) && !nameTerms.includes(term);
  return terms
    .slice(1)
    .map((term, index) => [terms[index], term])
    .filter((pair) => pair.every(isSpecific))
    .map((pair) => pair.join(' '));
}

function isYear(term: string): boolean {
  return /^\d{4}$/.test(term);
}

/** Whether `candidate` states the same fact as the sentence `selected`. */
export function isSameFact(selected: Candidate, candidate: Candidate): boolean {
  if (candidate.topics.some((topic) => selected.topics.includes(topic))) {
    return true;
  }
  const sharedTerms = [...selected.terms].filter((term) =>
    candidate.terms.has(term),
  );
  const isSameSection =
    selected.source === candidate.source &&
    selected.section === candidate.section &&
    isInIntroduction(selected) === isInIntroduction(candidate);
  // The same year in another section is nearly always the same event.
  if (!isSameSection && sharedTerms.some(isYear)) {
    return true;
  }
  // Most sentences share a few terms with the short definition.
  const termCount = selected.isDefinition
    ? candidate.terms.size
    : Math.min(selected.terms.size, candidate.terms.size);
  const maxRatio = isSameSection
    ? MAX_SHARED_TERM_RATIO_IN_SECTION
    : MAX_SHARED_TERM_RATIO;
  return sharedTerms.length > Math.max(1, maxRatio * termCount);
}
