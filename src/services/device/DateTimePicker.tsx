import NativeDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useLocales } from 'expo-localization';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { i18n } from '../../i18n';
import type { DateTimePickerComponent, DateTimePickerProps } from '../../types/device';

function InlinePicker(props: DateTimePickerProps) {
  const [deviceLocale] = useLocales();
  return (
    <NativeDateTimePicker
      mode={props.mode}
      display={props.mode === 'date' ? 'inline' : 'spinner'}
      value={props.value}
      // An explicit locale also replaces the device's clock format and first weekday.
      locale={deviceLocale.languageCode === i18n.language ? undefined : i18n.language}
      accessibilityLabel={props.accessibilityLabel}
      themeVariant={props.colorScheme}
      accentColor={props.accentColor}
      onValueChange={(_event, date) => props.onChange(date)}
      style={styles.inlinePicker}
    />
  );
}

/** Opens the dialog once. The library's component resets the selection whenever a callback prop changes. */
function DialogPicker({ mode, value, onChange, onClose }: DateTimePickerProps) {
  const handleDismiss = useEffectEvent(() => onClose());
  const handleConfirm = useEffectEvent((date: Date) => {
    onChange(date);
    onClose();
  });
  const getValue = useEffectEvent(() => value);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: getValue(),
      onValueChange: (_event, date) => handleConfirm(date),
      onDismiss: () => handleDismiss(),
      onError: () => handleDismiss(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

export const DateTimePicker: DateTimePickerComponent =
  Platform.OS === 'android' ? DialogPicker : InlinePicker;

const styles = StyleSheet.create({ inlinePicker: { alignSelf: 'center' } });
