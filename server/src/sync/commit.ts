import { randomBytes } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { getParents } from '../../../protocol/records/metadata';
import type { PushOutcome } from '../../../protocol/sync/applyChanges';
import {
  isLiveRecord,
  toPulledRecord,
  toTombstone,
  type ServerRecord,
} from '../../../protocol/sync/serverRecord';
import type { Transaction } from '../db/connection';
import { defineStatement } from '../db/statement';
import { appliedChanges, syncCommits, syncHeads, syncRecords } from './schema';
import { decodeTextArray, encodeTextArray } from './textArrays';

export interface Head {
  version: number;
  token: string;
}

function encodeRecordColumns(records: ServerRecord[]) {
  const parents = records.map(({ table, fields }) => (fields ? getParents(table, fields) : []));
  const encodeBody = (record: ServerRecord) =>
    JSON.stringify(isLiveRecord(record) ? toPulledRecord(record) : toTombstone(record));
  return {
    ids: encodeTextArray(records.map((record) => record.id)),
    tableNames: encodeTextArray(records.map((record) => record.table)),
    deletionFlags: encodeTextArray(records.map((record) => String(!record.fields))),
    firstParentIds: encodeTextArray(parents.map(([first]) => first?.id)),
    secondParentIds: encodeTextArray(parents.map(([, second]) => second?.id)),
    bodies: encodeTextArray(records.map(encodeBody)),
  };
}

type ChangeIdValues = { userId: string; changeIds: string };
type CommitValues = ChangeIdValues &
  Head &
  ReturnType<typeof encodeRecordColumns> & { previousVersion: number };

const USER_ID = sql.placeholder('userId');
const VERSION = sql.placeholder('version');
const TOKEN = sql.placeholder('token');

const CHANGE_ID_INSERT = sql`
  insert into ${appliedChanges} select ${USER_ID}, unnest(${decodeTextArray('changeIds')}::uuid[])`;

const RECORD_UPSERT = sql`
  insert into ${syncRecords}
    (user_id, version, id, table_name, is_deleted, first_parent_id, second_parent_id, json)
  select ${USER_ID}, ${sql.placeholder('previousVersion')} + ordinal,
    id, table_name, is_deleted, first_parent_id, second_parent_id, json
  from unnest(
    ${decodeTextArray('ids')}, ${decodeTextArray('tableNames')}, ${decodeTextArray('deletionFlags')}::boolean[],
    ${decodeTextArray('firstParentIds')}, ${decodeTextArray('secondParentIds')}, ${decodeTextArray('bodies')}
  ) with ordinality as input (id, table_name, is_deleted, first_parent_id, second_parent_id, json, ordinal)
  on conflict (user_id, id) do update set
    version = excluded.version, is_deleted = excluded.is_deleted, json = excluded.json,
    first_parent_id = excluded.first_parent_id, second_parent_id = excluded.second_parent_id`;

const insertChangeIds = defineStatement<ChangeIdValues>(CHANGE_ID_INSERT);

const insertCommit = defineStatement<CommitValues>(
  sql`
    with change_ids as (${CHANGE_ID_INSERT}), records as (${RECORD_UPSERT}),
      commits as (insert into ${syncCommits} (user_id, version, token) values (${USER_ID}, ${VERSION}, ${TOKEN}))
    update ${syncHeads} set version = ${VERSION}, token = ${TOKEN} where user_id = ${USER_ID}`,
  'insert_sync_commit',
);

/** Stores a push in one statement, its records under the versions that follow `head`. Returns the new head. */
export async function commitOutcome(
  tx: Transaction,
  userId: string,
  { writtenRecords, appliedChangeIds }: PushOutcome,
  head: Head,
): Promise<Head> {
  const changeIds = encodeTextArray(appliedChangeIds);
  if (writtenRecords.length === 0) {
    await insertChangeIds(tx, { userId, changeIds });
    return head;
  }

  const nextHead = {
    version: head.version + writtenRecords.length,
    token: randomBytes(9).toString('base64url'),
  };
  const columns = encodeRecordColumns(writtenRecords);
  await insertCommit(tx, { userId, changeIds, previousVersion: head.version, ...nextHead, ...columns });
  return nextHead;
}
