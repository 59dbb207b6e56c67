import { z } from 'zod';

export const LANGUAGES = ['en', 'nb', 'de', 'fr', 'es'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  nb: 'Norsk',
  de: 'Deutsch',
  fr: 'Français',
  es: 'Español',
};

/** BCP 47 tags for date formats, number formats and speech engines. */
export const LOCALE_TAGS: Record<Language, string> = {
  en: 'en-GB',
  nb: 'nb-NO',
  de: 'de-DE',
  fr: 'fr-FR',
  es: 'es-ES',
};
