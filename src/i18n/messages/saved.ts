import { defineMessages } from '../defineMessages';

export const savedMessages = defineMessages({
  en: {},
  nb: {},
  de: {},
  fr: {},
  es: {},
});
