import { defineMessages } from '../defineMessages';

export const shareMessages = defineMessages({
  en: {
    share: 'Share',
    stop: 'Stop sharing',
    active:
      'Anyone with the link can read this walk. It hides where you started and finished.',
    stopped: 'The link no longer works.',
  },
  nb: {
    share: 'Del',
    stop: 'Slutt å dele',
    active:
      'Alle med lenken kan lese om turen. Den skjuler hvor du startet og sluttet.',
    stopped: 'Lenken virker ikke lenger.',
  },
  de: {
    share: 'Teilen',
    stop: 'Nicht mehr teilen',
    active:
      'Alle mit dem Link sehen diesen Spaziergang. Start und Ziel bleiben verborgen.',
    stopped: 'Der Link funktioniert nicht mehr.',
  },
  fr: {
    share: 'Partager',
    stop: 'Arrêter le partage',
    active:
      'Toute personne ayant le lien peut voir cette balade. Le départ et l’arrivée sont masqués.',
    stopped: 'Le lien ne fonctionne plus.',
  },
  es: {
    share: 'Compartir',
    stop: 'Dejar de compartir',
    active:
      'Cualquiera con el enlace puede ver este paseo. El inicio y el final quedan ocultos.',
    stopped: 'El enlace ya no funciona.',
  },
});
