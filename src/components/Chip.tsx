import { transparentize } from 'color2k';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing, usePalette, useToneColors, type ToneProps } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends ToneProps, Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  /** A `button` chip has no checked state, so its label must state the active value. */
  role?: 'button' | 'checkbox' | 'radio';
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
}

export function Chip({
  label,
  role = 'button',
  isSelected = false,
  tone = 'accent',
  hexColor,
  icon,
  trailingIcon,
  ...touchableProps
}: ChipProps) {
  const palette = usePalette();
  const { text: color, tint } = useToneColors({ tone, hexColor });
  const isChecked = role === 'button' ? undefined : isSelected;
  const leadingIcon = isChecked ? 'checkmark' : icon;
  const surface = isSelected
    ? { backgroundColor: tint, borderColor: color }
    : { backgroundColor: palette.card, borderColor: transparentize(color, 0.6) };
  return (
    <Touchable role={role} aria-checked={isChecked} style={styles.target} {...touchableProps}>
      <View style={[styles.capsule, surface]}>
        {leadingIcon && <Icon name={leadingIcon} size={15} style={{ color }} />}
        <AppText variant="mono" numberOfLines={1} style={[styles.label, { color }]}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={15} style={{ color }} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%' },
  capsule: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 38,
    paddingHorizontal: spacing.inset,
    borderRadius: radii.capsule,
    borderWidth: sizes.border,
  },
  label: { fontSize: 13 },
});
