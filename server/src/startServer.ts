import { once } from 'es-toolkit';
import type { RequestHandler } from 'express';
import type { Logger } from 'pino';
import { createBackgroundTasks } from './backgroundTasks';
import type { Config } from './config';
import type { Clock, ServerContext } from './context';
import { createApp } from './createApp';
import { openDatabase } from './db/connection';
import { migrateDatabase } from './db/migrate';
import { startHttpServer } from './http/httpServer';
import { serializeError } from './logging';
import type { Mailer } from './mail/mailer';
import { openMediaStore } from './media/openMediaStore';
import { createStagingDirectory } from './media/staging';
import { scheduleSweeps } from './sweep/sweep';

export interface ServerOptions {
  config: Config;
  mailer: Mailer;
  logger: Logger;
  /** Defaults to the system clock. */
  clock?: Clock;
  /** Runs before all of the server's own middleware. */
  middleware?: RequestHandler[];
}

export interface RunningServer {
  url: string;
  context: ServerContext;
  /** Drains requests and background tasks, then closes the database connections. Idempotent. */
  close(): Promise<void>;
}

/** Migrates the database and listens. A failure names the setting that it concerns. */
export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { config, middleware = [] } = options;
  const context = await createContext(options);
  try {
    await migrateDatabase(context.db).catch(rethrowAs('Cannot migrate the database at DATABASE_URL'));
    const httpServer = await startHttpServer(createApp(context, middleware), config.host, config.port).catch(
      rethrowAs('Cannot listen on HOST and PORT'),
    );
    const cancelSweeps = scheduleSweeps(context);
    const close = once(async () => {
      cancelSweeps();
      await httpServer.close();
      await closeContext(context);
    });
    return { url: httpServer.url, context, close };
  } catch (error) {
    await closeContext(context);
    throw error;
  }
}

async function createContext(options: ServerOptions): Promise<ServerContext> {
  const { config, mailer, clock = Date } = options;
  const logger = options.logger.child({}, { serializers: { err: serializeError } });
  await createStagingDirectory(config.mediaDirectory).catch(rethrowAs('Cannot write to MEDIA_DIR'));
  const mediaStore = await openMediaStore(config).catch(rethrowAs('Cannot open S3_BUCKET at S3_ENDPOINT'));
  return {
    config,
    mailer,
    logger,
    clock,
    db: openDatabase(config.databaseUrl, config.databasePoolSize, logger),
    mediaDb: openDatabase(config.databaseUrl, Math.ceil(config.databasePoolSize / 2), logger),
    mediaStore,
    backgroundTasks: createBackgroundTasks(logger),
  };
}

async function closeContext({ backgroundTasks, db, mediaDb }: ServerContext): Promise<void> {
  await backgroundTasks.drain();
  await Promise.all([db.$client.end(), mediaDb.$client.end()]);
}

function rethrowAs(summary: string) {
  return (cause: NodeJS.ErrnoException): never => {
    throw new Error(`${summary}: ${cause.message || cause.code}`, { cause });
  };
}
