import { defineMessages } from '../defineMessages';

export const settingsMessages = defineMessages({
  en: {},
  nb: {},
  de: {},
  fr: {},
  es: {},
});
