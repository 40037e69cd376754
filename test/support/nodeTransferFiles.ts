import { mkdir, mkdtemp, open, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { PickedFile, TemporaryFileStore } from '../../src/types/files';
import { sanitizeFileName } from '../../src/utils/sanitizeFileName';

/** Its URIs are absolute paths. */
export function createNodeTemporaryFileStore(rootDirectory: string): TemporaryFileStore {
  return {
    async writeFile(fileName, writeContent) {
      await mkdir(rootDirectory, { recursive: true });
      const directory = await mkdtemp(join(rootDirectory, 'file-'));
      const path = join(directory, sanitizeFileName(fileName));
      const handle = await open(path, 'a');
      try {
        await writeContent((bytes) => handle.appendFile(bytes)).finally(() => handle.close());
        return path;
      } catch (error) {
        await rm(directory, { recursive: true });
        throw error;
      }
    },
    takeBase64: (path) => readFile(path, 'base64').finally(() => rm(path)),
  };
}

export function createPickedFile(name: string, content: string | Uint8Array): PickedFile {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return {
    name,
    byteCount: bytes.length,
    readBytes: async (offset, byteCount) => bytes.subarray(offset, offset + byteCount),
    close: async () => {},
  };
}
