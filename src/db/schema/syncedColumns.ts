import type { $Type, NotNull } from 'drizzle-orm';
import { integer, real, text, type SQLiteColumnBuilder } from 'drizzle-orm/sqlite-core';
import { mapValues } from 'es-toolkit';
import type { Field } from '../../../protocol/records/fields';
import { getFields } from '../../../protocol/records/metadata';
import type { FieldValues, TableName } from '../../../protocol/records/tables';
import type { Stamps } from '../../../protocol/sync/messages';

type NullableColumn<Value> = $Type<ReturnType<typeof real<''>>, NonNullable<Value>>;
type Column<Value> = null extends Value ? NullableColumn<Value> : NotNull<NullableColumn<Value>>;
type Columns<Values> = { [Name in keyof Values]: Column<Values[Name]> };

const COLUMN_FACTORIES = {
  text: () => text(),
  integer: () => integer(),
  real: () => real(),
  boolean: () => integer({ mode: 'boolean' }),
  json: () => text({ mode: 'json' }),
};

function createColumn({ storage, schema, defaultValue }: Field): SQLiteColumnBuilder {
  const column = COLUMN_FACTORIES[storage]() as SQLiteColumnBuilder;
  if (!schema.safeParse(null).success) column.notNull();
  if (defaultValue !== undefined) column.default(defaultValue);
  return column;
}

export function createRevisionColumns() {
  return {
    id: text().primaryKey(),
    generation: integer().notNull().default(0),
    stamps: text({ mode: 'json' }).$type<Stamps>().notNull().default({}),
  };
}

/** Returns the columns of a synced table, derived from its declaration in the protocol. */
export function createSyncedColumns<Table extends TableName>(table: Table) {
  const fieldColumns = mapValues(getFields(table), createColumn) as unknown as Columns<FieldValues<Table>>;
  return { ...createRevisionColumns(), ...fieldColumns };
}
