import type { TableName } from '../../protocol/records/tables';
import * as syncedTables from './schema/syncedTables';

export const SYNCED_TABLES = syncedTables satisfies Record<TableName, unknown>;

export type Row<Table extends TableName = TableName> = (typeof SYNCED_TABLES)[Table]['$inferSelect'];

export type RowsByTable = { [Table in TableName]?: Row<Table>[] };

export type Project = Row<'projects'>;
export type Task = Row<'tasks'>;
export type TimeSession = Row<'timeSessions'>;
export type Entry = Row<'entries'>;
export type Attachment = Row<'attachments'>;
export type Part = Row<'parts'>;
export type Tag = Row<'tags'>;
