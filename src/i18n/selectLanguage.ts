import { languageSchema, type Language } from '@hereabouts/contracts';

const NORWEGIAN_CODES = ['no', 'nn'];

/** Returns the first supported language among the phone's, or English. */
export function selectLanguage(languageCodes: readonly string[]): Language {
  const languages = languageCodes.map((code) =>
    NORWEGIAN_CODES.includes(code) ? 'nb' : languageSchema.safeParse(code).data,
  );
  return languages.find(Boolean) ?? 'en';
}
