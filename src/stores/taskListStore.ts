import { create } from 'zustand';
import { EMPTY_TASK_FILTERS, type TaskFilters, type TaskSort } from '../services/tasks/taskFilters';

interface TaskListSettings {
  filters: TaskFilters;
  sort: TaskSort;
}

const DEFAULT_SETTINGS: TaskListSettings = { filters: EMPTY_TASK_FILTERS, sort: 'due' };

// Keyed by project id.
const useTaskListStore = create<Record<string, TaskListSettings>>(() => ({}));

export function useTaskListSettings(projectId: string): TaskListSettings {
  return useTaskListStore((state) => state[projectId] ?? DEFAULT_SETTINGS);
}

export function updateTaskListSettings(projectId: string, changes: Partial<TaskListSettings>): void {
  useTaskListStore.setState((state) => ({
    [projectId]: { ...DEFAULT_SETTINGS, ...state[projectId], ...changes },
  }));
}
