import { sumBy } from 'es-toolkit';
import { useState } from 'react';
import { listAllTags } from '../../services/tags/tags';
import { listDueSections } from '../../services/tasks/dueList';
import { EMPTY_TASK_FILTERS, omitUnavailableTags } from '../../services/tasks/taskFilters';
import { useAccountQuery } from '../data/useAccountQuery';
import { useToday } from '../time/useToday';

const FIRST_PAGE_SIZE = 30;

/** The filters last only while the screen is open, so it always opens on the tasks that its badge counts. */
export function useDueList() {
  const today = useToday();
  const [filters, setFilters] = useState(EMPTY_TASK_FILTERS);
  const [limit, setLimit] = useState(FIRST_PAGE_SIZE);
  const query = useAccountQuery(['dueTasks', filters, today, limit], async (account) => {
    const tags = await listAllTags(account);
    return {
      tags,
      sections: await listDueSections(account, omitUnavailableTags(filters, tags), today, limit),
    };
  });
  const tags = query.data?.tags ?? [];

  function loadMoreTasks(): void {
    const loadedCount = sumBy(query.data?.sections ?? [], (section) => section.data.length);
    if (loadedCount === limit) setLimit(limit * 2);
  }

  return { query, today, tags, filters: omitUnavailableTags(filters, tags), setFilters, loadMoreTasks };
}
