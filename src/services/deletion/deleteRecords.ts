import type { TableName } from '../../../protocol/records/tables';
import type { Transaction } from '../../db/database';
import { createDeletionChange, enqueueChanges } from '../../db/outbox';
import { findSubtrees, flattenRows } from '../../db/readRecords';
import type { RowsByTable } from '../../db/rows';
import { pendingDeletions } from '../../db/schema/localTables';
import { removeRows, storeTombstones } from '../../db/storeRows';
import { deleteDrafts } from '../entries/draftRows';
import { discardPhotos } from '../photos/enqueuePhotos';

/** Removes records and their descendants from their tables, and returns them. */
export async function detachSubtrees(tx: Transaction, table: TableName, ids: string[]): Promise<RowsByTable> {
  const rows = await findSubtrees(tx.db, table, ids);
  await removeRows(tx, rows);
  return rows;
}

async function finalizeDeletion(tx: Transaction, rows: RowsByTable): Promise<void> {
  // Children go first: the server treats a child that outlives this list as work the user never saw.
  const tombstones = flattenRows(rows)
    .reverse()
    .map(({ table, row }) => ({ table, id: row.id, generation: row.generation, stamps: row.stamps }));
  const changes = tombstones.map((tombstone) => createDeletionChange('delete', tombstone));
  const deletedIds = tombstones.map((tombstone) => tombstone.id);

  await storeTombstones(tx, tombstones);
  await enqueueChanges(tx, changes);
  await discardPhotos(tx, rows.attachments?.map((attachment) => attachment.id) ?? []);
  await deleteDrafts(tx, deletedIds);
}

/** Ends the undo period of the pending deletion, if there is one. */
export async function commitPendingDeletion(tx: Transaction): Promise<void> {
  for (const { rows } of await tx.db.delete(pendingDeletions).returning()) await finalizeDeletion(tx, rows);
}

/** Permanently deletes records with their descendants, photos and drafts. */
export async function deleteRecords(tx: Transaction, table: TableName, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  // A later undo could otherwise restore a child of a record that is deleted here.
  await commitPendingDeletion(tx);
  await finalizeDeletion(tx, await detachSubtrees(tx, table, ids));
}
