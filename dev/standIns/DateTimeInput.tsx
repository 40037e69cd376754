import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { set } from 'date-fns/set';
import type { DateTimePickerProps } from '../../src/types/device';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** Behaves like the inline picker of iOS: it reports each change and never closes itself. */
export function DateTimeInput(props: DateTimePickerProps) {
  const { mode, value, accessibilityLabel, colorScheme, accentColor, onChange } = props;

  function handleChange(text: string) {
    const parsedValue = parse(text, INPUT_FORMATS[mode], value);
    if (!isValid(parsedValue)) return;
    const timeOfDay = { hours: value.getHours(), minutes: value.getMinutes() };
    onChange(mode === 'date' ? set(parsedValue, timeOfDay) : parsedValue);
  }

  return (
    <input
      type={mode}
      aria-label={accessibilityLabel}
      defaultValue={format(value, INPUT_FORMATS[mode])}
      onChange={(event) => handleChange(event.target.value)}
      style={{
        colorScheme,
        minHeight: 48,
        padding: '0 14px',
        border: `1px solid ${accentColor}`,
        borderRadius: 14,
        background: 'transparent',
        font: '16px system-ui',
      }}
    />
  );
}
