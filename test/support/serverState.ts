import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { delay } from 'es-toolkit';
import type { TestDatabase } from './testDatabase';

const POLL_INTERVAL_MS = 20;
const POLL_TIMEOUT_MS = 30_000;

/** Returns every row of every table, as sorted strings that start with the table's name. */
export async function dumpRows({ database }: { database: TestDatabase }): Promise<string[]> {
  const tables = await database.query("select tablename as name from pg_tables where schemaname = 'public'");
  const selects = tables.map(({ name }) => `select '${name} ' || to_jsonb(t)::text as row from ${name} t`);
  return (await database.query(selects.join(' union all '))).map(({ row }) => row).sort();
}

/** Returns the sorted relative path of every file under `mediaDirectory`, staged uploads included. */
export async function listMediaFiles({ mediaDirectory }: { mediaDirectory: string }): Promise<string[]> {
  const entries = await readdir(mediaDirectory, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => path.relative(mediaDirectory, path.join(entry.parentPath, entry.name)))
    .sort();
}

export function waitForBlockedQuery({ database }: { database: TestDatabase }): Promise<void> {
  const statement = "select from pg_stat_activity where datname = $1 and wait_event_type = 'Lock'";
  return waitUntil(async () => (await database.query(statement, [database.name])).length > 0);
}

export async function waitUntil(predicate: () => unknown): Promise<void> {
  const deadline = Date.now() + POLL_TIMEOUT_MS;
  while (!(await predicate())) {
    if (Date.now() > deadline) throw new Error(`Still false after ${POLL_TIMEOUT_MS} ms: ${predicate}`);
    await delay(POLL_INTERVAL_MS);
  }
}
