import { Directory, File, Paths } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';
import type { FileStore } from '../../types/storage';

function getFile(path: string): File {
  return new File(Paths.document, path);
}

/** The cache and documents directories share a volume, so the move is an atomic rename. */
function moveFile(source: File, path: string): void {
  const destination = getFile(path);
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  source.moveSync(destination, { overwrite: true });
}

function deleteIfExists(target: File | Directory): void {
  if (target.exists) target.delete();
}

export const fileStore: FileStore = {
  async importFile(sourceUri, path) {
    moveFile(new File(sourceUri), path);
  },

  async writeBytes(path, bytes) {
    // These calls are synchronous, so two writes never hold the temporary file at once.
    const temporaryFile = new File(Paths.cache, 'partial-write');
    temporaryFile.create({ overwrite: true });
    temporaryFile.write(bytes);
    moveFile(temporaryFile, path);
  },

  async openBlob(path) {
    const file = getFile(path);
    if (!file.exists) throw new Error(`No file exists at path ${path}`);
    return file;
  },

  async resolveUri(path) {
    return getFile(path).uri;
  },

  async listFileNames(path) {
    const directory = new Directory(Paths.document, path);
    // `Directory.list` blocks the JavaScript thread, and creates a native object for each file.
    return directory.exists ? readDirectoryAsync(directory.uri) : [];
  },

  async deleteFile(path) {
    deleteIfExists(getFile(path));
  },

  async deleteDirectory(path) {
    deleteIfExists(new Directory(Paths.document, path));
  },
};
