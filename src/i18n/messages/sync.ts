import { defineMessages } from '../defineMessages';

export const syncMessages = defineMessages({
  en: {
    changeRefused: 'One of your changes couldn’t be saved to your account.',
    storageFailed: 'Couldn’t save on this phone. Free up some space.',
  },
  nb: {
    changeRefused: 'En av endringene dine kunne ikke lagres på kontoen.',
    storageFailed: 'Kunne ikke lagre på telefonen. Frigjør litt plass.',
  },
  de: {
    changeRefused: 'Eine Änderung ließ sich nicht in deinem Konto speichern.',
    storageFailed: 'Speichern fehlgeschlagen. Gib etwas Speicherplatz frei.',
  },
  fr: {
    changeRefused:
      'Une modification n’a pas pu être enregistrée sur votre compte.',
    storageFailed: 'Enregistrement impossible. Libérez de l’espace.',
  },
  es: {
    changeRefused: 'Uno de tus cambios no se ha podido guardar en tu cuenta.',
    storageFailed: 'No se ha podido guardar en el teléfono. Libera espacio.',
  },
});
