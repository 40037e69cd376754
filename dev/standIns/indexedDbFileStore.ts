import { createStore, del, get, keys, set } from 'idb-keyval';
import type { FileStore } from '../../src/types/storage';

// As on a phone, a missing file has a URI, which fails to load.
const MISSING_FILE_URI = 'data:,';

const store = createStore('benchtag-files', 'files');
const objectUrlsByPath = new Map<string, string>();

function revokeObjectUrl(path: string): void {
  const objectUrl = objectUrlsByPath.get(path);
  if (objectUrl) URL.revokeObjectURL(objectUrl);
  objectUrlsByPath.delete(path);
}

async function writeBlob(path: string, blob: Blob): Promise<void> {
  await set(path, blob, store);
  revokeObjectUrl(path);
}

async function deleteFile(path: string): Promise<void> {
  await del(path, store);
  revokeObjectUrl(path);
}

async function listDescendantPaths(directory: string): Promise<string[]> {
  const paths = await keys<string>(store);
  return paths.filter((path) => path.startsWith(`${directory}/`));
}

export const indexedDbFileStore: FileStore = {
  async importFile(sourceUri, path) {
    const response = await fetch(sourceUri);
    await writeBlob(path, await response.blob());
  },

  writeBytes: (path, bytes) => writeBlob(path, new Blob([new Uint8Array(bytes)])),

  async openBlob(path) {
    const blob = await get<Blob>(path, store);
    if (!blob) throw new Error(`No file exists at path ${path}`);
    return blob;
  },

  async resolveUri(path) {
    const blob = await get<Blob>(path, store);
    if (!blob) return MISSING_FILE_URI;
    const objectUrl = objectUrlsByPath.get(path) ?? URL.createObjectURL(blob);
    objectUrlsByPath.set(path, objectUrl);
    return objectUrl;
  },

  async listFileNames(directory) {
    const paths = await listDescendantPaths(directory);
    return paths.map((path) => path.slice(directory.length + 1));
  },

  deleteFile,

  async deleteDirectory(directory) {
    const paths = await listDescendantPaths(directory);
    await Promise.all(paths.map(deleteFile));
  },
};
