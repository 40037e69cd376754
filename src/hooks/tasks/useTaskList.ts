import { listProjectTags } from '../../services/tags/tags';
import { omitUnavailableTags, type TaskFilters, type TaskSort } from '../../services/tasks/taskFilters';
import { listTasks } from '../../services/tasks/taskList';
import { updateTaskListSettings, useTaskListSettings } from '../../stores/taskListStore';
import { useAccountQuery } from '../data/useAccountQuery';
import { useToday } from '../time/useToday';

export function useTaskList(projectId: string) {
  const today = useToday();
  const settings = useTaskListSettings(projectId);
  const query = useAccountQuery(['tasks', projectId, settings, today], async (account) => {
    const tags = await listProjectTags(account, projectId);
    const filters = omitUnavailableTags(settings.filters, tags);
    return { tags, tasks: await listTasks(account, projectId, { filters, sort: settings.sort, today }) };
  });
  const tags = query.data?.tags ?? [];

  return {
    query,
    today,
    tags,
    filters: omitUnavailableTags(settings.filters, tags),
    sort: settings.sort,
    setFilters: (filters: TaskFilters) => updateTaskListSettings(projectId, { filters }),
    setSort: (sort: TaskSort) => updateTaskListSettings(projectId, { sort }),
  };
}
