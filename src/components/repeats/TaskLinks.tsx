import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import type { Task } from '../../db/rows';
import { useDateFormatters } from '../../hooks/time/useDateFormatters';
import { useToday } from '../../hooks/time/useToday';
import type { EarlierTask, TaskLinks as LinkedTasks } from '../../services/repeats/taskLinks';
import type { TaskSummary } from '../../services/tasks/taskList';
import type { RootNavigation } from '../../types/navigation';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { useDueLabels } from '../tasks/useDueLabels';

/** Links to the task that `task` repeats or copies, and to its next occurrence. */
export function TaskLinks({ task, links }: { task: Task; links: LinkedTasks }) {
  const { t } = useTranslation();
  const { earlierTask, nextTask } = links;
  if (task.earlierTaskId === null && !nextTask) return null;

  return (
    <ListGroup>
      {earlierTask && (
        <EarlierTaskRow task={earlierTask} showsProject={earlierTask.projectId !== task.projectId} />
      )}
      {!earlierTask && task.earlierTaskId !== null && (
        <ListRow
          icon="unlink-outline"
          tone="neutral"
          label={t('repeats.links.earlier')}
          description={t('repeats.links.deleted')}
        />
      )}
      {nextTask && <NextTaskRow task={nextTask} />}
    </ListGroup>
  );
}

function EarlierTaskRow({ task, showsProject }: { task: EarlierTask; showsProject: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { formatDay } = useDateFormatters();
  const details = compact([
    t('projects.stepCount', { count: task.entryCount }),
    task.completedAt !== null && formatDay(task.completedAt),
  ]);
  return (
    <ListRow
      icon="time-outline"
      label={t('repeats.links.earlier')}
      value={details.join(' · ')}
      description={showsProject ? task.projectName : undefined}
      onPress={() => navigation.push('TaskDetail', { taskId: task.id })}
    />
  );
}

function NextTaskRow({ task }: { task: TaskSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const [due] = useDueLabels(task, useToday());
  return (
    <ListRow
      icon="repeat"
      label={t('repeats.links.next')}
      value={task.status === 'done' ? t('tasks.statuses.done') : due.label}
      onPress={() => navigation.push('TaskDetail', { taskId: task.id })}
    />
  );
}
