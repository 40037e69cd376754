import { noop } from 'es-toolkit';
import type { SqliteConnection } from '../types/storage';

export async function runInTransaction<Result>(
  connection: SqliteConnection,
  work: () => PromiseLike<Result>,
): Promise<Result> {
  await connection.execute('BEGIN IMMEDIATE', []);
  try {
    const result = await work();
    await connection.execute('COMMIT', []);
    return result;
  } catch (error) {
    // After SQLITE_FULL, SQLite has already rolled back. The failing ROLLBACK must not mask `error`.
    await connection.execute('ROLLBACK', []).catch(noop);
    throw error;
  }
}
