import { sql } from 'drizzle-orm';
import { uniq, uniqBy } from 'es-toolkit';
import { getRecordSchema } from '../../../protocol/records/metadata';
import { selectJsonList } from '../../db/jsonSql';
import { findRows } from '../../db/readRecords';
import { selectSingleRow } from '../../db/singleRow';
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

/** A query must repeat this condition of the partial index `entriesByStorageLocation` to use it. */
export const HAS_STORAGE_LOCATION = sql`storageLocation != ''`;

/**
 * The distinct storage locations, most recently used first. Unlike DISTINCT, the recursion reads one index
 * entry per location.
 */
export const STORAGE_LOCATIONS = selectJsonList(
  { name: sql<string>`name` },
  sql`(
    WITH RECURSIVE locations(name) AS (
      SELECT ''
      UNION ALL
      SELECT (SELECT min(storageLocation) FROM entries WHERE ${HAS_STORAGE_LOCATION} AND storageLocation > name)
      FROM locations WHERE name IS NOT NULL)
    SELECT name FROM locations WHERE name != '')`,
  [sql`(SELECT max(updatedAt) FROM entries WHERE ${HAS_STORAGE_LOCATION} AND storageLocation = name) DESC`],
);

/** The account's storage locations, most recently used first. */
export async function listStorageLocations({ database }: AccountContext): Promise<string[]> {
  const { locations } = await database.read((db) =>
    selectSingleRow(db, { locations: STORAGE_LOCATIONS }).get(),
  );
  return uniqBy(
    locations.map((location) => location.name),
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
