import { noop } from 'es-toolkit';
import {
  deleteDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
  type SQLiteStatement,
} from 'expo-sqlite';
import type { SqliteConnection, SqliteDriver, SqlValue } from '../../types/storage';

/** Reuses prepared statements, which halves the native calls. The app has a bounded set of SQL texts. */
function createConnection(database: SQLiteDatabase): SqliteConnection {
  const statementBySql = new Map<string, SQLiteStatement>();

  return {
    async execute(sql, parameters) {
      const statement = statementBySql.get(sql) ?? (await database.prepareAsync(sql));
      statementBySql.set(sql, statement);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        return await result.getAllAsync();
      } catch (error) {
        // A failed statement repeats its error when it is reset or finalized, so it cannot be reused.
        statementBySql.delete(sql);
        await statement.finalizeAsync().catch(noop);
        throw error;
      }
    },

    async close() {
      const statements = [...statementBySql.values()];
      statementBySql.clear();
      for (const statement of statements) await statement.finalizeAsync();
      await database.closeAsync();
    },
  };
}

export const sqliteDriver: SqliteDriver = {
  openDatabase: async (fileName) => createConnection(await openDatabaseAsync(fileName)),

  async deleteDatabase(fileName) {
    // deleteDatabaseAsync rejects for a missing file and leaves journal files behind.
    // Opening creates the file, and leaving WAL mode makes SQLite remove the journals.
    const database = await openDatabaseAsync(fileName);
    try {
      await database.execAsync('PRAGMA journal_mode = DELETE');
    } finally {
      await database.closeAsync();
    }
    await deleteDatabaseAsync(fileName);
  },
};
