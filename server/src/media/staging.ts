import { access, constants, mkdir, readdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { ignoreMissingPath } from './fileSystem';

/** Uploads are streamed into this directory and reach the media store only when complete and valid. */
export function getStagingDirectory(mediaDirectory: string): string {
  return path.join(mediaDirectory, 'staging');
}

export async function createStagingDirectory(mediaDirectory: string): Promise<void> {
  const directory = getStagingDirectory(mediaDirectory);
  await mkdir(directory, { recursive: true, mode: 0o700 });
  await access(directory, constants.W_OK);
}

export async function removeStagedFiles(mediaDirectory: string, modifiedBefore: Date): Promise<void> {
  const directory = getStagingDirectory(mediaDirectory);
  for (const fileName of await readdir(directory)) {
    const filePath = path.join(directory, fileName);
    const stats = await stat(filePath).catch(ignoreMissingPath);
    if (stats && stats.mtime < modifiedBefore) await rm(filePath, { force: true });
  }
}
