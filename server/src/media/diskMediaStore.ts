import { mkdir, open, readdir, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { fsyncPath, ignoreMissingPath } from './fileSystem';
import type { ListedFile, MediaStore } from './mediaStore';

/** `saveFile` renames its source, which must be on the same file system as `rootDirectory`. */
export function createDiskMediaStore(rootDirectory: string): MediaStore {
  const resolveKey = (key: string) => path.join(rootDirectory, key);

  async function removePath(key: string): Promise<void> {
    await rm(resolveKey(key), { recursive: true, force: true });
    await fsyncPath(path.dirname(resolveKey(key))).catch(ignoreMissingPath);
  }

  return {
    async saveFile(key, sourcePath) {
      const directory = path.dirname(resolveKey(key));
      await fsyncPath(sourcePath);
      await mkdir(directory, { recursive: true, mode: 0o700 });
      await rename(sourcePath, resolveKey(key));
      await fsyncPath(directory);
      await fsyncPath(rootDirectory);
    },
    async openFile(key) {
      const handle = await open(resolveKey(key)).catch(ignoreMissingPath);
      if (!handle) return null;
      const { size } = await handle.stat();
      return { stream: handle.createReadStream(), byteCount: size };
    },
    async hasFile(key) {
      return (await stat(resolveKey(key)).catch(ignoreMissingPath)) !== null;
    },
    async listFiles(directory) {
      const files: ListedFile[] = [];
      for (const fileName of (await readdir(resolveKey(directory)).catch(ignoreMissingPath)) ?? []) {
        const key = `${directory}/${fileName}`;
        files.push({ key, byteCount: (await stat(resolveKey(key))).size });
      }
      return files;
    },
    removeFile: removePath,
    removeDirectory: removePath,
  };
}
