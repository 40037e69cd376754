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
import { createDiskMediaStore } from './media/diskMediaStore';
import { createStagingDirectory } from './media/staging';

const POOL_SIZE = 10;
const MEDIA_POOL_SIZE = 5;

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
  const context = createContext(options);
  try {
    await createStagingDirectory(config.mediaDirectory).catch(rethrowAs('Cannot write to MEDIA_DIR'));
    await migrateDatabase(context.db).catch(rethrowAs('Cannot migrate the database at DATABASE_URL'));
    const httpServer = await startHttpServer(createApp(context, middleware), config.host, config.port).catch(
      rethrowAs('Cannot listen on HOST and PORT'),
    );
    const close = once(async () => {
      await httpServer.close();
      await closeContext(context);
    });
    return { url: httpServer.url, context, close };
  } catch (error) {
    await closeContext(context);
    throw error;
  }
}

function createContext({ config, mailer, logger: baseLogger, clock = Date }: ServerOptions): ServerContext {
  const logger = baseLogger.child({}, { serializers: { err: serializeError } });
  return {
    config,
    mailer,
    logger,
    clock,
    db: openDatabase(config.databaseUrl, POOL_SIZE, logger),
    mediaDb: openDatabase(config.databaseUrl, MEDIA_POOL_SIZE, logger),
    mediaStore: createDiskMediaStore(config.mediaDirectory),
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
