import Database from 'libsql';
import { mkdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import type { SqliteDriver, SqlValue } from '../../src/types/storage';

export function createNodeSqliteDriver(directory: string): SqliteDriver {
  return {
    async openDatabase(fileName) {
      mkdirSync(directory, { recursive: true });
      const database = new Database(join(directory, fileName));
      return {
        async execute(sql, parameters) {
          const statement = database.prepare(sql);
          if (statement.columns().length > 0) return statement.raw().all(parameters) as SqlValue[][];
          statement.run(parameters);
          return [];
        },
        async close() {
          database.close();
        },
      };
    },

    async deleteDatabase(fileName) {
      for (const suffix of ['', '-wal', '-shm']) rmSync(join(directory, fileName + suffix), { force: true });
    },
  };
}
