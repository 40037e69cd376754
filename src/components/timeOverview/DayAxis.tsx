import { daysInWeek } from 'date-fns/constants';
import { StyleSheet, View } from 'react-native';
import { useDateFormatters } from '../../hooks/time/useDateFormatters';
import type { TimeOverview } from '../../services/timeOverview/timeOverview';
import { spacing } from '../../theme';
import type { CalendarDay } from '../../utils/calendarDay';
import { AppText } from '../AppText';

/** Labels each day of a week, or every seventh day of a month. */
export function DayAxis({ overview, today }: { overview: TimeOverview; today: CalendarDay }) {
  const { formatDate } = useDateFormatters();
  const isWeek = overview.period.unit === 'week';
  return (
    <View aria-hidden style={styles.axis}>
      {overview.days.map(({ day }, index) => (
        <View key={day} style={styles.column}>
          {(isWeek || index % daysInWeek === 0) && (
            <AppText
              variant="mono"
              color={day === today ? 'accent' : 'muted'}
              align="center"
              maxFontSizeMultiplier={1.3}
              style={[styles.label, day === today && styles.today]}
            >
              {formatDate(day, isWeek ? 'shortWeekday' : 'dayOfMonth')}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: 'row', marginTop: spacing.xs },
  column: { flex: 1, alignItems: 'center' },
  label: { width: 32 },
  today: { textDecorationLine: 'underline' },
});
