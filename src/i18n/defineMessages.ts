import type { Language } from '@hereabouts/contracts';

/** Types every language against English, so a missing key fails `tsc`. */
export function defineMessages<Messages extends object>(
  messages: { en: Messages } & Record<
    Exclude<Language, 'en'>,
    NoInfer<Messages>
  >,
): Record<Language, Messages> {
  return messages;
}
