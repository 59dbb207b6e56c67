import type { Language } from '@hereabouts/contracts';

const en = {
  sharedWalk: 'Shared walk',
  defaultTitle: 'A walk with Hereabouts',
  tagline: 'The audio guide that tells you about each place as you walk past.',
  mapDescription: 'Map of the route and its places',
  mapUnavailable: 'The map isn’t available right now.',
  distance: 'Distance shown',
  listening: 'Listening',
  place: 'Place',
  places: 'Places',
  privacyNote:
    'The start and end of this walk are hidden for privacy, along with the places near them.',
  episodes: 'Along the way',
  aboutArea: 'About the area',
  corrected: 'Corrected',
  photo: 'Photo',
  publicDomain: 'Public domain',
  sources: 'Sources',
  shortWalkTitle: 'A short stroll',
  shortWalkDescription:
    'This walk stayed close to its start and end. We keep those private, so there’s no route to show.',
  noEpisodes: 'There are no stories to show for this part of the walk.',
  licenseNotice:
    'Texts are adapted from Wikipedia, Wikivoyage, Wikidata and OpenStreetMap, and may be reused under CC BY-SA 4.0. Map data © OpenStreetMap contributors. Photos are credited individually.',
  missingTitle: 'This walk isn’t shared',
  missingDescription:
    'The link may be incomplete, or the person who sent it has stopped sharing the walk.',
};

