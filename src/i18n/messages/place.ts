import { defineMessages } from '../defineMessages';

export const placeMessages = defineMessages({
  en: {},
  nb: {},
  de: {},
  fr: {},
  es: {},
});
