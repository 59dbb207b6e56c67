import { defineMessages } from '../defineMessages';

export const commonMessages = defineMessages({
  en: {},
  nb: {},
  de: {},
  fr: {},
  es: {},
});
