import { defineMessages } from '../defineMessages';

export const homeMessages = defineMessages({
  en: {},
  nb: {},
  de: {},
  fr: {},
  es: {},
});
