import type { Language } from '@hereabouts/contracts';
import { englishRules } from './english';
import { frenchRules } from './french';
import { germanRules } from './german';
import { norwegianRules } from './norwegian';
import type { Rule } from './rules';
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
  // Plain-text extracts lose the superscript of m².
  const normalizedText = text
    .replace(/\s+/g, ' ')
    .replace(/(?<=\d k?m)2\b/g, '²');
  const spokenText = RULES[language].reduce(
    (result, applyRule) => applyRule(result),
    normalizedText,
  );
  // A final abbreviation or ordinal shares its full stop with the sentence.
  return text.endsWith('.') && !spokenText.endsWith('.')
    ? `${spokenText}.`
    : spokenText;
}
