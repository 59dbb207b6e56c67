import { defineMessages } from '../defineMessages';

export const cameraMessages = defineMessages({
  en: {},
  nb: {},
  de: {},
  fr: {},
  es: {},
});
