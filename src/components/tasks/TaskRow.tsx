import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatRepeatRule } from '../../i18n/formatRepeat';
import type { TaskSummary } from '../../services/tasks/taskList';
import { spacing } from '../../theme';
import type { RootNavigation } from '../../types/navigation';
import type { CalendarDay } from '../../utils/calendarDay';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { IconLabel } from '../IconLabel';
import { RingBadge } from '../RingBadge';
import { Row } from '../Row';
import { TotalTimeLabel } from '../time/TotalTimeLabel';
import { Touchable } from '../Touchable';
import { PRIORITY_TONES, STATUS_APPEARANCES } from './taskAppearance';
import { useDueLabels } from './useDueLabels';

// In a narrower window, a priority badge beside the title would leave it too little room.
const MIN_WIDE_LAYOUT_WIDTH = 360;

interface TaskRowProps {
  task: TaskSummary;
  today: CalendarDay;
  trailingAction: ReactNode;
  isHighlighted: boolean;
  showsProject?: boolean;
  onPressStatus: (task: TaskSummary) => void;
}

export const TaskRow = memo(function TaskRow({
  task,
  today,
  trailingAction,
  isHighlighted,
  showsProject,
  onPressStatus,
}: TaskRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const dueLabels = useDueLabels(task, today);
  const isScheduled = task.dueDate !== null || task.dueMeter !== null;
  const hasTime = task.closedMs > 0 || task.runningSince !== null;
  const { width, fontScale } = useWindowDimensions();
  const isWide = !showsProject && width / fontScale >= MIN_WIDE_LAYOUT_WIDTH;
  const priorityBadge = (
    <Badge tone={PRIORITY_TONES[task.priority]} label={t(`tasks.priorities.${task.priority}`)} />
  );

  return (
    <Card isHighlighted={isHighlighted} trailingAction={trailingAction} style={styles.card}>
      <Touchable
        aria-label={t('tasks.changeStatus', { title: task.title })}
        onPress={() => onPressStatus(task)}
        style={styles.status}
      >
        <RingBadge {...STATUS_APPEARANCES[task.status]} />
      </Touchable>
      <Touchable
        onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
        style={[styles.body, !trailingAction && styles.bodyAtEdge]}
      >
        <Row justify="space-between">
          <AppText variant="subheading" numberOfLines={3}>
            {task.title}
          </AppText>
          {isWide && priorityBadge}
        </Row>
        {showsProject && (
          <AppText variant="caption" color="muted" numberOfLines={1}>
            {task.projectName}
          </AppText>
        )}
        <View style={styles.details}>
          <AppText variant="mono" color="muted">
            {t(`tasks.statuses.${task.status}`)}
          </AppText>
          {!isWide && priorityBadge}
          {isScheduled &&
            dueLabels.map(({ icon, label, tone }) => (
              <IconLabel key={icon} icon={icon} label={label} color={tone} />
            ))}
          {task.repeat && task.status !== 'done' && (
            <IconLabel icon="repeat" label={formatRepeatRule(t, task.repeat, task.meterUnit)} />
          )}
          {hasTime && <TotalTimeLabel time={task} />}
        </View>
      </Touchable>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, padding: 0 },
  status: { justifyContent: 'center', paddingHorizontal: spacing.md },
  body: { flex: 1, gap: spacing.xs, paddingVertical: spacing.md },
  bodyAtEdge: { paddingRight: spacing.md },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    rowGap: spacing.xs,
    columnGap: spacing.md,
  },
});
