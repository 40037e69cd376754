import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSessionState } from '../../hooks/account/useSession';
import { useSyncSummary } from '../../hooks/sync/useSyncSummary';
import { useSyncStatusStore } from '../../stores/syncStatusStore';
import type { RootNavigation } from '../../types/navigation';
import { Notice } from '../Notice';
import { DownloadProgress } from './DownloadProgress';

/** Shows the progress of a first or long download, and that work was rescued. Usually renders nothing. */
export function SyncBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { phase, downloadProgress } = useSyncStatusStore();
  const summary = useSyncSummary();
  const isSignedIn = useSessionState((state) => state.status === 'signedIn');
  if (!summary || !isSignedIn) return null;

  // Until the first sync has finished, an empty list does not mean that the account is empty.
  const isDownloading = downloadProgress !== null || summary.lastSyncedAt === null;
  return (
    <>
      {isDownloading && phase !== 'idle' && (
        <DownloadProgress fraction={downloadProgress ?? 0} isPaused={phase !== 'syncing'} />
      )}
      {summary.rescueCount > 0 && (
        <Notice
          tone="accent"
          icon="shield-checkmark"
          title={t('sync.rescue.bannerTitle')}
          message={t('sync.rescue.banner', { count: summary.rescueCount })}
          action={{ label: t('sync.rescue.review'), onPress: () => navigation.navigate('SyncIssues') }}
        />
      )}
    </>
  );
}
