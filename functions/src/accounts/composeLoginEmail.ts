import {
  LOGIN_CODE_LIFETIME_MINUTES as MINUTES,
  PALETTES,
  type Language,
} from '@hereabouts/contracts';
import type { MailMessage } from '../core/dependencies';

interface EmailMessages {
  /** Follows the code, which a notification then shows first. */
  subject: string;
  heading: string;
  instruction: string;
  disclaimer: string;
}

const MESSAGES: Record<Language, EmailMessages> = {
  en: {
    subject: 'is your Hereabouts sign-in code',
    heading: 'Your sign-in code',
    instruction: `Enter this code in Hereabouts. It works once and is valid for ${MINUTES} minutes.`,
    disclaimer:
      'Didn’t ask for a code? You can ignore this email. Nobody can sign in without it.',
  },
  nb: {
    subject: 'er innloggingskoden din til Hereabouts',
    heading: 'Innloggingskoden din',
    instruction: `Skriv inn denne koden i Hereabouts. Den kan brukes én gang og er gyldig i ${MINUTES} minutter.`,
    disclaimer:
      'Har du ikke bedt om en kode? Da kan du se bort fra denne e-posten. Ingen kan logge inn uten koden.',
  },
  de: {
    subject: 'ist dein Anmeldecode für Hereabouts',
    heading: 'Dein Anmeldecode',
    instruction: `Gib diesen Code in Hereabouts ein. Er funktioniert einmal und ist ${MINUTES} Minuten gültig.`,
    disclaimer:
      'Du hast keinen Code angefordert? Dann kannst du diese E-Mail ignorieren. Ohne den Code kann sich niemand anmelden.',
  },
  fr: {
    subject: 'est votre code de connexion Hereabouts',
    heading: 'Votre code de connexion',
    instruction: `Saisissez ce code dans Hereabouts. Il est à usage unique et reste valable ${MINUTES} minutes.`,
    disclaimer:
      'Vous n’avez pas demandé de code\u00a0? Vous pouvez ignorer cet e-mail. Personne ne peut se connecter sans ce code.',
  },
  es: {
    subject: 'es tu código de acceso a Hereabouts',
    heading: 'Tu código de acceso',
    instruction: `Introduce este código en Hereabouts. Solo sirve una vez y es válido durante ${MINUTES} minutos.`,
    disclaimer:
      '¿No has pedido ningún código? Puedes ignorar este correo. Nadie puede iniciar sesión sin él.',
  },
};

/** Mail clients need tables and inline styles, and load no web fonts. */
function renderHtml(code: string, language: Language): string {
  const { heading, instruction, disclaimer } = MESSAGES[language];
  const palette = PALETTES.light;
  const serif = 'Bitter,Georgia,serif';
  const sansSerif = "'Source Sans 3',Helvetica,Arial,sans-serif";
  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<title>${heading}</title>
</head>
<body style="margin:0;padding:32px 20px;background:${palette.background};color:${palette.text}">
<table role="presentation" align="center" cellpadding="0" cellspacing="0" style="width:100%;max-width:440px">
<tr><td style="padding:0 4px 16px;font:700 20px/26px ${serif};color:${palette.accentText}">Hereabouts</td></tr>
<tr><td style="padding:24px;background:${palette.surface};border:1px solid ${palette.border};border-radius:16px">
<h1 style="margin:0;font:700 26px/32px ${serif}">${heading}</h1>
<p style="margin:20px 0;padding:18px 0;border-radius:14px;background:${palette.accentSoft};font:700 36px/40px ${sansSerif};letter-spacing:8px;text-align:center">${code}</p>
<p style="margin:0;font:17px/24px ${sansSerif}">${instruction}</p>
</td></tr>
<tr><td style="padding:16px 4px 0;font:15px/20px ${sansSerif};color:${palette.textMuted}">${disclaimer}</td></tr>
</table>
</body>
</html>`;
}

export function composeLoginEmail(
  email: string,
  code: string,
  language: Language,
): MailMessage {
  const { subject, heading, instruction, disclaimer } = MESSAGES[language];
  return {
    to: email,
    subject: `${code} ${subject}`,
    text: [heading, code, instruction, disclaimer].join('\n\n'),
    html: renderHtml(code, language),
  };
}
