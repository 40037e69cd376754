import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRunningTimer } from '../../hooks/time/useRunningTimer';
import { useTimerActions } from '../../hooks/time/useTimerActions';
import { formatDurationWithSeconds } from '../../i18n/formatDuration';
import { radii, sizes, spacing, useStyles, type Palette } from '../../theme';
import type { RootNavigation } from '../../types/navigation';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Row } from '../Row';
import { Touchable } from '../Touchable';
import { DurationText } from './DurationText';

/** Belongs first in `Screen`'s `floating` slot. Renders nothing unless a timer is running. */
export function RunningTimerBar() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const navigation = useNavigation<RootNavigation>();
  const { stopTimer } = useTimerActions();
  const timer = useRunningTimer();
  if (!timer) return null;
  const { task, session } = timer;

  return (
    <Row style={styles.bar}>
      <Touchable onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })} style={styles.link}>
        <Icon name="ellipse" size={12} color="accent" />
        {/* Names the button without the seconds, which a screen reader would keep announcing. */}
        <View
          role="timer"
          aria-label={t('time.runningTimer', { title: task.title })}
          collapsable={false}
          style={styles.texts}
        >
          <AppText variant="label" numberOfLines={1}>
            {task.title}
          </AppText>
          <DurationText
            formatText={formatDurationWithSeconds}
            color="accent"
            time={{ closedMs: 0, runningSince: session.startedAt }}
          />
        </View>
      </Touchable>
      <IconButton
        variant="accent"
        icon="stop"
        iconSize={18}
        label={t('time.stopTimer')}
        onPress={stopTimer}
      />
    </Row>
  );
}

function createStyles(palette: Palette) {
  return StyleSheet.create({
    bar: {
      flex: 1,
      padding: 6,
      borderRadius: radii.capsule,
      borderWidth: sizes.border,
      borderColor: palette.border,
      backgroundColor: palette.raised,
    },
    link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingLeft: spacing.md },
    texts: { flex: 1 },
  });
}
