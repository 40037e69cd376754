import { pick } from 'es-toolkit';
import { getFields, getParents } from '../records/metadata';
import type { FieldValues } from '../records/tables';
import { isLiveRecord, type LiveRecord, type ServerRecord } from './serverRecord';
import { hasUnseenWork } from './stamps';
import type { ValidChange } from './validateChange';
import type { WorkingSet } from './workingSet';

/** Keeps `record` alive in a new generation, with a notice for the user. */
export function rescueRecord(workingSet: WorkingSet, record: LiveRecord): void {
  const generation = record.generation + 1;
  const fields: FieldValues<'rescues'> = {
    recordId: record.id,
    recordTable: record.table,
    createdAt: workingSet.now,
  };
  workingSet.writeRecord({ ...record, generation });
  workingSet.writeRecord({
    id: `${record.id}_${generation}`,
    table: 'rescues',
    generation: 0,
    stamps: {},
    fields,
  });
}

export function writeTombstone(workingSet: WorkingSet, record: Omit<ServerRecord, 'fields'>): void {
  for (const child of workingSet.getLiveChildren(record.id)) writeTombstone(workingSet, child);
  const workFieldNames = Object.keys(record.stamps).filter((name) => getFields(record.table)[name]?.isWork);
  workingSet.writeRecord({ ...record, stamps: pick(record.stamps, workFieldNames), fields: null });
}

/** A device deletes the children it knows first, so any that remain are ones it had not seen. */
function hasRescuingChild(workingSet: WorkingSet, parentId: string): boolean {
  return workingSet
    .getLiveChildren(parentId)
    .flatMap((child) => getParents(child.table, child.fields))
    .some((parent) => parent.id === parentId && parent.onUnseenDelete === 'rescue');
}

/** A deletion covers only what its device had seen. Otherwise the record is rescued. */
export function applyDeletion(workingSet: WorkingSet, change: ValidChange): void {
  const { recordId: id, table, stamps } = change;
  const current = workingSet.getRecord(id);
  const generation = Math.max(change.generation, current?.generation ?? 0);

  if (!isLiveRecord(current)) {
    if (generation !== current?.generation) writeTombstone(workingSet, { id, table, generation, stamps });
  } else if (change.operation === 'tombstone' && change.generation < current.generation) {
    // The record came back after this old deletion. Rewriting it sends it to the device again.
    workingSet.writeRecord(current);
  } else if (hasUnseenWork(table, current.stamps, stamps) || hasRescuingChild(workingSet, id)) {
    rescueRecord(workingSet, { ...current, generation });
  } else {
    writeTombstone(workingSet, { id, table, generation, stamps });
  }
}
