import { defineMessages } from '../defineMessages';

export const errorsMessages = defineMessages({
  en: {},
  nb: {},
  de: {},
  fr: {},
  es: {},
});
