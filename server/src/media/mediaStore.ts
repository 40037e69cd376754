import type { Readable } from 'node:stream';

interface StoredFile {
  stream: Readable;
  byteCount: number;
}

export interface ListedFile {
  key: string;
  byteCount: number;
}

/** A key has the form `<directory>/<file name>`. Removing what does not exist is no error. */
export interface MediaStore {
  /** Creates or replaces `key` atomically and resolves once it is durable. May move `sourcePath`. */
  saveFile(key: string, sourcePath: string): Promise<void>;
  openFile(key: string): Promise<StoredFile | null>;
  hasFile(key: string): Promise<boolean>;
  listFiles(directory: string): Promise<ListedFile[]>;
  removeFile(key: string): Promise<void>;
  removeDirectory(directory: string): Promise<void>;
}
