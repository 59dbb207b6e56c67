import { defineMessages } from '../defineMessages';

export const placeMessages = defineMessages({
  en: {
    save: 'Save',
    addToRoute: 'Add to route',
    addedToRoute: 'Added to “{{name}}”',
    viewRoute: 'View',
    newRouteHint: 'Start a route with {{name}} as its first stop.',
    unavailable: 'Place unavailable',
    notDownloaded:
      'This place isn’t downloaded. Its story appears when you’re back online.',
    noEpisode: 'Our sources say too little about this place for a story.',
    facts: 'What we know',
    around: 'Around this place',
    aroundFailed: 'Couldn’t load the places around it.',
    showOnMap: 'Show on the map',
    suggestRoute: 'Suggest a route from here',
  },
  nb: {
    save: 'Lagre',
    addToRoute: 'Legg til i rute',
    addedToRoute: 'Lagt til i «{{name}}»',
    viewRoute: 'Vis',
    newRouteHint: 'Lag en rute med {{name}} som første stopp.',
    unavailable: 'Stedet er utilgjengelig',
    notDownloaded:
      'Dette stedet er ikke lastet ned. Historien vises når du er på nett igjen.',
    noEpisode:
      'Kildene våre sier for lite om dette stedet til en hel historie.',
    facts: 'Dette vet vi',
    around: 'I nærheten',
    aroundFailed: 'Kunne ikke laste stedene i nærheten.',
    showOnMap: 'Vis på kartet',
    suggestRoute: 'Foreslå en rute herfra',
  },
  de: {
    save: 'Speichern',
    addToRoute: 'Zur Route hinzufügen',
    addedToRoute: 'Zu „{{name}}“ hinzugefügt',
    viewRoute: 'Ansehen',
    newRouteHint: 'Beginne eine Route mit „{{name}}“ als erster Station.',
    unavailable: 'Ort nicht verfügbar',
    notDownloaded:
      'Dieser Ort ist nicht heruntergeladen. Seine Geschichte erscheint, sobald du wieder online bist.',
    noEpisode:
      'Für eine Geschichte sagen unsere Quellen zu wenig über diesen Ort.',
    facts: 'Was wir wissen',
    around: 'In der Umgebung',
    aroundFailed: 'Die Orte in der Umgebung ließen sich nicht laden.',
    showOnMap: 'Auf der Karte zeigen',
    suggestRoute: 'Route ab hier planen',
  },
  fr: {
    save: 'Enregistrer',
    addToRoute: 'Ajouter à un itinéraire',
    addedToRoute: 'Ajouté à «\u00a0{{name}}\u00a0»',
    viewRoute: 'Voir',
    newRouteHint:
      'Créez un itinéraire avec «\u00a0{{name}}\u00a0» pour première étape.',
    unavailable: 'Lieu indisponible',
    notDownloaded:
      'Ce lieu n’est pas téléchargé. Son récit s’affichera dès le retour de la connexion.',
    noEpisode:
      'Nos sources en disent trop peu sur ce lieu pour en faire un récit.',
    facts: 'Ce que l’on sait',
    around: 'Aux alentours',
    aroundFailed: 'Impossible de charger les lieux alentour.',
    showOnMap: 'Voir sur la carte',
    suggestRoute: 'Suggérer un itinéraire depuis ce lieu',
  },
  es: {
    save: 'Guardar',
    addToRoute: 'Añadir a una ruta',
    addedToRoute: 'Añadido a «{{name}}»',
    viewRoute: 'Ver',
    newRouteHint: 'Crea una ruta con {{name}} como primera parada.',
    unavailable: 'Lugar no disponible',
    notDownloaded:
      'Este lugar no está descargado. Su historia aparecerá cuando vuelvas a tener conexión.',
    noEpisode:
      'Nuestras fuentes dicen demasiado poco de este lugar para contar una historia.',
    facts: 'Lo que sabemos',
    around: 'En los alrededores',
    aroundFailed: 'No se han podido cargar los lugares cercanos.',
    showOnMap: 'Ver en el mapa',
    suggestRoute: 'Sugerir una ruta desde aquí',
  },
});
