import { defineMessages } from '../defineMessages';

export const permissionsMessages = defineMessages({
  en: {
    notNow: 'Not now',
    settingsHint: 'You can allow this in your phone’s settings.',
    location: {
      title: 'Let the guide find you',
      message:
        'Hereabouts needs your precise location to start each story as you reach the place.',
    },
    backgroundLocation: {
      title: 'Keep your phone in your pocket',
      message:
        'Hereabouts uses your location to start stories during a walk, even when the app is closed or not in use. Allow it all the time, and your screen can stay off.',
    },
    notifications: {
      title: 'Follow your walk on the lock screen',
      message:
        'During a walk, one notification shows the next place and lets you pause. Hereabouts sends no others.',
    },
    camera: {
      title: 'Find out what you’re looking at',
      message:
        'Hereabouts uses the camera to recognise the building or monument in front of you.',
    },
    microphone: {
      title: 'Ask out loud',
      message:
        'Hereabouts uses the microphone and your phone’s speech recognition only while you dictate a question.',
    },
  },
  nb: {
    notNow: 'Ikke nå',
    settingsHint: 'Du kan tillate dette i telefonens innstillinger.',
    location: {
      title: 'La guiden finne deg',
      message:
        'Hereabouts trenger nøyaktig posisjon for å starte hver historie når du kommer til stedet.',
    },
    backgroundLocation: {
      title: 'La telefonen ligge i lomma',
      message:
        'Hereabouts bruker posisjonen din til å starte historier under en tur, også når appen er lukket eller ikke i bruk. Tillat det hele tiden, så kan skjermen være av.',
    },
    notifications: {
      title: 'Følg turen på låseskjermen',
      message:
        'Under en tur viser ett varsel neste sted og lar deg sette på pause. Hereabouts sender ingen andre.',
    },
    camera: {
      title: 'Finn ut hva du ser på',
      message:
        'Hereabouts bruker kameraet til å kjenne igjen bygningen eller monumentet foran deg.',
    },
    microphone: {
      title: 'Spør med stemmen',
      message:
        'Hereabouts bruker mikrofonen og telefonens talegjenkjenning bare mens du dikterer et spørsmål.',
    },
  },
  de: {
    notNow: 'Jetzt nicht',
    settingsHint: 'Du kannst das in den Einstellungen erlauben.',
    location: {
      title: 'Zeig dem Guide, wo du bist',
      message:
        'Hereabouts braucht deinen genauen Standort, um zu erzählen, sobald du einen Ort erreichst.',
    },
    backgroundLocation: {
      title: 'Lass dein Handy in der Tasche',
      message:
        'Hereabouts nutzt deinen Standort, um beim Spaziergang Geschichten zu starten, auch wenn die App geschlossen ist oder nicht verwendet wird. Wähle dafür „Immer“.',
    },
    notifications: {
      title: 'Dein Guide auf dem Sperrbildschirm',
      message:
        'Unterwegs zeigt eine Mitteilung den nächsten Ort und lässt dich pausieren. Andere schickt Hereabouts nicht.',
    },
    camera: {
      title: 'Finde heraus, was du siehst',
      message:
        'Mit der Kamera erkennt Hereabouts das Gebäude oder Denkmal vor dir.',
    },
    microphone: {
      title: 'Sprich deine Frage ein',
      message:
        'Hereabouts nutzt Mikrofon und Spracherkennung deines Handys nur, während du eine Frage diktierst.',
    },
  },
  fr: {
    notNow: 'Plus tard',
    settingsHint: 'Vous pouvez l’autoriser dans les réglages du téléphone.',
    location: {
      title: 'Laissez le guide vous situer',
      message:
        'Hereabouts a besoin de votre position exacte pour lancer chaque récit à votre arrivée.',
    },
    backgroundLocation: {
      title: 'Gardez votre téléphone en poche',
      message:
        'Hereabouts utilise votre position pour lancer les récits pendant une balade, même quand l’application est fermée ou inutilisée. Autorisez-la toujours pour laisser l’écran éteint.',
    },
    notifications: {
      title: 'Suivez la balade sur l’écran verrouillé',
      message:
        'Pendant une balade, une notification indique le prochain lieu et permet de faire une pause. Hereabouts n’en envoie aucune autre.',
    },
    camera: {
      title: 'Découvrez ce que vous regardez',
      message:
        'Hereabouts utilise l’appareil photo pour reconnaître le bâtiment ou le monument devant vous.',
    },
    microphone: {
      title: 'Posez votre question à voix haute',
      message:
        'Hereabouts n’utilise le micro et la reconnaissance vocale du téléphone que lorsque vous dictez une question.',
    },
  },
  es: {
    notNow: 'Ahora no',
    settingsHint: 'Puedes permitirlo en los ajustes del teléfono.',
    location: {
      title: 'Deja que la guía te encuentre',
      message:
        'Hereabouts necesita tu ubicación exacta para empezar cada historia cuando llegas al lugar.',
    },
    backgroundLocation: {
      title: 'Lleva el teléfono en el bolsillo',
      message:
        'Hereabouts usa tu ubicación para iniciar las historias durante un paseo, incluso con la aplicación cerrada o sin usar. Permítelo siempre y podrás apagar la pantalla.',
    },
    notifications: {
      title: 'Sigue el paseo en la pantalla de bloqueo',
      message:
        'Durante un paseo, una notificación muestra el próximo lugar y te deja pausar. Hereabouts no envía ninguna otra.',
    },
    camera: {
      title: 'Descubre qué estás mirando',
      message:
        'Hereabouts usa la cámara para reconocer el edificio o el monumento que tienes delante.',
    },
    microphone: {
      title: 'Pregunta en voz alta',
      message:
        'Hereabouts solo usa el micrófono y el reconocimiento de voz del teléfono mientras dictas una pregunta.',
    },
  },
});
