import { mapValues, pickBy } from 'es-toolkit';
import { z } from 'zod';
import { recordIdSchema } from '../sync/messages';
import type { Field } from './fields';
import { TABLES, type FieldValues, type TableName } from './tables';

type RecordSchema<Table extends TableName> = z.ZodObject<{
  [Name in keyof FieldValues<Table>]: z.ZodType<FieldValues<Table>[Name], FieldValues<Table>[Name]>;
}>;

const FIELDS_BY_TABLE: Record<TableName, Record<string, Field>> = TABLES;

const SCHEMA_BY_TABLE = mapValues(FIELDS_BY_TABLE, (fields) =>
  z.object(mapValues(fields, (field) => field.schema)),
);

const PARENT_FIELDS_BY_TABLE = mapValues(FIELDS_BY_TABLE, (fields) =>
  Object.entries(fields).flatMap(([name, { parent }]) => (parent ? [{ name, ...parent }] : [])),
);

const DEFAULT_VALUES_BY_TABLE = mapValues(FIELDS_BY_TABLE, (fields) => {
  const optionalFields = pickBy(
    fields,
    (field) => field.defaultValue !== undefined || field.schema.safeParse(null).success,
  );
  return mapValues(optionalFields, (field) => field?.defaultValue ?? null);
});

/** Parents before children. */
export const TABLE_NAMES = Object.keys(TABLES) as TableName[];

export function isTableName(name: string): name is TableName {
  return Object.hasOwn(TABLES, name);
}

export function getFields(table: TableName): Record<string, Field> {
  return FIELDS_BY_TABLE[table];
}

/** Returns the fields that a record may omit, each with the value that its absence stands for. */
export function getDefaultValues(table: TableName): Record<string, unknown> {
  return DEFAULT_VALUES_BY_TABLE[table];
}

export function getRecordSchema<Table extends TableName>(table: Table): RecordSchema<Table> {
  return SCHEMA_BY_TABLE[table] as RecordSchema<Table>;
}

export function getParentFields(table: TableName) {
  return PARENT_FIELDS_BY_TABLE[table];
}

/** Returns the parent references of a whole record. */
export function getParents(table: TableName, fields: Record<string, unknown>) {
  return getParentFields(table).map(({ name, onUnseenDelete }) => ({
    id: String(fields[name]),
    onUnseenDelete,
  }));
}

/** Returns the fields that always hold the id of a record that is not a parent. */
export function getReferenceFieldNames(table: TableName): string[] {
  return Object.keys(pickBy(getFields(table), ({ schema, parent }) => schema === recordIdSchema && !parent));
}
