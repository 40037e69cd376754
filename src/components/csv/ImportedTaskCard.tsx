import { useTranslation } from 'react-i18next';
import { useDateFormatters } from '../../hooks/time/useDateFormatters';
import type { TaskFormValues } from '../../services/tasks/tasks';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { IconLabel } from '../IconLabel';
import { Row } from '../Row';
import { PRIORITY_TONES, STATUS_APPEARANCES } from '../tasks/taskAppearance';

export function ImportedTaskCard({ task }: { task: TaskFormValues }) {
  const { t } = useTranslation();
  const { formatDay } = useDateFormatters();
  return (
    <Card accessible>
      <AppText variant="subheading">{task.title}</AppText>
      {!!task.notes && (
        <AppText variant="caption" color="muted" numberOfLines={2}>
          {task.notes}
        </AppText>
      )}
      <Row wrap>
        <Badge tone={STATUS_APPEARANCES[task.status].tone} label={t(`tasks.statuses.${task.status}`)} />
        <Badge tone={PRIORITY_TONES[task.priority]} label={t(`tasks.priorities.${task.priority}`)} />
        {task.progress > 0 && task.status !== 'done' && (
          <Badge tone="neutral" label={t('tasks.percent', { value: task.progress })} />
        )}
        {task.dueDate && <IconLabel icon="calendar-outline" label={formatDay(task.dueDate)} />}
      </Row>
    </Card>
  );
}
