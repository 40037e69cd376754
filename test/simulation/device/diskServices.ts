import { basename, dirname } from 'node:path/posix';
import type { AppServices } from '../../../src/types/services';
import type { Disk } from './disk';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
const URI_PREFIX = 'data:image/jpeg;base64,';
const WRITE_STATEMENT_PATTERN = /^\s*(insert|update|delete|commit)/i;

/** Runs before each operation, and throws to inject a fault. */
export type DiskGuard = (needsSpace: boolean) => void;

const encodeUri = (bytes: Uint8Array) => URI_PREFIX + Buffer.from(bytes).toString('base64');
const decodeUri = (uri: string) => Buffer.from(uri.slice(URI_PREFIX.length), 'base64');

/** Returns the smallest image that the server accepts, made unique by `label`. */
export function createImageUri(label: string): string {
  return encodeUri(Buffer.concat([JPEG_SIGNATURE, Buffer.from(label)]));
}

/** URIs are data URIs, and the resizer returns its input, so a photo's bytes are the same everywhere. */
export function createDiskServices(
  disk: Disk,
  guard: DiskGuard,
): Pick<AppServices, 'sqlite' | 'files' | 'images' | 'secureStore'> {
  async function runGuarded<Result>(needsSpace: boolean, operation: () => Result): Promise<Result> {
    guard(needsSpace);
    return operation();
  }

  async function readFile(path: string): Promise<Uint8Array> {
    const bytes = await runGuarded(false, () => disk.files.get(path));
    if (!bytes) throw new Error(`ENOENT: ${path}`);
    return bytes;
  }

  const writeFile = (path: string, bytes: Uint8Array) =>
    runGuarded(true, () => void disk.files.set(path, bytes));
  const listPaths = (directory: string) =>
    [...disk.files.keys()].filter((path) => dirname(path) === directory);
  const rejectCall = () => Promise.reject(new Error('Sync must not erase an account'));

  return {
    sqlite: {
      openDatabase: async () => ({
        execute: (sql, parameters) =>
          runGuarded(WRITE_STATEMENT_PATTERN.test(sql), () => disk.executeSql(sql, parameters)),
        close: async () => disk.rollBackTransaction(),
      }),
      deleteDatabase: rejectCall,
    },
    files: {
      importFile: (sourceUri, path) => writeFile(path, decodeUri(sourceUri)),
      writeBytes: writeFile,
      openBlob: async (path) => new Blob([new Uint8Array(await readFile(path))], { type: 'image/jpeg' }),
      resolveUri: async (path) => encodeUri(await readFile(path)),
      listFileNames: (directory) =>
        runGuarded(false, () => listPaths(directory).map((path) => basename(path))),
      deleteFile: (path) => runGuarded(false, () => void disk.files.delete(path)),
      deleteDirectory: rejectCall,
    },
    images: { resizeToJpeg: async (uri) => ({ uri, width: 4, height: 3 }) },
    secureStore: {
      getItem: (key) => runGuarded(false, () => disk.keychain.get(key) ?? null),
      setItem: (key, value) => runGuarded(true, () => void disk.keychain.set(key, value)),
      removeItem: (key) => runGuarded(false, () => void disk.keychain.delete(key)),
    },
  };
}