export const MESSAGES: Record<Language, typeof en> = {
  en,
  nb: {
    sharedWalk: 'Delt tur',
    defaultTitle: 'En tur med Hereabouts',
    tagline: 'Lydguiden som forteller om stedene mens du går forbi.',
    mapDescription: 'Kart over ruten og stedene',
    mapUnavailable: 'Kartet er ikke tilgjengelig akkurat nå.',
    distance: 'Vist distanse',
    listening: 'Lyttetid',
    place: 'Sted',
    places: 'Steder',
    privacyNote:
      'Av hensyn til personvernet er starten og slutten av turen skjult, sammen med stedene i nærheten.',
    episodes: 'Langs veien',
    aboutArea: 'Om området',
    corrected: 'Rettet',
    photo: 'Foto',
    publicDomain: 'Offentlig eie',
    sources: 'Kilder',
    shortWalkTitle: 'En liten rusletur',
    shortWalkDescription:
      'Denne turen holdt seg nær start og slutt. Dem holder vi private, så det er ingen rute å vise.',
    noEpisodes: 'Det er ingen historier å vise for denne delen av turen.',
    licenseNotice:
      'Tekstene er bearbeidet fra Wikipedia, Wikivoyage, Wikidata og OpenStreetMap og kan gjenbrukes under CC BY-SA 4.0. Kartdata © OpenStreetMap-bidragsytere. Bildene er kreditert hver for seg.',
    missingTitle: 'Denne turen er ikke delt',
    missingDescription:
      'Lenken kan være ufullstendig, eller avsenderen har sluttet å dele turen.',
  },
  de: {
    sharedWalk: 'Geteilter Spaziergang',
    defaultTitle: 'Unterwegs mit Hereabouts',
    tagline: 'Der Audioguide, der dir im Vorbeigehen von jedem Ort erzählt.',
    mapDescription: 'Karte der Strecke und ihrer Orte',
    mapUnavailable: 'Die Karte ist gerade nicht verfügbar.',
    distance: 'Teilstrecke',
    listening: 'Hörzeit',
    place: 'Ort',
    places: 'Orte',
    privacyNote:
      'Start und Ziel sowie die Orte in ihrer Nähe sind zum Schutz der Privatsphäre ausgeblendet.',
    episodes: 'Entlang des Weges',
    aboutArea: 'Über die Gegend',
    corrected: 'Korrigiert',
    photo: 'Foto',
    publicDomain: 'Gemeinfrei',
    sources: 'Quellen',
    shortWalkTitle: 'Eine kleine Runde',
    shortWalkDescription:
      'Dieser Spaziergang verlief nah an Start und Ziel. Beides bleibt privat, deshalb ist keine Strecke zu sehen.',
    noEpisodes: 'Zu diesem Teil des Weges sind keine Geschichten zu sehen.',
    licenseNotice:
      'Die Texte beruhen auf Wikipedia, Wikivoyage, Wikidata und OpenStreetMap und dürfen unter CC BY-SA 4.0 weiterverwendet werden. Kartendaten © OpenStreetMap-Mitwirkende. Bildnachweise stehen bei den Fotos.',
    missingTitle: 'Dieser Spaziergang wird nicht geteilt',
    missingDescription:
      'Vielleicht ist der Link unvollständig, oder das Teilen wurde beendet.',
  },
  fr: {
    sharedWalk: 'Balade partagée',
    defaultTitle: 'Une balade avec Hereabouts',
    tagline: 'L’audioguide qui vous raconte chaque lieu sur votre passage.',
    mapDescription: 'Carte du parcours et de ses lieux',
    mapUnavailable: 'La carte est momentanément indisponible.',
    distance: 'Partie affichée',
    listening: 'Écoute',
    place: 'Lieu',
    places: 'Lieux',
    privacyNote:
      'Par respect de la vie privée, le départ, l’arrivée et les lieux à proximité sont masqués.',
    episodes: 'En chemin',
    aboutArea: 'À propos des environs',
    corrected: 'Corrigé',
    photo: 'Photo',
    publicDomain: 'Domaine public',
    sources: 'Sources',
    shortWalkTitle: 'Un petit tour',
    shortWalkDescription:
      'Cette balade est restée près de son départ et de son arrivée. Comme ils restent privés, il n’y a pas de parcours à afficher.',
    noEpisodes: 'Aucune histoire à afficher pour cette partie de la balade.',
    licenseNotice:
      'Les textes sont adaptés de Wikipédia, Wikivoyage, Wikidata et OpenStreetMap, et réutilisables sous licence CC BY-SA 4.0. Données cartographiques © les contributeurs d’OpenStreetMap. Chaque photo est créditée.',
    missingTitle: 'Cette balade n’est pas partagée',
    missingDescription:
      'Le lien est peut-être incomplet, ou la personne qui l’a envoyé a arrêté le partage.',
  },
  es: {
    sharedWalk: 'Paseo compartido',
    defaultTitle: 'Un paseo con Hereabouts',
    tagline: 'La audioguía que te habla de cada lugar a tu paso.',
    mapDescription: 'Mapa del recorrido y sus lugares',
    mapUnavailable: 'El mapa no está disponible ahora.',
    distance: 'Tramo visible',
    listening: 'Narración',
    place: 'Lugar',
    places: 'Lugares',
    privacyNote:
      'Por privacidad, se ocultan el inicio y el final del paseo, así como los lugares cercanos.',
    episodes: 'Por el camino',
    aboutArea: 'Sobre la zona',
    corrected: 'Corregido',
    photo: 'Foto',
    publicDomain: 'Dominio público',
    sources: 'Fuentes',
    shortWalkTitle: 'Una vuelta corta',
    shortWalkDescription:
      'Este paseo no se alejó de su inicio ni de su final. Como son privados, no hay recorrido que mostrar.',
    noEpisodes: 'No hay historias que mostrar en esta parte del paseo.',
    licenseNotice:
      'Los textos están adaptados de Wikipedia, Wikiviajes, Wikidata y OpenStreetMap, y pueden reutilizarse con la licencia CC BY-SA 4.0. Datos del mapa © colaboradores de OpenStreetMap. Cada foto indica su autoría.',
    missingTitle: 'Este paseo no está compartido',
    missingDescription:
      'Puede que el enlace esté incompleto o que quien lo envió haya dejado de compartirlo.',
  },
};
