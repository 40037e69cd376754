import { desc, gt, max } from 'drizzle-orm';
import { uniq, uniqBy } from 'es-toolkit';
import { getRecordSchema } from '../../../protocol/records/metadata';
import { findRows } from '../../db/readRecords';
import { entries } from '../../db/schema/syncedTables';
import { updateRecords } from '../../db/writeRecords';
import { foldCase, foldSearchText } from '../../utils/foldText';
import type { AccountContext } from '../accountContext';
import { markTaskUpdated } from '../tasks/tasks';

const MAX_SUGGESTION_COUNT = 8;

export const storageLocationSchema = getRecordSchema('entries').shape.storageLocation;

/** "Tray B" and "tray  b" have the same key. */
export function getStorageLocationKey(storageLocation: string): string {
  return foldCase(storageLocation).trim().replace(/\s+/g, ' ');
}

/** The account's storage locations, most recently used first. */
export async function listStorageLocations({ database }: AccountContext): Promise<string[]> {
  const rows = await database.read((db) =>
    db
      .select({ name: entries.storageLocation })
      .from(entries)
      .where(gt(entries.storageLocation, ''))
      .groupBy(entries.storageLocation)
      .orderBy(desc(max(entries.updatedAt))),
  );
  return uniqBy(
    rows.map((row) => row.name),
    getStorageLocationKey,
  );
}

export function suggestStorageLocations(text: string, knownLocations: string[]): string[] {
  const query = foldSearchText(text.trim());
  return knownLocations
    .filter((name) => name !== text.trim() && foldSearchText(name).includes(query))
    .slice(0, MAX_SUGGESTION_COUNT);
}

/** An empty `storageLocation` clears it. Entries that no longer exist are skipped. */
export function setEntriesLocation(
  { database }: AccountContext,
  entryIds: string[],
  storageLocation: string,
): Promise<void> {
  return database.write(async (tx) => {
    const values = { storageLocation: storageLocationSchema.parse(storageLocation), updatedAt: tx.now };
    const rows = await findRows(tx.db, 'entries', entryIds);
    const movedRows = rows.filter((row) => row.storageLocation !== values.storageLocation);
    await updateRecords(
      tx,
      'entries',
      movedRows.map((baseline) => ({ baseline, values })),
    );
    for (const taskId of uniq(movedRows.map((row) => row.taskId))) await markTaskUpdated(tx, taskId);
  });
}
