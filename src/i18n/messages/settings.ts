import { defineMessages } from '../defineMessages';

export const settingsMessages = defineMessages({
  en: {
    voice: 'Voice',
    voices: {
      device: {
        name: 'Phone voice',
        description: 'Natural, and uses less data.',
        unavailable:
          'This phone has no voice for your language, so the basic voice plays.',
      },
      server: {
        name: 'Basic voice',
        description: 'Robotic, but works on any phone.',
        unavailable:
          'The sample needs a download, or a connection and a place nearby.',
      },
    },
    listen: 'Listen',
    stopSample: 'Stop',
    wifiOnly: 'Auto-download on Wi-Fi only',
    betweenPlaces: 'Between places',
    betweenModes: {
      episodes: 'Area episodes',
      music: 'My own music',
    },
    textSize: 'Text size',
    textSizes: {
      normal: 'Normal',
      large: 'Large',
      extraLarge: 'Extra large',
    },
    account: 'Account',
    signOut: {
      label: 'Sign out',
      title: 'Sign out?',
      message:
        'Your downloads are removed from this phone. Saved places, routes and walks stay in your account.',
      walkEnds: 'This ends your walk.',
      walkLost: 'You’re offline, so your current walk will be lost.',
      unsentChanges_one:
        '{{count}} change hasn’t reached your account yet and may be lost.',
      unsentChanges_other:
        '{{count}} changes haven’t reached your account yet and may be lost.',
    },
    deleteAccount: {
      label: 'Delete account',
      title: 'Delete your account?',
      message:
        'Your saved places, routes, walks, shared links, questions, photos, reports and downloads are deleted. This can’t be undone.',
      confirm: 'Delete for good',
      offline: 'Deleting your account needs a connection.',
      done: 'Your account has been deleted.',
    },
    about: {
      title: 'About and licences',
      version: 'Version {{version}}',
      introduction:
        'Every story is built from open sources, written and mapped by volunteers.',
      sections: {
        stories: 'Stories and photos',
        maps: 'Maps and routes',
        design: 'Voice, fonts and icons',
        signInPhotos: 'Sign-in photos',
      },
      roles: {
        articles: 'Adapted articles',
        travelGuides: 'Adapted travel guides',
        facts: 'Facts',
        photos: 'Each photo names its author and licence',
        mapData: 'Map data',
        mapSchema: 'Map schema',
        mapTiles: 'Map tiles',
        routing: 'Walking routes',
        routingServer: 'Routing server',
      },
      mapContributors: '© OpenStreetMap contributors',
      fixMap: 'Fix the map',
      fixMapHint: 'Tell OpenStreetMap about a mistake',
    },
  },
  nb: {
    voice: 'Stemme',
    voices: {
      device: {
        name: 'Telefonstemme',
        description: 'Mest naturlig. Bruker mindre data.',
        unavailable:
          'Telefonen har ingen stemme for språket ditt, så den enkle stemmen brukes.',
      },
      server: {
        name: 'Enkel stemme',
        description: 'Mer robotaktig. Lik på alle telefoner.',
        unavailable:
          'Lydprøven krever en nedlasting, eller nett og et sted i nærheten.',
      },
    },
    listen: 'Lytt',
    stopSample: 'Stopp',
    wifiOnly: 'Last ned automatisk bare på wifi',
    betweenPlaces: 'Mellom stedene',
    betweenModes: {
      episodes: 'Om området',
      music: 'Min egen musikk',
    },
    textSize: 'Tekststørrelse',
    textSizes: {
      normal: 'Normal',
      large: 'Stor',
      extraLarge: 'Ekstra stor',
    },
    account: 'Konto',
    signOut: {
      label: 'Logg ut',
      title: 'Vil du logge ut?',
      message:
        'Nedlastingene fjernes fra telefonen. Lagrede steder, ruter og turer blir liggende på kontoen din.',
      walkEnds: 'Dette avslutter turen.',
      walkLost: 'Du er uten nett, så den pågående turen går tapt.',
      unsentChanges_one:
        '{{count}} endring er ikke lagret på kontoen ennå og kan gå tapt.',
      unsentChanges_other:
        '{{count}} endringer er ikke lagret på kontoen ennå og kan gå tapt.',
    },
    deleteAccount: {
      label: 'Slett kontoen',
      title: 'Vil du slette kontoen?',
      message:
        'Lagrede steder, ruter, turer, delte lenker, spørsmål, bilder, meldte feil og nedlastinger slettes. Dette kan ikke angres.',
      confirm: 'Slett for godt',
      offline: 'Du må ha nett for å slette kontoen.',
      done: 'Kontoen din er slettet.',
    },
    about: {
      title: 'Om appen og lisenser',
      version: 'Versjon {{version}}',
      introduction:
        'Alle historiene bygger på åpne kilder som frivillige skriver og kartlegger.',
      sections: {
        stories: 'Historier og bilder',
        maps: 'Kart og ruter',
        design: 'Stemme, skrifter og ikoner',
        signInPhotos: 'Bilder på innloggingssiden',
      },
      roles: {
        articles: 'Bearbeidede artikler',
        travelGuides: 'Bearbeidede reiseguider',
        facts: 'Fakta',
        photos: 'Hvert bilde oppgir fotograf og lisens',
        mapData: 'Kartdata',
        mapSchema: 'Kartskjema',
        mapTiles: 'Kartfliser',
        routing: 'Gangruter',
        routingServer: 'Ruteserver',
      },
      mapContributors: '© OpenStreetMap-bidragsytere',
      fixMap: 'Rett kartet',
      fixMapHint: 'Meld en feil til OpenStreetMap',
    },
  },
  de: {
    voice: 'Stimme',
    voices: {
      device: {
        name: 'Handystimme',
        description: 'Klingt am natürlichsten und spart Daten.',
        unavailable:
          'Dein Handy hat keine Stimme für diese Sprache. Du hörst die Basisstimme.',
      },
      server: {
        name: 'Basisstimme',
        description: 'Klingt künstlicher, auf jedem Handy gleich.',
        unavailable:
          'Die Hörprobe braucht einen Download oder Netz und einen Ort in der Nähe.',
      },
    },
    listen: 'Anhören',
    stopSample: 'Stopp',
    wifiOnly: 'Automatisch nur im WLAN laden',
    betweenPlaces: 'Zwischen den Orten',
    betweenModes: {
      episodes: 'Über die Gegend',
      music: 'Meine Musik',
    },
    textSize: 'Textgröße',
    textSizes: {
      normal: 'Normal',
      large: 'Groß',
      extraLarge: 'Sehr groß',
    },
    account: 'Konto',
    signOut: {
      label: 'Abmelden',
      title: 'Abmelden?',
      message:
        'Deine Downloads werden von diesem Handy entfernt. Orte, Routen und Spaziergänge bleiben in deinem Konto.',
      walkEnds: 'Dein Spaziergang wird beendet.',
      walkLost:
        'Du bist offline, daher geht dein aktueller Spaziergang verloren.',
      unsentChanges_one:
        '{{count}} Änderung ist noch nicht in deinem Konto und kann verloren gehen.',
      unsentChanges_other:
        '{{count}} Änderungen sind noch nicht in deinem Konto und können verloren gehen.',
    },
    deleteAccount: {
      label: 'Konto löschen',
      title: 'Dein Konto löschen?',
      message:
        'Deine Orte, Routen, Spaziergänge, Links, Fragen, Fotos, Meldungen und Downloads werden unwiderruflich gelöscht.',
      confirm: 'Endgültig löschen',
      offline: 'Zum Löschen brauchst du eine Verbindung.',
      done: 'Dein Konto wurde gelöscht.',
    },
    about: {
      title: 'Info und Lizenzen',
      version: 'Version {{version}}',
      introduction:
        'Jede Geschichte entsteht aus offenen Quellen, die Freiwillige pflegen.',
      sections: {
        stories: 'Texte und Fotos',
        maps: 'Karten und Routen',
        design: 'Stimme, Schriften und Symbole',
        signInPhotos: 'Fotos der Anmeldung',
      },
      roles: {
        articles: 'Bearbeitete Artikel',
        travelGuides: 'Bearbeitete Reiseführer',
        facts: 'Fakten',
        photos: 'Jedes Foto nennt Urheber und Lizenz',
        mapData: 'Kartendaten',
        mapSchema: 'Kartenschema',
        mapTiles: 'Kartenkacheln',
        routing: 'Routenberechnung',
        routingServer: 'Routenserver',
      },
      mapContributors: '© OpenStreetMap-Mitwirkende',
      fixMap: 'Karte verbessern',
      fixMapHint: 'Fehler an OpenStreetMap melden',
    },
  },
  fr: {
    voice: 'Voix',
    voices: {
      device: {
        name: 'Voix du téléphone',
        description: 'La plus naturelle. Consomme moins de données.',
        unavailable:
          'Ce téléphone n’a pas de voix dans votre langue\u00a0: la voix de base est utilisée.',
      },
      server: {
        name: 'Voix de base',
        description: 'Plus robotique. Identique sur tous les téléphones.',
        unavailable:
          'L’extrait nécessite un téléchargement, ou une connexion et un lieu proche.',
      },
    },
    listen: 'Écouter',
    stopSample: 'Arrêter',
    wifiOnly: 'Téléchargement auto en Wi-Fi uniquement',
    betweenPlaces: 'Entre deux lieux',
    betweenModes: {
      episodes: 'Récits du quartier',
      music: 'Ma musique',
    },
    textSize: 'Taille du texte',
    textSizes: {
      normal: 'Normale',
      large: 'Grande',
      extraLarge: 'Très grande',
    },
    account: 'Compte',
    signOut: {
      label: 'Se déconnecter',
      title: 'Se déconnecter\u00a0?',
      message:
        'Vos téléchargements seront retirés de ce téléphone. Vos lieux, itinéraires et balades restent sur votre compte.',
      walkEnds: 'Votre balade prendra fin.',
      walkLost: 'Vous êtes hors ligne\u00a0: la balade en cours sera perdue.',
      unsentChanges_one:
        '{{count}} modification n’a pas encore été envoyée et risque d’être perdue.',
      unsentChanges_other:
        '{{count}} modifications n’ont pas encore été envoyées et risquent d’être perdues.',
    },
    deleteAccount: {
      label: 'Supprimer le compte',
      title: 'Supprimer votre compte\u00a0?',
      message:
        'Vos lieux, itinéraires, balades, liens partagés, questions, photos, signalements et téléchargements seront supprimés. Cette action est irréversible.',
      confirm: 'Supprimer définitivement',
      offline: 'La suppression du compte nécessite une connexion.',
      done: 'Votre compte a été supprimé.',
    },
    about: {
      title: 'À propos et licences',
      version: 'Version {{version}}',
      introduction:
        'Chaque récit s’appuie sur des sources ouvertes, tenues par des bénévoles.',
      sections: {
        stories: 'Récits et photos',
        maps: 'Cartes et itinéraires',
        design: 'Voix, polices et icônes',
        signInPhotos: 'Photos de l’écran de connexion',
      },
      roles: {
        articles: 'Articles adaptés',
        travelGuides: 'Guides de voyage adaptés',
        facts: 'Données',
        photos: 'Chaque photo indique son auteur et sa licence',
        mapData: 'Données cartographiques',
        mapSchema: 'Schéma cartographique',
        mapTiles: 'Tuiles cartographiques',
        routing: 'Calcul d’itinéraires',
        routingServer: 'Serveur d’itinéraires',
      },
      mapContributors: '© les contributeurs d’OpenStreetMap',
      fixMap: 'Corriger la carte',
      fixMapHint: 'Signaler une erreur à OpenStreetMap',
    },
  },
  es: {
    voice: 'Voz',
    voices: {
      device: {
        name: 'Voz del teléfono',
        description: 'La más natural. Gasta menos datos.',
        unavailable:
          'Este teléfono no tiene voz en tu idioma, así que se usa la voz básica.',
      },
      server: {
        name: 'Voz básica',
        description: 'Más robótica. Igual en todos los teléfonos.',
        unavailable:
          'La muestra necesita una descarga, o conexión y un lugar cercano.',
      },
    },
    listen: 'Escuchar',
    stopSample: 'Detener',
    wifiOnly: 'Descarga automática solo con wifi',
    betweenPlaces: 'Entre lugares',
    betweenModes: {
      episodes: 'Historias de la zona',
      music: 'Mi música',
    },
    textSize: 'Tamaño del texto',
    textSizes: {
      normal: 'Normal',
      large: 'Grande',
      extraLarge: 'Muy grande',
    },
    account: 'Cuenta',
    signOut: {
      label: 'Cerrar sesión',
      title: '¿Cerrar sesión?',
      message:
        'Tus descargas se borrarán de este teléfono. Los lugares guardados, las rutas y los paseos seguirán en tu cuenta.',
      walkEnds: 'Tu paseo terminará.',
      walkLost: 'No tienes conexión, así que se perderá el paseo actual.',
      unsentChanges_one:
        '{{count}} cambio aún no ha llegado a tu cuenta y puede perderse.',
      unsentChanges_other:
        '{{count}} cambios aún no han llegado a tu cuenta y pueden perderse.',
    },
    deleteAccount: {
      label: 'Eliminar cuenta',
      title: '¿Eliminar tu cuenta?',
      message:
        'Se eliminarán tus lugares, rutas, paseos, enlaces compartidos, preguntas, fotos, avisos y descargas. No se puede deshacer.',
      confirm: 'Eliminar para siempre',
      offline: 'Necesitas conexión para eliminar tu cuenta.',
      done: 'Tu cuenta se ha eliminado.',
    },
    about: {
      title: 'Información y licencias',
      version: 'Versión {{version}}',
      introduction:
        'Cada historia nace de fuentes abiertas, obra de voluntarios.',
      sections: {
        stories: 'Historias y fotos',
        maps: 'Mapas y rutas',
        design: 'Voz, tipografías e iconos',
        signInPhotos: 'Fotos del inicio de sesión',
      },
      roles: {
        articles: 'Artículos adaptados',
        travelGuides: 'Guías de viaje adaptadas',
        facts: 'Datos',
        photos: 'Cada foto indica su autor y su licencia',
        mapData: 'Datos del mapa',
        mapSchema: 'Esquema del mapa',
        mapTiles: 'Teselas del mapa',
        routing: 'Cálculo de rutas',
        routingServer: 'Servidor de rutas',
      },
      mapContributors: '© colaboradores de OpenStreetMap',
      fixMap: 'Corregir el mapa',
      fixMapHint: 'Avisa de un error a OpenStreetMap',
    },
  },
});
