import { useState } from 'react';
import { listAllTags } from '../../services/tags/tags';
import { listDueSections } from '../../services/tasks/dueList';
import { EMPTY_TASK_FILTERS, omitUnavailableTags } from '../../services/tasks/taskFilters';
import { useAccountQuery } from '../data/useAccountQuery';
import { useToday } from '../time/useToday';

/** The filters last only while the screen is open, so it always opens on the tasks that its badge counts. */
export function useDueList() {
  const today = useToday();
  const [filters, setFilters] = useState(EMPTY_TASK_FILTERS);
  const query = useAccountQuery(['dueTasks', filters, today], async (account) => {
    const tags = await listAllTags(account);
    return { tags, sections: await listDueSections(account, omitUnavailableTags(filters, tags), today) };
  });
  const tags = query.data?.tags ?? [];
  return { query, today, tags, filters: omitUnavailableTags(filters, tags), setFilters };
}
