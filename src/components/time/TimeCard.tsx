import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DOUBLE_TAP_TIMEOUT_MS } from '../../config/gestures';
import { useHasJustChanged } from '../../hooks/ui/useHasJustChanged';
import { useTimerActions } from '../../hooks/time/useTimerActions';
import { formatSecondsSuffix } from '../../i18n/formatDuration';
import type { TaskDetail } from '../../services/tasks/tasks';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { ProgressBar } from '../ProgressBar';
import { Row } from '../Row';
import { DurationText } from './DurationText';
import { SessionList } from './SessionList';

/** A task's total time, timer, progress and sessions. */
export function TimeCard({ detail }: { detail: TaskDetail }) {
  const { t } = useTranslation();
  const { startTimer, stopTimer } = useTimerActions();
  const { task, runningSince } = detail;
  const isRunning = runningSince !== null;
  // Start and Stop are one button, so a double tap would undo itself.
  const hasJustToggled = useHasJustChanged(String(isRunning), DOUBLE_TAP_TIMEOUT_MS);

  return (
    <Card isHighlighted={isRunning} style={styles.card}>
      <Row justify="space-between" wrap>
        <View>
          <AppText variant="overline" color="muted">
            {t('time.total')}
          </AppText>
          <Row gap="xxs" style={styles.total}>
            <DurationText role="timer" variant="display" time={detail} />
            {isRunning && (
              <DurationText
                aria-hidden
                variant="code"
                color="accent"
                time={detail}
                formatText={formatSecondsSuffix}
              />
            )}
          </Row>
        </View>
        {task.status !== 'done' && (
          <Button
            variant="accent"
            icon={isRunning ? 'stop' : 'play'}
            label={t(isRunning ? 'time.stop' : 'time.start')}
            aria-label={t(isRunning ? 'time.stopTimer' : 'time.startTimer')}
            disabled={hasJustToggled}
            onPress={isRunning ? stopTimer : () => startTimer(task.id)}
            style={styles.timerButton}
          />
        )}
      </Row>
      <Row>
        <ProgressBar label={t('tasks.fields.progress')} value={task.progress} style={styles.progress} />
        <AppText variant="mono" color="muted">
          {t('tasks.percent', { value: task.progress })}
        </AppText>
      </Row>
      <SessionList taskId={task.id} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xxs },
  total: { alignItems: 'baseline' },
  timerButton: { minWidth: 108, opacity: 1 },
  progress: { flex: 1 },
});
