import { useTranslation } from 'react-i18next';
import { FloatingScanButton } from '../components/bags/FloatingScanButton';
import { Button } from '../components/Button';
import { ButtonRow, useIsNarrowWindow } from '../components/ButtonRow';
import { ExpandableText } from '../components/ExpandableText';
import { IconButton } from '../components/IconButton';
import { MenuButton } from '../components/MenuButton';
import { RecordLoader } from '../components/RecordLoader';
import { TaskLinks } from '../components/repeats/TaskLinks';
import { Screen } from '../components/Screen';
import { SectionTitle } from '../components/SectionTitle';
import { SyncRefreshControl } from '../components/sync/SyncRefreshControl';
import { TextConflictNotice } from '../components/sync/TextConflictNotice';
import { TaskBadges } from '../components/tasks/TaskBadges';
import { TaskMenu } from '../components/tasks/TaskMenu';
import { TimeCard } from '../components/time/TimeCard';
import { TimelineList } from '../components/timeline/TimelineList';
import { useTimeline } from '../hooks/entries/useTimeline';
import { useTextConflicts } from '../hooks/sync/useTextConflicts';
import { useTaskDetail } from '../hooks/tasks/useTaskDetail';
import type { ScreenProps } from '../types/navigation';

export function TaskDetailScreen({ navigation, route }: ScreenProps<'TaskDetail'>) {
  const { taskId } = route.params;
  const { t } = useTranslation();
  const query = useTaskDetail(taskId);
  const timeline = useTimeline(taskId);
  const conflictsQuery = useTextConflicts(taskId);
  const canReassemble = Boolean(timeline.query.data?.entries.length);
  const isNarrow = useIsNarrowWindow();
  const openEntryEditor = () => navigation.navigate('EntryEditor', { taskId });

  return (
    <RecordLoader query={query} relatedQueries={[timeline.query, conflictsQuery]} subject="tasks">
      {(detail) => (
        <Screen
          title={detail.task.title}
          onBack={navigation.goBack}
          headerRight={
            <>
              <IconButton
                icon="create-outline"
                label={t('common.edit')}
                onPress={() => navigation.navigate('TaskForm', { projectId: detail.project.id, taskId })}
              />
              <MenuButton renderMenu={(sheetProps) => <TaskMenu detail={detail} {...sheetProps} />} />
            </>
          }
          footer={
            <ButtonRow>
              {canReassemble && (
                <Button
                  variant="secondary"
                  icon={isNarrow ? undefined : 'swap-vertical'}
                  label={t('reassembly.action')}
                  onPress={() => navigation.navigate('Reassembly', { taskId })}
                />
              )}
              <Button icon="camera" label={t('tasks.addEntry')} onPress={openEntryEditor} />
            </ButtonRow>
          }
          floating={<FloatingScanButton onPress={() => navigation.navigate('Scanner', { taskId })} />}
          renderList={(listProps) => (
            <TimelineList
              {...listProps}
              timeline={timeline}
              onOpenEntry={(entryId) => navigation.navigate('EntryDetail', { entryId })}
              onOpenDraft={openEntryEditor}
              refreshControl={<SyncRefreshControl />}
            />
          )}
        >
          <TaskBadges detail={detail} />
          {!!detail.task.notes && <ExpandableText text={detail.task.notes} />}
          <TextConflictNotice recordId={taskId} />
          <TimeCard detail={detail} />
          <TaskLinks task={detail.task} links={detail.links} />
          <SectionTitle title={t('tasks.timeline')} />
        </Screen>
      )}
    </RecordLoader>
  );
}
