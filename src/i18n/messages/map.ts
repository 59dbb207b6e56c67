import { defineMessages } from '../defineMessages';

export const mapMessages = defineMessages({
  en: {
    label: 'Map',
    userPosition: 'Your position',
    stopNumber: 'Stop {{number}}',
    played: 'played',
    saved: 'saved',
  },
  nb: {
    label: 'Kart',
    userPosition: 'Posisjonen din',
    stopNumber: 'Stopp {{number}}',
    played: 'avspilt',
    saved: 'lagret',
  },
  de: {
    label: 'Karte',
    userPosition: 'Dein Standort',
    stopNumber: 'Station {{number}}',
    played: 'angehört',
    saved: 'gespeichert',
  },
  fr: {
    label: 'Carte',
    userPosition: 'Votre position',
    stopNumber: 'Étape {{number}}',
    played: 'écouté',
    saved: 'enregistré',
  },
  es: {
    label: 'Mapa',
    userPosition: 'Tu ubicación',
    stopNumber: 'Parada {{number}}',
    played: 'escuchado',
    saved: 'guardado',
  },
});
