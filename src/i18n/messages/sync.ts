import { defineMessages } from '../defineMessages';

export const syncMessages = defineMessages({
  en: {
    accountFull: 'Your account is full. Delete something to make room.',
    changeRefused: 'One of your changes couldn’t be saved to your account.',
    sessionExpired:
      'Your session has expired, so please sign in again. Your downloads and changes are still on this phone.',
    storageFailed: 'Couldn’t save on this phone. Free up some space.',
    untitledWalk: 'My walk',
  },
  nb: {
    accountFull: 'Kontoen din er full. Slett noe for å få plass.',
    changeRefused: 'En av endringene dine kunne ikke lagres på kontoen.',
    sessionExpired:
      'Økten er utløpt, så du må logge inn på nytt. Nedlastingene og endringene dine ligger fortsatt på telefonen.',
    storageFailed: 'Kunne ikke lagre på telefonen. Frigjør litt plass.',
    untitledWalk: 'Turen min',
  },
  de: {
    accountFull: 'Dein Konto ist voll. Lösche etwas, um Platz zu schaffen.',
    changeRefused: 'Eine Änderung ließ sich nicht in deinem Konto speichern.',
    sessionExpired:
      'Deine Sitzung ist abgelaufen, bitte melde dich erneut an. Deine Downloads und Änderungen bleiben erhalten.',
    storageFailed: 'Speichern fehlgeschlagen. Gib etwas Speicherplatz frei.',
    untitledWalk: 'Mein Spaziergang',
  },
  fr: {
    accountFull:
      'Votre compte est plein. Supprimez un élément pour faire de la place.',
    changeRefused:
      'Une modification n’a pas pu être enregistrée sur votre compte.',
    sessionExpired:
      'Votre session a expiré, veuillez vous reconnecter. Vos téléchargements et modifications sont conservés.',
    storageFailed: 'Enregistrement impossible. Libérez de l’espace.',
    untitledWalk: 'Ma balade',
  },
  es: {
    accountFull: 'Tu cuenta está llena. Elimina algo para hacer sitio.',
    changeRefused: 'Uno de tus cambios no se ha podido guardar en tu cuenta.',
    sessionExpired:
      'Tu sesión ha caducado, vuelve a iniciarla. Tus descargas y cambios siguen en este teléfono.',
    storageFailed: 'No se ha podido guardar en el teléfono. Libera espacio.',
    untitledWalk: 'Mi paseo',
  },
});
