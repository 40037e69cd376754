import { isEqual, pick } from 'es-toolkit';
import { getParents, TABLE_NAMES } from '../records/metadata';
import { rescueRecord, writeTombstone } from './applyDeletion';
import { getSupersededConflictIds, mergeFields } from './mergeFields';
import type { ChangeResult } from './messages';
import { isLiveRecord, toPulledRecord, type LiveRecord } from './serverRecord';
import { hasUnseenWork } from './stamps';
import { createRefusal, type ValidChange } from './validateChange';
import type { WorkingSet } from './workingSet';

export const APPLIED: ChangeResult = { status: 'applied' };
const NEEDS_RESCUE: ChangeResult = { status: 'needs_rescue' };

function mergeIntoRecord(workingSet: WorkingSet, current: LiveRecord, change: ValidChange): ChangeResult {
  const { mergedRecord, displacedTexts } = mergeFields(current, change);
  const isChanged = () => !isEqual(toPulledRecord(mergedRecord), toPulledRecord(current));
  // A patch that lost is rewritten too, so that its device pulls the value that won.
  if (change.operation !== 'put' || isChanged()) workingSet.writeRecord(mergedRecord);

  for (const conflictId of getSupersededConflictIds(change)) {
    const conflict = workingSet.getRecord(conflictId);
    if (isLiveRecord(conflict)) writeTombstone(workingSet, conflict);
  }
  for (const { conflictId: id, field, text } of displacedTexts) {
    if (workingSet.getRecord(id)) continue;
    const fields = {
      recordId: current.id,
      recordTable: current.table,
      field,
      text,
      createdAt: workingSet.now,
    };
    workingSet.writeRecord({ id, table: 'textConflicts', generation: 0, stamps: {}, fields });
  }
  return APPLIED;
}

/** A parent's table precedes its child's, which rules out cycles and bounds the depth of a cascade. */
function hasInvalidParentTable(workingSet: WorkingSet, { table, fields }: ValidChange): boolean {
  return getParents(table, fields).some(({ id }) => {
    const parent = workingSet.getRecord(id);
    return parent && TABLE_NAMES.indexOf(parent.table) >= TABLE_NAMES.indexOf(table);
  });
}

function createRecord(workingSet: WorkingSet, change: ValidChange): ChangeResult {
  if (hasInvalidParentTable(workingSet, change)) return createRefusal('invalid_change');
  const { recordId: id, table, operation, generation, fields } = change;
  const absentParents = getParents(table, fields).filter(
    (parent) => !isLiveRecord(workingSet.getRecord(parent.id)),
  );
  if (absentParents.length > 0) {
    if (operation === 'rescue') return createRefusal('parent_missing');
    const isDeletedWithParent = absentParents.some(
      (parent) => parent.onUnseenDelete === 'cascade' && workingSet.getRecord(parent.id),
    );
    return isDeletedWithParent ? APPLIED : NEEDS_RESCUE;
  }

  const record = { id, table, generation, fields, stamps: pick(change.stamps, Object.keys(fields)) };
  const tombstone = workingSet.getRecord(id);
  if (tombstone && tombstone.generation >= generation) {
    rescueRecord(workingSet, { ...record, generation: tombstone.generation });
  } else {
    workingSet.writeRecord(record);
  }
  return APPLIED;
}

/** Applies a `put`, `patch` or `rescue`. An edit that a deletion outweighs is dropped and counts as applied. */
export function applyWrite(workingSet: WorkingSet, change: ValidChange): ChangeResult {
  const current = workingSet.getRecord(change.recordId);
  if (isLiveRecord(current)) return mergeIntoRecord(workingSet, current, change);

  if (current && change.operation !== 'rescue' && change.generation <= current.generation) {
    return hasUnseenWork(change.table, change.stamps, current.stamps) ? NEEDS_RESCUE : APPLIED;
  }
  if (change.operation !== 'patch') return createRecord(workingSet, change);
  // The device will send the missing record whole anyway. Only work may override a deletion until then.
  return hasUnseenWork(change.table, change.stamps, {}) ? NEEDS_RESCUE : APPLIED;
}
