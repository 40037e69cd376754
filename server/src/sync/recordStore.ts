import { and, eq, or, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { getParents } from '../../../protocol/records/metadata';
import type { PulledRecord } from '../../../protocol/sync/messages';
import {
  isLiveRecord,
  toPulledRecord,
  toTombstone,
  type ServerRecord,
} from '../../../protocol/sync/serverRecord';
import type { RecordStore } from '../../../protocol/sync/workingSet';
import type { Transaction } from '../db/connection';
import { appliedChanges, syncRecords } from './schema';

/** Binds `values` as one array parameter. */
function isAnyOf(column: PgColumn, values: string[]): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}

export function createRecordStore(tx: Transaction, userId: string): RecordStore {
  async function selectRecords(condition: SQL | undefined): Promise<ServerRecord[]> {
    const rows = await tx
      .select({ table: syncRecords.tableName, isDeleted: syncRecords.isDeleted, json: syncRecords.json })
      .from(syncRecords)
      .where(and(eq(syncRecords.userId, userId), condition));
    return rows.map(({ table, isDeleted, json }) => {
      const { id, generation = 0, stamps = {}, ...fields } = JSON.parse(json) as PulledRecord;
      return { id, table, generation, stamps, fields: isDeleted ? null : fields };
    });
  }

  return {
    findRecords: (ids) => selectRecords(isAnyOf(syncRecords.id, ids)),
    findLiveChildren: (parentIds) =>
      selectRecords(
        or(isAnyOf(syncRecords.firstParentId, parentIds), isAnyOf(syncRecords.secondParentId, parentIds)),
      ),
    async findAppliedChangeIds(changeIds) {
      const rows = await tx
        .select({ changeId: appliedChanges.changeId })
        .from(appliedChanges)
        .where(and(eq(appliedChanges.userId, userId), isAnyOf(appliedChanges.changeId, changeIds)));
      return rows.map((row) => row.changeId);
    },
  };
}

/** Stores `records` under the versions that follow `headVersion`, in one statement. */
export async function upsertRecords(
  tx: Transaction,
  userId: string,
  records: ServerRecord[],
  headVersion: number,
): Promise<void> {
  const parents = records.map(({ table, fields }) => (fields ? getParents(table, fields) : []));
  const bodies = records.map((record) =>
    isLiveRecord(record) ? toPulledRecord(record) : toTombstone(record),
  );
  await tx.execute(sql`
    insert into ${syncRecords}
      (user_id, version, id, table_name, is_deleted, first_parent_id, second_parent_id, json)
    select ${userId}, ${headVersion} + ordinal, id, table_name, is_deleted, first_parent_id, second_parent_id, json
    from unnest(
      ${sql.param(records.map((record) => record.id))}::text[],
      ${sql.param(records.map((record) => record.table))}::text[],
      ${sql.param(records.map((record) => !record.fields))}::boolean[],
      ${sql.param(parents.map(([first]) => first?.id ?? null))}::text[],
      ${sql.param(parents.map(([, second]) => second?.id ?? null))}::text[],
      ${sql.param(bodies.map((body) => JSON.stringify(body)))}::text[]
    ) with ordinality as input (id, table_name, is_deleted, first_parent_id, second_parent_id, json, ordinal)
    on conflict (user_id, id) do update set
      version = excluded.version, is_deleted = excluded.is_deleted, json = excluded.json,
      first_parent_id = excluded.first_parent_id, second_parent_id = excluded.second_parent_id`);
}

export async function insertAppliedChangeIds(
  tx: Transaction,
  userId: string,
  changeIds: string[],
): Promise<void> {
  await tx.insert(appliedChanges).select(sql`select ${userId}, unnest(${sql.param(changeIds)}::uuid[])`);
}
