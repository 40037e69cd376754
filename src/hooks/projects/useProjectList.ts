import { countProjects, listProjects, type ProjectListOptions } from '../../services/projects/projectList';
import { searchAccount } from '../../services/search/searchAccount';
import { updateProjectListOptions, useProjectListOptions } from '../../stores/projectListStore';
import { useAccount } from '../useAccount';
import { useAccountQuery } from '../data/useAccountQuery';

export type ProjectListQuery = Pick<ReturnType<typeof useProjectList>, 'data' | 'isError' | 'refetch'>;

export function useUpdateProjectListOptions() {
  const { userId } = useAccount();
  return (changes: Partial<ProjectListOptions>) => updateProjectListOptions(userId, changes);
}

export function useProjectList() {
  const { userId } = useAccount();
  const options = useProjectListOptions(userId);
  return useAccountQuery(['projects', options], async (account) => ({
    projects: await listProjects(account, options),
    results: await searchAccount(account, options),
    totalCount: await countProjects(account),
    // The previous result stays on screen while other options load.
    appliedOptions: options,
  }));
}
