import { defineMessages } from '../defineMessages';

export const homeMessages = defineMessages({
  en: {
    startWalk: 'Start walk',
    search: 'Search a place',
    locating: 'Finding where you are…',
    morePlaces_zero: 'See what’s around you',
    morePlaces_one: '{{count}} more place nearby',
    morePlaces_other: '{{count}} more places nearby',
    nothingNearby: 'No sights within {{distance}}',
    unknownArea: 'A quiet spot',
    nothingNearbyHint:
      'Set off, and the guide speaks up when you reach a place.',
    nearestSight: 'Nearest sight',
    nearestDownload: 'Nearest download',
    offline: 'Offline',
    offlineTitle: 'You’re offline',
    offlineHint: 'Downloaded places still play as you arrive.',
    noDownloadsHint:
      'Nothing around here is downloaded. Places appear as soon as you’re back online.',
    errorTitle: 'Couldn’t load the places around you',
    allowLocation: 'Use my location',
    location: {
      requestable: {
        title: 'Hear the story of where you are',
        message:
          'Hereabouts uses your location to find the places around you and to start each story as you arrive.',
      },
      blocked: {
        title: 'Location needed to guide you',
        message:
          'Hereabouts starts each story as you reach the place. Allow location, or look one up yourself.',
      },
      approximate: {
        title: 'Precise location needed',
        message:
          'An approximate location can’t tell which place is in front of you. Turn on precise location for Hereabouts.',
      },
      servicesOff: {
        title: 'Location is switched off',
        message:
          'Turn on location in your phone’s settings, or look up a place yourself.',
      },
      noSignal: {
        title: 'Still looking for you',
        message:
          'Your phone has no location signal yet. It helps to step outside.',
      },
    },
    walk: {
      active: 'Walk in progress',
      interrupted: 'Your walk was interrupted',
      continue: 'Continue walk',
      finished: 'Walk finished',
      duration: 'Time',
      distance: 'Distance',
      places_zero: 'Places',
      places_one: 'Place',
      places_other: 'Places',
      open: 'View this walk',
    },
  },
  nb: {
    startWalk: 'Start turen',
    search: 'Søk etter et sted',
    locating: 'Finner ut hvor du er\u00a0…',
    morePlaces_zero: 'Se hva som er rundt deg',
    morePlaces_one: '{{count}} sted til i nærheten',
    morePlaces_other: '{{count}} steder til i nærheten',
    nothingNearby: 'Ingen severdigheter innenfor {{distance}}',
    unknownArea: 'Et stille sted',
    nothingNearbyHint:
      'Legg i vei, så sier guiden fra når du kommer til et sted.',
    nearestSight: 'Nærmeste severdighet',
    nearestDownload: 'Nærmeste nedlasting',
    offline: 'Uten nett',
    offlineTitle: 'Du er uten nett',
    offlineHint: 'Nedlastede steder spilles fortsatt når du kommer fram.',
    noDownloadsHint:
      'Ingenting her er lastet ned. Stedene dukker opp så snart du er på nett igjen.',
    errorTitle: 'Kunne ikke hente stedene rundt deg',
    allowLocation: 'Bruk posisjonen min',
    location: {
      requestable: {
        title: 'Hør historien om stedet der du er',
        message:
          'Hereabouts bruker posisjonen din til å finne stedene rundt deg og starte hver historie når du kommer fram.',
      },
      blocked: {
        title: 'Vi trenger posisjonen din for å guide deg',
        message:
          'Hereabouts starter hver historie når du kommer til stedet. Tillat posisjon, eller søk opp et sted selv.',
      },
      approximate: {
        title: 'Vi trenger nøyaktig posisjon',
        message:
          'En omtrentlig posisjon viser ikke hva du står foran. Slå på nøyaktig posisjon for Hereabouts.',
      },
      servicesOff: {
        title: 'Posisjon er slått av',
        message:
          'Slå på posisjon i telefonens innstillinger, eller søk opp et sted selv.',
      },
      noSignal: {
        title: 'Leter fortsatt etter deg',
        message:
          'Telefonen har ikke posisjonssignal ennå. Det hjelper å gå ut.',
      },
    },
    walk: {
      active: 'Pågående tur',
      interrupted: 'Turen ble avbrutt',
      continue: 'Fortsett turen',
      finished: 'Turen er avsluttet',
      duration: 'Tid',
      distance: 'Distanse',
      places_zero: 'Steder',
      places_one: 'Sted',
      places_other: 'Steder',
      open: 'Se turen',
    },
  },
  de: {
    startWalk: 'Spaziergang starten',
    search: 'Ort suchen',
    locating: 'Standort wird gesucht\u00a0…',
    morePlaces_zero: 'Sieh dich um',
    morePlaces_one: '{{count}} weiterer Ort',
    morePlaces_other: '{{count}} weitere Orte',
    nothingNearby: 'Nichts im Umkreis von {{distance}}',
    unknownArea: 'Eine ruhige Ecke',
    nothingNearbyHint:
      'Geh einfach los. Der Guide meldet sich am nächsten Ort.',
    nearestSight: 'Nächster Ort',
    nearestDownload: 'Nächster Download',
    offline: 'Offline',
    offlineTitle: 'Du bist offline',
    offlineHint: 'Heruntergeladene Orte hörst du, sobald du dort bist.',
    noDownloadsHint:
      'Für diese Gegend ist nichts heruntergeladen. Die Orte erscheinen, sobald du online bist.',
    errorTitle: 'Orte in der Nähe ließen sich nicht laden',
    allowLocation: 'Standort verwenden',
    location: {
      requestable: {
        title: 'Hör die Geschichte deiner Umgebung',
        message:
          'Mit deinem Standort findet Hereabouts Orte in der Nähe und erzählt, sobald du ankommst.',
      },
      blocked: {
        title: 'Der Guide braucht deinen Standort',
        message:
          'Hereabouts erzählt, sobald du einen Ort erreichst. Erlaube den Standort oder such selbst einen Ort.',
      },
      approximate: {
        title: 'Genauer Standort nötig',
        message:
          'Der ungefähre Standort verrät nicht, wovor du stehst. Erlaube Hereabouts den genauen Standort.',
      },
      servicesOff: {
        title: 'Die Ortung ist ausgeschaltet',
        message:
          'Schalte sie in den Einstellungen deines Handys ein oder such selbst einen Ort.',
      },
      noSignal: {
        title: 'Wir suchen dich noch',
        message:
          'Dein Handy hat noch kein Standortsignal. Im Freien klappt es besser.',
      },
    },
    walk: {
      active: 'Spaziergang läuft',
      interrupted: 'Spaziergang unterbrochen',
      continue: 'Weitergehen',
      finished: 'Spaziergang beendet',
      duration: 'Dauer',
      distance: 'Strecke',
      places_zero: 'Orte',
      places_one: 'Ort',
      places_other: 'Orte',
      open: 'Ansehen',
    },
  },
  fr: {
    startWalk: 'Commencer la balade',
    search: 'Chercher un lieu',
    locating: 'Recherche de votre position…',
    morePlaces_zero: 'Explorer les environs',
    morePlaces_one: '{{count}} autre lieu à proximité',
    morePlaces_other: '{{count}} autres lieux à proximité',
    nothingNearby: 'Aucun lieu à moins de {{distance}}',
    unknownArea: 'Un coin tranquille',
    nothingNearbyHint:
      'Mettez-vous en route\u00a0: le guide parlera au prochain lieu.',
    nearestSight: 'Lieu le plus proche',
    nearestDownload: 'Lieu téléchargé le plus proche',
    offline: 'Hors ligne',
    offlineTitle: 'Vous êtes hors ligne',
    offlineHint: 'Les lieux téléchargés démarrent toujours à votre arrivée.',
    noDownloadsHint:
      'Rien n’est téléchargé par ici. Les lieux apparaîtront dès le retour de la connexion.',
    errorTitle: 'Impossible de charger les lieux autour de vous',
    allowLocation: 'Utiliser ma position',
    location: {
      requestable: {
        title: 'Écoutez l’histoire du lieu où vous êtes',
        message:
          'Hereabouts utilise votre position pour trouver les lieux autour de vous et lancer chaque récit à votre arrivée.',
      },
      blocked: {
        title: 'Votre position est nécessaire pour vous guider',
        message:
          'Hereabouts lance chaque récit à votre arrivée. Autorisez la localisation ou cherchez un lieu vous-même.',
      },
      approximate: {
        title: 'Position exacte nécessaire',
        message:
          'Une position approximative n’indique pas ce qui se trouve devant vous. Activez la position exacte pour Hereabouts.',
      },
      servicesOff: {
        title: 'La localisation est désactivée',
        message:
          'Activez-la dans les réglages du téléphone ou cherchez un lieu vous-même.',
      },
      noSignal: {
        title: 'Nous vous cherchons encore',
        message:
          'Votre téléphone ne capte pas encore sa position. Essayez à l’extérieur.',
      },
    },
    walk: {
      active: 'Balade en cours',
      interrupted: 'Votre balade a été interrompue',
      continue: 'Reprendre la balade',
      finished: 'Balade terminée',
      duration: 'Durée',
      distance: 'Distance',
      places_zero: 'Lieu',
      places_one: 'Lieu',
      places_other: 'Lieux',
      open: 'Voir la balade',
    },
  },
  es: {
    startWalk: 'Empezar paseo',
    search: 'Buscar un lugar',
    locating: 'Buscando dónde estás…',
    morePlaces_zero: 'Mira qué hay alrededor',
    morePlaces_one: '{{count}} lugar más por aquí',
    morePlaces_other: '{{count}} lugares más por aquí',
    nothingNearby: 'Ningún lugar a menos de {{distance}}',
    unknownArea: 'Un rincón tranquilo',
    nothingNearbyHint:
      'Echa a andar y la guía hablará cuando llegues a un lugar.',
    nearestSight: 'Lugar más cercano',
    nearestDownload: 'Descarga más cercana',
    offline: 'Sin conexión',
    offlineTitle: 'No tienes conexión',
    offlineHint: 'Los lugares descargados siguen sonando cuando llegas.',
    noDownloadsHint:
      'No hay nada descargado de esta zona. Los lugares aparecerán cuando vuelva la conexión.',
    errorTitle: 'No se han podido cargar los lugares cercanos',
    allowLocation: 'Usar mi ubicación',
    location: {
      requestable: {
        title: 'Escucha la historia del lugar donde estás',
        message:
          'Hereabouts usa tu ubicación para encontrar lugares cercanos y empezar cada historia cuando llegas.',
      },
      blocked: {
        title: 'Necesitamos tu ubicación para guiarte',
        message:
          'Hereabouts empieza cada historia cuando llegas al lugar. Permite la ubicación o busca tú un lugar.',
      },
      approximate: {
        title: 'Hace falta la ubicación exacta',
        message:
          'Una ubicación aproximada no indica qué tienes delante. Activa la ubicación exacta para Hereabouts.',
      },
      servicesOff: {
        title: 'La ubicación está desactivada',
        message: 'Actívala en los ajustes del teléfono o busca tú un lugar.',
      },
      noSignal: {
        title: 'Seguimos buscándote',
        message:
          'Tu teléfono aún no tiene señal de ubicación. Prueba al aire libre.',
      },
    },
    walk: {
      active: 'Paseo en curso',
      interrupted: 'Tu paseo se ha interrumpido',
      continue: 'Continuar paseo',
      finished: 'Paseo terminado',
      duration: 'Tiempo',
      distance: 'Distancia',
      places_zero: 'Lugares',
      places_one: 'Lugar',
      places_other: 'Lugares',
      open: 'Ver el paseo',
    },
  },
});
