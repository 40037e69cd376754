import { memoize } from 'es-toolkit';
import Database from 'libsql';
import type { SqlValue } from '../../../src/types/storage';

const PRAGMA_ASSIGNMENT_PATTERN = /^PRAGMA (\w+) =/;
const SELECT_PATTERN = /^select/i;

export type Disk = ReturnType<typeof createDisk>;

/** What outlives the app's process: an in-memory SQLite database, the files and the keychain. */
function createDisk() {
  const database = new Database(':memory:');
  const files = new Map<string, Uint8Array>();
  const keychain = new Map<string, string>();
  const lastSqlByPragma = new Map<string, string>();

  const prepareStatement = memoize((sql: string) => {
    const statement = database.prepare(sql);
    const columnNames = statement.columns().map((column) => column.name);
    return { statement: columnNames.length > 0 ? statement.raw() : statement, columnNames };
  });

  /** Setting a pragma can make SQLite compile every prepared statement again. */
  function setPragma(name: string, sql: string): void {
    if (lastSqlByPragma.get(name) !== sql) database.exec(sql);
    lastSqlByPragma.set(name, sql);
  }

  function executeSql(sql: string, parameters: SqlValue[] = []): SqlValue[][] {
    const pragmaName = PRAGMA_ASSIGNMENT_PATTERN.exec(sql)?.[1];
    if (pragmaName) {
      setPragma(pragmaName, sql);
      return [];
    }
    if (!SELECT_PATTERN.test(sql)) readTable.cache.clear();
    const { statement, columnNames } = prepareStatement(sql);
    if (columnNames.length > 0) return statement.all(parameters) as SqlValue[][];
    statement.run(parameters);
    return [];
  }

  /** The result is cached until the next write. */
  const readTable = memoize((table: string): readonly Record<string, any>[] => {
    const sql = `SELECT * FROM ${table}`;
    const { columnNames } = prepareStatement(sql);
    return executeSql(sql).map((row) =>
      Object.fromEntries(columnNames.map((name, index) => [name, row[index]])),
    );
  });

  function listTableNames() {
    return executeSql(
      "SELECT name FROM sqlite_schema WHERE type = 'table' AND name != 'sqlite_sequence'",
    ).flat();
  }

  function insertRows(table: SqlValue, rows: SqlValue[][]): void {
    for (const row of rows) executeSql(`INSERT INTO ${table} VALUES (${row.map(() => '?').join()})`, row);
  }

  function eraseData(): void {
    for (const table of listTableNames()) executeSql(`DELETE FROM ${table}`);
    files.clear();
    keychain.clear();
  }

  /** Returns a function that restores the database and the files. A backup excludes the keychain. */
  function createBackup(): () => void {
    const savedFiles = new Map(files);
    const savedTables = listTableNames().map((table) => ({
      table,
      rows: executeSql(`SELECT * FROM ${table}`),
    }));

    return () => {
      eraseData();
      database.exec('PRAGMA foreign_keys = OFF');
      for (const { table, rows } of savedTables) insertRows(table, rows);
      database.exec('PRAGMA foreign_keys = ON');
      savedFiles.forEach((bytes, path) => files.set(path, bytes));
    };
  }

  function rollBackTransaction(): void {
    if (database.inTransaction) executeSql('ROLLBACK');
  }

  return { files, keychain, executeSql, readTable, createBackup, rollBackTransaction, eraseData };
}

/** Histories reuse the disks, which saves migrating a database and preparing its statements each time. */
export const getDisk = memoize((_deviceName: string) => createDisk());
