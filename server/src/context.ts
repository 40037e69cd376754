import type { Logger } from 'pino';
import type { BackgroundTasks } from './backgroundTasks';
import type { Config } from './config';
import type { Database } from './db/connection';
import type { Mailer } from './mail/mailer';
import type { MediaStore } from './media/mediaStore';

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  now(): number;
}

export interface ServerContext {
  config: Config;
  db: Database;
  /** A separate pool for transactions that wait on `mediaStore`, so that slow storage cannot starve `db`. */
  mediaDb: Database;
  mediaStore: MediaStore;
  mailer: Mailer;
  logger: Logger;
  clock: Clock;
  backgroundTasks: BackgroundTasks;
}
