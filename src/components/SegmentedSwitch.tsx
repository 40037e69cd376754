import { StyleSheet, View } from 'react-native';
import { sizes, spacing, useStyles, type Palette } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedSwitchProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Segments that do not fit wrap onto another line, so no label is truncated. */
export function SegmentedSwitch<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedSwitchProps<Value>) {
  const styles = useStyles(createStyles);
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isChecked = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isChecked}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.capsule, isChecked && styles.checked]}>
              <AppText variant="label" color={isChecked ? 'onFill' : 'muted'} align="center">
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

function createStyles(palette: Palette) {
  const radius = sizes.touchTarget / 2;
  return StyleSheet.create({
    group: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      borderRadius: radius + sizes.border,
      borderWidth: sizes.border,
      borderColor: palette.border,
      backgroundColor: palette.card,
    },
    target: { flexGrow: 1, maxWidth: '100%', padding: spacing.xs },
    capsule: {
      justifyContent: 'center',
      minHeight: sizes.touchTarget - 2 * spacing.xs,
      paddingHorizontal: spacing.xs,
      borderRadius: radius - spacing.xs,
      // Android can drop the corner radius of a view that gains a background after it is mounted.
      backgroundColor: palette.card,
    },
    checked: { backgroundColor: palette.accent.fill },
  });
}
