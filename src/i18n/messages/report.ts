import { defineMessages } from '../defineMessages';

export const reportMessages = defineMessages({
  en: {},
  nb: {},
  de: {},
  fr: {},
  es: {},
});
