import { useTranslation } from 'react-i18next';
import type { BackupJob } from '../../hooks/files/useBackup';
import { useErrorToast } from '../../hooks/useErrorHandlers';
import { useServices } from '../../hooks/useServices';
import type { BackupFile } from '../../services/backup/createBackup';
import { Button, type ButtonProps } from '../Button';
import { JobProgress } from '../files/JobProgress';
import { Notice } from '../Notice';
import { Sheet } from '../Sheet';
import { BackupSummary } from './BackupSummary';

/** Open from the start of `job` until it is dismissed, which cancels an unfinished backup. */
export function BackupSheet({ job: { state, startBackup, cancelJob } }: { job: BackupJob }) {
  const { t } = useTranslation();
  const { sharer } = useServices();
  const showError = useErrorToast();

  async function shareBackup({ uri, fileName }: BackupFile): Promise<void> {
    try {
      await sharer.shareFile({ uri, fileName, mimeType: 'application/zip' });
    } catch (error) {
      // The sheet would cover the toast.
      cancelJob();
      showError(error);
    }
  }

  function getAction(): ButtonProps {
    if (state.status === 'failed') return { label: t('common.retry'), onPress: startBackup };
    if (state.status !== 'done')
      return { variant: 'secondary', label: t('common.cancel'), onPress: cancelJob };
    return { icon: 'share-outline', label: t('backup.share'), onPress: () => shareBackup(state.result) };
  }

  return (
    <Sheet
      title={t('backup.title')}
      isOpen={state.status !== 'idle'}
      onClose={cancelJob}
      footer={<Button {...getAction()} />}
    >
      {state.status === 'running' && <JobProgress label={t('backup.writing')} percent={state.percent} />}
      {state.status === 'failed' && <Notice tone="danger" message={state.message} />}
      {state.status === 'done' && <BackupSummary file={state.result} onRetry={startBackup} />}
    </Sheet>
  );
}
