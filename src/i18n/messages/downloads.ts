import { defineMessages } from '../defineMessages';

export const downloadsMessages = defineMessages({
  en: {},
  nb: {},
  de: {},
  fr: {},
  es: {},
});
