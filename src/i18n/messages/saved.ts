import { defineMessages } from '../defineMessages';

export const savedMessages = defineMessages({
  en: {
    emptyTitle: 'Nothing saved yet',
    emptyMessage: 'Save places from the player or map.',
    openMap: 'Open the map',
    deletePlace: 'Delete {{name}}',
    deleted: 'Deleted: {{name}}',
  },
  nb: {
    emptyTitle: 'Ingenting lagret ennå',
    emptyMessage: 'Lagre steder fra spilleren eller kartet.',
    openMap: 'Åpne kartet',
    deletePlace: 'Slett {{name}}',
    deleted: 'Slettet: {{name}}',
  },
  de: {
    emptyTitle: 'Noch nichts gespeichert',
    emptyMessage: 'Speichere Orte im Player oder auf der Karte.',
    openMap: 'Karte öffnen',
    deletePlace: '{{name}} löschen',
    deleted: 'Gelöscht: {{name}}',
  },
  fr: {
    emptyTitle: 'Aucun lieu enregistré',
    emptyMessage: 'Enregistrez des lieux depuis le lecteur ou la carte.',
    openMap: 'Ouvrir la carte',
    deletePlace: 'Supprimer {{name}}',
    deleted: 'Supprimé\u00a0: {{name}}',
  },
  es: {
    emptyTitle: 'Aún no has guardado nada',
    emptyMessage: 'Guarda lugares desde el reproductor o el mapa.',
    openMap: 'Abrir el mapa',
    deletePlace: 'Eliminar {{name}}',
    deleted: 'Eliminado: {{name}}',
  },
});
