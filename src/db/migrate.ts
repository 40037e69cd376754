import type { SqliteConnection } from '../types/storage';
import migrations from './migrations/statements.json';
import { runInTransaction } from './runInTransaction';

/** Applies the missing migrations. `PRAGMA user_version` counts the applied ones. */
export async function migrateDatabase(connection: SqliteConnection): Promise<void> {
  const [versionRow] = await connection.execute('PRAGMA user_version', []);
  const appliedCount = Number(versionRow?.[0]);
  if (appliedCount === migrations.length) return;
  if (appliedCount > migrations.length) {
    throw new Error(`Database version ${appliedCount} is newer than the supported ${migrations.length}`);
  }

  await runInTransaction(connection, async () => {
    for (const statement of migrations.slice(appliedCount).flat()) await connection.execute(statement, []);
    await connection.execute(`PRAGMA user_version = ${migrations.length}`, []);
  });
}
