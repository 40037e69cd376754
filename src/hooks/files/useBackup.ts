import type { User } from '../../../protocol/auth';
import { createBackup, createSignedOutBackup, type BackupFile } from '../../services/backup/createBackup';
import { useAccount } from '../useAccount';
import { useFileJob, type FileJobState } from './useFileJob';
import { useServices } from '../useServices';
import { useSyncEngine } from '../sync/useSyncEngine';

export interface BackupJob {
  state: FileJobState<BackupFile>;
  startBackup: () => void;
  cancelJob: () => void;
}

/** Backs up a project, or the whole open account. */
export function useBackup(projectId?: string): BackupJob {
  const account = useAccount();
  const { temporaryFiles } = useServices();
  const { downloadPhoto, getStatus, syncNow } = useSyncEngine();
  const { startJob, ...job } = useFileJob<BackupFile>();

  const startBackup = () =>
    startJob(async (options) => {
      // Halfway through a long pull, the device has only part of the account.
      if (getStatus().downloadProgress !== null) await syncNow();
      return createBackup(account, { ...options, projectId, temporaryFiles, downloadPhoto });
    });
  return { ...job, startBackup };
}

export function useSignedOutBackup(user: User): BackupJob {
  const services = useServices();
  const { startJob, ...job } = useFileJob<BackupFile>();
  return { ...job, startBackup: () => startJob((options) => createSignedOutBackup(services, user, options)) };
}
