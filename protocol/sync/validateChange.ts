import { memoize } from 'es-toolkit';
import { z } from 'zod';
import { getDefaultValues, getFields, getRecordSchema, isTableName } from '../records/metadata';
import type { TableName } from '../records/tables';
import { changeSchema, type Change, type ChangeResult } from './messages';

export type ValidChange = Change & { table: TableName };
export type Refusal = Extract<ChangeResult, { status: 'refused' }>;

export const MESSAGE_BY_REFUSAL_CODE = {
  invalid_change: 'The server found this change not valid.',
  server_outdated: 'The server is older than this app and needs an update.',
  parent_missing: 'The server does not have the record that this belongs to.',
};

export function createRefusal(code: keyof typeof MESSAGE_BY_REFUSAL_CODE, fieldName?: string): Refusal {
  const detail = fieldName ? ` Field: ${fieldName}.` : '';
  return { status: 'refused', code, message: MESSAGE_BY_REFUSAL_CODE[code] + detail };
}

const compiledChangeSchema = z.compile(changeSchema);
const getPartialSchema = memoize((table: TableName) => z.compile(getRecordSchema(table).partial().strict()));

/** An older app omits a field that was added later, which is nullable or has a default. */
const getRequiredFieldNames = memoize((table: TableName) =>
  Object.keys(getFields(table)).filter((name) => !(name in getDefaultValues(table))),
);

function findInvalidFieldName({ operation, table, fields, stamps }: ValidChange): string | undefined {
  if (operation === 'put' || operation === 'rescue') {
    return getRequiredFieldNames(table).find((name) => !(name in fields));
  }
  return Object.keys(fields).find((name) => {
    const merge = getFields(table)[name]?.merge;
    return merge === 'fixed' || (merge !== 'max' && !stamps[name]);
  });
}

export function validateChange(input: unknown): ValidChange | Refusal {
  const { data: change } = compiledChangeSchema.safeParse(input);
  if (!change) return createRefusal('invalid_change');
  const { table } = change;
  if (!isTableName(table)) return createRefusal('server_outdated');

  const { data: fields, error } = getPartialSchema(table).safeParse(change.fields);
  if (error) {
    const [issue] = error.issues;
    return issue?.code === 'unrecognized_keys'
      ? createRefusal('server_outdated')
      : createRefusal('invalid_change', issue?.path[0]?.toString());
  }

  const validChange = { ...change, id: change.id.toLowerCase(), table, fields };
  const invalidFieldName = findInvalidFieldName(validChange);
  return invalidFieldName ? createRefusal('invalid_change', invalidFieldName) : validChange;
}
