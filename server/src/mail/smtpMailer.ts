import { createTransport } from 'nodemailer';
import type { Config } from '../config';
import type { Mailer } from './mailer';

/** Bounds how long an unresponsive relay can delay a shutdown. */
const SMTP_TIMEOUT_MS = 20_000;

export function createSmtpMailer({ smtpUrl, mailFrom }: Pick<Config, 'smtpUrl' | 'mailFrom'>): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async send(mail) {
      await transport.sendMail({ ...mail, from: mailFrom });
    },
  };
}
