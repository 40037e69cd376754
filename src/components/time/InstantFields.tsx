import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormField } from '../../hooks/forms/useFormField';
import { getLocalDateTime, type LocalDateTime } from '../../services/time/timeRanges';
import type { TimeRange } from '../../services/time/timeSessions';
import { DateField } from '../DateField';
import { TimeField } from '../TimeField';

interface InstantFieldsProps {
  control: Control<TimeRange>;
  name: keyof TimeRange;
  onChange: (changes: Partial<LocalDateTime>) => void;
}

/** The fields are stacked because the inline pickers of iOS need the full width. */
export function InstantFields({ control, name, onChange }: InstantFieldsProps) {
  const { t } = useTranslation();
  const timeLabel = t(`time.form.${name}.time`);
  const { value, error } = useFormField({ control, name, label: timeLabel });
  const dateTime = getLocalDateTime(value);

  return (
    <>
      <DateField
        label={t(`time.form.${name}.day`)}
        value={dateTime.day}
        onChange={(day) => onChange({ day })}
      />
      <TimeField
        label={timeLabel}
        value={dateTime.time}
        error={error}
        onChange={(time) => onChange({ time })}
      />
    </>
  );
}
