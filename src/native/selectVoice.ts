import { LOCALE_TAGS, type Language } from '@hereabouts/contracts';
import type { Voice } from './specs/NativeDevice';

/** Some Android engines report three-letter codes. */
const LANGUAGE_CODES: Record<Language, string[]> = {
  en: ['en', 'eng'],
  nb: ['nb', 'nob', 'no', 'nor'],
  de: ['de', 'deu'],
  fr: ['fr', 'fra'],
  es: ['es', 'spa'],
};

/** iOS gives its novelty and robotic voices the quality of the ordinary ones. */
const UNNATURAL_VOICE_ID = /^com\.apple\.(eloquence|speech\.synthesis)\./;

/** Prefers quality, then the user's own voice, then the app's region. */
export function selectVoice(
  voices: readonly Voice[],
  language: Language,
): Voice | undefined {
  const isAppRegion = (voice: Voice): boolean =>
    voice.localeTag === LOCALE_TAGS[language];
  return voices
    .filter(
      ({ id, localeTag }) =>
        LANGUAGE_CODES[language].includes(localeTag.split('-')[0]) &&
        !UNNATURAL_VOICE_ID.test(id),
    )
    .sort(
      (left, right) =>
        right.quality - left.quality ||
        Number(right.isDefault) - Number(left.isDefault) ||
        Number(isAppRegion(right)) - Number(isAppRegion(left)) ||
        // Android lists voices in no fixed order.
        left.id.localeCompare(right.id),
    )
    .at(0);
}
