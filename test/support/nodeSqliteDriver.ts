import { memoize } from 'es-toolkit';
import Database from 'libsql';
import { mkdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import type { SqliteDriver, SqlValue } from '../../src/types/storage';

function prepareStatement(database: Database.Database, sql: string) {
  const statement = database.prepare(sql);
  const returnsRows = statement.columns().length > 0;
  if (returnsRows) statement.raw();
  return (parameters: SqlValue[]) => {
    if (returnsRows) return statement.all(parameters) as SqlValue[][];
    statement.run(parameters);
    return [];
  };
}

export function createNodeSqliteDriver(directory: string): SqliteDriver {
  return {
    async openDatabase(fileName) {
      mkdirSync(directory, { recursive: true });
      const database = new Database(join(directory, fileName));
      const getStatement = memoize((sql: string) => prepareStatement(database, sql));
      return {
        execute: async (sql, parameters) => getStatement(sql)(parameters),
        async close() {
          getStatement.cache.clear();
          database.close();
        },
      };
    },

    async deleteDatabase(fileName) {
      for (const suffix of ['', '-wal', '-shm']) rmSync(join(directory, fileName + suffix), { force: true });
    },
  };
}
