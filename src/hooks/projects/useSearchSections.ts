import { useState } from 'react';
import type { ProjectSummary } from '../../services/projects/projectList';
import type { EntryMatchGroup, TaskMatch } from '../../services/search/searchAccount';
import type { EntryMatch } from '../../services/search/searchEntries';
import type { ProjectListQuery } from './useProjectList';

const COLLAPSED_ITEM_COUNT = 3;
const GROUPS = ['codes', 'projects', 'tasks', 'notes', 'parts', 'locations', 'tags'] as const;

export type SearchItem = { key: string } & (
  | { group: 'projects'; project: ProjectSummary }
  | { group: 'tasks'; task: TaskMatch }
  | { group: EntryMatchGroup; entry: EntryMatch }
);

type SearchGroup = SearchItem['group'];
type ListData = ProjectListQuery['data'];

export interface SearchSection {
  key: SearchGroup;
  /** The visible items. */
  data: SearchItem[];
  itemCount: number;
}

function listItems(data: ListData, group: SearchGroup): SearchItem[] | undefined {
  if (group === 'projects') return data?.projects.map((project) => ({ key: project.id, group, project }));
  if (group === 'tasks') return data?.results?.tasks.map((task) => ({ key: task.id, group, task }));
  // An entry is listed once for each of its matching parts or tags.
  return data?.results?.[group].map((entry, index) => ({ key: `${entry.id} ${index}`, group, entry }));
}

/** Groups the project list and the search results. Several groups start collapsed, so that all are near. */
export function useSearchSections(data: ListData) {
  const search = data?.appliedOptions.search ?? '';
  const [expansion, setExpansion] = useState({ search, groups: [] as SearchGroup[] });
  const expandedGroups = expansion.search === search ? expansion.groups : [];

  const groups = GROUPS.map((key) => ({ key, items: listItems(data, key) ?? [] })).filter(
    ({ key, items }) => items.length > 0 || (key === 'projects' && data?.results?.hiddenProjectCount),
  );
  const sections: SearchSection[] = groups.map(({ key, items }) => ({
    key,
    data: groups.length === 1 || expandedGroups.includes(key) ? items : items.slice(0, COLLAPSED_ITEM_COUNT),
    itemCount: items.length,
  }));

  return {
    search,
    sections,
    expandGroup: (group: SearchGroup) => setExpansion({ search, groups: [...expandedGroups, group] }),
  };
}
