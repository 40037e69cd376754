import path from 'node:path/posix';
import { eq, isNull, lt, or, sql } from 'drizzle-orm';
import { chunk, differenceBy, sumBy } from 'es-toolkit';
import { uploadFieldsSchema } from '../../../protocol/attachments';
import { getPhotoKey } from '../attachments/photos';
import { photos, photoUsage } from '../attachments/schema';
import { lockPhotoUsage } from '../attachments/usage';
import { users } from '../auth/schema';
import type { ServerContext } from '../context';
import { runInTransaction } from '../db/connection';

/** Bounds how long a sweep can delay a shutdown. */
const MAX_ACCOUNTS_PER_SWEEP = 200;
const ROWS_PER_INSERT = 1000;

/** Returns the accounts whose files were last listed before `listedBefore`, the least recent first. */
export async function findUnlistedUserIds({ db }: ServerContext, listedBefore: Date): Promise<string[]> {
  const rows = await db
    .select({ id: users.id })
    .from(users)
    .leftJoin(photoUsage, eq(photoUsage.userId, users.id))
    .where(or(isNull(photoUsage.listedAt), lt(photoUsage.listedAt, listedBefore)))
    .orderBy(sql`${photoUsage.listedAt} nulls first`)
    .limit(MAX_ACCOUNTS_PER_SWEEP);
  return rows.map((row) => row.id);
}

/**
 * Inserts a `photos` row for each of the account's files that lacks one, as after a database restore.
 * Only a file with a row counts towards the quota and can be swept. Its grace period starts now.
 */
export function registerUntrackedPhotos(
  { mediaDb, mediaStore, clock }: ServerContext,
  userId: string,
): Promise<void> {
  return runInTransaction(mediaDb, async (tx) => {
    const usedBytes = await lockPhotoUsage(tx, userId);
    const now = new Date(clock.now());
    const storedPhotos = (await mediaStore.listFiles(userId)).flatMap(({ key, byteCount }) => {
      const photo = { userId, attachmentId: path.basename(key, '.jpg'), byteCount, uploadedAt: now };
      const { success: isValidId } = uploadFieldsSchema.shape.attachmentId.safeParse(photo.attachmentId);
      return isValidId && key === getPhotoKey(photo) ? [photo] : [];
    });
    const trackedPhotos = await tx.select().from(photos).where(eq(photos.userId, userId));
    const untrackedPhotos = differenceBy(storedPhotos, trackedPhotos, (photo) => photo.attachmentId);

    for (const rows of chunk(untrackedPhotos, ROWS_PER_INSERT)) await tx.insert(photos).values(rows);
    await tx
      .update(photoUsage)
      .set({ byteCount: usedBytes + sumBy(untrackedPhotos, (photo) => photo.byteCount), listedAt: now })
      .where(eq(photoUsage.userId, userId));
  });
}
