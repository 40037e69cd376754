import { StyleSheet, View } from 'react-native';
import { radii, spacing, usePalette, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface RingBadgeProps {
  /** A step number or similar short text. Ignored if `icon` is set. */
  label?: string | number;
  icon?: IconName;
  tone?: Tone;
  size?: number;
}

export function RingBadge({ label, icon, tone = 'accent', size = 36 }: RingBadgeProps) {
  const palette = usePalette();
  return (
    <View style={[styles.ring, { minWidth: size, height: size, borderColor: palette[tone].text }]}>
      {icon ? (
        <Icon name={icon} size={size / 2} color={tone} />
      ) : (
        <AppText variant="label" color={tone} maxFontSizeMultiplier={1.3}>
          {label}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.capsule,
    borderWidth: 2,
  },
});
