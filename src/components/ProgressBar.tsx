import { clamp } from 'es-toolkit';
import { StyleSheet, View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';
import { radii, spacing, usePalette, type Tone } from '../theme';

interface StackedBarProps extends ViewProps {
  segments: readonly { value: number; tone: Tone }[];
  total: number;
}

/** Decorative: state the segments' values in adjacent text. */
export function StackedBar({ segments, total, style, ...viewProps }: StackedBarProps) {
  const palette = usePalette();
  return (
    <View style={[styles.track, { backgroundColor: palette.track }, style]} {...viewProps}>
      {segments.map(
        ({ value, tone }, index) =>
          value > 0 && (
            <View
              key={index}
              style={[
                styles.segment,
                { width: `${(100 * value) / total}%`, backgroundColor: palette[tone].fill },
              ]}
            />
          ),
      )}
    </View>
  );
}

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  value: number;
  total?: number;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ label, value, total = 100, tone = 'accent', style }: ProgressBarProps) {
  const clampedValue = clamp(value, 0, total);
  return (
    <StackedBar
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={Math.round(clampedValue)}
      segments={[{ value: clampedValue, tone }]}
      total={total}
      style={style}
    />
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    gap: spacing.xxs,
    height: 8,
    borderRadius: radii.capsule,
    overflow: 'hidden',
  },
  segment: { flexShrink: 1 },
});
