import type { Mailer } from './dependencies';

/** Reports a stalled mail server before the app's call times out. */
const SMTP_TIMEOUT_MS = 6000;

export function createSmtpMailer(smtpUrl: string, sender: string): Mailer {
  return {
    async sendMail(message) {
      const { createTransport } = await import('nodemailer');
      return createTransport({
        url: smtpUrl,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      }).sendMail({ ...message, from: sender });
    },
  };
}
