import { LANGUAGES, type Language } from '@hereabouts/contracts';
import { createInstance, type i18n } from 'i18next';
import { askMessages } from './messages/ask';
import { cameraMessages } from './messages/camera';
import { commonMessages } from './messages/common';
import { downloadsMessages } from './messages/downloads';
import { errorsMessages } from './messages/errors';
import { guideMessages } from './messages/guide';
import { homeMessages } from './messages/home';
import { libraryMessages } from './messages/library';
import { mapMessages } from './messages/map';
import { mapSheetMessages } from './messages/mapSheet';
import { permissionsMessages } from './messages/permissions';
import { placeMessages } from './messages/place';
import { playerMessages } from './messages/player';
import { reportMessages } from './messages/report';
import { routesMessages } from './messages/routes';
import { savedMessages } from './messages/saved';
import { searchMessages } from './messages/search';
import { settingsMessages } from './messages/settings';
import { shareMessages } from './messages/share';
import { signInMessages } from './messages/signIn';
import { syncMessages } from './messages/sync';

const messageGroups = {
  ask: askMessages,
  camera: cameraMessages,
  common: commonMessages,
  downloads: downloadsMessages,
  errors: errorsMessages,
  guide: guideMessages,
  home: homeMessages,
  library: libraryMessages,
  map: mapMessages,
  mapSheet: mapSheetMessages,
  permissions: permissionsMessages,
  place: placeMessages,
  player: playerMessages,
  report: reportMessages,
  routes: routesMessages,
  saved: savedMessages,
  search: searchMessages,
  settings: settingsMessages,
  share: shareMessages,
  signIn: signInMessages,
  sync: syncMessages,
};

type MessageGroups = typeof messageGroups;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {
      translation: {
        [Group in keyof MessageGroups]: MessageGroups[Group]['en'];
      };
    };
  }
}

export function getMessages(language: Language): Record<string, object> {
  return Object.fromEntries(
    Object.entries(messageGroups).map(([group, messages]) => [
      group,
      messages[language],
    ]),
  );
}

export function createI18n(): i18n {
  const instance = createInstance();
  instance.init({
    lng: 'en',
    initAsync: false,
    resources: Object.fromEntries(
      LANGUAGES.map((language) => [
        language,
        { translation: getMessages(language) },
      ]),
    ),
    // Messages are rendered as native text, never as HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}
