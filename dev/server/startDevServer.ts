import path from 'node:path';
import { pino } from 'pino';
import { loadConfig } from '../../server/src/config';
import type { Mailer } from '../../server/src/mail/mailer';
import { startServer, type RunningServer } from '../../server/src/startServer';
import { prepareDevDatabase } from './devDatabase';

const consoleMailer: Mailer = {
  async send({ to, subject, text }) {
    console.log(`\nMail to ${to}: ${subject}\n\n${text}\n`);
  },
};

/** Starts the real server on a free port, with a mailer that prints to the terminal. */
export async function startDevServer(): Promise<RunningServer> {
  const config = loadConfig({
    DATABASE_URL: await prepareDevDatabase(),
    MEDIA_DIR: path.resolve(__dirname, '../.data/media'),
    PORT: '0',
    // Required settings, which consoleMailer ignores.
    SMTP_URL: 'smtp://unused.invalid',
    MAIL_FROM: 'benchtag@example.com',
  });
  return startServer({ config, mailer: consoleMailer, logger: pino({ level: 'error' }) });
}
