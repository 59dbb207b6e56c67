import { defineMessages } from '../defineMessages';

export const mapMessages = defineMessages({
  en: {},
  nb: {},
  de: {},
  fr: {},
  es: {},
});
