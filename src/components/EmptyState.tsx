import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, usePalette, type Tone } from '../theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { RingBadge } from './RingBadge';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** Tells the user what to do next. */
  message?: string;
  tone?: Tone;
  action?: ButtonProps;
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, tone = 'accent', action, children }: EmptyStateProps) {
  const palette = usePalette();
  return (
    <View style={styles.container}>
      <View style={[styles.iconBackground, { backgroundColor: palette[tone].tint }]}>
        <RingBadge icon={icon} tone={tone} size={68} />
      </View>
      <AppText role="heading" variant="heading" align="center">
        {title}
      </AppText>
      {!!message && (
        <AppText color="muted" align="center" style={styles.message}>
          {message}
        </AppText>
      )}
      {action && <Button style={styles.action} {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xl,
  },
  iconBackground: { padding: spacing.md, marginBottom: spacing.sm, borderRadius: radii.capsule },
  message: { maxWidth: 280 },
  action: { minWidth: 180, marginTop: spacing.md },
});
