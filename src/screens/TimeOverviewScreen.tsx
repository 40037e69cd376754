import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { Chip } from '../components/Chip';
import { EmptyState } from '../components/EmptyState';
import { ErrorState } from '../components/ErrorState';
import { LoadingScreen } from '../components/LoadingScreen';
import { LoadingState } from '../components/LoadingState';
import { Screen } from '../components/Screen';
import { PeriodPicker } from '../components/timeOverview/PeriodPicker';
import { PeriodSummary } from '../components/timeOverview/PeriodSummary';
import { isAwaitingFirstRead } from '../hooks/data/useAccountQuery';
import { useAccountMutation } from '../hooks/data/useAccountMutation';
import { useServices } from '../hooks/useServices';
import { usePeriodSelection, useTimeOverview } from '../hooks/time/useTimeOverview';
import { useToday } from '../hooks/time/useToday';
import { shareCsv } from '../services/csv/shareCsv';
import { createTimesheet } from '../services/timeOverview/timesheet';
import type { ScreenProps } from '../types/navigation';

export function TimeOverviewScreen({ navigation }: ScreenProps<'TimeOverview'>) {
  const { t } = useTranslation();
  const services = useServices();
  const today = useToday();
  const selection = usePeriodSelection(today);
  const query = useTimeOverview(selection.period);
  const overview = query.data;
  const { mutate: shareTimesheet, isPending: isSharing } = useAccountMutation(async (account) => {
    const { fileName, rows } = await createTimesheet(account, selection.period);
    await shareCsv(services, fileName, rows);
  });

  function renderOverview() {
    if (query.isError) return <ErrorState onRetry={query.refetch} />;
    if (!overview) return <LoadingState />;
    if (overview.durationMs > 0) return <PeriodSummary overview={overview} today={today} />;
    return (
      <EmptyState
        icon="time-outline"
        title={t('timeOverview.empty.title')}
        message={t('timeOverview.empty.message')}
      />
    );
  }

  if (isAwaitingFirstRead(query))
    return <LoadingScreen title={t('timeOverview.title')} onBack={navigation.goBack} />;
  return (
    <Screen
      title={t('timeOverview.title')}
      onBack={navigation.goBack}
      headerRight={
        !selection.isCurrent && (
          <Chip
            label={t(`timeOverview.${selection.period.unit}.current`)}
            onPress={selection.selectCurrent}
          />
        )
      }
      footer={
        !!overview?.durationMs && (
          <Button
            icon="share-outline"
            label={t('timeOverview.timesheet.share')}
            isLoading={isSharing}
            onPress={() => shareTimesheet()}
          />
        )
      }
    >
      <PeriodPicker selection={selection} />
      {renderOverview()}
    </Screen>
  );
}
