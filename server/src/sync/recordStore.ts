import { eq, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { TableName } from '../../../protocol/records/tables';
import type { PulledRecord } from '../../../protocol/sync/messages';
import type { ServerRecord } from '../../../protocol/sync/serverRecord';
import type { RecordStore } from '../../../protocol/sync/workingSet';
import type { Transaction } from '../db/connection';
import { defineStatement } from '../db/statement';
import { appliedChanges, syncRecords } from './schema';
import { decodeTextArray, encodeTextArray } from './textArrays';

type RecordRow = { table_name: TableName; is_deleted: boolean; json: string };

/**
 * Selects the account's rows whose `column` is one of `keys`. `offset 0` forces one index lookup per key.
 * Otherwise the planner, whose statistics lag behind a first push, scans the whole account for each batch.
 */
function defineLookup<Row extends object>(column: PgColumn) {
  return defineStatement<{ userId: string; keys: string }, Row>(sql`
    select found.* from unnest(${decodeTextArray('keys')}::${sql.raw(column.getSQLType())}[]) as key, lateral (
      select * from ${column.table} where user_id = ${sql.placeholder('userId')} and ${column} = key offset 0
    ) as found`);
}

const selectById = defineLookup<RecordRow>(syncRecords.id);
const selectByFirstParent = defineLookup<RecordRow>(syncRecords.firstParentId);
const selectBySecondParent = defineLookup<RecordRow>(syncRecords.secondParentId);
const selectAppliedChanges = defineLookup<{ change_id: string }>(appliedChanges.changeId);

function parseRecord(row: RecordRow): ServerRecord {
  const { id, generation = 0, stamps = {}, ...fields } = JSON.parse(row.json) as PulledRecord;
  return { id, table: row.table_name, generation, stamps, fields: row.is_deleted ? null : fields };
}

export function createRecordStore(tx: Transaction, userId: string): RecordStore {
  const bindKeys = (keys: string[]) => ({ userId, keys: encodeTextArray(keys) });
  return {
    findRecords: async (ids) => (await selectById(tx, bindKeys(ids))).map(parseRecord),
    async findLiveChildren(parentIds) {
      const values = bindKeys(parentIds);
      const rows = [...(await selectByFirstParent(tx, values)), ...(await selectBySecondParent(tx, values))];
      return rows.map(parseRecord);
    },
    async findAppliedChangeIds(changeIds) {
      return (await selectAppliedChanges(tx, bindKeys(changeIds))).map((row) => row.change_id);
    },
  };
}

/** Call it after deleting the user row, which waits for running pushes and stops new ones. */
export async function deleteSyncRecords(tx: Transaction, userId: string): Promise<void> {
  await tx.delete(syncRecords).where(eq(syncRecords.userId, userId));
  await tx.delete(appliedChanges).where(eq(appliedChanges.userId, userId));
}
