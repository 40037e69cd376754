import { useTranslation } from 'react-i18next';
import { useDateFormatters } from '../../hooks/time/useDateFormatters';
import type { SyncState } from '../../sync/syncState';
import type { Tone } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { ListRow } from '../ListRow';

const ICONS: Record<SyncState, { name: IconName; color: Tone }> = {
  synced: { name: 'checkmark-circle', color: 'accent' },
  syncing: { name: 'sync-circle', color: 'accent' },
  waiting: { name: 'time', color: 'warning' },
  offline: { name: 'cloud-offline', color: 'warning' },
  incomplete: { name: 'alert-circle', color: 'danger' },
  error: { name: 'alert-circle', color: 'danger' },
};

export function SyncStatusRow({ state, lastSyncedAt }: { state: SyncState; lastSyncedAt: number | null }) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormatters();

  return (
    <ListRow
      leading={<Icon size={22} {...ICONS[state]} />}
      label={t(`sync.state.${state}`)}
      description={
        lastSyncedAt === null
          ? t('sync.neverSynced')
          : t('sync.lastSynced', { time: formatDateTime(lastSyncedAt) })
      }
    />
  );
}
