import type { Field } from '../records/fields';
import { getDefaultValues, getFields } from '../records/metadata';
import type { TableName } from '../records/tables';
import { MAX_LINEAGE_LENGTH, type Stamp, type Stamps } from './messages';

export const EDIT_ID_LENGTH = 8;

/** The time of an edit that a rule made. It loses to any concurrent edit by a user. */
export const AUTOMATIC_EDIT_TIME = 0;

export function createStamp(
  field: Field,
  editId: string,
  timing: Omit<Stamp, 'lineage'>,
  previous?: Stamp,
): Stamp {
  // A truncated lineage can only cause a needless conflict or rescue, and only in a work field.
  const lineageLength = field.isWork ? MAX_LINEAGE_LENGTH : 3;
  return { ...timing, lineage: [editId, ...(previous?.lineage ?? [])].slice(0, lineageLength) };
}

export function getEditId(stamp: Stamp): string {
  return stamp.lineage[0] ?? '';
}

/** Whether the holder of `stamp` had seen `edit`. No stamp means the initial value, which all have seen. */
export function hasSeenEdit(stamp: Stamp | undefined, edit: Stamp | undefined): boolean {
  return !edit || (stamp?.lineage.includes(getEditId(edit)) ?? false);
}

/** Whether `stamps` include a user's edit of a work field that a deletion with `seenStamps` missed. */
export function hasUnseenWork(table: TableName, stamps: Stamps, seenStamps: Stamps): boolean {
  return Object.entries(stamps).some(
    ([name, stamp]) =>
      getFields(table)[name]?.isWork &&
      stamp.time !== AUTOMATIC_EDIT_TIME &&
      !hasSeenEdit(seenStamps[name], stamp),
  );
}

/** Whether a whole record may omit the field, because it was never edited and has its default value. */
export function isImpliedField(table: TableName, name: string, value: unknown, stamps: Stamps): boolean {
  return value === getDefaultValues(table)[name] && !stamps[name];
}
