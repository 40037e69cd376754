import { and, eq, sql } from 'drizzle-orm';
import { chunk } from 'es-toolkit';
import type { ServerContext } from '../context';
import { runInTransaction } from '../db/connection';
import { ApiError } from '../http/ApiError';
import { syncRecords } from '../sync/schema';
import { photos } from './schema';
import { lockPhotoUsage, setPhotoUsage } from './usage';

const LOOKUP_CONCURRENCY = 16;

export interface PhotoId {
  userId: string;
  attachmentId: string;
}

/** Lowercases the UUID, as PostgreSQL does, so that each row has exactly one key. */
export function getPhotoKey({ userId, attachmentId }: PhotoId): string {
  return `${userId}/${attachmentId.toLowerCase()}.jpg`;
}

/** Stores the file before the row commits, so that an acknowledged upload is always durable. */
export function savePhoto(
  { mediaDb, mediaStore, config, clock }: ServerContext,
  photoId: PhotoId,
  file: { path: string; size: number },
): Promise<{ isNew: boolean }> {
  return runInTransaction(mediaDb, async (tx) => {
    const usedBytes = await lockPhotoUsage(tx, photoId.userId);
    const [replacedPhoto] = await tx.select().from(photos).where(matchPhoto(photoId));
    const addedBytes = file.size - (replacedPhoto?.byteCount ?? 0);
    if (addedBytes > 0 && usedBytes + addedBytes > config.photoQuotaBytes) {
      throw new ApiError('quota_exceeded');
    }

    const columns = { byteCount: file.size, uploadedAt: new Date(clock.now()) };
    await tx
      .insert(photos)
      .values({ ...photoId, ...columns })
      .onConflictDoUpdate({ target: [photos.userId, photos.attachmentId], set: columns });
    await setPhotoUsage(tx, photoId.userId, usedBytes + addedBytes);
    await mediaStore.saveFile(getPhotoKey(photoId), file.path);
    return { isNew: !replacedPhoto };
  });
}

/**
 * Throws `not_found` if there is no such photo. With `uploadedBefore`, keeps a photo uploaded since then.
 * Removes the file before the transaction commits, so that an interruption leaves no untracked file.
 */
export function deletePhoto(
  { mediaDb, mediaStore }: ServerContext,
  photoId: PhotoId,
  uploadedBefore?: Date,
): Promise<void> {
  const key = getPhotoKey(photoId);
  return runInTransaction(mediaDb, async (tx) => {
    const usedBytes = await lockPhotoUsage(tx, photoId.userId);
    const [photo] = await tx.select().from(photos).where(matchPhoto(photoId));
    if (photo && uploadedBefore && photo.uploadedAt >= uploadedBefore) return;
    // After a database restore, a file can exist without its row.
    if (!photo && !(await mediaStore.hasFile(key))) throw new ApiError('not_found');

    await tx.delete(photos).where(matchPhoto(photoId));
    await setPhotoUsage(tx, photoId.userId, usedBytes - (photo?.byteCount ?? 0));
    await mediaStore.removeFile(key);
  });
}

/** Whether the photo's record is live and has been restored. */
export async function isRestoredPhoto({ db }: ServerContext, photoId: PhotoId): Promise<boolean> {
  const isRestoredRecord = and(
    eq(syncRecords.userId, photoId.userId),
    eq(syncRecords.id, photoId.attachmentId),
    eq(syncRecords.isDeleted, false),
    sql`(${syncRecords.json}::json ->> 'generation')::int > 0`,
  );
  return (await db.$count(syncRecords, isRestoredRecord)) > 0;
}

/** Queries the media store and not `photos`: after a restore, the two can disagree. */
export async function findMissingPhotos(
  { mediaStore }: ServerContext,
  userId: string,
  attachmentIds: string[],
): Promise<string[]> {
  const missingIds: string[] = [];
  for (const batch of chunk(attachmentIds, LOOKUP_CONCURRENCY)) {
    const isStored = await Promise.all(
      batch.map((attachmentId) => mediaStore.hasFile(getPhotoKey({ userId, attachmentId }))),
    );
    missingIds.push(...batch.filter((_, index) => !isStored[index]));
  }
  return missingIds;
}

function matchPhoto({ userId, attachmentId }: PhotoId) {
  return and(eq(photos.userId, userId), eq(photos.attachmentId, attachmentId));
}
