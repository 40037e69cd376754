import { groupBy, mapValues } from 'es-toolkit';
import type { TableName } from '../records/tables';
import type { Change, PulledRecord, PullResponse, Stamps, Tombstone } from './messages';
import { isImpliedField } from './stamps';

export interface ServerRecord {
  id: string;
  table: TableName;
  generation: number;
  stamps: Stamps;
  /** `null` in a tombstone. */
  fields: Change['fields'] | null;
}

export type LiveRecord = ServerRecord & { fields: Change['fields'] };

export function isLiveRecord(record: ServerRecord | undefined): record is LiveRecord {
  return Boolean(record?.fields);
}

export function toPulledRecord({ id, table, generation, stamps, fields }: LiveRecord): PulledRecord {
  const record: PulledRecord = { id };
  for (const name of Object.keys(fields)) {
    if (!isImpliedField(table, name, fields[name], stamps)) record[name] = fields[name];
  }
  if (generation > 0) record.generation = generation;
  if (Object.keys(stamps).length > 0) record.stamps = stamps;
  return record;
}

export function toTombstone({ id, table, generation, stamps }: ServerRecord): Tombstone {
  return { id, table, generation, stamps };
}

export function createPage(records: ServerRecord[], cursor: string, hasMore: boolean): PullResponse {
  const liveRecordsByTable = groupBy(records.filter(isLiveRecord), (record) => record.table);
  return {
    records: mapValues(liveRecordsByTable, (liveRecords) => liveRecords.map(toPulledRecord)),
    tombstones: records.filter((record) => !isLiveRecord(record)).map(toTombstone),
    cursor,
    hasMore,
  };
}
