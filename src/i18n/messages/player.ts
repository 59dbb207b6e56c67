import { defineMessages } from '../defineMessages';

export const playerMessages = defineMessages({
  en: {},
  nb: {},
  de: {},
  fr: {},
  es: {},
});
