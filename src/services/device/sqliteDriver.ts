import { noop } from 'es-toolkit';
import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { SqliteDriver, SqlValue } from '../../types/storage';

async function executeStatement(database: SQLiteDatabase, sql: string, parameters: SqlValue[]) {
  const statement = await database.prepareAsync(sql);
  try {
    const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
    return await result.getAllAsync();
  } finally {
    // Finalizing always frees the statement. It rejects only to repeat an execution error, with less detail.
    await statement.finalizeAsync().catch(noop);
  }
}

export const sqliteDriver: SqliteDriver = {
  async openDatabase(fileName) {
    const database = await openDatabaseAsync(fileName);
    return {
      execute: (sql, parameters) => executeStatement(database, sql, parameters),
      close: () => database.closeAsync(),
    };
  },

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
