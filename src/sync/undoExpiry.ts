import type { AccountContext } from '../services/accountContext';
import { commitPendingDeletion } from '../services/deletion/deleteRecords';
import {
  findPendingDeletion,
  getPendingDeletion,
  UNDO_PERIOD_MS,
} from '../services/deletion/undoableDeletion';

/** Commits the pending deletion if its undo period has ended. Otherwise returns the time left. */
export async function commitExpiredDeletion(account: AccountContext): Promise<number | null> {
  if (!(await getPendingDeletion(account))) return null;
  return account.database.write(async (tx) => {
    const deletion = await findPendingDeletion(tx.db);
    const elapsedMs = deletion ? tx.now - deletion.deletedAt : UNDO_PERIOD_MS;
    // A negative value means that the clock was set back.
    if (elapsedMs >= 0 && elapsedMs < UNDO_PERIOD_MS) return UNDO_PERIOD_MS - elapsedMs;
    await commitPendingDeletion(tx);
    return null;
  }, 'sync');
}
