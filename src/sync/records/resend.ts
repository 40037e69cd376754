import { and, eq, gt, inArray, isNotNull, isNull, notInArray, sql } from 'drizzle-orm';
import { getParentFields, TABLE_NAMES } from '../../../protocol/records/metadata';
import { isInList } from '../../db/bulkSql';
import type { Transaction } from '../../db/database';
import { createDeletionChange, createWholeChange, enqueueChanges, type NewChange } from '../../db/outbox';
import { findWithAncestors, flattenRows, selectRows } from '../../db/readRecords';
import { SYNCED_TABLES } from '../../db/rows';
import { outbox, tombstones } from '../../db/schema/localTables';
import { attachments } from '../../db/schema/syncedTables';
import { removeTombstones } from '../../db/storeRows';
import { writeCursor } from './syncCursor';

const PAGE_SIZE = 2000;

const IS_LOCAL_AND_UPLOADED = and(isNotNull(attachments.localUri), eq(attachments.uploadState, 'uploaded'));

/** The server drops a new link, mark or scan under a deleted parent, so it is sent again if that comes back. */
export async function enqueueCascadingChildren(tx: Transaction, parentIds: string[]): Promise<void> {
  if (parentIds.length === 0) return;
  // A child with a queued or refused rescue is skipped. Its `put` would start another rescue, without end.
  const rescueIds = tx.db.select({ id: outbox.recordId }).from(outbox).where(eq(outbox.operation, 'rescue'));
  const changes: NewChange[] = [];
  for (const table of TABLE_NAMES) {
    for (const field of getParentFields(table).filter((parent) => parent.onUnseenDelete === 'cascade')) {
      const isChild = isInList(sql.identifier(field.name), parentIds);
      const children = await selectRows(
        tx.db,
        table,
        and(isChild, notInArray(SYNCED_TABLES[table].id, rescueIds)),
      );
      children.forEach((child) => changes.push(createWholeChange('put', table, child)));
    }
  }
  await enqueueChanges(tx, changes);
}

/** Queues the records and their ancestors whole, so that the server restores any that it has deleted. */
export async function enqueueRescue(tx: Transaction, recordIds: string[]): Promise<void> {
  const rows = flattenRows(await findWithAncestors(tx.db, recordIds));
  const ids = rows.map(({ row }) => row.id);
  const changes = rows.map(({ table, row }) => ({
    ...createWholeChange('rescue', table, row),
    isDerived: true,
  }));

  await tx.db.delete(outbox).where(and(isNotNull(outbox.refusal), isInList(outbox.recordId, ids)));
  await removeTombstones(tx, ids);
  await enqueueChanges(tx, changes);
  await enqueueCascadingChildren(tx, ids);
  await tx.db
    .update(attachments)
    .set({ needsVerification: true })
    .where(and(IS_LOCAL_AND_UPLOADED, isInList(attachments.id, ids)));
}

async function enqueueInPages(tx: Transaction, loadPage: (afterId: string) => Promise<NewChange[]>) {
  let afterId: string | undefined = '';
  while (afterId !== undefined) {
    const changes = await loadPage(afterId);
    await enqueueChanges(tx, changes);
    afterId = changes.at(-1)?.recordId;
  }
}

/** Removes the queued deletions of records that are still deleted, and returns those records' ids. */
async function dequeueDeletions(tx: Transaction): Promise<Set<string>> {
  const isDeleted = inArray(outbox.recordId, tx.db.select({ id: tombstones.id }).from(tombstones));
  const changes = await tx.db
    .delete(outbox)
    .where(and(eq(outbox.operation, 'delete'), isDeleted))
    .returning({ recordId: outbox.recordId });
  return new Set(changes.map((change) => change.recordId));
}

/**
 * A queued rescue may have been applied before the restore, and would then override a deletion that has seen
 * it. The resend causes it again if it is still needed.
 */
async function dequeueRescues(tx: Transaction): Promise<void> {
  await tx.db.delete(outbox).where(and(eq(outbox.isDerived, true), isNull(outbox.refusal)));
}

/** Offers a server that was restored from a backup every record, deletion and photo of this device. */
export async function enqueueFullResend(tx: Transaction): Promise<void> {
  // The rest of an interrupted resend would delete parents before their children, which rescues them.
  await tx.db.delete(outbox).where(eq(outbox.operation, 'tombstone'));
  // So would a queued deletion, if the restore brought back a child that was deleted earlier.
  const unsentIds = await dequeueDeletions(tx);
  await dequeueRescues(tx);
  for (const table of TABLE_NAMES) {
    const { id } = SYNCED_TABLES[table];
    await enqueueInPages(tx, async (afterId) => {
      const rows = await tx.db
        .select()
        .from(SYNCED_TABLES[table])
        .where(gt(id, afterId))
        .orderBy(id)
        .limit(PAGE_SIZE);
      return rows.map((row) => createWholeChange('put', table, row));
    });
  }
  for (const table of [...TABLE_NAMES].reverse()) {
    await enqueueInPages(tx, async (afterId) => {
      const isInPage = and(eq(tombstones.table, table), gt(tombstones.id, afterId));
      const rows = await tx.db
        .select()
        .from(tombstones)
        .where(isInPage)
        .orderBy(tombstones.id)
        .limit(PAGE_SIZE);
      return rows.map((tombstone) =>
        createDeletionChange(unsentIds.has(tombstone.id) ? 'delete' : 'tombstone', tombstone),
      );
    });
  }
  await tx.db.update(attachments).set({ needsVerification: true }).where(IS_LOCAL_AND_UPLOADED);
  await writeCursor(tx, null);
}
