import { getSyncSummary, type SyncSummary } from '../../sync/syncSummary';
import { useAccountQuery } from '../data/useAccountQuery';

export function useSyncSummary(): SyncSummary | undefined {
  return useAccountQuery(['syncSummary'], getSyncSummary).data;
}

export function countSyncIssues(summary: SyncSummary): number {
  return summary.refusedRecordCount + summary.textConflictCount + summary.rescueCount;
}

/** Counts the failed photos and the sync issues that wait for the user in Settings. */
export function useSettingsBadgeCount(): number {
  const summary = useSyncSummary();
  return summary ? summary.failedPhotoCount + countSyncIssues(summary) : 0;
}
