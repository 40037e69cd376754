import type { TemporaryFileStore } from '../../types/files';
import type { AccountContext } from '../accountContext';
import { NetworkError } from '../api/errors';
import { reportProgress, type JobOptions } from '../backup/jobProgress';
import type { EntryPhoto } from '../entries/timelineEntries';
import { isStorageFullError } from '../errorMessages';
import { resolvePhotoUri } from '../photos/photoFiles';

const DATA_URI_PREFIX = 'data:image/jpeg;base64,';
const JPEG_QUALITY = 0.6;
/** In pixels. It is over 300 dpi at the printed size. */
const MAX_EDGE = 1200;
/** Chooses the first size to try: a typical data URI's length, divided by its longer edge squared. */
const ESTIMATED_LENGTH_PER_PIXEL = 0.08;
/** A file shrinks more slowly than its area, so another attempt aims below the budget. */
const RETRY_SCALE = 0.93;

export interface PhotoEncodingContext extends JobOptions {
  account: AccountContext;
  temporaryFiles: TemporaryFileStore;
  downloadPhoto: (attachmentId: string) => Promise<void>;
}

async function encodePhoto(
  { account, temporaryFiles }: PhotoEncodingContext,
  photoId: string,
  maxLength: number,
) {
  const sourceUri = await resolvePhotoUri(account, photoId, 'full');
  let maxEdge = Math.min(MAX_EDGE, Math.floor(Math.sqrt(maxLength / ESTIMATED_LENGTH_PER_PIXEL)));
  while (maxEdge > 0) {
    const { uri, width, height } = await account.images.resizeToJpeg(sourceUri, {
      maxEdge,
      quality: JPEG_QUALITY,
    });
    const dataUri = DATA_URI_PREFIX + (await temporaryFiles.takeBase64(uri));
    if (dataUri.length <= maxLength) return dataUri;
    maxEdge = Math.floor(Math.max(width, height) * Math.sqrt(maxLength / dataUri.length) * RETRY_SCALE);
  }
  throw new RangeError(`Photo ${photoId} exceeds maxLength ${maxLength} at every size`);
}

/**
 * Returns data URIs by photo id, whose lengths add up to at most `maxTotalLength`. Omits a photo that
 * cannot be downloaded or decoded. Rejects once `context.signal` is aborted.
 */
export async function encodePhotos(
  context: PhotoEncodingContext,
  photos: EntryPhoto[],
  maxTotalLength: number,
): Promise<Map<string, string>> {
  const dataUris = new Map<string, string>();
  let remainingLength = maxTotalLength;
  let isServerReachable = true;

  for (const [index, photo] of photos.entries()) {
    await reportProgress(context, index / photos.length);
    try {
      if (photo.localUri === null) {
        if (photo.remotePath === null || !isServerReachable) continue;
        await context.downloadPhoto(photo.id);
      }
      const dataUri = await encodePhoto(context, photo.id, remainingLength / (photos.length - index));
      dataUris.set(photo.id, dataUri);
      remainingLength -= dataUri.length;
    } catch (error) {
      if (isStorageFullError(error)) throw error;
      // Each further download would wait for its own timeout.
      if (error instanceof NetworkError) isServerReachable = false;
    }
  }
  return dataUris;
}
