import { randomBytes } from 'node:crypto';
import { sql, type SQL } from 'drizzle-orm';
import { getParents } from '../../../protocol/records/metadata';
import type { PushOutcome } from '../../../protocol/sync/applyChanges';
import {
  isLiveRecord,
  toPulledRecord,
  toTombstone,
  type ServerRecord,
} from '../../../protocol/sync/serverRecord';
import type { Transaction } from '../db/connection';
import { appliedChanges, syncCommits, syncHeads, syncRecords } from './schema';

export interface Head {
  version: number;
  token: string;
}

/** Binds `values` as one string, which needs no escaping. No id or JSON text contains a line break. */
function bindTextArray(values: (string | undefined)[]): SQL {
  return sql`string_to_array(${values.join('\n')}, chr(10), '')`;
}

function buildRecordUpsert(userId: string, records: ServerRecord[], headVersion: number): SQL {
  const parents = records.map(({ table, fields }) => (fields ? getParents(table, fields) : []));
  const bodies = records.map((record) =>
    isLiveRecord(record) ? toPulledRecord(record) : toTombstone(record),
  );
  return sql`
    insert into ${syncRecords}
      (user_id, version, id, table_name, is_deleted, first_parent_id, second_parent_id, json)
    select ${userId}, ${headVersion} + ordinal, id, table_name, is_deleted, first_parent_id, second_parent_id, json
    from unnest(
      ${bindTextArray(records.map((record) => record.id))},
      ${bindTextArray(records.map((record) => record.table))},
      ${sql.param(records.map((record) => !record.fields))}::boolean[],
      ${bindTextArray(parents.map(([first]) => first?.id))},
      ${bindTextArray(parents.map(([, second]) => second?.id))},
      ${bindTextArray(bodies.map((body) => JSON.stringify(body)))}
    ) with ordinality as input (id, table_name, is_deleted, first_parent_id, second_parent_id, json, ordinal)
    on conflict (user_id, id) do update set
      version = excluded.version, is_deleted = excluded.is_deleted, json = excluded.json,
      first_parent_id = excluded.first_parent_id, second_parent_id = excluded.second_parent_id`;
}

/** Stores a push in one statement, its records under the versions that follow `head`. Returns the new head. */
export async function commitOutcome(
  tx: Transaction,
  userId: string,
  { writtenRecords, appliedChangeIds }: PushOutcome,
  head: Head,
): Promise<Head> {
  const changeIdInsert = sql`
    insert into ${appliedChanges} select ${userId}, unnest(${bindTextArray(appliedChangeIds)}::uuid[])`;
  if (writtenRecords.length === 0) {
    await tx.execute(changeIdInsert);
    return head;
  }

  const version = head.version + writtenRecords.length;
  const token = randomBytes(9).toString('base64url');
  await tx.execute(sql`
    with change_ids as (${changeIdInsert}),
      records as (${buildRecordUpsert(userId, writtenRecords, head.version)}),
      commits as (insert into ${syncCommits} (user_id, version, token) values (${userId}, ${version}, ${token}))
    update ${syncHeads} set version = ${version}, token = ${token} where user_id = ${userId}`);
  return { version, token };
}
