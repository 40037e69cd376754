import { useTranslation } from 'react-i18next';
import { useSessionState } from '../../hooks/account/useSession';
import { useSyncNow } from '../../hooks/sync/useSyncEngine';
import { countSyncIssues, useSyncSummary } from '../../hooks/sync/useSyncSummary';
import { getSyncErrorMessage } from '../../services/errorMessages';
import { useSyncStatusStore } from '../../stores/syncStatusStore';
import { getSyncState } from '../../sync/syncState';
import { Button } from '../Button';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { Notice } from '../Notice';
import { SectionTitle } from '../SectionTitle';
import { FailedPhotosRow } from './FailedPhotosRow';
import { SyncStatusRow } from './SyncStatusRow';

export function SyncSection({ onOpenIssues }: { onOpenIssues: () => void }) {
  const { t } = useTranslation();
  const isLocalOnly = useSessionState((state) => state.status === 'localOnly');
  const { phase, error } = useSyncStatusStore();
  const summary = useSyncSummary();
  const syncNow = useSyncNow();

  if (isLocalOnly)
    return <Notice tone="warning" title={t('sync.localOnly.title')} message={t('sync.localOnly.message')} />;
  if (!summary) return null;

  const { pendingChangeCount, pendingUploadCount, failedPhotoCount } = summary;
  const issueCount = countSyncIssues(summary);
  return (
    <>
      <SectionTitle title={t('sync.title')} />
      <ListGroup>
        <SyncStatusRow state={getSyncState(phase, summary)} lastSyncedAt={summary.lastSyncedAt} />
        {issueCount > 0 && (
          <ListRow
            icon="flag-outline"
            tone="warning"
            label={t('sync.issues.title')}
            description={t('sync.issues.count', { count: issueCount })}
            onPress={onOpenIssues}
          />
        )}
        {failedPhotoCount > 0 && (
          <FailedPhotosRow count={failedPhotoCount} errorCode={summary.lastPhotoErrorCode} />
        )}
        {pendingChangeCount > 0 && (
          <ListRow
            icon="create-outline"
            tone="warning"
            label={t('sync.pendingChanges', { count: pendingChangeCount })}
          />
        )}
        <ListRow
          icon="cloud-upload-outline"
          tone={pendingUploadCount > 0 ? 'warning' : 'neutral'}
          label={t('sync.pendingUploads', { count: pendingUploadCount })}
        />
        <Button
          variant="link"
          icon="sync"
          label={t('sync.syncNow')}
          isLoading={phase === 'syncing'}
          onPress={() => syncNow()}
        />
      </ListGroup>
      {phase === 'offline' && <Notice message={t('sync.offlineHint')} />}
      {phase !== 'offline' && error !== null && <Notice tone="danger" message={getSyncErrorMessage(error)} />}
    </>
  );
}
