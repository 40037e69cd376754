import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDateFormatters } from '../../hooks/time/useDateFormatters';
import { formatDuration } from '../../i18n/formatDuration';
import type { DayTotal } from '../../services/timeOverview/timeOverview';
import { Touchable } from '../Touchable';
import { SeriesFill } from './SeriesFill';

interface DayBarProps {
  total: DayTotal;
  /** The duration at the top of the plot. */
  axisMaxMs: number;
  onPress: () => void;
}

/** Narrower than a touch target, so the screen also lists each day as a full-size button. */
export function DayBar({ total: { day, durationMs, projects }, axisMaxMs, onPress }: DayBarProps) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatters();
  if (durationMs === 0) return <View style={styles.column} />;

  const description = [{ name: formatDate(day, 'dayWithWeekday'), durationMs }, ...projects]
    .map((item) =>
      t('common.fields.labelWithValue', { label: item.name, value: formatDuration(item.durationMs) }),
    )
    .join(', ');
  return (
    <Touchable role="img" aria-label={description} tabIndex={-1} onPress={onPress} style={styles.column}>
      <View style={[styles.bar, { height: `${(100 * durationMs) / axisMaxMs}%` }]}>
        {projects.map((project) => (
          <SeriesFill
            key={project.id}
            seriesIndex={project.rank}
            style={{ flex: project.durationMs / durationMs }}
          />
        ))}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, minWidth: 0, alignItems: 'center', justifyContent: 'flex-end' },
  bar: { flexDirection: 'column-reverse', width: '80%', maxWidth: 28, minHeight: 4 },
});
