import Database from 'libsql';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const databaseDirectory = mkdtempSync(path.join(tmpdir(), 'benchtag-expo-sqlite-'));
export const openStatements = new Set();

function prepareStatement(database, sql) {
  const statement = database.prepare(sql);
  let hasFailed = false;
  openStatements.add(statement);
  return {
    async executeForRawResultAsync(parameters) {
      hasFailed = true;
      const returnsRows = statement.columns().length > 0;
      const rows = returnsRows ? statement.raw().all(parameters) : [];
      if (!returnsRows) statement.run(parameters);
      hasFailed = false;
      return { getAllAsync: async () => rows };
    },
    async finalizeAsync() {
      openStatements.delete(statement);
      // sqlite3_finalize returns the error code of the last execution.
      if (hasFailed) throw new Error('Error finalizing statement');
    },
  };
}

/** The part of expo-sqlite that the driver uses, on a real SQLite file. */
export async function openDatabaseAsync(fileName) {
  const database = new Database(path.join(databaseDirectory, fileName));
  return {
    prepareAsync: async (sql) => prepareStatement(database, sql),
    execAsync: async (sql) => database.exec(sql),
    closeAsync: async () => database.close(),
  };
}

/** Like the native modules, rejects for a missing file and ignores journal files. */
export async function deleteDatabaseAsync(fileName) {
  rmSync(path.join(databaseDirectory, fileName));
}
