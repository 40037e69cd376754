import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useToday } from '../../hooks/time/useToday';
import { formatRepeatRule } from '../../i18n/formatRepeat';
import type { TaskDetail } from '../../services/tasks/tasks';
import { spacing } from '../../theme';
import { Badge } from '../Badge';
import { Chip } from '../Chip';
import { Row } from '../Row';
import { useDateFormatters } from '../../hooks/time/useDateFormatters';
import { PRIORITY_TONES, STATUS_APPEARANCES } from './taskAppearance';
import { TaskStatusSheet } from './TaskStatusSheet';
import { useDueLabels } from './useDueLabels';

/** Status, priority and dates. The status opens a sheet that changes it. */
export function TaskBadges({ detail: { task, project, meterReading } }: { detail: TaskDetail }) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormatters();
  const dueLabels = useDueLabels({ ...task, meterUnit: project.meterUnit, meterReading }, useToday());
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const showsDueLabels = task.status !== 'done' || task.dueDate !== null || task.dueMeter !== null;
  const statusLabel = t(`tasks.statuses.${task.status}`);

  return (
    <Row wrap style={styles.row}>
      <Chip
        isSelected
        tone={STATUS_APPEARANCES[task.status].tone}
        label={statusLabel}
        aria-label={t('common.fields.labelWithValue', {
          label: t('tasks.fields.status'),
          value: statusLabel,
        })}
        trailingIcon="chevron-down"
        onPress={() => setIsSheetOpen(true)}
      />
      <Badge tone={PRIORITY_TONES[task.priority]} label={t(`tasks.priorities.${task.priority}`)} />
      {showsDueLabels &&
        dueLabels.map(({ icon, tone, label }) => <Badge key={icon} tone={tone} label={label} />)}
      {task.repeat && (
        <Badge tone="neutral" icon="repeat" label={formatRepeatRule(t, task.repeat, project.meterUnit)} />
      )}
      {task.completedAt !== null && (
        <Badge tone="accent" label={t('tasks.completedAt', { dateTime: formatDateTime(task.completedAt) })} />
      )}
      <TaskStatusSheet task={task} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { marginTop: -spacing.xs, rowGap: spacing.xs } });
