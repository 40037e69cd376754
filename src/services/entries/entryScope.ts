import { eq, sql, type SQL } from 'drizzle-orm';
import { entries, tasks } from '../../db/schema/syncedTables';

const COLUMN_BY_SCOPE_KEY = { entryId: entries.id, taskId: tasks.id, projectId: tasks.projectId };

export type ScopeKey = keyof typeof COLUMN_BY_SCOPE_KEY;
export type EntryScope = { entryId: string } | { taskId: string } | { projectId: string };

export function getScopeKey(scope: EntryScope): ScopeKey {
  if ('entryId' in scope) return 'entryId';
  return 'taskId' in scope ? 'taskId' : 'projectId';
}

/** An `EntryScope` fills the placeholder. */
export function isInScope(key: ScopeKey): SQL {
  return eq(COLUMN_BY_SCOPE_KEY[key], sql.placeholder(key));
}

/** Returns the text after FROM that selects the entries of a scope with their tasks. */
export function getScopeSource(key: ScopeKey): SQL {
  return sql`tasks JOIN entries ON entries.taskId = tasks.id WHERE ${isInScope(key)}`;
}
