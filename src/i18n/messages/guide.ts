import { defineMessages } from '../defineMessages';

export const guideMessages = defineMessages({
  en: {},
  nb: {},
  de: {},
  fr: {},
  es: {},
});
