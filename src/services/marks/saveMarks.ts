import { isEqual, keyBy } from 'es-toolkit';
import type { FieldValues } from '../../../protocol/records/tables';
import type { Transaction } from '../../db/database';
import { findRows, getRow } from '../../db/readRecords';
import { insertRecords, updateRecord } from '../../db/writeRecords';
import type { DraftPhoto, MarkupContent } from '../../types/drafts';
import { diffRecords } from '../../utils/diffRecords';
import type { AccountContext } from '../accountContext';
import { deleteRecords } from '../deletion/deleteRecords';
import { saveParts } from '../parts/saveParts';
import { markTaskUpdated } from '../tasks/tasks';

type MarkRecord = { id: string } & (FieldValues<'pins'> | FieldValues<'arrows'>);

async function saveMarkRecords(
  tx: Transaction,
  table: 'pins' | 'arrows',
  baselineMarks: MarkRecord[],
  marks: MarkRecord[],
): Promise<void> {
  const { changed, changedIds, removedIds } = diffRecords(baselineMarks, marks);
  const rowById = keyBy(await findRows(tx.db, table, changedIds), (row) => row.id);
  for (const { item, changedValues, isAdded } of changed) {
    const row = rowById[item.id];
    if (row) await updateRecord(tx, table, row, changedValues);
    else if (isAdded) await insertRecords(tx, table, [item]);
  }
  await deleteRecords(tx, table, removedIds);
}

/**
 * Writes how the photo's rotation and marks differ from `baseline`, after its row and parts are saved.
 * Marks are dropped if another device has deleted their photo or part meanwhile.
 */
export async function saveMarks(
  tx: Transaction,
  photo: DraftPhoto,
  baseline: DraftPhoto = { ...photo, pins: [], arrows: [] },
): Promise<void> {
  if (isEqual(photo, baseline)) return;
  const [row] = await findRows(tx.db, 'attachments', [photo.id]);
  if (!row) return;
  if (photo.rotation !== baseline.rotation) {
    await updateRecord(tx, 'attachments', row, { rotation: photo.rotation });
  }

  const parts = await findRows(
    tx.db,
    'parts',
    photo.pins.map((pin) => pin.partId),
  );
  const pins = photo.pins.filter((pin) => parts.some((part) => part.id === pin.partId));
  const attachToPhoto = <Mark>(marks: Mark[]) => marks.map((mark) => ({ ...mark, attachmentId: photo.id }));
  await saveMarkRecords(tx, 'pins', attachToPhoto(baseline.pins), attachToPhoto(pins));
  await saveMarkRecords(tx, 'arrows', attachToPhoto(baseline.arrows), attachToPhoto(photo.arrows));
}

/** Saves the markup of one saved photo. A stored draft of the entry is left as it is. */
export function saveMarkup(
  { database }: AccountContext,
  entryId: string,
  baseline: MarkupContent,
  content: MarkupContent,
): Promise<void> {
  return database.write(async (tx) => {
    const entry = await getRow(tx.db, 'entries', entryId);
    await saveParts(tx, entryId, baseline.parts, content.parts);
    await saveMarks(tx, content.photo, baseline.photo);
    await updateRecord(tx, 'entries', entry, { updatedAt: tx.now });
    await markTaskUpdated(tx, entry.taskId);
  });
}
