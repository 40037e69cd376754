import { create } from 'zustand';
import type { ProjectListOptions } from '../services/projects/projectList';

const DEFAULT_OPTIONS: ProjectListOptions = { archived: false, search: '', sort: 'updated' };

// Keyed by user id, so one account's search text never reaches the next.
const useProjectListStore = create<Record<string, ProjectListOptions>>(() => ({}));

export function useProjectListOptions(userId: string): ProjectListOptions {
  return useProjectListStore((state) => state[userId] ?? DEFAULT_OPTIONS);
}

export function updateProjectListOptions(userId: string, changes: Partial<ProjectListOptions>): void {
  useProjectListStore.setState((state) => ({
    [userId]: { ...DEFAULT_OPTIONS, ...state[userId], ...changes },
  }));
}
