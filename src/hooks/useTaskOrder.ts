import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { reorderTasks, type TaskSummary } from '../services/tasks/taskList';
import { useAccountMutation } from './useAccountMutation';

/** Shows a new order at once, until `storedTasks` is read again or saving fails. */
export function useTaskOrder(projectId: string, storedTasks: TaskSummary[] | undefined) {
  const { t } = useTranslation();
  const [pendingOrder, setPendingOrder] = useState<{ baseline?: TaskSummary[]; tasks: TaskSummary[] }>();
  const { mutate } = useAccountMutation((account, taskIds: string[]) =>
    reorderTasks(account, projectId, taskIds),
  );
  if (pendingOrder && pendingOrder.baseline !== storedTasks) setPendingOrder(undefined);
  const tasks = pendingOrder?.tasks ?? storedTasks ?? [];

  /** Does nothing if `toIndex` is outside the list. */
  function moveTask(fromIndex: number, toIndex: number): void {
    const task = tasks[fromIndex];
    if (!task || !tasks[toIndex] || fromIndex === toIndex) return;
    const reorderedTasks = tasks.filter((other) => other !== task);
    reorderedTasks.splice(toIndex, 0, task);
    const taskIds = reorderedTasks.map(({ id }) => id);

    setPendingOrder({ baseline: storedTasks, tasks: reorderedTasks });
    mutate(taskIds, { onError: () => setPendingOrder(undefined) });
    AccessibilityInfo.announceForAccessibility(
      t('tasks.reorder.moved', { position: toIndex + 1, total: tasks.length }),
    );
  }

  return { tasks, moveTask };
}
