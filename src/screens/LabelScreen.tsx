import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/EmptyState';
import { ErrorState } from '../components/ErrorState';
import { LabelPrintFlow } from '../components/labels/LabelPrintFlow';
import { Screen } from '../components/Screen';
import { useAccount } from '../hooks/useAccount';
import { useAccountQuery } from '../hooks/data/useAccountQuery';
import { listEntryLabels, setEntriesPrinted } from '../services/labels/entryLabels';
import type { ScreenProps } from '../types/navigation';

export function LabelScreen({ navigation, route: { params } }: ScreenProps<'Label'>) {
  const { t } = useTranslation();
  const account = useAccount();
  const entryIds = 'entryId' in params ? [params.entryId] : params.entryIds;
  const query = useAccountQuery(['entryLabels', entryIds], () => listEntryLabels(account, entryIds));
  const title = t('labels.title', { count: query.data?.length || entryIds.length });

  async function recordPrint() {
    const changedIds = await setEntriesPrinted(account, entryIds, true);
    return () => setEntriesPrinted(account, changedIds, false);
  }

  if (query.isError || query.data?.length === 0) {
    return (
      <Screen title={title} onBack={navigation.goBack}>
        {query.isError ? (
          <ErrorState onRetry={query.refetch} />
        ) : (
          <EmptyState
            icon="trash-outline"
            tone="neutral"
            title={t('labels.deleted.title')}
            message={t('labels.deleted.message', { count: entryIds.length })}
          />
        )}
      </Screen>
    );
  }
  return (
    <LabelPrintFlow
      title={title}
      labels={query.data ?? []}
      recordPrint={recordPrint}
      onBack={navigation.goBack}
    />
  );
}
