import { LANGUAGES } from '@hereabouts/contracts';
import { getMessages } from './createI18n';

/** Replaces each message with the set of its placeholders. */
function extractPlaceholders(messages: object | string): object {
  if (typeof messages === 'string') {
    return new Set(messages.match(/{{.*?}}/g));
  }
  return Object.fromEntries(
    Object.entries(messages).map(([key, value]) => [
      key,
      extractPlaceholders(value),
    ]),
  );
}

test.each(LANGUAGES.filter((language) => language !== 'en'))(
  'every %s message has the placeholders of the English message',
  (language) => {
    expect(extractPlaceholders(getMessages(language))).toEqual(
      extractPlaceholders(getMessages('en')),
    );
  },
);
