import { and, desc, eq } from 'drizzle-orm';
import type { Task } from '../../db/rows';
import { projects, tasks } from '../../db/schema/syncedTables';
import type { AccountContext } from '../accountContext';
import type { ProjectListOptions } from '../projects/projectList';
import {
  SEARCH_RESULT_LIMIT,
  searchEntryNotes,
  searchEntryTags,
  searchLabelCodes,
  searchParts,
  searchStorageLocations,
  type EntryMatch,
} from './searchEntries';
import { containsWords, parseSearchWords } from './searchWords';

export type EntryMatchGroup = 'codes' | 'notes' | 'parts' | 'locations' | 'tags';

export interface TaskMatch extends Pick<Task, 'id' | 'title' | 'notes' | 'status'> {
  projectName: string;
  archived: boolean;
}

export interface SearchResults extends Record<EntryMatchGroup, EntryMatch[]> {
  tasks: TaskMatch[];
  /** The matching projects that the `archived` filter keeps out of the project list. */
  hiddenProjectCount: number;
}

function searchTasks({ database }: AccountContext, words: string[]): Promise<TaskMatch[]> {
  const { id, title, notes, status } = tasks;
  return database.read((db) =>
    db
      .select({ id, title, notes, status, projectName: projects.name, archived: projects.archived })
      .from(tasks)
      .innerJoin(projects, eq(projects.id, tasks.projectId))
      .where(containsWords(tasks.searchText, words))
      .orderBy(desc(tasks.createdAt))
      .limit(SEARCH_RESULT_LIMIT),
  );
}

/** Searches inside all projects, archived ones included. Resolves to `null` if `search` has no words. */
export async function searchAccount(
  account: AccountContext,
  { search, archived }: Pick<ProjectListOptions, 'search' | 'archived'>,
): Promise<SearchResults | null> {
  const words = parseSearchWords(search);
  if (words.length === 0) return null;
  const isHiddenProject = and(eq(projects.archived, !archived), containsWords(projects.searchText, words));
  return {
    hiddenProjectCount: await account.database.read((db) => db.$count(projects, isHiddenProject)),
    tasks: await searchTasks(account, words),
    codes: await searchLabelCodes(account, search),
    notes: await searchEntryNotes(account, search),
    parts: await searchParts(account, search),
    locations: await searchStorageLocations(account, search),
    tags: await searchEntryTags(account, search),
  };
}
