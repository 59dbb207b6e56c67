import { defineMessages } from '../defineMessages';

export const signInMessages = defineMessages({
  en: {},
  nb: {},
  de: {},
  fr: {},
  es: {},
});
