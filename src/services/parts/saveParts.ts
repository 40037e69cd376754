import { eq } from 'drizzle-orm';
import { keyBy } from 'es-toolkit';
import type { Transaction } from '../../db/database';
import { selectRows } from '../../db/readRecords';
import { parts } from '../../db/schema/syncedTables';
import { insertRecords, updateRecord } from '../../db/writeRecords';
import type { DraftPart } from '../../types/drafts';
import { diffRecords } from '../../utils/diffRecords';
import { deleteRecords } from '../deletion/deleteRecords';
import { draftPartSchema } from './draftParts';

const partListSchema = draftPartSchema.array();

/** Writes the difference between the two lists. A removed part takes its pins with it. */
export async function saveParts(
  tx: Transaction,
  entryId: string,
  baselineParts: DraftPart[],
  editedParts: DraftPart[],
): Promise<void> {
  const { changed, removedIds } = diffRecords(
    partListSchema.parse(baselineParts),
    partListSchema.parse(editedParts),
  );
  await deleteRecords(tx, 'parts', removedIds);
  if (changed.length === 0) return;

  const rows = await selectRows(tx.db, 'parts', eq(parts.entryId, entryId));
  const rowById = keyBy(rows, (row) => row.id);
  const nextOrder = Math.max(-1, ...rows.map((row) => row.order)) + 1;
  for (const [index, { item, changedValues }] of changed.entries()) {
    const row = rowById[item.id];
    // An edited part that another device has deleted meanwhile is inserted again.
    if (row) await updateRecord(tx, 'parts', row, changedValues);
    else await insertRecords(tx, 'parts', [{ ...item, entryId, order: nextOrder + index }]);
  }
}
