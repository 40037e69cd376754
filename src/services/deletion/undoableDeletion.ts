import { eq } from 'drizzle-orm';
import { TABLE_NAMES } from '../../../protocol/records/metadata';
import type { Db } from '../../db/database';
import { definePreparedQuery } from '../../db/preparedQuery';
import { pendingDeletions } from '../../db/schema/localTables';
import { storeRows } from '../../db/storeRows';
import type { AccountContext } from '../accountContext';
import { enforceTimerRules } from '../time/timerRules';
import { commitPendingDeletion, detachSubtrees } from './deleteRecords';

export const UNDO_PERIOD_MS = 8000;

export type PendingDeletion = Omit<typeof pendingDeletions.$inferSelect, 'rows'>;

const getPendingDeletionQuery = definePreparedQuery((db) => {
  const { recordId, table, deletedAt } = pendingDeletions;
  return db.select({ recordId, table, deletedAt }).from(pendingDeletions);
});

export async function findPendingDeletion(db: Db): Promise<PendingDeletion | null> {
  return (await getPendingDeletionQuery(db).get()) ?? null;
}

export function getPendingDeletion({ database }: AccountContext): Promise<PendingDeletion | null> {
  return database.read(findPendingDeletion);
}

/** Hides a record and its descendants at once. Outbox and files are untouched until the undo period ends. */
export function deleteWithUndo(
  { database }: AccountContext,
  table: PendingDeletion['table'],
  recordId: string,
): Promise<void> {
  return database.write(async (tx) => {
    const rows = await detachSubtrees(tx, table, [recordId]);
    if (rows[table]?.length === 0) return;
    await commitPendingDeletion(tx);
    await tx.db.insert(pendingDeletions).values({ recordId, table, rows, deletedAt: tx.now });
  });
}

/** Returns false if the deletion of `recordId` is already permanent. */
export function undoDeletion({ database }: AccountContext, recordId: string): Promise<boolean> {
  return database.write(async (tx) => {
    const [deletion] = await tx.db
      .delete(pendingDeletions)
      .where(eq(pendingDeletions.recordId, recordId))
      .returning();
    if (!deletion) return false;
    for (const table of TABLE_NAMES) await storeRows(tx, table, deletion.rows[table] ?? []);
    // Another timer may have been started while a running one was hidden.
    await enforceTimerRules(tx);
    return true;
  });
}
