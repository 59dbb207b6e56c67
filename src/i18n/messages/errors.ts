import type { ApiErrorCode } from '@hereabouts/contracts';
import { defineMessages } from '../defineMessages';

export const errorsMessages = defineMessages<Record<ApiErrorCode, string>>({
  en: {
    offline: 'You’re offline. Connect to the internet and try again.',
    timeout: 'That took too long. Check your connection and try again.',
    unauthenticated: 'Your sign-in has expired. Sign out, then sign in again.',
    accountDeleted: 'This account has been deleted.',
    permissionDenied: 'Your account isn’t allowed to do that.',
    invalidRequest: 'We couldn’t use that. Check what you entered.',
    notFound: 'This is no longer available.',
    conflict: 'This was changed in the meantime. Try again.',
    limitExceeded: 'You’ve reached the limit. Delete something to make room.',
    rateLimited: 'Too many requests for now. Wait a while and try again.',
    sourcesUnavailable: 'Our sources aren’t answering. Try again in a moment.',
    wrongCode: 'That code isn’t right. Check it and try again.',
    expiredCode: 'That code has expired. Ask for a new one.',
    tooManyAttempts: 'Too many wrong tries. Ask for a new code.',
    mailFailed: 'We couldn’t send the email. Check the address and try again.',
    tooFewPlaces:
      'There are too few places here for a route. Try another starting point.',
    invalidPhoto: 'We couldn’t read that photo. Take another one.',
    photoTooLarge: 'That photo is too large. Take another one.',
    internal: 'We ran into a problem. Try again in a moment.',
  },
  nb: {
    offline: 'Du er uten nett. Koble til og prøv igjen.',
    timeout: 'Det tok for lang tid. Sjekk tilkoblingen og prøv igjen.',
    unauthenticated: 'Innloggingen er utløpt. Logg ut og inn igjen.',
    accountDeleted: 'Denne kontoen er slettet.',
    permissionDenied: 'Kontoen din har ikke tilgang til dette.',
    invalidRequest: 'Dette kunne vi ikke bruke. Sjekk det du skrev inn.',
    notFound: 'Dette er ikke lenger tilgjengelig.',
    conflict: 'Dette er endret i mellomtiden. Prøv igjen.',
    limitExceeded: 'Du har nådd grensen. Slett noe for å få plass.',
    rateLimited: 'For mange forespørsler akkurat nå. Vent litt og prøv igjen.',
    sourcesUnavailable: 'Kildene våre svarer ikke. Prøv igjen om litt.',
    wrongCode: 'Koden stemmer ikke. Sjekk den og prøv igjen.',
    expiredCode: 'Koden er utløpt. Be om en ny.',
    tooManyAttempts: 'For mange mislykkede forsøk. Be om en ny kode.',
    mailFailed: 'Vi fikk ikke sendt e-posten. Sjekk adressen og prøv igjen.',
    tooFewPlaces:
      'Det er for få steder her til en rute. Prøv et annet startpunkt.',
    invalidPhoto: 'Vi kunne ikke lese bildet. Ta et nytt.',
    photoTooLarge: 'Bildet er for stort. Ta et nytt.',
    internal: 'Det oppstod et problem. Prøv igjen om litt.',
  },
  de: {
    offline:
      'Du bist offline. Verbinde dich mit dem Internet und versuch es noch einmal.',
    timeout:
      'Das hat zu lange gedauert. Prüfe deine Verbindung und versuch es noch einmal.',
    unauthenticated:
      'Deine Anmeldung ist abgelaufen. Melde dich ab und wieder an.',
    accountDeleted: 'Dieses Konto wurde gelöscht.',
    permissionDenied: 'Dein Konto hat dafür keine Berechtigung.',
    invalidRequest: 'Das ließ sich nicht verarbeiten. Prüfe deine Eingabe.',
    notFound: 'Das ist nicht mehr verfügbar.',
    conflict: 'Das wurde inzwischen geändert. Versuch es noch einmal.',
    limitExceeded:
      'Du hast das Limit erreicht. Lösche etwas, um Platz zu schaffen.',
    rateLimited:
      'Zu viele Anfragen. Warte eine Weile und versuch es noch einmal.',
    sourcesUnavailable:
      'Unsere Quellen antworten gerade nicht. Versuch es gleich noch einmal.',
    wrongCode: 'Der Code stimmt nicht. Prüfe ihn und versuch es noch einmal.',
    expiredCode: 'Der Code ist abgelaufen. Fordere einen neuen an.',
    tooManyAttempts: 'Zu viele Fehlversuche. Fordere einen neuen Code an.',
    mailFailed:
      'Wir konnten die E-Mail nicht senden. Prüfe die Adresse und versuch es noch einmal.',
    tooFewPlaces:
      'Hier gibt es zu wenige Orte für eine Route. Wähle einen anderen Startpunkt.',
    invalidPhoto: 'Wir konnten das Foto nicht lesen. Nimm ein neues auf.',
    photoTooLarge: 'Das Foto ist zu groß. Nimm ein neues auf.',
    internal: 'Es ist ein Fehler aufgetreten. Versuch es gleich noch einmal.',
  },
  fr: {
    offline: 'Vous êtes hors ligne. Connectez-vous à Internet et réessayez.',
    timeout:
      'Cela a pris trop de temps. Vérifiez votre connexion et réessayez.',
    unauthenticated:
      'Votre session a expiré. Déconnectez-vous, puis reconnectez-vous.',
    accountDeleted: 'Ce compte a été supprimé.',
    permissionDenied: 'Votre compte n’est pas autorisé à faire cela.',
    invalidRequest: 'Cette demande n’est pas valide. Vérifiez votre saisie.',
    notFound: 'Ce contenu n’est plus disponible.',
    conflict: 'Cet élément a été modifié entre-temps. Réessayez.',
    limitExceeded:
      'Vous avez atteint la limite. Supprimez un élément pour faire de la place.',
    rateLimited: 'Trop de demandes pour le moment. Patientez, puis réessayez.',
    sourcesUnavailable:
      'Nos sources ne répondent pas. Réessayez dans un instant.',
    wrongCode: 'Ce code est incorrect. Vérifiez-le et réessayez.',
    expiredCode: 'Ce code a expiré. Demandez-en un nouveau.',
    tooManyAttempts: 'Trop d’essais incorrects. Demandez un nouveau code.',
    mailFailed:
      'Nous n’avons pas pu envoyer l’e-mail. Vérifiez l’adresse et réessayez.',
    tooFewPlaces:
      'Il y a trop peu de lieux ici pour un itinéraire. Essayez un autre point de départ.',
    invalidPhoto: 'Cette photo est illisible. Prenez-en une autre.',
    photoTooLarge: 'Cette photo est trop volumineuse. Prenez-en une autre.',
    internal: 'Une erreur s’est produite. Réessayez dans un instant.',
  },
  es: {
    offline: 'No tienes conexión. Conéctate a internet y vuelve a intentarlo.',
    timeout: 'Ha tardado demasiado. Revisa tu conexión y vuelve a intentarlo.',
    unauthenticated: 'Tu sesión ha caducado. Ciérrala y vuelve a iniciarla.',
    accountDeleted: 'Esta cuenta se ha eliminado.',
    permissionDenied: 'Tu cuenta no tiene permiso para hacer eso.',
    invalidRequest: 'No hemos podido procesarlo. Revisa lo que has escrito.',
    notFound: 'Esto ya no está disponible.',
    conflict: 'Esto ha cambiado mientras tanto. Vuelve a intentarlo.',
    limitExceeded: 'Has llegado al límite. Elimina algo para hacer sitio.',
    rateLimited:
      'Demasiadas solicitudes. Espera un rato y vuelve a intentarlo.',
    sourcesUnavailable:
      'Nuestras fuentes no responden. Inténtalo de nuevo en un momento.',
    wrongCode: 'El código no es correcto. Revísalo y vuelve a intentarlo.',
    expiredCode: 'El código ha caducado. Pide uno nuevo.',
    tooManyAttempts: 'Demasiados intentos fallidos. Pide un código nuevo.',
    mailFailed:
      'No hemos podido enviar el correo. Revisa la dirección y vuelve a intentarlo.',
    tooFewPlaces:
      'Aquí hay muy pocos lugares para una ruta. Prueba otro punto de partida.',
    invalidPhoto: 'No hemos podido leer la foto. Haz otra.',
    photoTooLarge: 'La foto es demasiado grande. Haz otra.',
    internal: 'Ha habido un problema. Inténtalo de nuevo en un momento.',
  },
});
