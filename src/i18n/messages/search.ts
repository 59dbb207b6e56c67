import { defineMessages } from '../defineMessages';

export const searchMessages = defineMessages({
  en: {},
  nb: {},
  de: {},
  fr: {},
  es: {},
});
