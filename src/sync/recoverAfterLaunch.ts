import { sql } from 'drizzle-orm';
import type { Db } from '../db/database';
import { pendingDeletions, syncQueue } from '../db/schema/localTables';
import type { AccountContext } from '../services/accountContext';
import { commitPendingDeletion } from '../services/deletion/deleteRecords';
import { resetInterruptedUploads } from './photos/queueItems';
import { reconcilePhotoFiles } from './photos/reconcileFiles';

async function hasUnfinishedWork(db: Db): Promise<boolean> {
  const rows = await db.values(
    sql`SELECT 1 FROM ${pendingDeletions} UNION ALL SELECT 1 FROM ${syncQueue} LIMIT 1`,
  );
  return rows.length > 0;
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
