import { open } from 'node:fs/promises';

/** Flushes a file's content, or a directory's entries, to the storage device. */
export async function fsyncPath(targetPath: string): Promise<void> {
  const handle = await open(targetPath);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/** A rejection handler that maps ENOENT to null and rethrows any other error. */
export function ignoreMissingPath(error: NodeJS.ErrnoException): null {
  if (error.code !== 'ENOENT') throw error;
  return null;
}
