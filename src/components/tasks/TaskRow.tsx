import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TaskSummary } from '../../services/tasks/taskList';
import { spacing } from '../../theme';
import type { RootNavigation } from '../../types/navigation';
import type { CalendarDay } from '../../utils/calendarDay';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { RingBadge } from '../RingBadge';
import { Row } from '../Row';
import { TotalTimeLabel } from '../time/TotalTimeLabel';
import { Touchable } from '../Touchable';
import { PRIORITY_TONES, STATUS_APPEARANCES } from './taskAppearance';
import { useDueDateLabel } from './useDueDateLabel';

interface TaskRowProps {
  task: TaskSummary;
  today: CalendarDay;
  dragHandle: ReactNode;
  isDragged: boolean;
  onPressStatus: (task: TaskSummary) => void;
}

export const TaskRow = memo(function TaskRow({
  task,
  today,
  dragHandle,
  isDragged,
  onPressStatus,
}: TaskRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const due = useDueDateLabel(task, today);
  const hasTime = task.closedMs > 0 || task.runningSince !== null;

  return (
    <Card isHighlighted={isDragged} trailingAction={dragHandle} style={styles.card}>
      <Touchable
        aria-label={t('tasks.changeStatus', { title: task.title })}
        onPress={() => onPressStatus(task)}
        style={styles.status}
      >
        <RingBadge {...STATUS_APPEARANCES[task.status]} />
      </Touchable>
      <Touchable
        onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
        style={[styles.body, !dragHandle && styles.bodyAtEdge]}
      >
        <View style={styles.texts}>
          <AppText variant="subheading" numberOfLines={3}>
            {task.title}
          </AppText>
          <Row wrap style={styles.details}>
            <AppText variant="mono" color="muted">
              {t(`tasks.statuses.${task.status}`)}
            </AppText>
            {task.dueDate !== null && (
              <AppText variant="mono" color={due.tone}>
                {due.label}
              </AppText>
            )}
            {hasTime && <TotalTimeLabel time={task} />}
          </Row>
        </View>
        <Badge tone={PRIORITY_TONES[task.priority]} label={t(`tasks.priorities.${task.priority}`)} />
      </Touchable>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, padding: 0 },
  status: { justifyContent: 'center', paddingHorizontal: spacing.md },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.inset,
  },
  bodyAtEdge: { paddingRight: spacing.md },
  // Below this width the priority badge wraps under the texts.
  texts: { flexGrow: 1, flexBasis: 130, gap: spacing.xxs },
  details: { rowGap: spacing.xxs, columnGap: spacing.md },
});
