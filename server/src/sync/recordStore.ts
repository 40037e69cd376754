import { eq, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { TableName } from '../../../protocol/records/tables';
import type { PulledRecord } from '../../../protocol/sync/messages';
import type { ServerRecord } from '../../../protocol/sync/serverRecord';
import type { RecordStore } from '../../../protocol/sync/workingSet';
import type { Transaction } from '../db/connection';
import { appliedChanges, syncRecords } from './schema';

/**
 * Selects the account's rows whose `column` is one of `keys`. `offset 0` forces one index lookup per key.
 * Otherwise the planner, whose statistics lag behind a first push, scans the whole account for each batch.
 */
function selectByKeys(userId: string, column: PgColumn, keys: string[]): SQL {
  return sql`
    select found.* from unnest(${sql.param(keys)}::${sql.raw(column.getSQLType())}[]) as key,
      lateral (select * from ${column.table} where user_id = ${userId} and ${column} = key offset 0) as found`;
}

export function createRecordStore(tx: Transaction, userId: string): RecordStore {
  async function selectRecords(column: PgColumn, keys: string[]): Promise<ServerRecord[]> {
    const { rows } = await tx.execute<{ table_name: TableName; is_deleted: boolean; json: string }>(
      selectByKeys(userId, column, keys),
    );
    return rows.map((row) => {
      const { id, generation = 0, stamps = {}, ...fields } = JSON.parse(row.json) as PulledRecord;
      return { id, table: row.table_name, generation, stamps, fields: row.is_deleted ? null : fields };
    });
  }

  return {
    findRecords: (ids) => selectRecords(syncRecords.id, ids),
    findLiveChildren: async (parentIds) => [
      ...(await selectRecords(syncRecords.firstParentId, parentIds)),
      ...(await selectRecords(syncRecords.secondParentId, parentIds)),
    ],
    async findAppliedChangeIds(changeIds) {
      const { rows } = await tx.execute<{ change_id: string }>(
        selectByKeys(userId, appliedChanges.changeId, changeIds),
      );
      return rows.map((row) => row.change_id);
    },
  };
}

/** Call it after deleting the user row, which waits for running pushes and stops new ones. */
export async function deleteSyncRecords(tx: Transaction, userId: string): Promise<void> {
  await tx.delete(syncRecords).where(eq(syncRecords.userId, userId));
  await tx.delete(appliedChanges).where(eq(appliedChanges.userId, userId));
}
