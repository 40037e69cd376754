import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SubmitFooter } from '../components/account/SubmitFooter';
import { IconButton } from '../components/IconButton';
import { RecordLoader } from '../components/RecordLoader';
import { Screen } from '../components/Screen';
import { TaskFormFields } from '../components/tasks/TaskFormFields';
import type { Task } from '../db/rows';
import { useAccount } from '../hooks/useAccount';
import { useAccountSnapshot } from '../hooks/data/useAccountQuery';
import { useConfirmedDeletion } from '../hooks/data/useConfirmedDeletion';
import { useFormSubmission } from '../hooks/forms/useFormSubmission';
import { useTaskForm } from '../hooks/tasks/useTaskForm';
import { useLongSessionPrompt } from '../hooks/time/useTimerActions';
import { useRetainedRecord } from '../hooks/data/useRetainedRecord';
import { useUnsavedChangesGuard } from '../hooks/forms/useUnsavedChangesGuard';
import { createTask, findTaskDetail, updateTask, type TaskValues } from '../services/tasks/tasks';
import type { RootNavigation, ScreenProps } from '../types/navigation';

export function TaskFormScreen({ route }: ScreenProps<'TaskForm'>) {
  const { projectId, taskId } = route.params;
  return taskId ? <StoredTaskForm taskId={taskId} /> : <TaskForm projectId={projectId} />;
}

function StoredTaskForm({ taskId }: { taskId: string }) {
  const query = useAccountSnapshot((account) => findTaskDetail(account, taskId));
  return (
    <RecordLoader query={query} subject="tasks">
      {({ task }) => <TaskForm projectId={task.projectId} task={task} />}
    </RecordLoader>
  );
}

function TaskForm({ projectId, task }: { projectId: string; task?: Task }) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const account = useAccount();
  useRetainedRecord(task?.id ?? projectId);
  const { form, meterUnit } = useTaskForm(projectId, task);
  const { disableGuard } = useUnsavedChangesGuard(form.formState.isDirty);
  const deleteTask = useConfirmedDeletion('tasks', disableGuard);
  const confirmCorrection = useLongSessionPrompt();

  async function saveNewTask(values: TaskValues): Promise<void> {
    const taskId = await createTask(account, projectId, values);
    disableGuard();
    navigation.replace('TaskDetail', { taskId });
  }

  async function saveChanges(baseline: Task, values: TaskValues): Promise<void> {
    const closedSession = await updateTask(account, baseline, values);
    disableGuard();
    if (closedSession && (await confirmCorrection(closedSession))) {
      navigation.replace('TimeSessionForm', { taskId: baseline.id, sessionId: closedSession.id });
    } else if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  const submission = useFormSubmission(form, (values) =>
    task ? saveChanges(task, values) : saveNewTask(values),
  );

  return (
    <Screen
      title={t(task ? 'tasks.form.editTitle' : 'tasks.form.newTitle')}
      onClose={navigation.goBack}
      headerRight={
        task && (
          <IconButton
            icon="trash-outline"
            label={t('tasks.delete.action')}
            onPress={() => deleteTask(task.id, task.title)}
          />
        )
      }
      footer={<SubmitFooter submission={submission} icon="checkmark" label={t('common.save')} />}
    >
      <TaskFormFields control={form.control} projectId={projectId} meterUnit={meterUnit} task={task} />
    </Screen>
  );
}
