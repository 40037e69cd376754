import { ActivityIndicator, StyleSheet } from 'react-native';
import {
  getForegroundColor,
  radii,
  sizes,
  spacing,
  usePalette,
  useStyles,
  type ForegroundColor,
  type Palette,
} from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const LABEL_COLORS = {
  primary: 'onFill',
  accent: 'onFill',
  danger: 'onFill',
  secondary: 'default',
  dangerOutline: 'danger',
  link: 'accent',
} as const satisfies Record<string, ForegroundColor>;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  /** Replaces the icon with a spinner and ignores presses. */
  isLoading?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isLoading = false,
  disabled,
  style,
  ...touchableProps
}: ButtonProps) {
  const palette = usePalette();
  const styles = useStyles(createStyles);
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.button, styles[variant], isLoading && styles.loading, style]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden color={getForegroundColor(palette, color)} />}
      {!isLoading && icon && <Icon name={icon} color={color} />}
      <AppText variant={variant === 'link' ? 'label' : 'subheading'} color={color} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

function createStyles(palette: Palette) {
  const outline = { backgroundColor: palette.card, borderWidth: sizes.border, borderColor: palette.border };
  return StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      maxWidth: '100%',
      minHeight: sizes.button,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.xs,
      borderRadius: radii.capsule,
    },
    primary: { backgroundColor: palette.primary.fill },
    accent: { backgroundColor: palette.accent.fill },
    danger: { backgroundColor: palette.danger.fill },
    secondary: outline,
    dangerOutline: outline,
    link: { minHeight: sizes.touchTarget, paddingHorizontal: 0 },
    loading: { opacity: 1 },
  });
}
