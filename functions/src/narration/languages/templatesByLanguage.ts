import type { Language } from '@hereabouts/contracts';
import { germanTemplates } from './de/templates';
import { englishTemplates } from './en/templates';
import { spanishTemplates } from './es/templates';
import { frenchTemplates } from './fr/templates';
import { norwegianTemplates } from './nb/templates';
import type { Templates } from './templates';

export const TEMPLATES: Record<Language, Templates> = {
  en: englishTemplates,
  nb: norwegianTemplates,
  de: germanTemplates,
  fr: frenchTemplates,
  es: spanishTemplates,
};
