export type SqlValue = string | number | null;

/** One SQLite connection. */
export interface SqliteConnection {
  /** Runs one statement and returns its rows as arrays of column values. */
  execute(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}

export interface SqliteDriver {
  openDatabase(fileName: string): Promise<SqliteConnection>;
  /** Deletes a closed database with its journal files. A missing database is not an error. */
  deleteDatabase(fileName: string): Promise<void>;
}

/** Paths are relative to the documents directory, which iOS moves when the app is updated. */
export interface FileStore {
  /** Moves the temporary file at `sourceUri` to `path`, creating directories and replacing any file. */
  importFile(sourceUri: string, path: string): Promise<void>;
  /** Writes atomically, creating directories and replacing any file. */
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Returns the file in a form that `FormData` accepts. Rejects if it does not exist. */
  openBlob(path: string): Promise<Blob>;
  /** Returns a URI for image views and `ImageResizer`. It is valid until the app exits. */
  resolveUri(path: string): Promise<string>;
  /** Lists `directory`, which must have no subdirectories. Returns an empty array if it does not exist. */
  listFileNames(directory: string): Promise<string[]>;
  /** A missing file is not an error. */
  deleteFile(path: string): Promise<void>;
  /** Deletes recursively. A missing directory is not an error. */
  deleteDirectory(directory: string): Promise<void>;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
