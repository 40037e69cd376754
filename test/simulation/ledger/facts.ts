import { difference } from 'es-toolkit';
import type { TableName } from '../../../protocol/records/tables';
import type { EntryContent, EntryDraft } from '../../../src/types/drafts';
import { LEDGER_TABLES, listTrackedFields } from './tables';

export type Row = { table: TableName; id: string; [field: string]: any };

/** Something that a user can see: a record, a field's value, a word of a text, or a photo's file. */
export type Fact = string;

/** Everything that a device or the server stores. */
export interface Copy {
  rows: Row[];
  /** Partial rows from the outbox, and rows that Undo would put back. */
  unsentRows: Row[];
  drafts: EntryDraft[];
  deletedIds: string[];
  photoIds: string[];
}

export const toRecordFact = (id: string): Fact => `record ${id}`;
export const toPhotoFact = (id: string): Fact => `photo ${id}`;

/** An object and the JSON text that SQLite stores for it give the same fact. */
export function toValueFact(id: string, field: string, value: unknown): Fact {
  return `${id}.${field} = "${typeof value === 'object' ? JSON.stringify(value) : value}"`;
}

export function splitWords(text = ''): string[] {
  return text.match(/\S+/g) ?? [];
}

function toWordFacts(text?: string): Fact[] {
  return splitWords(text).map((word) => `word ${word}`);
}

export function listWordFacts(row: Row): Fact[] {
  return LEDGER_TABLES[row.table].texts?.flatMap((field) => toWordFacts(row[field])) ?? [];
}

export function listValueFacts(row: Row): Fact[] {
  return listTrackedFields(row.table).map((field) => toValueFact(row.id, field, row[field]));
}

export function listRowFacts(row: Row): Fact[] {
  return [toRecordFact(row.id), ...listValueFacts(row), ...listWordFacts(row)];
}

/** Returns the words and photos that the draft adds to its entry. */
export function listDraftFacts(draft: EntryDraft): Fact[] {
  const listFacts = ({ note, photos }: EntryContent) => [
    ...toWordFacts(note),
    ...photos.map(({ id }) => toPhotoFact(id)),
  ];
  return difference(listFacts(draft), listFacts(draft.baseline));
}

export function listCopyFacts({ rows, unsentRows, drafts, photoIds }: Copy): Fact[] {
  return [
    ...[...rows, ...unsentRows].flatMap(listRowFacts),
    ...drafts.flatMap(listDraftFacts),
    ...photoIds.map(toPhotoFact),
  ];
}

export function listParentIds(row: Row): string[] {
  return LEDGER_TABLES[row.table].parents?.flatMap((field) => row[field] ?? []) ?? [];
}

/** `rows` must list parents first. */
export function findSubtree(rows: Row[], rootId: string): Row[] {
  const ids = new Set([rootId]);
  for (const row of rows) if (listParentIds(row).some((id) => ids.has(id))) ids.add(row.id);
  return rows.filter((row) => ids.has(row.id));
}

/** Omits the rows with a missing ancestor, which no screen shows. `rows` must list parents first. */
export function findReachableRows(rows: Row[]): Row[] {
  const ids = new Set<string>();
  for (const row of rows) if (listParentIds(row).every((id) => ids.has(id))) ids.add(row.id);
  return rows.filter((row) => ids.has(row.id));
}
