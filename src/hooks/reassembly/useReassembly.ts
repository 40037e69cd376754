import { findReassembly } from '../../services/reassembly/reassemblyQueries';
import type { ReassemblyScope } from '../../types/navigation';
import { useAccountQuery } from '../data/useAccountQuery';

export function useReassembly(scope: ReassemblyScope) {
  const query = useAccountQuery(['reassembly', scope], (account) => findReassembly(account, scope));
  return { query, subject: 'taskId' in scope ? 'tasks' : 'projects' } as const;
}
