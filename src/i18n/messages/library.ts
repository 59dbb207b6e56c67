import { defineMessages } from '../defineMessages';

export const libraryMessages = defineMessages({
  en: {
    sections: {
      walks: 'Walks',
      downloads: 'Downloads',
      reports: 'Reports',
    },
    offline: 'You’re offline. Downloads still play.',
    empty: {
      walks: {
        title: 'No walks yet',
        message:
          'Each walk is kept here, with its map and every story you heard.',
        action: 'Go for a walk',
      },
      downloads: {
        title: 'No downloads yet',
        message: 'Download a route or a place to hear it without a connection.',
        action: 'Choose a route',
      },
      reports: {
        title: 'No reports',
        message:
          'Heard something wrong? Report it from the player, and follow the answer here.',
      },
    },
    olderWalks: 'Show older walks',
    downloadSummary_one: '{{count}} item · {{size}} on this phone',
    downloadSummary_other: '{{count}} items · {{size}} on this phone',
    downloadType: {
      route: 'Route',
      place: 'Place',
    },
    reportState: {
      waitingToSend: 'Waiting to send',
      open: 'Open',
      confirmed: 'Confirmed',
      rejected: 'Rejected',
    },
    reportConfirmed: 'You were right. We’ve fixed it.',
    reviewerReason: 'Reviewer’s reason',
    walk: {
      map: 'Map of this walk',
      corrected: 'Corrected since your walk',
      removedTitle: 'Story removed',
      removedMessage: 'We withdrew it after checking it against the sources.',
      emptyTitle: 'No stories on this walk',
      emptyMessage: 'Stories start when you come close to a place.',
      delete: 'Delete walk',
      deleteTitle: 'Delete this walk?',
      deleteMessage:
        'Its map and transcripts are deleted for good, and any link you shared stops working.',
    },
  },
  nb: {
    sections: {
      walks: 'Turer',
      downloads: 'Nedlastinger',
      reports: 'Meldte feil',
    },
    offline: 'Du er uten nett. Nedlastinger spilles fortsatt.',
    empty: {
      walks: {
        title: 'Ingen turer ennå',
        message: 'Hver tur lagres her, med kart og alle historiene du hørte.',
        action: 'Gå en tur',
      },
      downloads: {
        title: 'Ingen nedlastinger ennå',
        message: 'Last ned en rute eller et sted for å lytte uten nett.',
        action: 'Velg en rute',
      },
      reports: {
        title: 'Ingen meldte feil',
        message:
          'Hørte du noe som ikke stemmer? Meld fra i spilleren, så finner du svaret her.',
      },
    },
    olderWalks: 'Vis eldre turer',
    downloadSummary_one: '{{count}} nedlasting · {{size}} på telefonen',
    downloadSummary_other: '{{count}} nedlastinger · {{size}} på telefonen',
    downloadType: {
      route: 'Rute',
      place: 'Sted',
    },
    reportState: {
      waitingToSend: 'Ikke sendt ennå',
      open: 'Til vurdering',
      confirmed: 'Bekreftet',
      rejected: 'Avvist',
    },
    reportConfirmed: 'Du hadde rett. Vi har rettet det.',
    reviewerReason: 'Begrunnelse',
    walk: {
      map: 'Kart over turen',
      corrected: 'Rettet etter turen din',
      removedTitle: 'Historien er fjernet',
      removedMessage:
        'Vi trakk den tilbake etter å ha sjekket den mot kildene.',
      emptyTitle: 'Ingen historier på denne turen',
      emptyMessage: 'Historiene starter når du nærmer deg et sted.',
      delete: 'Slett turen',
      deleteTitle: 'Vil du slette turen?',
      deleteMessage:
        'Kartet og tekstene slettes for godt, og lenker du har delt, slutter å virke.',
    },
  },
  de: {
    sections: {
      walks: 'Spaziergänge',
      downloads: 'Downloads',
      reports: 'Meldungen',
    },
    offline: 'Du bist offline. Downloads kannst du weiter hören.',
    empty: {
      walks: {
        title: 'Noch keine Spaziergänge',
        message:
          'Hier findest du jeden Spaziergang wieder, mit Karte und allen Geschichten.',
        action: 'Jetzt losgehen',
      },
      downloads: {
        title: 'Noch keine Downloads',
        message:
          'Lade eine Route oder einen Ort herunter, um ohne Netz zuzuhören.',
        action: 'Route auswählen',
      },
      reports: {
        title: 'Keine Meldungen',
        message:
          'Etwas stimmt nicht? Melde es im Player. Die Antwort findest du dann hier.',
      },
    },
    olderWalks: 'Ältere anzeigen',
    downloadSummary_one: '{{count}} Download · {{size}} belegt',
    downloadSummary_other: '{{count}} Downloads · {{size}} belegt',
    downloadType: {
      route: 'Route',
      place: 'Ort',
    },
    reportState: {
      waitingToSend: 'Noch nicht gesendet',
      open: 'In Prüfung',
      confirmed: 'Bestätigt',
      rejected: 'Abgelehnt',
    },
    reportConfirmed: 'Du hattest recht. Wir haben es behoben.',
    reviewerReason: 'Begründung',
    walk: {
      map: 'Karte dieses Spaziergangs',
      corrected: 'Inzwischen korrigiert',
      removedTitle: 'Geschichte entfernt',
      removedMessage: 'Wir haben sie nach Prüfung der Quellen zurückgezogen.',
      emptyTitle: 'Keine Geschichten gehört',
      emptyMessage: 'Geschichten beginnen, wenn du dich einem Ort näherst.',
      delete: 'Spaziergang löschen',
      deleteTitle: 'Spaziergang löschen?',
      deleteMessage:
        'Karte und Texte werden endgültig gelöscht. Ein geteilter Link funktioniert dann nicht mehr.',
    },
  },
  fr: {
    sections: {
      walks: 'Balades',
      downloads: 'Hors ligne',
      reports: 'Signalements',
    },
    offline: 'Vous êtes hors ligne. Vos téléchargements restent disponibles.',
    empty: {
      walks: {
        title: 'Pas encore de balade',
        message:
          'Chaque balade est conservée ici, avec sa carte et tous les récits écoutés.',
        action: 'Partir en balade',
      },
      downloads: {
        title: 'Aucun téléchargement',
        message:
          'Téléchargez un itinéraire ou un lieu pour l’écouter sans connexion.',
        action: 'Choisir un itinéraire',
      },
      reports: {
        title: 'Aucun signalement',
        message:
          'Vous avez entendu une erreur\u00a0? Signalez-la depuis le lecteur et suivez la réponse ici.',
      },
    },
    olderWalks: 'Voir les balades plus anciennes',
    downloadSummary_one: '{{count}} élément · {{size}} sur ce téléphone',
    downloadSummary_other: '{{count}} éléments · {{size}} sur ce téléphone',
    downloadType: {
      route: 'Itinéraire',
      place: 'Lieu',
    },
    reportState: {
      waitingToSend: 'Envoi en attente',
      open: 'À l’étude',
      confirmed: 'Confirmé',
      rejected: 'Rejeté',
    },
    reportConfirmed: 'Vous aviez raison. C’est corrigé.',
    reviewerReason: 'Motif du rejet',
    walk: {
      map: 'Carte de cette balade',
      corrected: 'Corrigé depuis votre balade',
      removedTitle: 'Récit retiré',
      removedMessage: 'Nous l’avons retiré après vérification des sources.',
      emptyTitle: 'Aucun récit pendant cette balade',
      emptyMessage: 'Les récits commencent quand vous approchez d’un lieu.',
      delete: 'Supprimer la balade',
      deleteTitle: 'Supprimer cette balade\u00a0?',
      deleteMessage:
        'Sa carte et ses textes seront définitivement supprimés, et tout lien partagé cessera de fonctionner.',
    },
  },
  es: {
    sections: {
      walks: 'Paseos',
      downloads: 'Descargas',
      reports: 'Avisos',
    },
    offline: 'No tienes conexión. Puedes escuchar tus descargas.',
    empty: {
      walks: {
        title: 'Aún no hay paseos',
        message:
          'Aquí se guarda cada paseo, con su mapa y todas las historias que escuchaste.',
        action: 'Salir a pasear',
      },
      downloads: {
        title: 'Aún no hay descargas',
        message: 'Descarga una ruta o un lugar para escucharlos sin conexión.',
        action: 'Elegir una ruta',
      },
      reports: {
        title: 'No hay avisos',
        message:
          '¿Has oído un error? Avísanos desde el reproductor y verás aquí la respuesta.',
      },
    },
    olderWalks: 'Ver paseos anteriores',
    downloadSummary_one: '{{count}} elemento · {{size}} en este teléfono',
    downloadSummary_other: '{{count}} elementos · {{size}} en este teléfono',
    downloadType: {
      route: 'Ruta',
      place: 'Lugar',
    },
    reportState: {
      waitingToSend: 'Pendiente de envío',
      open: 'En revisión',
      confirmed: 'Confirmado',
      rejected: 'Rechazado',
    },
    reportConfirmed: 'Tenías razón. Ya lo hemos corregido.',
    reviewerReason: 'Motivo del rechazo',
    walk: {
      map: 'Mapa de este paseo',
      corrected: 'Corregida después de tu paseo',
      removedTitle: 'Historia retirada',
      removedMessage: 'La retiramos tras contrastarla con las fuentes.',
      emptyTitle: 'Sin historias en este paseo',
      emptyMessage: 'Las historias empiezan cuando te acercas a un lugar.',
      delete: 'Eliminar paseo',
      deleteTitle: '¿Eliminar este paseo?',
      deleteMessage:
        'Su mapa y sus textos se eliminarán para siempre, y el enlace que hayas compartido dejará de funcionar.',
    },
  },
});
