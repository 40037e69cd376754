import { and, isNull, sql } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import { TABLE_NAMES } from '../../../protocol/records/metadata';
import type { TableName } from '../../../protocol/records/tables';
import type { PulledRecord, PullResponse } from '../../../protocol/sync/messages';
import { isInList } from '../../db/bulkSql';
import type { Db, Transaction } from '../../db/database';
import { findRows } from '../../db/readRecords';
import { outbox } from '../../db/schema/localTables';
import { removeTombstones, storeRows } from '../../db/storeRows';
import { enforceRules } from '../../services/enforceRules';
import { enforceUniqueStepNumbers } from '../../services/entries/stepNumbers';
import { readLocalState } from './localState';
import {
  applyTombstones,
  findIdsWithAncestors,
  findRefusedRecordIds,
  releaseRetainedRecords,
} from './remoteDeletions';
import { enqueueCascadingChildren } from './resend';
import { writeCursor, writeSyncTime } from './syncCursor';

function getRecordIds(page: PullResponse): string[] {
  return Object.values(page.records).flatMap((records) => records.map((record) => record.id));
}

async function findPendingRecordIds(db: Db): Promise<string[]> {
  const rows = await db.select({ id: outbox.recordId }).from(outbox).where(isNull(outbox.refusal));
  return rows.map((row) => row.id);
}

/** Whether the page would overwrite a record with a pending change, or delete one of its ancestors. */
async function affectsPendingRecords(db: Db, page: PullResponse): Promise<boolean> {
  const pendingIds = await findPendingRecordIds(db);
  const changedIds = new Set(pendingIds);
  const ancestorIds = await findIdsWithAncestors(db, pendingIds);
  return (
    getRecordIds(page).some((id) => changedIds.has(id)) ||
    page.tombstones.some(({ id }) => changedIds.has(id) || ancestorIds.has(id))
  );
}

/**
 * Queues again the changes refused for a missing parent whose record the server has since got from another
 * device. Returns whether there were any.
 */
async function retryOrphanedChanges({ db }: Transaction, page: PullResponse): Promise<boolean> {
  const isOrphaned = sql`${outbox.refusal} ->> 'code' = 'parent_missing'`;
  const changes = await db
    .update(outbox)
    .set({ refusal: null })
    .where(and(isOrphaned, isInList(outbox.recordId, getRecordIds(page))))
    .returning({ id: outbox.id });
  return changes.length > 0;
}

/** Returns the ids of the local rows that the server has brought back from a deletion since they were stored. */
async function findRescuedIds(db: Db, table: TableName, records: PulledRecord[]): Promise<string[]> {
  const generationById = new Map(
    records.filter(({ generation }) => generation).map(({ id, generation }) => [id, generation]),
  );
  if (generationById.size === 0) return [];
  const rows = await findRows(db, table, [...generationById.keys()]);
  return rows.filter(({ id, generation }) => generation < Number(generationById.get(id))).map(({ id }) => id);
}

/** Tables and fields that this app does not know are ignored. */
async function storeRecords(tx: Transaction, page: PullResponse, refusedIds: Set<string>): Promise<void> {
  const rescuedIds: string[] = [];
  for (const table of TABLE_NAMES) {
    // A record with a refused change keeps the user's version until they retry or discard it.
    const records = page.records[table]?.filter((record) => !refusedIds.has(record.id));
    if (!records) continue;
    rescuedIds.push(...(await findRescuedIds(tx.db, table, records)));
    await storeRows(tx, table, records);
  }
  await enqueueCascadingChildren(tx, rescuedIds);
  await enforceUniqueStepNumbers(tx, uniq(page.records.entries?.map((entry) => String(entry.taskId)) ?? []));
}

/**
 * Stores a pulled page together with its cursor. Only the server merges, so a page that predates a local
 * write is not stored. The result is then false, and the caller pushes before it pulls again.
 */
export async function applyPage(
  tx: Transaction,
  page: PullResponse,
  openRecordIds: string[],
): Promise<boolean> {
  const state = await readLocalState(tx.db);
  if (state.hasPendingDeletion) return false;
  if (state.hasPendingChanges && (await affectsPendingRecords(tx.db, page))) return false;

  const hasRecords = Object.keys(page.records).length > 0;
  const refusedIds = new Set(hasRecords && state.hasRefusedChanges ? await findRefusedRecordIds(tx.db) : []);
  if (refusedIds.size > 0 && (await retryOrphanedChanges(tx, page))) return false;

  await applyTombstones(tx, page.tombstones, openRecordIds);
  if (hasRecords) await storeRecords(tx, page, refusedIds);
  if (hasRecords && state.hasTombstones) await removeTombstones(tx, getRecordIds(page));
  await writeCursor(tx, page.cursor);
  if (page.hasMore) return true;

  // The rules need a complete copy, which only the last page gives.
  if (state.hasRetainedRecords && !state.hasPendingChanges) await releaseRetainedRecords(tx, openRecordIds);
  if (hasRecords || page.tombstones.length > 0) await enforceRules(tx);
  await writeSyncTime(tx);
  return true;
}
