import { defineMessages } from '../defineMessages';

export const askMessages = defineMessages({
  en: {},
  nb: {},
  de: {},
  fr: {},
  es: {},
});
