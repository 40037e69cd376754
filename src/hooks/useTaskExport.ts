import type { Project } from '../db/rows';
import { exportTasks } from '../services/csv/exportTasks';
import { shareCsv } from '../services/csv/shareCsv';
import { useAccountMutation } from './useAccountMutation';
import { useServices } from './useServices';

/** Returns a function that shares the project's tasks as a CSV file. */
export function useTaskExport(project: Pick<Project, 'id' | 'name'>): () => void {
  const services = useServices();
  const { mutate } = useAccountMutation(async (account) =>
    shareCsv(services, `${project.name}.csv`, await exportTasks(account, project.id)),
  );
  return mutate;
}
