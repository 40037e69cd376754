import { getFields } from '../../protocol/records/metadata';
import type { TableName } from '../../protocol/records/tables';
import { getConflictId } from '../../protocol/sync/mergeFields';
import type { Change, PulledRecord } from '../../protocol/sync/messages';
import { getEditId, hasSeenEdit } from '../../protocol/sync/stamps';

/**
 * Returns a conflict for each text of `row` that `patch` overwrites without having seen it. The server
 * creates the same ones under the same ids, unless a restore from a backup has cost it that text.
 */
export function listOverwrittenTexts(
  table: TableName,
  row: PulledRecord,
  patch: Pick<Change, 'fields' | 'stamps'>,
) {
  return Object.entries(patch.stamps).flatMap(([field, stamp]) => {
    const storedStamp = row.stamps?.[field];
    if (getFields(table)[field]?.merge !== 'text' || !storedStamp || hasSeenEdit(stamp, storedStamp))
      return [];
    const text = String(row[field]);
    if (text === '' || text === patch.fields[field]) return [];
    const id = getConflictId(row.id, field, getEditId(storedStamp));
    return [{ id, recordId: row.id, recordTable: table, field, text }];
  });
}
