import { findTaskLinks } from '../../services/repeats/taskLinks';
import { findTaskDetail } from '../../services/tasks/tasks';
import { useAccountQuery } from '../data/useAccountQuery';

/** Includes the task's links, which would move the timeline if they arrived after it. */
export function useTaskDetail(taskId: string) {
  return useAccountQuery(['taskDetail', taskId], async (account) => {
    const detail = await findTaskDetail(account, taskId);
    return detail && { ...detail, links: await findTaskLinks(account, detail.task) };
  });
}
