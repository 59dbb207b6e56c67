import type { Language } from '@hereabouts/contracts';
import { englishRules } from './english';
import { frenchRules } from './french';
import { germanRules } from './german';
import { norwegianRules } from './norwegian';
import type { Rule } from './rules';
import { sharedRules } from './sharedRules';
import { spanishRules } from './spanish';

const RULES: Record<Language, Rule[]> = {
  en: englishRules,
  nb: norwegianRules,
  de: germanRules,
  fr: frenchRules,
  es: spanishRules,
};

/** Spells out the parts of one sentence that speech engines misread. */
export function convertToSpokenText(text: string, language: Language): string {
  const spokenText = [...sharedRules, ...RULES[language]].reduce(
    (result, applyRule) => applyRule(result),
    text,
  );
  // A final abbreviation or ordinal shares its full stop with the sentence.
  return text.endsWith('.') && !spokenText.endsWith('.')
    ? `${spokenText}.`
    : spokenText;
}
