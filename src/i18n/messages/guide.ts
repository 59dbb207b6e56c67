import { defineMessages } from '../defineMessages';

export const guideMessages = defineMessages({
  en: {
    side: { left: 'On your left', right: 'On your right', ahead: 'Ahead' },
    noEpisode: 'There’s no story about {{name}} yet.',
    voiceSample:
      'This is how your guide sounds. Start walking, and I’ll tell you about the places you pass.',
    notice: {
      signalLost: 'Location signal lost. The guide continues when it’s back.',
      connectionLost: 'No connection. Downloaded places still play.',
      routeFinished: 'You’ve reached the last stop of your route.',
      passedPlace: 'Nearby: {{name}}.',
    },
    notification: {
      channelName: 'Walk in progress',
      playing: 'Now playing',
      paused: 'Guide paused',
      pausedHint: 'Nothing plays until you continue.',
      nextPlace: 'Next: {{name}}',
      walking: 'Keep walking',
      walkingHint: 'The next story starts by itself.',
      pause: 'Pause',
      play: 'Play',
      endWalk: 'End walk',
    },
  },
  nb: {
    side: { left: 'Til venstre', right: 'Til høyre', ahead: 'Rett fram' },
    noEpisode: 'Det finnes ingen historie om {{name}} ennå.',
    voiceSample:
      'Slik høres guiden din ut. Begynn å gå, så forteller jeg om stedene du passerer.',
    notice: {
      signalLost:
        'Posisjonssignalet er borte. Guiden fortsetter når det er tilbake.',
      connectionLost: 'Ingen forbindelse. Nedlastede steder spilles fortsatt.',
      routeFinished: 'Du har kommet til siste stopp på ruten.',
      passedPlace: 'Like ved: {{name}}.',
    },
    notification: {
      channelName: 'Pågående tur',
      playing: 'Spilles nå',
      paused: 'Guiden er satt på pause',
      pausedHint: 'Ingenting spilles før du fortsetter.',
      nextPlace: 'Neste: {{name}}',
      walking: 'Fortsett å gå',
      walkingHint: 'Neste historie starter av seg selv.',
      pause: 'Pause',
      play: 'Spill av',
      endWalk: 'Avslutt turen',
    },
  },
  de: {
    side: { left: 'Links von dir', right: 'Rechts von dir', ahead: 'Vor dir' },
    noEpisode: 'Zu „{{name}}“ gibt es noch keine Geschichte.',
    voiceSample:
      'So klingt dein Guide. Geh einfach los, und ich erzähle dir von den Orten auf deinem Weg.',
    notice: {
      signalLost:
        'Kein Standortsignal. Es geht weiter, sobald es wieder da ist.',
      connectionLost:
        'Keine Verbindung. Heruntergeladene Orte hörst du weiterhin.',
      routeFinished: 'Du hast die letzte Station deiner Route erreicht.',
      passedPlace: 'Ganz in der Nähe: {{name}}.',
    },
    notification: {
      channelName: 'Laufender Spaziergang',
      playing: 'Läuft gerade',
      paused: 'Guide pausiert',
      pausedHint: 'Es bleibt still, bis du fortfährst.',
      nextPlace: 'Als Nächstes: {{name}}',
      walking: 'Geh einfach weiter',
      walkingHint: 'Die nächste Geschichte beginnt von selbst.',
      pause: 'Pause',
      play: 'Abspielen',
      endWalk: 'Spaziergang beenden',
    },
  },
  fr: {
    side: {
      left: 'Sur votre gauche',
      right: 'Sur votre droite',
      ahead: 'Devant vous',
    },
    noEpisode: 'Pas encore de récit pour «\u00a0{{name}}\u00a0».',
    voiceSample:
      'Voici la voix de votre guide. Mettez-vous en route, et je vous raconterai les lieux sur votre chemin.',
    notice: {
      signalLost:
        'Signal de localisation perdu. Le guide reprendra dès son retour.',
      connectionLost:
        'Pas de connexion. Les lieux téléchargés restent disponibles.',
      routeFinished: 'Vous avez atteint la dernière étape de votre itinéraire.',
      passedPlace: 'Tout près\u00a0: {{name}}.',
    },
    notification: {
      channelName: 'Balade en cours',
      playing: 'Lecture en cours',
      paused: 'Guide en pause',
      pausedHint: 'Le guide se tait jusqu’à ce que vous repreniez.',
      nextPlace: 'À suivre\u00a0: {{name}}',
      walking: 'Continuez à marcher',
      walkingHint: 'Le prochain récit démarre tout seul.',
      pause: 'Pause',
      play: 'Écouter',
      endWalk: 'Terminer la balade',
    },
  },
  es: {
    side: {
      left: 'A tu izquierda',
      right: 'A tu derecha',
      ahead: 'Delante de ti',
    },
    noEpisode: 'Todavía no hay ninguna historia sobre {{name}}.',
    voiceSample:
      'Así suena tu guía. Echa a andar y te hablaré de los lugares por los que pases.',
    notice: {
      signalLost:
        'Se ha perdido la señal de ubicación. La guía seguirá cuando vuelva.',
      connectionLost:
        'Sin conexión. Los lugares descargados se siguen reproduciendo.',
      routeFinished: 'Has llegado a la última parada de tu ruta.',
      passedPlace: 'Muy cerca: {{name}}.',
    },
    notification: {
      channelName: 'Paseo en curso',
      playing: 'Reproduciendo',
      paused: 'Guía en pausa',
      pausedHint: 'No sonará nada hasta que continúes.',
      nextPlace: 'A continuación: {{name}}',
      walking: 'Sigue caminando',
      walkingHint: 'La próxima historia empieza sola.',
      pause: 'Pausa',
      play: 'Escuchar',
      endWalk: 'Terminar paseo',
    },
  },
});
