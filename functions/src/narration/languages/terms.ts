import type { englishTerms } from './en/terms';

export type TermGroup = keyof typeof englishTerms;

/** Translations of OpenStreetMap tag values. Each language has the same keys. */
export type Terms = {
  [Group in TermGroup]: Record<keyof (typeof englishTerms)[Group], string>;
};
