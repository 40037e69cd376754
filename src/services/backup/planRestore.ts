import { isEqual, mapValues, pick, uniqBy } from 'es-toolkit';
import {
  getFields,
  getParentFields,
  getParents,
  getReferenceFieldNames,
} from '../../../protocol/records/metadata';
import type { TableName } from '../../../protocol/records/tables';
import { mergeFields } from '../../../protocol/sync/mergeFields';
import type { Db } from '../../db/database';
import { findRows, selectRows } from '../../db/readRecords';
import type { Row } from '../../db/rows';
import { tombstones } from '../../db/schema/localTables';
import { foldCase } from '../../utils/foldText';
import { getLinkId } from '../tags/tagLinks';
import { BACKUP_TABLES, type BackupRecord } from './backupFormat';
import type { Backup } from './openBackup';

export const OUTCOMES = ['added', 'undeleted', 'updated', 'unchanged'] as const;

export type Outcome = (typeof OUTCOMES)[number];

/** A record as it will be after the restore. */
export interface PlannedRecord extends BackupRecord {
  outcome: Outcome;
}

/** Replaces each tag that the account has only under another id with that tag. */
async function reuseTags(db: Db, records: BackupRecord[]): Promise<BackupRecord[]> {
  const localTags = await selectRows(db, 'tags');
  const localIds = new Set(localTags.map((tag) => tag.id));
  const localIdByName = new Map(localTags.map((tag) => [tag.foldedName, tag.id]));
  const localIdByBackupId = new Map<unknown, string>();

  const mappedRecords = records.map((record) => {
    const { table, id, fields } = record;
    if (table === 'tags' && !localIds.has(id)) {
      const localId = localIdByName.get(foldCase(String(fields.name)));
      if (!localId) return record;
      localIdByBackupId.set(id, localId);
      return { ...record, id: localId, stamps: {} };
    }
    const tagId = table === 'entryTags' && localIdByBackupId.get(fields.tagId);
    if (!tagId) return record;
    const link = { entryId: String(fields.entryId), tagId };
    return { ...record, id: getLinkId(link), fields: link };
  });
  return uniqBy(mappedRecords, (record) => record.id);
}

async function findLocalRows(db: Db, records: BackupRecord[]): Promise<Map<string, Row>> {
  const rowById = new Map<string, Row>();
  for (const table of BACKUP_TABLES) {
    const ids = records.filter((record) => record.table === table).map((record) => record.id);
    for (const row of await findRows(db, table, ids)) rowById.set(row.id, row);
  }
  return rowById;
}

/** Takes from `record` only the fields whose edit sync would rank after the account's. */
function mergeIntoRow(row: Row, record: BackupRecord): PlannedRecord {
  const { table, id } = record;
  const fields = pick<Record<string, unknown>, string>(row, Object.keys(getFields(table)));
  // An edit that the server has not dated yet is the latest.
  const stamps = mapValues(row.stamps, (stamp) => ({ ...stamp, time: stamp.time ?? Infinity }));
  const { generation } = row;
  const { mergedRecord } = mergeFields({ table, id, generation, fields, stamps }, { ...record, generation });
  const changedNames = Object.keys(fields).filter(
    (name) => !isEqual(mergedRecord.fields[name], fields[name]),
  );
  return {
    table,
    id,
    fields: mergedRecord.fields,
    stamps: { ...row.stamps, ...pick(record.stamps, changedNames) },
    outcome: changedNames.length > 0 ? 'updated' : 'unchanged',
  };
}

/** A link, mark, claim or text conflict. Removing one is an edit, which a restore must not undo. */
function isAnnotationTable(table: TableName): boolean {
  return (
    getReferenceFieldNames(table).length > 0 ||
    getParentFields(table).some((field) => field.onUnseenDelete === 'cascade' || field.table === null)
  );
}

/** A timer that ran during the backup would otherwise count all the time since. */
function closeOpenSession(record: BackupRecord, backupTime: number): BackupRecord {
  const { table, fields } = record;
  if (table !== 'timeSessions' || fields.endedAt !== null) return record;
  return { ...record, fields: { ...fields, endedAt: Math.max(backupTime, Number(fields.startedAt)) } };
}

/** Works out what a restore does with each record, parents first. Records that it skips are left out. */
export async function planRestore(db: Db, backup: Backup): Promise<PlannedRecord[]> {
  const records = await reuseTags(db, backup.records);
  const rowById = await findLocalRows(db, records);
  const deletedIds = new Set((await db.select({ id: tombstones.id }).from(tombstones)).map(({ id }) => id));
  const missingPhotoIds = new Set(backup.manifest.missingPhotoIds);
  const planById = new Map<string, PlannedRecord>();

  function canInsert({ table, id, fields }: BackupRecord): boolean {
    const parents = getParents(table, fields);
    if (missingPhotoIds.has(id) || !parents.every((parent) => planById.has(parent.id))) return false;
    const wasRemovedByEdit =
      deletedIds.has(id) && isAnnotationTable(table) && !parents.some((parent) => deletedIds.has(parent.id));
    return !wasRemovedByEdit;
  }

  for (const record of records) {
    const row = rowById.get(record.id);
    if (!row && !canInsert(record)) continue;
    const plannedRecord: PlannedRecord = row
      ? mergeIntoRow(row, record)
      : { ...closeOpenSession(record, backup.manifest.createdAt), outcome: 'added' };
    // A deleted record still has its row while a draft needs it.
    if (deletedIds.has(record.id)) plannedRecord.outcome = 'undeleted';
    planById.set(record.id, plannedRecord);
  }
  return [...planById.values()];
}
