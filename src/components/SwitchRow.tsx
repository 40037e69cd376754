import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { radii, spacing, useStyles, type Palette } from '../theme';
import { ListRow, type ListRowProps } from './ListRow';

const THUMB_SIZE = 22;

interface SwitchRowProps extends Pick<ListRowProps, 'label' | 'description' | 'icon' | 'disabled'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch. The platform's `Switch` is smaller than the minimum touch target. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  const styles = useStyles(createStyles);
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_SIZE : 0, { duration: 150 }) }],
  }));
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.checkedTrack]}>
          <Animated.View style={[styles.thumb, value && styles.checkedThumb, thumbPosition]} />
        </View>
      }
      {...rowProps}
    />
  );
}

function createStyles(palette: Palette) {
  return StyleSheet.create({
    track: {
      width: 2 * (THUMB_SIZE + spacing.xs),
      padding: spacing.xs,
      borderRadius: radii.capsule,
      backgroundColor: palette.track,
    },
    checkedTrack: { backgroundColor: palette.accent.fill },
    thumb: {
      width: THUMB_SIZE,
      height: THUMB_SIZE,
      borderRadius: radii.capsule,
      backgroundColor: palette.mutedText,
    },
    checkedThumb: { backgroundColor: palette.onFill },
  });
}
