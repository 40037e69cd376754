import { listTextConflicts } from '../../sync/issues/textConflicts';
import { useAccountQuery } from '../data/useAccountQuery';

export function useTextConflicts(recordId: string) {
  return useAccountQuery(['textConflicts', recordId], (account) => listTextConflicts(account, recordId));
}
