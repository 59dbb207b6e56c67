import { defineMessages } from '../defineMessages';

export const libraryMessages = defineMessages({
  en: {},
  nb: {},
  de: {},
  fr: {},
  es: {},
});
