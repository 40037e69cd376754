import type { Config } from '../config';
import { createDiskMediaStore } from './diskMediaStore';
import type { MediaStore } from './mediaStore';

export async function openMediaStore({ s3, mediaDirectory }: Config): Promise<MediaStore> {
  if (!s3) return createDiskMediaStore(mediaDirectory);
  // Imported on demand: the SDK costs start-up time and memory.
  const { openS3MediaStore } = await import('./s3MediaStore');
  return openS3MediaStore(s3);
}
