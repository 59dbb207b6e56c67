import { defineMessages } from '../defineMessages';

export const permissionsMessages = defineMessages({
  en: {},
  nb: {},
  de: {},
  fr: {},
  es: {},
});
