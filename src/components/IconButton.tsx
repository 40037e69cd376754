import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing, useStyles, type ForegroundColor, type Palette } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const MAX_BADGE_COUNT = 99;
const ICON_COLORS = {
  secondary: 'default',
  primary: 'onFill',
  accent: 'onFill',
  danger: 'onFill',
  plain: 'muted',
} as const satisfies Record<string, ForegroundColor>;

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** The accessible name. With a badge, it must include `badgeCount` and what is counted. */
  label: string;
  variant?: keyof typeof ICON_COLORS;
  iconSize?: number;
  badgeCount?: number;
}

export function IconButton({
  icon,
  label,
  variant = 'secondary',
  iconSize = 22,
  badgeCount = 0,
  style,
  ...touchableProps
}: IconButtonProps) {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, variant !== 'plain' && styles[variant], style]}
      {...touchableProps}
    >
      <Icon name={icon} size={iconSize} color={ICON_COLORS[variant]} />
      {badgeCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <AppText variant="overline" color="onFill" allowFontScaling={false}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

function createStyles(palette: Palette) {
  return StyleSheet.create({
    button: {
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.capsule,
    },
    secondary: { backgroundColor: palette.card, borderWidth: sizes.border, borderColor: palette.border },
    primary: { backgroundColor: palette.primary.fill },
    accent: { backgroundColor: palette.accent.fill },
    danger: { backgroundColor: palette.danger.fill },
    badge: {
      position: 'absolute',
      top: -spacing.xs,
      right: -spacing.xs,
      minWidth: 22,
      alignItems: 'center',
      paddingHorizontal: spacing.xs,
      borderRadius: radii.capsule,
      borderWidth: 2,
      borderColor: palette.page,
      backgroundColor: palette.danger.fill,
    },
  });
}
