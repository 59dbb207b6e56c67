import { defineMessages } from '../defineMessages';

export const routesMessages = defineMessages({
  en: {},
  nb: {},
  de: {},
  fr: {},
  es: {},
});
