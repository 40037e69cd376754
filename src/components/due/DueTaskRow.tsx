import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTimerActions } from '../../hooks/time/useTimerActions';
import type { TaskSummary } from '../../services/tasks/taskList';
import { spacing } from '../../theme';
import type { CalendarDay } from '../../utils/calendarDay';
import { IconButton } from '../IconButton';
import { TaskRow } from '../tasks/TaskRow';

interface DueTaskRowProps {
  task: TaskSummary;
  today: CalendarDay;
  onPressStatus: (task: TaskSummary) => void;
}

export const DueTaskRow = memo(function DueTaskRow(rowProps: DueTaskRowProps) {
  const { task } = rowProps;
  const { t } = useTranslation();
  const { startTimer, stopTimer } = useTimerActions();
  const isRunning = task.runningSince !== null;
  const actionLabel = t(isRunning ? 'time.stopTimer' : 'time.startTimer');

  return (
    <TaskRow
      {...rowProps}
      showsProject
      isHighlighted={isRunning}
      trailingAction={
        <IconButton
          variant={isRunning ? 'accent' : 'secondary'}
          icon={isRunning ? 'stop' : 'stopwatch-outline'}
          label={t('common.fields.labelWithValue', { label: actionLabel, value: task.title })}
          onPress={isRunning ? stopTimer : () => startTimer(task.id)}
          style={styles.timerButton}
        />
      }
    />
  );
});

const styles = StyleSheet.create({ timerButton: { marginHorizontal: spacing.sm } });
