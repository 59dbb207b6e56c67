import { defineMessages } from '../defineMessages';

export const shareMessages = defineMessages({
  en: {},
  nb: {},
  de: {},
  fr: {},
  es: {},
});
