import type { Db } from '../db/database';
import { pendingDeletions, syncQueue } from '../db/schema/localTables';
import { hasRows, selectSingleRow } from '../db/singleRow';
import type { AccountContext } from '../services/accountContext';
import { commitPendingDeletion } from '../services/deletion/deleteRecords';
import { resetInterruptedUploads } from './photos/queueItems';
import { reconcilePhotoFiles } from './photos/reconcileFiles';

async function hasUnfinishedWork(db: Db): Promise<boolean> {
  const { hasPendingDeletion, hasQueuedPhotos } = await selectSingleRow(db, {
    hasPendingDeletion: hasRows(pendingDeletions),
    hasQueuedPhotos: hasRows(syncQueue),
  }).get();
  return hasPendingDeletion || hasQueuedPhotos;
}

/** Completes or resets the work that the previous process left unfinished. */
export async function recoverAfterLaunch(account: AccountContext): Promise<void> {
  // Even an empty write would cancel and repeat the first screen's queries.
  if (await account.database.read(hasUnfinishedWork)) {
    await account.database.write(async (tx) => {
      await commitPendingDeletion(tx);
      await resetInterruptedUploads(tx);
    }, 'sync');
  }
  await reconcilePhotoFiles(account);
}
