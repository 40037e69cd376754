import { mapValues } from 'es-toolkit';
import { applyDeletion } from './applyDeletion';
import { APPLIED, applyWrite } from './applyWrite';
import { changeSchema, type ChangeResult, type PushRequest } from './messages';
import { isLiveRecord, type ServerRecord } from './serverRecord';
import { AUTOMATIC_EDIT_TIME } from './stamps';
import { createRefusal, validateChange, type ValidChange } from './validateChange';
import { isDeletion, loadWorkingSet, type RecordStore, type WorkingSet } from './workingSet';

export interface PushOutcome {
  results: ChangeResult[];
  /** To be stored under new versions, in this order. */
  writtenRecords: ServerRecord[];
  /** To be stored in the same transaction. */
  appliedChangeIds: string[];
  /** The written records equal the sender's own, so it need not pull them. */
  isKnownToSender: boolean;
}

const changeTargetSchema = changeSchema.pick({ recordId: true }).catch({ recordId: '' });

/** Dates new stamps by the server's clock. No stamp is left in the future. */
function resolveStampTimes(change: ValidChange, sentAt: number, now: number): ValidChange {
  const stamps = mapValues(change.stamps, ({ time, deviceTime = change.createdAt, lineage }) => {
    const editTime = Math.max(now - (sentAt - deviceTime), AUTOMATIC_EDIT_TIME + 1);
    return { time: Math.min(time ?? editTime, now), lineage };
  });
  return { ...change, stamps };
}

/** Such a change has no effect once its record or a tombstone exists, so its id need not be remembered. */
function isUneditedPut({ operation, stamps }: ValidChange): boolean {
  return operation === 'put' && Object.keys(stamps).length === 0;
}

function applyChange(workingSet: WorkingSet, change: ValidChange): ChangeResult {
  const current = workingSet.getRecord(change.recordId);
  if (current && current.table !== change.table) return createRefusal('invalid_change');
  if (!isDeletion(change)) return applyWrite(workingSet, change);
  applyDeletion(workingSet, change);
  return APPLIED;
}

/** Tells the device which refused records it can pull again, and which exist only on it. */
async function markStoredRecords(
  store: RecordStore,
  changes: unknown[],
  results: ChangeResult[],
): Promise<ChangeResult[]> {
  const getRecordId = (index: number) => changeTargetSchema.parse(changes[index]).recordId;
  const refusedIds = results.flatMap(({ status }, index) =>
    status === 'refused' ? [getRecordId(index)] : [],
  );
  if (refusedIds.length === 0) return results;
  const storedIds = new Set((await store.findRecords(refusedIds)).filter(isLiveRecord).map(({ id }) => id));
  return results.map((result, index) =>
    result.status === 'refused' ? { ...result, isRecordStored: storedIds.has(getRecordId(index)) } : result,
  );
}

/** Works out the effect of a push. It writes nothing: the caller stores the outcome under the account's lock. */
export async function applyChanges(
  store: RecordStore,
  request: PushRequest,
  now: number,
): Promise<PushOutcome> {
  const changesAndRefusals = request.changes.map(validateChange);
  const changes = changesAndRefusals.filter((item) => 'id' in item);
  const changeIds = changes.filter((change) => !isUneditedPut(change)).map((change) => change.id);
  const seenChangeIds = new Set(changeIds.length > 0 ? await store.findAppliedChangeIds(changeIds) : []);
  const workingSet = await loadWorkingSet(store, changes, now);
  const isKnownToSender = changes.every(
    (change) => isUneditedPut(change) && !workingSet.getRecord(change.recordId),
  );

  const appliedChangeIds: string[] = [];
  const results = changesAndRefusals.map((item) => {
    if ('status' in item) return item;
    if (isUneditedPut(item)) return applyChange(workingSet, item);
    if (seenChangeIds.has(item.id)) return APPLIED;
    const result = applyChange(workingSet, resolveStampTimes(item, request.sentAt, now));
    if (result.status === 'applied') {
      seenChangeIds.add(item.id);
      appliedChangeIds.push(item.id);
    }
    return result;
  });
  return {
    results: await markStoredRecords(store, request.changes, results),
    writtenRecords: workingSet.getWrittenRecords(),
    appliedChangeIds,
    isKnownToSender,
  };
}
