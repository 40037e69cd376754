import { and, eq, lt, lte, sql } from 'drizzle-orm';
import { removeAccountFiles } from '../account/deletion';
import { pendingAccountDeletions } from '../account/schema';
import { deletePhoto } from '../attachments/photos';
import { photos } from '../attachments/schema';
import { resetCodes, signIns } from '../auth/schema';
import type { ServerContext } from '../context';
import { ApiError } from '../http/ApiError';
import { removeStagedFiles } from '../media/staging';
import { rateLimits } from '../rateLimits/schema';
import { syncRecords } from '../sync/schema';
import { findUnlistedUserIds, registerUntrackedPhotos } from './untrackedPhotos';

const HOUR_MS = 60 * 60_000;
const SWEEP_INTERVAL_MS = HOUR_MS;
const FILE_LISTING_INTERVAL_MS = 24 * HOUR_MS;
/** Far longer than the 5 minutes that Node allows a request. */
const STAGED_FILE_MAX_AGE_MS = HOUR_MS;
/** A device that restores a deleted record may upload its photo long before it pushes the record. */
const UPLOAD_GRACE_PERIOD_MS = 30 * 24 * HOUR_MS;
/** Bounds how long a sweep can delay a shutdown. */
const MAX_PHOTOS_PER_SWEEP = 1000;

/** Sweeps now and at every interval. Returns a function that cancels the schedule. */
export function scheduleSweeps(context: ServerContext): () => void {
  const startSweep = () => context.backgroundTasks.track('sweep', runSweep(context));
  const timer = setInterval(startSweep, SWEEP_INTERVAL_MS);
  startSweep();
  return () => clearInterval(timer);
}

/** Every step is idempotent, so any number of processes may sweep at once. */
export async function runSweep(context: ServerContext): Promise<void> {
  const { config, clock } = context;
  await deleteExpiredRows(context);
  await removeStagedFiles(config.mediaDirectory, new Date(clock.now() - STAGED_FILE_MAX_AGE_MS));
  await completeAccountDeletions(context);
  await completePhotoDeletions(context);
  await reconcilePhotoRows(context);
}

async function deleteExpiredRows({ db, clock }: ServerContext): Promise<void> {
  const now = new Date(clock.now());
  await db.delete(signIns).where(lte(signIns.refreshExpiresAt, now));
  await db.delete(resetCodes).where(lte(resetCodes.expiresAt, now));
  await db.delete(rateLimits).where(lte(rateLimits.expire, now.getTime()));
}

async function completeAccountDeletions(context: ServerContext): Promise<void> {
  for (const { userId } of await context.db.select().from(pendingAccountDeletions)) {
    await removeAccountFiles(context, userId).catch((error) => logFailure(context, error));
  }
}

/** Requires a tombstone. A photo without any sync record is kept: its record may still be on a phone. */
async function completePhotoDeletions(context: ServerContext): Promise<void> {
  const uploadedBefore = new Date(context.clock.now() - UPLOAD_GRACE_PERIOD_MS);
  const photoIds = await context.db
    .select({ userId: photos.userId, attachmentId: photos.attachmentId })
    .from(photos)
    .innerJoin(
      syncRecords,
      and(eq(syncRecords.userId, photos.userId), eq(syncRecords.id, sql`${photos.attachmentId}::text`)),
    )
    .where(
      and(
        eq(syncRecords.tableName, 'attachments'),
        eq(syncRecords.isDeleted, true),
        lt(photos.uploadedAt, uploadedBefore),
      ),
    )
    .limit(MAX_PHOTOS_PER_SWEEP);
  for (const photoId of photoIds) {
    await deletePhoto(context, photoId, uploadedBefore).catch((error) => logFailure(context, error));
  }
}

async function reconcilePhotoRows(context: ServerContext): Promise<void> {
  const listedBefore = new Date(context.clock.now() - FILE_LISTING_INTERVAL_MS);
  for (const userId of await findUnlistedUserIds(context, listedBefore)) {
    await registerUntrackedPhotos(context, userId).catch((error) => logFailure(context, error));
  }
}

/** One failed photo or account must not block the others. The next sweep retries it. */
function logFailure({ logger }: ServerContext, error: unknown): void {
  // An `ApiError` means that another process has already deleted the photo or its account.
  if (error instanceof ApiError) return;
  logger.error({ err: error }, 'sweep failed for one photo or account');
}
