import { defineMessages } from '../defineMessages';

export const cameraMessages = defineMessages({
  en: {
    hint: 'Centre a building or monument in the frame.',
    takePhoto: 'Take a photo',
    retake: 'Retake',
    captureFailed: 'Couldn’t take the photo. Try again.',
    photoLabel: 'Your photo',
    veryLikely: 'Very likely',
    likely: 'Likely',
    nearby: 'Is it one of these?',
    failed: 'Couldn’t check this photo',
    offline: 'Photos are recognised online. Your downloaded places still play.',
    privacy: 'Your photos are sent to our server and stay private.',
    identifying: {
      title: 'Taking a closer look…',
      message: 'Comparing your photo with places nearby.',
    },
    unrecognized: {
      title: 'Not sure what this is',
      message:
        'Step back, hold the phone level and get the whole front in the picture.',
    },
    denied: {
      title: 'Camera access is off',
      message:
        'Hereabouts needs the camera to tell you what you’re looking at. Allow it in your phone’s settings.',
    },
    noCamera: {
      title: 'The camera didn’t start',
      message: 'Another app may be using it, or this phone has no rear camera.',
    },
    noPosition: {
      title: 'Location needed',
      message:
        'Your photo is compared with the places around you, so the camera needs your precise location.',
    },
  },
  nb: {
    hint: 'Plasser en bygning eller et monument midt i bildet.',
    takePhoto: 'Ta bilde',
    retake: 'Ta nytt bilde',
    captureFailed: 'Kunne ikke ta bildet. Prøv igjen.',
    photoLabel: 'Bildet ditt',
    veryLikely: 'Svært sannsynlig',
    likely: 'Sannsynlig',
    nearby: 'Er det et av disse?',
    failed: 'Kunne ikke sjekke bildet',
    offline:
      'Bilder gjenkjennes på nettet. Nedlastede steder spilles fortsatt av.',
    privacy: 'Bildene dine sendes til serveren vår og forblir private.',
    identifying: {
      title: 'Ser nærmere etter\u00a0…',
      message: 'Sammenligner bildet med steder i nærheten.',
    },
    unrecognized: {
      title: 'Usikker på hva dette er',
      message: 'Gå litt tilbake, hold telefonen rett og få med hele fasaden.',
    },
    denied: {
      title: 'Kameratilgang er slått av',
      message:
        'Hereabouts trenger kameraet for å fortelle hva du ser på. Gi tilgang i telefonens innstillinger.',
    },
    noCamera: {
      title: 'Kameraet startet ikke',
      message:
        'Kanskje en annen app bruker det, eller telefonen mangler kamera på baksiden.',
    },
    noPosition: {
      title: 'Trenger posisjonen din',
      message:
        'Bildet sammenlignes med stedene rundt deg, så kameraet trenger nøyaktig posisjon.',
    },
  },
  de: {
    hint: 'Nimm ein Gebäude oder Denkmal mittig ins Bild.',
    takePhoto: 'Foto machen',
    retake: 'Neues Foto',
    captureFailed: 'Das Foto hat nicht geklappt. Versuch es noch einmal.',
    photoLabel: 'Dein Foto',
    veryLikely: 'Sehr wahrscheinlich',
    likely: 'Wahrscheinlich',
    nearby: 'Ist es einer dieser Orte?',
    failed: 'Foto konnte nicht geprüft werden',
    offline:
      'Fotos werden online erkannt. Deine Downloads kannst du weiter hören.',
    privacy: 'Deine Fotos gehen an unseren Server und bleiben privat.',
    identifying: {
      title: 'Wir sehen genauer hin\u00a0…',
      message: 'Dein Foto wird mit Orten in der Nähe verglichen.',
    },
    unrecognized: {
      title: 'Nicht sicher, was das ist',
      message:
        'Geh etwas zurück, halte das Handy gerade und nimm die ganze Fassade auf.',
    },
    denied: {
      title: 'Kein Zugriff auf die Kamera',
      message:
        'Hereabouts braucht die Kamera, um zu erkennen, was du siehst. Erlaube sie in den Einstellungen.',
    },
    noCamera: {
      title: 'Die Kamera startet nicht',
      message:
        'Vielleicht nutzt eine andere App sie gerade, oder dieses Handy hat keine Rückkamera.',
    },
    noPosition: {
      title: 'Standort nötig',
      message:
        'Dein Foto wird mit den Orten um dich herum verglichen. Dafür ist dein genauer Standort nötig.',
    },
  },
  fr: {
    hint: 'Centrez un bâtiment ou un monument dans le cadre.',
    takePhoto: 'Prendre une photo',
    retake: 'Autre photo',
    captureFailed: 'Impossible de prendre la photo. Réessayez.',
    photoLabel: 'Votre photo',
    veryLikely: 'Très probable',
    likely: 'Probable',
    nearby: 'Est-ce l’un de ces lieux\u00a0?',
    failed: 'Impossible d’analyser la photo',
    offline:
      'Les photos sont analysées en ligne. Vos lieux téléchargés restent disponibles.',
    privacy: 'Vos photos sont envoyées à notre serveur et restent privées.',
    identifying: {
      title: 'Analyse en cours…',
      message: 'Nous comparons votre photo aux lieux proches.',
    },
    unrecognized: {
      title: 'Difficile de dire ce que c’est',
      message: 'Reculez, tenez le téléphone droit et cadrez toute la façade.',
    },
    denied: {
      title: 'Accès à l’appareil photo désactivé',
      message:
        'Hereabouts a besoin de l’appareil photo pour reconnaître ce que vous regardez. Autorisez-le dans les réglages.',
    },
    noCamera: {
      title: 'L’appareil photo ne démarre pas',
      message:
        'Une autre app l’utilise peut-être, ou ce téléphone n’a pas de caméra arrière.',
    },
    noPosition: {
      title: 'Position requise',
      message:
        'Votre photo est comparée aux lieux qui vous entourent\u00a0: votre position exacte est donc nécessaire.',
    },
  },
  es: {
    hint: 'Centra un edificio o monumento en el encuadre.',
    takePhoto: 'Hacer una foto',
    retake: 'Repetir foto',
    captureFailed: 'No se ha podido hacer la foto. Inténtalo de nuevo.',
    photoLabel: 'Tu foto',
    veryLikely: 'Muy probable',
    likely: 'Probable',
    nearby: '¿Es alguno de estos?',
    failed: 'No se ha podido analizar la foto',
    offline:
      'Las fotos se reconocen en internet. Tus lugares descargados siguen disponibles.',
    privacy: 'Tus fotos se envían a nuestro servidor y son privadas.',
    identifying: {
      title: 'Mirando de cerca…',
      message: 'Comparando tu foto con lugares cercanos.',
    },
    unrecognized: {
      title: 'No sabemos bien qué es',
      message:
        'Aléjate un poco, mantén el teléfono recto y encuadra toda la fachada.',
    },
    denied: {
      title: 'Sin acceso a la cámara',
      message:
        'Hereabouts necesita la cámara para decirte qué estás viendo. Permítela en los ajustes del teléfono.',
    },
    noCamera: {
      title: 'La cámara no se ha iniciado',
      message:
        'Puede que otra app la esté usando o que este teléfono no tenga cámara trasera.',
    },
    noPosition: {
      title: 'Se necesita tu ubicación',
      message:
        'Tu foto se compara con los lugares que te rodean, por eso hace falta tu ubicación exacta.',
    },
  },
});
