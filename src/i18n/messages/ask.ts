import { defineMessages } from '../defineMessages';

export const askMessages = defineMessages({
  en: {
    title: 'Ask about this place',
    fieldLabel: 'Your question',
    placeholder: 'Type a question',
    speak: 'Speak',
    send: 'Send',
    tooLong: 'Shorten your question to {{limit}} characters or fewer.',
    waiting: 'Looking in the sources…',
    noAnswer: 'The sources do not say',
    noAnswerHint:
      'We’d rather not guess. Try other words, or ask something else.',
    audioFailed: 'Couldn’t play the audio. Try again.',
    walkHistory: 'Earlier on this walk',
    history: 'Earlier questions',
    offline: 'Answers are looked up online. Your downloaded places still play.',
    intro: {
      title: 'What would you like to know?',
      message:
        'Every answer is read aloud, and shows the sources it comes from.',
    },
    noPlace: {
      title: 'No place nearby yet',
      message: 'Keep walking. You can ask a question as soon as you reach one.',
    },
    dictation: {
      listening: 'Listening…',
      listeningHint: 'Your question is sent when you pause.',
      noSpeech: 'We didn’t hear anything. Tap Speak to try again.',
      unavailable:
        'Speech recognition isn’t available right now. Type your question instead.',
      denied: 'Allow the microphone to ask out loud, or type your question.',
    },
  },
  nb: {
    title: 'Spør om dette stedet',
    fieldLabel: 'Spørsmålet ditt',
    placeholder: 'Skriv et spørsmål',
    speak: 'Snakk',
    send: 'Send',
    tooLong: 'Kort ned spørsmålet til høyst {{limit}} tegn.',
    waiting: 'Leter i kildene\u00a0…',
    noAnswer: 'Kildene sier ikke noe om det',
    noAnswerHint:
      'Vi vil helst ikke gjette. Prøv med andre ord, eller spør om noe annet.',
    audioFailed: 'Kunne ikke spille av lyden. Prøv igjen.',
    walkHistory: 'Tidligere på turen',
    history: 'Tidligere spørsmål',
    offline:
      'Svarene hentes fra nettet. Nedlastede steder spilles fortsatt av.',
    intro: {
      title: 'Hva lurer du på?',
      message: 'Hvert svar leses høyt og viser kildene sine.',
    },
    noPlace: {
      title: 'Ingen steder i nærheten ennå',
      message: 'Gå videre. Du kan spørre så snart du kommer til et sted.',
    },
    dictation: {
      listening: 'Lytter\u00a0…',
      listeningHint: 'Si spørsmålet ditt. Det sendes når du slutter å snakke.',
      noSpeech: 'Vi hørte ingenting. Trykk på Snakk for å prøve igjen.',
      unavailable:
        'Talegjenkjenning er ikke tilgjengelig nå. Skriv spørsmålet i stedet.',
      denied:
        'Gi tilgang til mikrofonen for å spørre med stemmen, eller skriv spørsmålet.',
    },
  },
  de: {
    title: 'Fragen zum Ort',
    fieldLabel: 'Deine Frage',
    placeholder: 'Frage eingeben',
    speak: 'Sprechen',
    send: 'Senden',
    tooLong: 'Kürze deine Frage auf höchstens {{limit}} Zeichen.',
    waiting: 'Suche in den Quellen\u00a0…',
    noAnswer: 'Dazu sagen die Quellen nichts',
    noAnswerHint:
      'Wir raten lieber nicht. Formuliere es anders oder frag etwas anderes.',
    audioFailed: 'Die Wiedergabe hat nicht geklappt. Versuch es noch einmal.',
    walkHistory: 'Bisher auf diesem Spaziergang',
    history: 'Frühere Fragen',
    offline:
      'Antworten werden online nachgeschlagen. Deine Downloads kannst du weiter hören.',
    intro: {
      title: 'Was möchtest du wissen?',
      message: 'Jede Antwort wird vorgelesen und nennt ihre Quellen.',
    },
    noPlace: {
      title: 'Noch kein Ort in der Nähe',
      message: 'Geh weiter. Sobald du einen Ort erreichst, kannst du fragen.',
    },
    dictation: {
      listening: 'Ich höre zu\u00a0…',
      listeningHint:
        'Stell deine Frage. Sie wird gesendet, sobald du fertig bist.',
      noSpeech: 'Wir haben nichts gehört. Tippe noch einmal auf „Sprechen“.',
      unavailable:
        'Die Spracherkennung ist gerade nicht verfügbar. Tippe deine Frage ein.',
      denied: 'Erlaube den Zugriff aufs Mikrofon oder tippe deine Frage ein.',
    },
  },
  fr: {
    title: 'Une question sur ce lieu',
    fieldLabel: 'Votre question',
    placeholder: 'Écrivez une question',
    speak: 'Parler',
    send: 'Envoyer',
    tooLong: 'Limitez votre question à {{limit}} caractères.',
    waiting: 'Recherche dans les sources…',
    noAnswer: 'Les sources ne le disent pas',
    noAnswerHint:
      'Nous préférons ne rien inventer. Reformulez, ou posez une autre question.',
    audioFailed: 'Impossible de lire l’audio. Réessayez.',
    walkHistory: 'Plus tôt dans la balade',
    history: 'Questions précédentes',
    offline:
      'Les réponses sont recherchées en ligne. Vos lieux téléchargés restent disponibles.',
    intro: {
      title: 'Que voulez-vous savoir\u00a0?',
      message: 'Chaque réponse est lue à voix haute et cite ses sources.',
    },
    noPlace: {
      title: 'Aucun lieu pour l’instant',
      message:
        'Continuez à marcher. Vous pourrez poser une question dès le prochain lieu.',
    },
    dictation: {
      listening: 'Je vous écoute…',
      listeningHint:
        'Posez votre question. Elle part dès que vous cessez de parler.',
      noSpeech: 'Nous n’avons rien entendu. Touchez Parler pour réessayer.',
      unavailable:
        'La reconnaissance vocale est indisponible. Écrivez plutôt votre question.',
      denied: 'Autorisez le micro pour dicter votre question, ou écrivez-la.',
    },
  },
  es: {
    title: 'Pregunta sobre este lugar',
    fieldLabel: 'Tu pregunta',
    placeholder: 'Escribe una pregunta',
    speak: 'Hablar',
    send: 'Enviar',
    tooLong: 'Acorta tu pregunta a {{limit}} caracteres como máximo.',
    waiting: 'Buscando en las fuentes…',
    noAnswer: 'Las fuentes no lo dicen',
    noAnswerHint:
      'Preferimos no adivinar. Prueba con otras palabras o pregunta otra cosa.',
    audioFailed: 'No se ha podido reproducir el audio. Inténtalo de nuevo.',
    walkHistory: 'Antes, en este paseo',
    history: 'Preguntas anteriores',
    offline:
      'Las respuestas se buscan en internet. Tus lugares descargados siguen disponibles.',
    intro: {
      title: '¿Qué te gustaría saber?',
      message: 'Cada respuesta se lee en voz alta y cita sus fuentes.',
    },
    noPlace: {
      title: 'Aún no hay ningún lugar',
      message:
        'Sigue caminando. Podrás preguntar en cuanto llegues a un lugar.',
    },
    dictation: {
      listening: 'Escuchando…',
      listeningHint: 'Di tu pregunta. Se enviará en cuanto dejes de hablar.',
      noSpeech: 'No hemos oído nada. Toca Hablar para intentarlo de nuevo.',
      unavailable:
        'El reconocimiento de voz no está disponible ahora. Escribe tu pregunta.',
      denied:
        'Permite el micrófono para preguntar en voz alta o escribe tu pregunta.',
    },
  },
});
