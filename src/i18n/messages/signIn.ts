import { defineMessages } from '../defineMessages';

export const signInMessages = defineMessages({
  en: {
    tagline:
      'Put your phone in your pocket and hear the story of every place you pass.',
    emailLabel: 'Email',
    emailPlaceholder: 'name@example.com',
    invalidEmail: 'Enter an address like name@example.com.',
    sendCode: 'Send me a code',
    footnote: 'Free, and no password to remember.',
    codeTitle: 'Check your email',
    codeSent:
      'We sent a {{digitCount}}-digit code to {{email}}. It works for {{minutes}} minutes.',
    codeLabel: 'Sign-in code',
    submit: 'Sign in',
    resend: 'Send a new code',
    resendCountdown: 'Send a new code in {{time}}',
    codeResent: 'A new code is on its way.',
  },
  nb: {
    tagline:
      'Legg telefonen i lomma og hør historien om hvert sted du går forbi.',
    emailLabel: 'E-post',
    emailPlaceholder: 'navn@example.com',
    invalidEmail: 'Skriv inn en adresse som navn@example.com.',
    sendCode: 'Send meg en kode',
    footnote: 'Gratis, og uten passord å huske.',
    codeTitle: 'Sjekk e-posten din',
    codeSent:
      'Vi har sendt en {{digitCount}}-sifret kode til {{email}}. Den gjelder i {{minutes}} minutter.',
    codeLabel: 'Innloggingskode',
    submit: 'Logg inn',
    resend: 'Send en ny kode',
    resendCountdown: 'Send en ny kode om {{time}}',
    codeResent: 'En ny kode er på vei.',
  },
  de: {
    tagline:
      'Steck dein Handy ein und hör die Geschichte jedes Ortes auf deinem Weg.',
    emailLabel: 'E-Mail',
    emailPlaceholder: 'name@example.com',
    invalidEmail: 'Gib eine Adresse wie name@example.com ein.',
    sendCode: 'Code senden',
    footnote: 'Kostenlos und ganz ohne Passwort.',
    codeTitle: 'Schau in dein Postfach',
    codeSent:
      'Wir haben einen {{digitCount}}-stelligen Code an {{email}} geschickt. Er gilt {{minutes}} Minuten.',
    codeLabel: 'Anmeldecode',
    submit: 'Anmelden',
    resend: 'Neuen Code senden',
    resendCountdown: 'Neuen Code in {{time}} anfordern',
    codeResent: 'Ein neuer Code ist unterwegs.',
  },
  fr: {
    tagline:
      'Rangez votre téléphone et écoutez l’histoire de chaque lieu sur votre chemin.',
    emailLabel: 'E-mail',
    emailPlaceholder: 'nom@example.com',
    invalidEmail: 'Saisissez une adresse comme nom@example.com.',
    sendCode: 'Recevoir un code',
    footnote: 'Gratuit, et sans mot de passe à retenir.',
    codeTitle: 'Consultez vos e-mails',
    codeSent:
      'Nous avons envoyé un code à {{digitCount}} chiffres à {{email}}. Il est valable {{minutes}} minutes.',
    codeLabel: 'Code de connexion',
    submit: 'Se connecter',
    resend: 'Envoyer un nouveau code',
    resendCountdown: 'Nouveau code possible dans {{time}}',
    codeResent: 'Un nouveau code est en route.',
  },
  es: {
    tagline:
      'Guarda el teléfono en el bolsillo y escucha la historia de cada lugar por el que pasas.',
    emailLabel: 'Correo electrónico',
    emailPlaceholder: 'nombre@example.com',
    invalidEmail: 'Escribe una dirección como nombre@example.com.',
    sendCode: 'Enviarme un código',
    footnote: 'Gratis y sin contraseñas que recordar.',
    codeTitle: 'Revisa tu correo',
    codeSent:
      'Hemos enviado un código de {{digitCount}} dígitos a {{email}}. Es válido durante {{minutes}} minutos.',
    codeLabel: 'Código de acceso',
    submit: 'Iniciar sesión',
    resend: 'Enviar un código nuevo',
    resendCountdown: 'Podrás pedir otro código en {{time}}',
    codeResent: 'Te hemos enviado un código nuevo.',
  },
});
