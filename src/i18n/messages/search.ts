import { defineMessages } from '../defineMessages';

export const searchMessages = defineMessages({
  en: {
    fieldLabel: 'Sight or town',
    clear: 'Clear',
    tooLong: 'Use at most {{maxLength}} characters.',
    idleTitle: 'Where to?',
    idleMessage:
      'Look up a place anywhere in the world, hear its story and plan a walk around it.',
    emptyTitle: 'No places found',
    emptyMessage:
      'Nothing matches “{{query}}”. Check the spelling, or try the town’s name.',
  },
  nb: {
    fieldLabel: 'Severdighet eller by',
    clear: 'Tøm',
    tooLong: 'Bruk høyst {{maxLength}} tegn.',
    idleTitle: 'Hvor går turen?',
    idleMessage:
      'Finn et sted hvor som helst i verden, hør historien og planlegg en tur i området.',
    emptyTitle: 'Fant ingen steder',
    emptyMessage:
      'Ingen treff på «{{query}}». Sjekk stavemåten, eller prøv navnet på byen.',
  },
  de: {
    fieldLabel: 'Ort oder Stadt',
    clear: 'Leeren',
    tooLong: 'Verwende höchstens {{maxLength}} Zeichen.',
    idleTitle: 'Wohin geht’s?',
    idleMessage:
      'Finde einen Ort irgendwo auf der Welt, hör seine Geschichte und plane dort einen Spaziergang.',
    emptyTitle: 'Keine Orte gefunden',
    emptyMessage:
      'Kein Treffer für „{{query}}“. Prüfe die Schreibweise oder versuch es mit dem Namen der Stadt.',
  },
  fr: {
    fieldLabel: 'Monument ou ville',
    clear: 'Effacer',
    tooLong: 'Utilisez {{maxLength}} caractères au maximum.',
    idleTitle: 'Où allez-vous\u00a0?',
    idleMessage:
      'Trouvez un lieu n’importe où dans le monde, écoutez son récit et préparez une balade alentour.',
    emptyTitle: 'Aucun lieu trouvé',
    emptyMessage:
      'Aucun résultat pour «\u00a0{{query}}\u00a0». Vérifiez l’orthographe ou essayez le nom de la ville.',
  },
  es: {
    fieldLabel: 'Monumento o ciudad',
    clear: 'Borrar',
    tooLong: 'Usa {{maxLength}} caracteres como máximo.',
    idleTitle: '¿Adónde vas?',
    idleMessage:
      'Busca un lugar de cualquier parte del mundo, escucha su historia y planea un paseo por la zona.',
    emptyTitle: 'No hay resultados',
    emptyMessage:
      'Nada coincide con «{{query}}». Revisa la ortografía o prueba con el nombre de la ciudad.',
  },
});
