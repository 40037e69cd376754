import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { noop } from 'es-toolkit';
import { Pool } from 'pg';
import type { Logger } from 'pino';

const CONNECTION_TIMEOUT_MS = 10_000;

export type Database = NodePgDatabase & { $client: Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];

export function openDatabase(databaseUrl: string, poolSize: number, logger: Logger): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  });
  // A lost connection emits 'error' on its client, and on the pool too if the client was idle.
  // Either event would end the process without a listener. The pool reconnects on the next query.
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ err: error }, 'database connection lost'));
  });
  pool.on('error', noop);

  const db = drizzle({ client: pool, casing: 'snake_case' });
  // Drizzle 0.45 does not release the client when BEGIN fails, so outages would exhaust the pool.
  db.transaction = async (callback, config) => {
    const client = await pool.connect();
    try {
      return await drizzle({ client, casing: 'snake_case' }).transaction(callback, config);
    } finally {
      client.release();
    }
  };
  return db;
}
