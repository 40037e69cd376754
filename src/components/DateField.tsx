import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

interface DateFieldProps extends FieldProps {
  /** A calendar day as 'YYYY-MM-DD'. */
  value: string | null;
  placeholder?: string;
  onChange: (day: string) => void;
  /** Adds a clear button, for an optional date. */
  onClear?: () => void;
}

export function DateField({ value, onChange, ...fieldProps }: DateFieldProps) {
  return (
    <PickerField
      mode="date"
      value={value ? parseISO(value) : null}
      onChange={(date) => onChange(formatISO(date, { representation: 'date' }))}
      {...fieldProps}
    />
  );
}
