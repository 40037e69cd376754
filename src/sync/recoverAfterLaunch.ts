import type { AccountContext } from '../services/accountContext';
import { commitPendingDeletion } from '../services/deletion/deleteRecords';
import { resetInterruptedUploads } from './photos/queueItems';
import { reconcilePhotoFiles } from './photos/reconcileFiles';

/** Completes or resets the work that the previous process left unfinished. */
export async function recoverAfterLaunch(account: AccountContext): Promise<void> {
  await account.database.write(async (tx) => {
    await commitPendingDeletion(tx);
    await resetInterruptedUploads(tx);
  }, 'sync');
  await reconcilePhotoFiles(account);
}
