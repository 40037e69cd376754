import { z } from 'zod';
import { recordIdSchema } from '../sync/messages';

/**
 * How two concurrent edits of a field are merged.
 * - `latest`: the later edit wins.
 * - `text`: as `latest`, and the other version is kept in `textConflicts`.
 * - `max`: the greater value wins; `null` is the least.
 * - `fixed`: the field is set on creation and cannot be edited.
 */
type MergeRule = 'latest' | 'text' | 'max' | 'fixed';

interface ParentReference {
  /** `null` if the parent may be in any table. */
  table: string | null;
  /** What happens when the parent is deleted by a device that has not seen this record. */
  onUnseenDelete: 'rescue' | 'cascade';
}

export interface Field<Value = unknown> {
  schema: z.ZodType<Value, Value>;
  storage: 'text' | 'integer' | 'real' | 'boolean' | 'json';
  merge: MergeRule;
  /** An edit of this field rescues the record from a deletion that had not seen the edit. */
  isWork?: boolean;
  parent?: ParentReference;
  /** The value in records that omit the field, so it must never change. A nullable field needs none. */
  defaultValue?: Value;
}

type FieldOptions<Value> = Partial<Pick<Field<Value>, 'merge' | 'isWork' | 'defaultValue'>>;

export function defineField<Value>(
  storage: Field['storage'],
  schema: z.ZodType<Value, Value>,
  options: FieldOptions<NoInfer<Value>> = {},
): Field<Value> {
  return { storage, schema, merge: 'latest', ...options };
}

/** NUL and unpaired surrogates have no representation in SQLite text. */
function removeUnstorableCharacters(text: string): string {
  return text.replace(/[\0\ud800-\udfff]/gu, '');
}

export function createTextSchema(maxLength: number) {
  return z.string().overwrite(removeUnstorableCharacters).trim().max(maxLength);
}

export function defineName(maxLength: number): Field<string> {
  return defineField('text', createTextSchema(maxLength).min(1), { isWork: true });
}

export function defineLongText(maxLength: number): Field<string> {
  return defineField('text', createTextSchema(maxLength), { merge: 'text', isWork: true });
}

/** Milliseconds since the Unix epoch, within the range of `Date`. */
export const timestampSchema = z.int().min(0).max(8.64e15);

/** A table has at most two parents, which are declared before it. */
export function defineParent(
  table: ParentReference['table'],
  onUnseenDelete: ParentReference['onUnseenDelete'] = 'rescue',
): Field<string> {
  return { storage: 'text', schema: recordIdSchema, merge: 'fixed', parent: { table, onUnseenDelete } };
}
