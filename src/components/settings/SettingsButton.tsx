import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettingsBadgeCount } from '../../hooks/sync/useSyncSummary';
import type { RootNavigation } from '../../types/navigation';
import { IconButton } from '../IconButton';

export const SettingsButton = memo(function SettingsButton() {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const badgeCount = useSettingsBadgeCount();
  return (
    <IconButton
      icon="settings-outline"
      label={t('projects.settings', { count: badgeCount })}
      badgeCount={badgeCount}
      onPress={() => navigation.navigate('Settings')}
    />
  );
});
