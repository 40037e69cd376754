import { millisecondsInHour } from 'date-fns/constants';
import { StyleSheet, View } from 'react-native';
import { formatDuration } from '../../i18n/formatDuration';
import type { TimeOverview } from '../../services/timeOverview/timeOverview';
import { sizes, spacing, typography, useStyles, type Palette } from '../../theme';
import type { CalendarDay } from '../../utils/calendarDay';
import { AppText } from '../AppText';
import { DayAxis } from './DayAxis';
import { DayBar } from './DayBar';

const PLOT_HEIGHT = 150;
const AXIS_WIDTH = 42;
const GRIDLINE_FRACTIONS = [0, 0.5, 1];

interface TimeChartProps {
  overview: TimeOverview;
  today: CalendarDay;
  onSelectDay: (day: CalendarDay) => void;
}

/** Returns one hour, or an even number of hours so that the middle gridline is a whole hour. */
function getAxisMaxMs({ days }: TimeOverview): number {
  const maxHours = Math.max(...days.map((day) => day.durationMs)) / millisecondsInHour;
  return (maxHours <= 1 ? 1 : 2 * Math.ceil(maxHours / 2)) * millisecondsInHour;
}

export function TimeChart({ overview, today, onSelectDay }: TimeChartProps) {
  const styles = useStyles(createStyles);
  const axisMaxMs = getAxisMaxMs(overview);
  return (
    <View style={styles.chart}>
      {GRIDLINE_FRACTIONS.map((fraction) => (
        <View key={fraction} aria-hidden style={[styles.gridline, { top: PLOT_HEIGHT * (1 - fraction) }]}>
          <AppText variant="mono" color="muted" allowFontScaling={false} style={styles.axisLabel}>
            {formatDuration(axisMaxMs * fraction)}
          </AppText>
          <View style={styles.line} />
        </View>
      ))}
      <View style={styles.plot}>
        <View style={styles.bars}>
          {overview.days.map((total) => (
            <DayBar
              key={total.day}
              total={total}
              axisMaxMs={axisMaxMs}
              onPress={() => onSelectDay(total.day)}
            />
          ))}
        </View>
        <DayAxis overview={overview} today={today} />
      </View>
    </View>
  );
}

function createStyles(palette: Palette) {
  return StyleSheet.create({
    chart: { marginBottom: spacing.xs },
    gridline: { position: 'absolute', left: 0, right: 0, flexDirection: 'row', alignItems: 'center' },
    axisLabel: { width: AXIS_WIDTH },
    line: { flex: 1, height: sizes.border, backgroundColor: palette.border },
    plot: { marginLeft: AXIS_WIDTH, marginTop: typography.mono.lineHeight / 2 },
    bars: { flexDirection: 'row', height: PLOT_HEIGHT },
  });
}
