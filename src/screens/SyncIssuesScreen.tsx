import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { EmptyState } from '../components/EmptyState';
import { ErrorState } from '../components/ErrorState';
import { LoadingState } from '../components/LoadingState';
import { Screen } from '../components/Screen';
import { RefusedChangeCard } from '../components/sync/RefusedChangeCard';
import { RescueCard } from '../components/sync/RescueCard';
import { SyncRefreshControl } from '../components/sync/SyncRefreshControl';
import { TextConflictCard } from '../components/sync/TextConflictCard';
import { useAccountQuery } from '../hooks/data/useAccountQuery';
import type { RecordLocation } from '../sync/issues/recordLocation';
import { listSyncIssues, type SyncIssue } from '../sync/issues/syncIssues';
import type { ScreenProps } from '../types/navigation';

export function SyncIssuesScreen({ navigation }: ScreenProps<'SyncIssues'>) {
  const { t } = useTranslation();
  const { data: issues, isPending, isError, refetch } = useAccountQuery(['syncIssues'], listSyncIssues);

  function openRecord({ project, task, entry }: RecordLocation): void {
    if (entry) navigation.navigate('EntryDetail', { entryId: entry.id });
    else if (task) navigation.navigate('TaskDetail', { taskId: task.id });
    else if (project) navigation.navigate('ProjectDetail', { projectId: project.id });
    else navigation.navigate('TagManager');
  }

  function renderIssue({ item: issue }: { item: SyncIssue }) {
    if (issue.kind === 'refusal') return <RefusedChangeCard change={issue} />;
    if (issue.kind === 'conflict') return <TextConflictCard conflict={issue} />;
    return <RescueCard rescue={issue} onOpen={() => openRecord(issue.location)} />;
  }

  function renderEmptyList() {
    if (isPending) return <LoadingState />;
    if (isError) return <ErrorState onRetry={refetch} />;
    return (
      <EmptyState
        icon="checkmark"
        title={t('sync.issues.emptyTitle')}
        message={t('sync.issues.emptyMessage')}
      />
    );
  }

  return (
    <Screen
      title={t('sync.issues.title')}
      onBack={navigation.goBack}
      renderList={(listProps) => (
        <FlatList
          {...listProps}
          data={issues}
          keyExtractor={(issue) => issue.id}
          renderItem={renderIssue}
          ListEmptyComponent={renderEmptyList()}
          refreshControl={<SyncRefreshControl />}
        />
      )}
    />
  );
}
