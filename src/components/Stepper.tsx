import { clamp } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconButton } from './IconButton';

interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  formatValue?: (value: number) => string;
  onChange: (value: number) => void;
}

export function Stepper({ label, value, min, max, step = 1, formatValue = String, onChange }: StepperProps) {
  const { t } = useTranslation();

  function changeValue(delta: number): void {
    const nextValue = clamp(value + delta, min, max);
    onChange(nextValue);
    AccessibilityInfo.announceForAccessibility(formatValue(nextValue));
  }

  return (
    <Card role="group" aria-label={label} style={styles.row}>
      <AppText variant="subheading" style={styles.label}>
        {label}
      </AppText>
      <IconButton
        icon="remove"
        label={t('common.fields.decrease', { field: label })}
        disabled={value <= min}
        onPress={() => changeValue(-step)}
      />
      <AppText variant="subheading" align="center" style={styles.value}>
        {formatValue(value)}
      </AppText>
      <IconButton
        icon="add"
        label={t('common.fields.increase', { field: label })}
        disabled={value >= max}
        onPress={() => changeValue(step)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
  label: { flex: 1 },
  value: { minWidth: sizes.touchTarget, paddingHorizontal: spacing.xs },
});
