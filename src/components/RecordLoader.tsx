import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isAwaitingFirstRead } from '../hooks/data/useAccountQuery';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { LoadingScreen } from './LoadingScreen';
import { Screen } from './Screen';

interface RecordLoaderProps<Data> {
  /** Resolves to `null` if the record does not exist. */
  query: UseQueryResult<Data | null>;
  /** The screen also waits for these, so that it mounts once. It shows their errors itself. */
  relatedQueries?: UseQueryResult[];
  /** The locale file whose `missing` strings describe a deleted record. */
  subject: 'projects' | 'tasks' | 'time' | 'entries';
  /** Shows the previous record while the next one loads, for a screen that pages through records. */
  keepsPreviousRecord?: boolean;
  children: (data: Data) => ReactNode;
}

/** Renders a record's screen, or a loading, error or deleted screen with a way back. */
export function RecordLoader<Data>({
  query,
  relatedQueries = [],
  subject,
  keepsPreviousRecord,
  children,
}: RecordLoaderProps<Data>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const loadingScreen = <LoadingScreen onBack={navigation.goBack} />;
  if (query.data && (keepsPreviousRecord || !query.isPlaceholderData)) {
    return relatedQueries.some(isAwaitingFirstRead) ? loadingScreen : children(query.data);
  }
  // A cached `null` may predate an undo.
  if (!query.isError && !query.isFetchedAfterMount) return loadingScreen;

  function renderState(): ReactNode {
    if (query.isError) return <ErrorState onRetry={query.refetch} />;
    return (
      <EmptyState
        icon="trash-outline"
        tone="neutral"
        title={t(`${subject}.missing.title`)}
        message={t(`${subject}.missing.message`)}
        action={{ variant: 'secondary', label: t('common.close'), onPress: () => navigation.goBack() }}
      />
    );
  }

  return <Screen onBack={navigation.goBack}>{renderState()}</Screen>;
}
