import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/ui/useAnnouncement';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

export interface FieldProps {
  label: string;
  error?: string;
  /** Shown below the control while there is no error. */
  hint?: string;
}

interface FieldLayoutProps extends FieldProps {
  /** Shown opposite the label, such as "2 of 10". */
  counter?: string;
  isOverLimit?: boolean;
  children: ReactNode;
}

/** The label, counter, hint and error around any form control. */
export function Field({ label, error, hint, counter, isOverLimit, children }: FieldLayoutProps) {
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <View style={styles.header}>
        <AppText variant="overline" color="muted">
          {label}
        </AppText>
        {!!counter && (
          <AppText variant="mono" color={isOverLimit ? 'danger' : 'muted'}>
            {counter}
          </AppText>
        )}
      </View>
      {children}
      {!!error && (
        <View role="alert" style={styles.error}>
          <Icon name="alert-circle" size={18} color="danger" />
          <AppText variant="caption" color="danger">
            {error}
          </AppText>
        </View>
      )}
      {!error && !!hint && (
        <AppText variant="caption" color="muted">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm, paddingTop: spacing.xs },
  header: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
  error: { flexDirection: 'row', gap: spacing.xs },
});
