import { useTranslation } from 'react-i18next';
import { useDateFormatters } from '../../hooks/useDateFormatters';
import type { SyncState } from '../../sync/syncState';
import type { Tone } from '../../theme';
import type { IconName } from '../Icon';
import { ListRow } from '../ListRow';
import { RingBadge } from '../RingBadge';

const BADGES: Record<SyncState, { icon: IconName; tone: Tone }> = {
  synced: { icon: 'checkmark', tone: 'accent' },
  syncing: { icon: 'sync', tone: 'accent' },
  waiting: { icon: 'hourglass-outline', tone: 'warning' },
  offline: { icon: 'cloud-offline-outline', tone: 'warning' },
  incomplete: { icon: 'alert', tone: 'danger' },
  error: { icon: 'alert', tone: 'danger' },
};

export function SyncStatusRow({ state, lastSyncedAt }: { state: SyncState; lastSyncedAt: number | null }) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormatters();

  return (
    <ListRow
      leading={<RingBadge {...BADGES[state]} />}
      label={t(`sync.state.${state}`)}
      description={
        lastSyncedAt === null
          ? t('sync.neverSynced')
          : t('sync.lastSynced', { time: formatDateTime(lastSyncedAt) })
      }
    />
  );
}
