import type { Language } from '@hereabouts/contracts';
import { segment } from 'sentencex';

export function splitSentences(text: string, language: Language): string[] {
  return segment(language, text)
    .map((sentence) => sentence.trim())
    .filter(Boolean);
}
