import { millisecondsInHour } from 'date-fns/constants';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { TemporaryFileStore } from '../../types/files';
import { sanitizeFileName } from '../../utils/sanitizeFileName';

// The recipient of a shared file may still be reading it after the share sheet has closed.
const RETENTION_MS = millisecondsInHour;

let createdFileCount = 0;

function getRootDirectory(): Directory {
  return new Directory(Paths.cache, 'temporary');
}

export function deleteStaleTemporaryFiles(): void {
  const rootDirectory = getRootDirectory();
  if (!rootDirectory.exists) return;
  for (const directory of rootDirectory.list()) {
    const createdAt = Number.parseInt(directory.name, 10);
    if (Math.abs(Date.now() - createdAt) > RETENTION_MS) directory.delete();
  }
}

/** Returns a file that does not exist yet, in a directory of its own whose name starts with the time. */
export function allocateTemporaryFile(fileName: string): File {
  deleteStaleTemporaryFiles();
  const directory = new Directory(getRootDirectory(), `${Date.now()}-${createdFileCount++}`);
  directory.create({ intermediates: true });
  return new File(directory, sanitizeFileName(fileName));
}

/** Takes over a file that a library has left in the cache, so that it expires. Returns its new URI. */
export function moveToTemporaryFile(uri: string, fileName?: string): string {
  const source = new File(uri);
  const destination = allocateTemporaryFile(fileName ?? source.name);
  source.moveSync(destination);
  return destination.uri;
}

export function isTemporaryFile(uri: string): boolean {
  return uri.startsWith(getRootDirectory().uri);
}

export const temporaryFileStore: TemporaryFileStore = {
  async writeFile(fileName, writeContent) {
    const file = allocateTemporaryFile(fileName);
    try {
      file.create();
      const handle = file.open(FileMode.WriteOnly);
      await writeContent(async (bytes) => handle.writeBytes(bytes)).finally(() => handle.close());
      return file.uri;
    } catch (error) {
      file.parentDirectory.delete();
      throw error;
    }
  },

  takeBase64(uri) {
    const file = new File(uri);
    return file.base64().finally(() => file.delete());
  },
};
