import { isNotNull } from 'drizzle-orm';
import { groupBy, partition } from 'es-toolkit';
import { TABLE_NAMES } from '../../../protocol/records/metadata';
import type { Tombstone } from '../../../protocol/sync/messages';
import { isInList, upsertRows } from '../../db/bulkSql';
import type { Db, Transaction } from '../../db/database';
import { findSubtrees, findWithAncestors, flattenRows } from '../../db/readRecords';
import type { RowsByTable } from '../../db/rows';
import { entryDrafts, outbox, retainedRecords, syncQueue, tombstones } from '../../db/schema/localTables';
import { removeRows, storeTombstones } from '../../db/storeRows';
import { deletePhotoFiles } from '../../services/photos/photoFiles';

export async function findRefusedRecordIds(db: Db): Promise<string[]> {
  const rows = await db.selectDistinct({ id: outbox.recordId }).from(outbox).where(isNotNull(outbox.refusal));
  return rows.map((row) => row.id);
}

export async function findIdsWithAncestors(db: Db, recordIds: string[]): Promise<Set<string>> {
  return new Set(flattenRows(await findWithAncestors(db, recordIds)).map(({ row }) => row.id));
}

/** Returns the ids of the records that an open form, a draft or a refused change would need for a rescue. */
async function findRetainedIds(db: Db, openRecordIds: string[]): Promise<Set<string>> {
  const drafts = await db.select({ ownerId: entryDrafts.ownerId }).from(entryDrafts);
  return findIdsWithAncestors(db, [
    ...openRecordIds,
    ...drafts.map((draft) => draft.ownerId),
    ...(await findRefusedRecordIds(db)),
  ]);
}

/** Removes rows with their photo files and queued uploads, without telling the server. */
export async function removeLocalCopies(tx: Transaction, rows: RowsByTable): Promise<void> {
  await removeRows(tx, rows);
  const photoIds = rows.attachments?.map((attachment) => attachment.id) ?? [];
  if (photoIds.length === 0) return;
  await tx.db.delete(syncQueue).where(isInList(syncQueue.attachmentId, photoIds));
  tx.runAfterCommit(() => deletePhotoFiles(tx, photoIds));
}

export async function applyTombstones(
  tx: Transaction,
  pulledTombstones: Tombstone[],
  openRecordIds: string[],
): Promise<void> {
  if (pulledTombstones.length === 0) return;
  const retainedIds = await findRetainedIds(tx.db, openRecordIds);
  const [retained, removable] = partition(pulledTombstones, (tombstone) => retainedIds.has(tombstone.id));
  await storeTombstones(tx, pulledTombstones);
  await upsertRows(tx.db, retainedRecords, retained);

  const removableByTable = groupBy(removable, (tombstone) => tombstone.table);
  for (const table of TABLE_NAMES) {
    const ids = removableByTable[table]?.map((tombstone) => tombstone.id);
    if (ids) await removeLocalCopies(tx, await findSubtrees(tx.db, table, ids));
  }
}

/** Removes the retained records that nothing needs any more. The outbox must have no pending change. */
export async function releaseRetainedRecords(tx: Transaction, openRecordIds: string[]): Promise<void> {
  const ids = (await tx.db.delete(retainedRecords).returning()).map((record) => record.id);
  if (ids.length === 0) return;
  const retainedTombstones = await tx.db.select().from(tombstones).where(isInList(tombstones.id, ids));
  await applyTombstones(tx, retainedTombstones, openRecordIds);
}
