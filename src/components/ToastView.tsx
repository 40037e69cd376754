import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { dismissToast, useToastStore } from '../stores/toastStore';
import { radii, sizes, spacing, useStyles, type Palette } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

const ICONS = {
  success: { name: 'checkmark-circle', color: 'accent' },
  error: { name: 'alert-circle', color: 'danger' },
  info: { name: 'information-circle', color: 'muted' },
} as const;

/** Shows the current `showToast` call. Only the focused screen mounts it. */
export function ToastView() {
  const styles = useStyles(createStyles);
  const toast = useToastStore((state) => state.toast);
  if (!toast) return null;

  const { message, kind = 'success', action } = toast;
  return (
    <Animated.View entering={FadeIn} style={[styles.toast, !action && styles.nonInteractive]}>
      <Icon {...ICONS[kind]} />
      <AppText role="status" variant="label" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Button
          variant="link"
          label={action.label}
          onPress={() => {
            dismissToast();
            action.onPress();
          }}
        />
      )}
    </Animated.View>
  );
}

function createStyles(palette: Palette) {
  return StyleSheet.create({
    toast: {
      flexDirection: 'row',
      alignItems: 'center',
      alignSelf: 'center',
      gap: spacing.sm,
      maxWidth: '100%',
      paddingHorizontal: spacing.lg,
      borderRadius: radii.sheet,
      borderWidth: sizes.border,
      borderColor: palette.mutedText,
      backgroundColor: palette.raised,
    },
    nonInteractive: { pointerEvents: 'none' },
    message: { paddingVertical: spacing.inset },
  });
}
