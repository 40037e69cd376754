import { and, desc, eq, sql } from 'drizzle-orm';
import { selectJsonList } from '../../db/jsonSql';
import type { Task } from '../../db/rows';
import { parts, projects, tags, tasks } from '../../db/schema/syncedTables';
import { selectSingleRow } from '../../db/singleRow';
import type { AccountContext } from '../accountContext';
import { STORAGE_LOCATIONS } from '../parts/storageLocations';
import type { ProjectListOptions } from '../projects/projectList';
import {
  MAX_SORTED_MATCH_COUNT,
  SEARCH_RESULT_LIMIT,
  searchEntryNotes,
  searchEntryTags,
  searchLabelCodes,
  searchParts,
  searchStorageLocations,
  type EntryMatch,
} from './searchEntries';
import { containsWords, filterByName, parseSearchWords } from './searchWords';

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
      .orderBy(desc(tasks.createdAt), tasks.sortIndex, tasks.id)
      .limit(SEARCH_RESULT_LIMIT),
  );
}

/** Reads in one statement what decides which groups can have matches. Most have none. */
function findCandidates({ database }: AccountContext, words: string[], archived: boolean) {
  const isHiddenProject = and(eq(projects.archived, !archived), containsWords(projects.searchText, words));
  const matchingParts = sql`(
    SELECT rowid AS rowId FROM parts
    WHERE ${containsWords(parts.searchText, words)} LIMIT ${MAX_SORTED_MATCH_COUNT + 1})`;
  return database.read((db) =>
    selectSingleRow(db, {
      hiddenProjectCount: db.$count(projects, isHiddenProject),
      parts: selectJsonList({ rowId: sql<number>`rowId` }, matchingParts),
      locations: STORAGE_LOCATIONS,
      tags: selectJsonList({ id: tags.id, name: tags.name }, sql`tags`),
    }).get(),
  );
}

/** Searches inside all projects, archived ones included. Resolves to `null` if `search` has no words. */
export async function searchAccount(
  account: AccountContext,
  { search, archived }: Pick<ProjectListOptions, 'search' | 'archived'>,
): Promise<SearchResults | null> {
  const words = parseSearchWords(search);
  if (words.length === 0) return null;
  const candidates = await findCandidates(account, words, archived);
  const partRowIds = candidates.parts.map((part) => part.rowId);
  const locationNames = filterByName(candidates.locations, search).map((location) => location.name);
  const tagIds = filterByName(candidates.tags, search).map((tag) => tag.id);
  return {
    hiddenProjectCount: candidates.hiddenProjectCount,
    tasks: await searchTasks(account, words),
    codes: await searchLabelCodes(account, search),
    notes: await searchEntryNotes(account, search),
    parts: await searchParts(account, words, partRowIds),
    locations: await searchStorageLocations(account, locationNames),
    tags: await searchEntryTags(account, tagIds),
  };
}
