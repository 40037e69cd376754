import { eq } from 'drizzle-orm';
import { getFields, isTableName } from '../../../protocol/records/metadata';
import type { Db } from '../../db/database';
import { findRows, selectRows } from '../../db/readRecords';
import type { Row } from '../../db/rows';
import { textConflicts } from '../../db/schema/syncedTables';
import { updateRecord } from '../../db/writeRecords';
import type { AccountContext } from '../../services/accountContext';
import { deleteRecords } from '../../services/deletion/deleteRecords';
import { findRecordLocation, type RecordLocation } from './recordLocation';

export type TextConflict = Row<'textConflicts'> & {
  location: RecordLocation;
  record: Row;
  currentText: string;
  /** Both versions joined, or `null` if they exceed the field's limit. */
  combinedText: string | null;
};

/** Returns `null` if the record has not been pulled yet, or only a newer app knows its field. */
async function loadConflict(db: Db, conflict: Row<'textConflicts'>): Promise<TextConflict | null> {
  const { recordTable, recordId, field: fieldName, text } = conflict;
  if (!isTableName(recordTable)) return null;
  const field = getFields(recordTable)[fieldName];
  const [record] = await findRows(db, recordTable, [recordId]);
  if (!field || !record) return null;

  const values: Record<string, unknown> = record;
  const currentText = String(values[fieldName]);
  const combinedText = `${currentText}\n\n${text}`.trim();
  return {
    ...conflict,
    record,
    currentText,
    combinedText: field.schema.safeParse(combinedText).success ? combinedText : null,
    location: await findRecordLocation(db, recordId),
  };
}

/** Lists the other versions of one record's texts, or of all records' without `recordId`. */
export function listTextConflicts({ database }: AccountContext, recordId?: string): Promise<TextConflict[]> {
  return database.read(async (db) => {
    const rows = await selectRows(
      db,
      'textConflicts',
      recordId ? eq(textConflicts.recordId, recordId) : undefined,
    );
    const conflicts: (TextConflict | null)[] = [];
    for (const row of rows) conflicts.push(await loadConflict(db, row));
    return conflicts.filter((conflict) => conflict !== null);
  });
}

/** Sets the field to `chosenText`, one of the conflict's three texts, and removes the conflict. */
export function resolveTextConflict(
  { database }: AccountContext,
  { id, recordTable, record, field }: TextConflict,
  chosenText: string,
): Promise<void> {
  return database.write(async (tx) => {
    if (isTableName(recordTable)) await updateRecord(tx, recordTable, record, { [field]: chosenText });
    await deleteRecords(tx, 'textConflicts', [id]);
  });
}
