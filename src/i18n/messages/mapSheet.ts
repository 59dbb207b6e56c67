import { defineMessages } from '../defineMessages';

export const mapSheetMessages = defineMessages({
  en: {
    myPosition: 'My position',
    searchArea: 'Search this area',
    searching: 'Searching…',
    noPlaces: 'No places in this area.',
    showNearest: 'Show nearest',
    searchHint: 'You can also search for a place and see what’s around it.',
  },
  nb: {
    myPosition: 'Min posisjon',
    searchArea: 'Søk i dette området',
    searching: 'Søker\u00a0…',
    noPlaces: 'Ingen steder i dette området.',
    showNearest: 'Vis nærmeste',
    searchHint:
      'Du kan også søke etter et sted og se hva som finnes i nærheten.',
  },
  de: {
    myPosition: 'Mein Standort',
    searchArea: 'Hier suchen',
    searching: 'Suche läuft\u00a0…',
    noPlaces: 'Hier gibt es keine bekannten Orte.',
    showNearest: 'Zum nächsten',
    searchHint:
      'Du kannst auch einen Ort suchen und dir seine Umgebung ansehen.',
  },
  fr: {
    myPosition: 'Ma position',
    searchArea: 'Chercher dans cette zone',
    searching: 'Recherche…',
    noPlaces: 'Aucun lieu dans cette zone.',
    showNearest: 'Voir le plus proche',
    searchHint: 'Vous pouvez aussi chercher un lieu et découvrir ses environs.',
  },
  es: {
    myPosition: 'Mi ubicación',
    searchArea: 'Buscar en esta zona',
    searching: 'Buscando…',
    noPlaces: 'No hay lugares en esta zona.',
    showNearest: 'Ver el más cercano',
    searchHint: 'También puedes buscar un lugar y ver qué hay alrededor.',
  },
});
