import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { FileStore } from '../../src/types/storage';

/** Its URIs are absolute paths. */
export function createNodeFileStore(rootDirectory: string): FileStore {
  const resolvePath = (path: string) => join(rootDirectory, path);
  const createParentDirectory = (path: string) => mkdir(dirname(resolvePath(path)), { recursive: true });

  return {
    async importFile(sourceUri, path) {
      await createParentDirectory(path);
      await rename(sourceUri, resolvePath(path));
    },
    async writeBytes(path, bytes) {
      await createParentDirectory(path);
      await writeFile(resolvePath(path), bytes);
    },
    async openBlob(path) {
      return new Blob([new Uint8Array(await readFile(resolvePath(path)))], { type: 'image/jpeg' });
    },
    resolveUri: async (path) => resolvePath(path),
    listFileNames: async (directory) =>
      existsSync(resolvePath(directory)) ? readdir(resolvePath(directory)) : [],
    deleteFile: (path) => rm(resolvePath(path), { force: true }),
    deleteDirectory: (directory) => rm(resolvePath(directory), { force: true, recursive: true }),
  };
}
