import { once } from 'node:events';
import { pino } from 'pino';
import { loadConfig } from './config';
import { createSmtpMailer } from './mail/smtpMailer';
import { startServer } from './startServer';

async function runServer(): Promise<void> {
  const config = loadConfig(process.env);
  const logger = pino();
  const server = await startServer({ config, mailer: createSmtpMailer(config), logger });
  const shutdownSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  logger.info({ url: server.url }, 'listening');

  await shutdownSignal;
  logger.info('draining');
  await server.close();
}

runServer().catch((error: Error) => {
  console.error(`Benchtag server: ${error.message}`);
  process.exitCode = 1;
});
