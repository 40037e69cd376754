import { openBackup, ZIP_MIME_TYPES, type Backup } from '../../services/backup/openBackup';
import { previewRestore, type RestorePreview } from '../../services/backup/previewRestore';
import { restoreBackup } from '../../services/backup/restoreBackup';
import { useAccount } from '../useAccount';
import { useFileJob } from './useFileJob';
import { usePickFile } from './usePickFile';
import { useSyncEngine } from '../sync/useSyncEngine';

export interface CheckedBackup extends RestorePreview {
  backup: Backup;
  isSynced: boolean;
}

export function useRestore(onRestored: () => void) {
  const account = useAccount();
  const { getStatus, syncNow } = useSyncEngine();
  const checkJob = useFileJob<CheckedBackup>();
  const restoreJob = useFileJob<void>();

  async function trySync(): Promise<boolean> {
    await syncNow();
    return getStatus().phase === 'idle';
  }

  const picker = usePickFile(ZIP_MIME_TYPES, (file) => {
    restoreJob.cancelJob();
    void checkJob.startJob(async (options) => {
      const [backup, isSynced] = await Promise.all([openBackup(file, options), trySync()]);
      return { ...(await previewRestore(account, backup)), backup, isSynced };
    });
  });

  function startRestore(backup: Backup): Promise<void> {
    return restoreJob.startJob(async (options) => {
      await restoreBackup(account, backup, { ...options, trySync });
      onRestored();
    });
  }

  return { picker, checkJob, restoreJob, startRestore };
}
