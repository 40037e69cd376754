import { mapValues, memoize, pick } from 'es-toolkit';
import { z } from 'zod';
import { getDefaultValues, getFields, getParentFields } from '../../../protocol/records/metadata';
import type { TableName } from '../../../protocol/records/tables';
import { changeSchema, recordIdSchema } from '../../../protocol/sync/messages';
import type { BackupRecord } from './backupFormat';
import { assertIntact } from './zipDirectory';

/** The file is intact, but is no backup that this app can restore in full. */
export class UnsupportedFileError extends Error {
  override name = 'UnsupportedFileError';

  constructor(readonly reason: 'foreign' | 'newer') {
    super(`The file's format is ${reason}`);
  }
}

const recordFileSchema = z.array(
  z.looseObject({ id: recordIdSchema, stamps: changeSchema.shape.stamps.default({}) }),
);

/** A backup from an older app lacks the fields added since, which are nullable or have a default. */
const getFieldsSchema = memoize((table: TableName) =>
  z.strictObject(
    mapValues(getFields(table), ({ schema }, name) => schema.prefault(getDefaultValues(table)[name])),
  ),
);

export function parseRecordFile(table: TableName, json: unknown): BackupRecord[] {
  const { data: items } = recordFileSchema.safeParse(json);
  assertIntact(items, `A file of ${table} is not an array of records`);

  return items.map(({ id, stamps, ...values }) => {
    const { data: fields, error } = getFieldsSchema(table).safeParse(values);
    // Dropping an unknown field would lose work without a word.
    if (error?.issues.some(({ code }) => code === 'unrecognized_keys'))
      throw new UnsupportedFileError('newer');
    assertIntact(fields, `Record ${id} of ${table} is not valid`);
    return { table, id, fields, stamps: pick(stamps, Object.keys(fields)) };
  });
}

/** `records` lists parents before children. */
export function assertReferencesIntact(records: BackupRecord[]): void {
  const tableById = new Map<unknown, TableName>();
  for (const { table, id, fields } of records) {
    assertIntact(!tableById.has(id), `Id ${id} is not unique`);
    for (const field of getParentFields(table)) {
      const parentTable = tableById.get(fields[field.name]);
      const isValid = field.table ? parentTable === field.table : parentTable && parentTable !== table;
      assertIntact(isValid, `${field.name} of record ${id} refers to no parent`);
    }
    tableById.set(id, table);
  }
}
