import { getFields } from '../records/metadata';
import type { Stamp } from './messages';
import type { LiveRecord } from './serverRecord';
import { AUTOMATIC_EDIT_TIME, getEditId, hasSeenEdit } from './stamps';
import type { ValidChange } from './validateChange';

interface FieldVersion {
  value: unknown;
  stamp: Stamp | undefined;
}

/** A version of a text field that lost to a concurrent edit. */
interface DisplacedText {
  conflictId: string;
  field: string;
  text: unknown;
}

export function getConflictId(recordId: string, field: string, editId: string): string {
  return `${recordId}_${field}_${editId}`;
}

/** Returns the ids that conflicts would have for the text versions that `change` has replaced. */
export function getSupersededConflictIds({ table, recordId, fields, stamps }: ValidChange): string[] {
  return Object.entries(stamps)
    .filter(([name]) => name in fields && getFields(table)[name]?.merge === 'text')
    .flatMap(([name, { lineage }]) =>
      lineage.slice(1).map((editId) => getConflictId(recordId, name, editId)),
    );
}

function isLaterEdit(first: Stamp, second: Stamp): boolean {
  if (first.time === second.time) return getEditId(first) > getEditId(second);
  return Number(first.time) > Number(second.time);
}

/** Dates a user's edit after the one that it replaces, whatever the device's clock said. */
function moveStampAfter(stamp: Stamp, previous: Stamp): Stamp {
  if (stamp.time === AUTOMATIC_EDIT_TIME) return stamp;
  return { ...stamp, time: Math.max(Number(stamp.time), Number(previous.time) + 1) };
}

function resolveVersions(
  current: FieldVersion,
  incoming: FieldVersion,
): { winner: FieldVersion; concurrentLoser?: FieldVersion } {
  if (!incoming.stamp || hasSeenEdit(current.stamp, incoming.stamp)) return { winner: current };
  if (!current.stamp) return { winner: incoming };
  if (hasSeenEdit(incoming.stamp, current.stamp)) {
    return { winner: { value: incoming.value, stamp: moveStampAfter(incoming.stamp, current.stamp) } };
  }
  return isLaterEdit(incoming.stamp, current.stamp)
    ? { winner: incoming, concurrentLoser: current }
    : { winner: current, concurrentLoser: incoming };
}

function getGreaterValue(first: unknown, second: unknown): unknown {
  if (first === null || first === undefined) return second;
  return second !== null && second !== undefined && second > first ? second : first;
}

/** Merges a change into a live record, field by field. Merging the same change again changes nothing. */
export function mergeFields(
  record: LiveRecord,
  change: Pick<ValidChange, 'fields' | 'stamps' | 'generation'>,
) {
  const fields = { ...record.fields };
  const stamps = { ...record.stamps };
  const displacedTexts: DisplacedText[] = [];

  for (const [name, { merge }] of Object.entries(getFields(record.table))) {
    if (!(name in change.fields)) continue;
    const incoming = { value: change.fields[name], stamp: change.stamps[name] };
    // A record from an older app lacks the fields that were added since.
    const current = name in fields ? { value: fields[name], stamp: stamps[name] } : incoming;

    if (merge === 'fixed' || merge === 'max') {
      fields[name] = merge === 'max' ? getGreaterValue(current.value, incoming.value) : current.value;
      continue;
    }

    const { winner, concurrentLoser: loser } = resolveVersions(current, incoming);
    fields[name] = winner.value;
    if (winner.stamp) stamps[name] = winner.stamp;
    if (merge === 'text' && loser?.stamp && loser.value !== '' && loser.value !== winner.value) {
      const conflictId = getConflictId(record.id, name, getEditId(loser.stamp));
      displacedTexts.push({ conflictId, field: name, text: loser.value });
    }
  }

  const generation = Math.max(record.generation, change.generation);
  return { mergedRecord: { ...record, generation, fields, stamps }, displacedTexts };
}
