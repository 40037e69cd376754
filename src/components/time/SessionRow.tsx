import { isSameDay } from 'date-fns/isSameDay';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TimeSession } from '../../db/rows';
import { useDateFormatters } from '../../hooks/time/useDateFormatters';
import { formatDuration } from '../../i18n/formatDuration';
import { sizes, spacing, useStyles, type Palette } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { DurationText } from './DurationText';

/** A running session cannot be corrected until it is stopped. */
export function SessionRow({ session, onCorrect }: { session: TimeSession; onCorrect: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { formatDateTime, formatTime } = useDateFormatters();
  const { startedAt, endedAt, manual } = session;
  const start = formatDateTime(startedAt);

  if (endedAt === null) {
    return (
      <View accessible style={styles.row}>
        <AppText variant="caption" style={styles.texts}>
          {t('time.sessions.running', { start })}
        </AppText>
        <DurationText variant="code" color="accent" time={{ closedMs: 0, runningSince: startedAt }} />
        <Icon name="stopwatch" size={18} color="accent" />
      </View>
    );
  }

  const end = isSameDay(startedAt, endedAt) ? formatTime(endedAt) : formatDateTime(endedAt);
  return (
    <Touchable accessibilityHint={t('time.form.editTitle')} onPress={onCorrect} style={styles.row}>
      <View style={styles.texts}>
        <AppText variant="caption">{t('time.sessions.range', { start, end })}</AppText>
        <AppText variant="mono" color="muted">
          {t(manual ? 'time.sessions.manual' : 'time.sessions.timed')}
        </AppText>
      </View>
      <AppText variant="code">{formatDuration(endedAt - startedAt)}</AppText>
      <Icon name="chevron-forward" size={18} color="muted" />
    </Touchable>
  );
}

function createStyles(palette: Palette) {
  return StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      minHeight: sizes.button,
      paddingVertical: spacing.sm,
      borderTopWidth: sizes.border,
      borderTopColor: palette.border,
    },
    texts: { flex: 1 },
  });
}
