import type { TableName } from '../records/tables';
import type { Change, PulledRecord, Stamps, Tombstone } from './messages';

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

export function toPulledRecord({ id, generation, stamps, fields }: LiveRecord): PulledRecord {
  const record: PulledRecord = { id, ...fields };
  if (generation > 0) record.generation = generation;
  if (Object.keys(stamps).length > 0) record.stamps = stamps;
  return record;
}

export function toTombstone({ id, table, generation, stamps }: ServerRecord): Tombstone {
  return { id, table, generation, stamps };
}
