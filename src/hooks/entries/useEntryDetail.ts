import { findEntryDetail } from '../../services/entries/entryQueries';
import { useAccountQuery } from '../data/useAccountQuery';

/** `data` is `null` if `entryId` is `null` or the entry is deleted. */
export function useEntryDetail(entryId: string | null) {
  return useAccountQuery(['entryDetail', entryId], async (account) =>
    entryId === null ? null : findEntryDetail(account, entryId),
  );
}
