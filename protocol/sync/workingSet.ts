import { getParents } from '../records/metadata';
import { getSupersededConflictIds } from './mergeFields';
import { isLiveRecord, type LiveRecord, type ServerRecord } from './serverRecord';
import type { ValidChange } from './validateChange';

/** Reads one account's stored state. */
export interface RecordStore {
  findRecords(ids: string[]): Promise<ServerRecord[]>;
  findLiveChildren(parentIds: string[]): Promise<ServerRecord[]>;
  /** Returns those of `changeIds` that were applied before. */
  findAppliedChangeIds(changeIds: string[]): Promise<string[]>;
}

/** The records that one push can affect, held in memory so that they are read and written in sets. */
export class WorkingSet {
  private readonly recordById = new Map<string, ServerRecord>();
  private readonly childIdsByParentId = new Map<string, Set<string>>();
  private readonly writtenRecordById = new Map<string, ServerRecord>();

  /** @param now The server time of the push. */
  constructor(readonly now: number) {}

  getRecord(id: string): ServerRecord | undefined {
    return this.recordById.get(id);
  }

  getLiveChildren(parentId: string): LiveRecord[] {
    const childIds = [...(this.childIdsByParentId.get(parentId) ?? [])];
    return childIds.map((id) => this.getRecord(id)).filter(isLiveRecord);
  }

  getWrittenRecords(): ServerRecord[] {
    return [...this.writtenRecordById.values()];
  }

  addRecord(record: ServerRecord): void {
    this.recordById.set(record.id, record);
    for (const parent of record.fields ? getParents(record.table, record.fields) : []) {
      const childIds = this.childIdsByParentId.get(parent.id) ?? new Set();
      this.childIdsByParentId.set(parent.id, childIds.add(record.id));
    }
  }

  writeRecord(record: ServerRecord): void {
    this.addRecord(record);
    this.writtenRecordById.set(record.id, record);
  }
}

export function isDeletion({ operation }: ValidChange): boolean {
  return operation === 'delete' || operation === 'tombstone';
}

function getParentIds({ operation, table, fields }: ValidChange): string[] {
  const isWhole = operation === 'put' || operation === 'rescue';
  return isWhole ? getParents(table, fields).map((parent) => parent.id) : [];
}

export async function loadWorkingSet(
  store: RecordStore,
  changes: ValidChange[],
  now: number,
): Promise<WorkingSet> {
  const workingSet = new WorkingSet(now);
  const ids = new Set<string>();
  for (const change of changes) {
    ids.add(change.recordId);
    for (const id of getParentIds(change)) ids.add(id);
    for (const id of getSupersededConflictIds(change)) ids.add(id);
  }
  for (const record of await store.findRecords([...ids])) workingSet.addRecord(record);

  // A deletion depends on the record's children, and on theirs where it cascades.
  const expandedIds = new Set<string>();
  let parentIds = changes.filter(isDeletion).map((change) => change.recordId);
  while (parentIds.length > 0) {
    parentIds.forEach((id) => expandedIds.add(id));
    const children = (await store.findLiveChildren(parentIds)).filter(isLiveRecord);
    children.forEach((child) => workingSet.addRecord(child));
    parentIds = children
      .filter((child) =>
        getParents(child.table, child.fields).some((parent) => parent.onUnseenDelete === 'cascade'),
      )
      .map((child) => child.id)
      .filter((id) => !expandedIds.has(id));
  }
  return workingSet;
}
