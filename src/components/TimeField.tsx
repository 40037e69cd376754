import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

// The picker needs a full date. This one has no daylight saving transition, so every time of day exists.
const REFERENCE_DAY = '2025-01-15';

interface TimeFieldProps extends FieldProps {
  /** A time of day as 'HH:mm'. */
  value: string;
  onChange: (time: string) => void;
}

export function TimeField({ value, onChange, ...fieldProps }: TimeFieldProps) {
  return (
    <PickerField
      mode="time"
      value={parseISO(`${REFERENCE_DAY}T${value}`)}
      onChange={(date) => onChange(format(date, 'HH:mm'))}
      {...fieldProps}
    />
  );
}
