import { useTranslation } from 'react-i18next';
import type { Task } from '../../db/rows';
import { useTimerActions } from '../../hooks/time/useTimerActions';
import { ChoiceSheet } from '../ChoiceSheet';
import type { SheetProps } from '../Sheet';
import { getStatusOptions } from './taskAppearance';

interface TaskStatusSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose' | 'footer'> {
  task: Pick<Task, 'id' | 'title' | 'status'>;
}

export function TaskStatusSheet({ task, ...sheetProps }: TaskStatusSheetProps) {
  const { t } = useTranslation();
  const { setTaskStatus } = useTimerActions();
  return (
    <ChoiceSheet
      title={task.title}
      options={getStatusOptions(t)}
      value={task.status}
      onChange={(status) => setTaskStatus(task.id, status)}
      {...sheetProps}
    />
  );
}
