import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountQuery } from '../../hooks/data/useAccountQuery';
import { useToday } from '../../hooks/time/useToday';
import { countOverdueTasks } from '../../services/tasks/dueList';
import type { RootNavigation } from '../../types/navigation';
import { IconButton } from '../IconButton';

export const DueButton = memo(function DueButton() {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const today = useToday();
  const { data: overdueCount = 0 } = useAccountQuery(['overdueCount', today], (account) =>
    countOverdueTasks(account, today),
  );
  return (
    <IconButton
      icon="calendar-outline"
      label={t('due.open', { count: overdueCount })}
      badgeCount={overdueCount}
      onPress={() => navigation.navigate('Due')}
    />
  );
});
