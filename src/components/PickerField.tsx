import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { useIsAppLocked } from '../hooks/settings/useAppLock';
import { useDateFormatters } from '../hooks/time/useDateFormatters';
import { useServices } from '../hooks/useServices';
import { sizes, spacing, usePalette } from '../theme';
import { AppText } from './AppText';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputFrame } from './InputFrame';
import { Touchable } from './Touchable';

interface PickerFieldProps extends FieldProps {
  mode: 'date' | 'time';
  value: Date | null;
  placeholder?: string;
  onChange: (value: Date) => void;
  onClear?: () => void;
}

/** The shared implementation of `DateField` and `TimeField`. */
export function PickerField({
  label,
  error,
  hint,
  mode,
  value,
  placeholder,
  onChange,
  onClear,
}: PickerFieldProps) {
  const { t } = useTranslation();
  const { DateTimePicker, clock } = useServices();
  const { formatDay, formatTime } = useDateFormatters();
  const palette = usePalette();
  const [isOpen, setIsOpen] = useState(false);
  // Android's dialog is a separate window, which the lock screen cannot cover.
  const isLocked = useIsAppLocked();
  const pickerValue = value ?? new Date(clock.now());
  const formatValue = mode === 'date' ? formatDay : formatTime;
  const text = value ? formatValue(value) : (placeholder ?? t('common.fields.notSet'));

  function togglePicker(): void {
    Keyboard.dismiss();
    // An inline picker preselects today and emits no change event for it. Android's dialog does.
    if (Platform.OS !== 'android' && !value) onChange(pickerValue);
    setIsOpen(!isOpen);
  }

  function clearValue(): void {
    setIsOpen(false);
    onClear?.();
  }

  return (
    <Field label={label} error={error} hint={hint}>
      <InputFrame isFocused={isOpen} isInvalid={Boolean(error)}>
        <Touchable
          aria-label={t('common.fields.labelWithValue', { label, value: text })}
          aria-expanded={isOpen}
          onPress={togglePicker}
          style={styles.button}
        >
          <Icon name={mode === 'date' ? 'calendar-outline' : 'time-outline'} color="muted" />
          <AppText color={value ? 'default' : 'muted'}>{text}</AppText>
        </Touchable>
        {value && onClear && (
          <IconButton
            variant="plain"
            icon="close-circle"
            label={t('common.fields.clearField', { field: label })}
            onPress={clearValue}
          />
        )}
      </InputFrame>
      {isOpen && !isLocked && (
        <DateTimePicker
          mode={mode}
          value={pickerValue}
          accessibilityLabel={label}
          colorScheme={palette.colorScheme}
          accentColor={palette.accent.text}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.field,
    paddingHorizontal: spacing.inset,
  },
});
