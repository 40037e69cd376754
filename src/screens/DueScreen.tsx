import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';
import { DueTaskRow } from '../components/due/DueTaskRow';
import { EmptyState } from '../components/EmptyState';
import { ErrorState } from '../components/ErrorState';
import { ListSectionHeader } from '../components/ListSectionHeader';
import { LoadingScreen } from '../components/LoadingScreen';
import { LoadingState } from '../components/LoadingState';
import { NoResultsState } from '../components/NoResultsState';
import { Screen } from '../components/Screen';
import { SyncRefreshControl } from '../components/sync/SyncRefreshControl';
import { TaskFilterBar } from '../components/tasks/TaskFilterBar';
import { TaskStatusSheet } from '../components/tasks/TaskStatusSheet';
import { RunningTimerBar } from '../components/time/RunningTimerBar';
import { isAwaitingFirstRead } from '../hooks/data/useAccountQuery';
import { useDueList } from '../hooks/tasks/useDueList';
import { useItemSheet } from '../hooks/ui/useItemSheet';
import { OPEN_STATUSES, type DueSection } from '../services/tasks/dueList';
import { EMPTY_TASK_FILTERS, hasTaskFilters } from '../services/tasks/taskFilters';
import type { TaskSummary } from '../services/tasks/taskList';
import type { ScreenProps } from '../types/navigation';

// A section header and the rows that fit below it.
const INITIAL_CELL_COUNT = 6;

export function DueScreen({ navigation }: ScreenProps<'Due'>) {
  const { t } = useTranslation();
  const { query, today, tags, filters, setFilters, loadMoreTasks } = useDueList();
  const statusSheet = useItemSheet<TaskSummary>();

  function renderEmptyState() {
    if (query.isError) return <ErrorState onRetry={query.refetch} />;
    if (query.isPending || query.isPlaceholderData) return <LoadingState />;
    if (hasTaskFilters(filters)) {
      return (
        <NoResultsState
          message={t('tasks.filters.noResults')}
          onClear={() => setFilters(EMPTY_TASK_FILTERS)}
        />
      );
    }
    return (
      <EmptyState icon="calendar-outline" title={t('due.empty.title')} message={t('due.empty.message')} />
    );
  }

  if (isAwaitingFirstRead(query)) return <LoadingScreen title={t('due.title')} onBack={navigation.goBack} />;
  return (
    <Screen
      title={t('due.title')}
      onBack={navigation.goBack}
      floating={<RunningTimerBar />}
      renderList={(listProps) => (
        <SectionList<TaskSummary, DueSection>
          {...listProps}
          sections={query.data?.sections ?? []}
          renderItem={({ item }) => (
            <DueTaskRow task={item} today={today} onPressStatus={statusSheet.openSheet} />
          )}
          renderSectionHeader={({ section: { key, taskCount } }) => (
            <ListSectionHeader
              title={t(key === 'later' ? 'due.later' : `tasks.filters.dueWindows.${key}`)}
              detail={t('projects.taskCount', { count: taskCount })}
            />
          )}
          renderSectionFooter={() => <listProps.ItemSeparatorComponent />}
          initialNumToRender={INITIAL_CELL_COUNT}
          stickySectionHeadersEnabled={false}
          refreshControl={<SyncRefreshControl />}
          ListEmptyComponent={renderEmptyState()}
          onEndReached={loadMoreTasks}
        />
      )}
    >
      <TaskFilterBar filters={filters} statuses={OPEN_STATUSES} tags={tags} onChange={setFilters} />
      {statusSheet.item && <TaskStatusSheet task={statusSheet.item} {...statusSheet.sheetProps} />}
    </Screen>
  );
}
