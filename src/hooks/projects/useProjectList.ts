import { countProjects, listProjects, type ProjectListOptions } from '../../services/projects/projectList';
import { searchAccount } from '../../services/search/searchAccount';
import { updateProjectListOptions, useProjectListOptions } from '../../stores/projectListStore';
import { useAccount } from '../useAccount';
import { useAccountQuery } from '../data/useAccountQuery';

export type ProjectList = ReturnType<typeof useProjectList>;

export function useProjectList() {
  const { userId } = useAccount();
  const options = useProjectListOptions(userId);
  const query = useAccountQuery(['projects', options], async (account) => ({
    projects: await listProjects(account, options),
    results: await searchAccount(account, options),
    totalCount: await countProjects(account),
    // The previous result stays on screen while other options load.
    appliedOptions: options,
  }));

  function updateOptions(changes: Partial<ProjectListOptions>): void {
    updateProjectListOptions(userId, changes);
  }

  return { query, options, updateOptions };
}
