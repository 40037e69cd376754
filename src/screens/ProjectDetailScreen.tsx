import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/EmptyState';
import { ErrorState } from '../components/ErrorState';
import { FloatingAddButton } from '../components/FloatingAddButton';
import { IconButton } from '../components/IconButton';
import { LoadingState } from '../components/LoadingState';
import { MenuButton } from '../components/MenuButton';
import { NoResultsState } from '../components/NoResultsState';
import { ProjectMenu } from '../components/projects/ProjectMenu';
import { ProjectOverview } from '../components/projects/ProjectOverview';
import { RecordLoader } from '../components/RecordLoader';
import { Screen } from '../components/Screen';
import { SegmentedSwitch } from '../components/SegmentedSwitch';
import { TextConflictNotice } from '../components/sync/TextConflictNotice';
import { TaskFilterBar } from '../components/tasks/TaskFilterBar';
import { TaskList } from '../components/tasks/TaskList';
import { RunningTimerBar } from '../components/time/RunningTimerBar';
import { useAccountQuery } from '../hooks/data/useAccountQuery';
import { useTextConflicts } from '../hooks/sync/useTextConflicts';
import { useTaskList } from '../hooks/tasks/useTaskList';
import { EMPTY_TASK_FILTERS, hasTaskFilters, TASK_SORTS } from '../services/tasks/taskFilters';
import { findProjectDetail } from '../services/tasks/taskList';
import type { ScreenProps } from '../types/navigation';

export function ProjectDetailScreen({ navigation, route }: ScreenProps<'ProjectDetail'>) {
  const { projectId } = route.params;
  const { t } = useTranslation();
  const detailQuery = useAccountQuery(['projectDetail', projectId], (account) =>
    findProjectDetail(account, projectId),
  );
  const { query, today, tags, filters, sort, setFilters, setSort } = useTaskList(projectId);
  const conflictsQuery = useTextConflicts(projectId);
  const openNewTask = () => navigation.navigate('TaskForm', { projectId });

  function renderEmptyState(taskCount: number) {
    if (query.isError) return <ErrorState onRetry={query.refetch} />;
    if (taskCount === 0) {
      return (
        <EmptyState
          icon="list"
          title={t('tasks.empty.title')}
          message={t('tasks.empty.message')}
          action={{ icon: 'add', label: t('tasks.empty.action'), onPress: openNewTask }}
        />
      );
    }
    if (query.isPlaceholderData || !hasTaskFilters(filters)) return <LoadingState />;
    return (
      <NoResultsState message={t('tasks.filters.noResults')} onClear={() => setFilters(EMPTY_TASK_FILTERS)} />
    );
  }

  return (
    <RecordLoader query={detailQuery} relatedQueries={[query, conflictsQuery]} subject="projects">
      {(detail) => (
        <Screen
          title={detail.project.name}
          onBack={navigation.goBack}
          headerRight={
            <>
              <IconButton
                icon="print-outline"
                label={t('labels.selection.title')}
                onPress={() => navigation.navigate('LabelSelection', { projectId })}
              />
              <MenuButton
                renderMenu={(sheetProps) => <ProjectMenu project={detail.project} {...sheetProps} />}
              />
            </>
          }
          floating={
            <>
              <RunningTimerBar />
              <FloatingAddButton label={t('tasks.add')} onPress={openNewTask} />
            </>
          }
          renderList={(listProps) => (
            <TaskList
              {...listProps}
              projectId={projectId}
              storedTasks={query.data?.tasks}
              today={today}
              isReorderable={sort === 'manual'}
              ListEmptyComponent={renderEmptyState(detail.taskCount)}
            />
          )}
        >
          <ProjectOverview detail={detail} />
          <TextConflictNotice recordId={projectId} />
          {detail.taskCount > 0 && (
            <>
              <TaskFilterBar filters={filters} tags={tags} onChange={setFilters} />
              <SegmentedSwitch
                label={t('tasks.sort.title')}
                options={TASK_SORTS.map((value) => ({ value, label: t(`tasks.sort.${value}`) }))}
                value={sort}
                onChange={setSort}
              />
            </>
          )}
        </Screen>
      )}
    </RecordLoader>
  );
}
