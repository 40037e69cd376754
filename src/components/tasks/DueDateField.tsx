import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/time/useToday';
import { addCalendarDays, type CalendarDay } from '../../utils/calendarDay';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';
import { DateField } from '../DateField';

const SHORTCUTS = [
  { name: 'today', dayCount: 0 },
  { name: 'tomorrow', dayCount: 1 },
  { name: 'week', dayCount: 7 },
] as const;

interface DueDateFieldProps {
  value: CalendarDay | null;
  error?: string;
  onChange: (value: CalendarDay | null) => void;
}

export function DueDateField({ value, error, onChange }: DueDateFieldProps) {
  const { t } = useTranslation();
  const today = useToday();
  const shortcuts = SHORTCUTS.map(({ name, dayCount }) => ({ name, day: addCalendarDays(today, dayCount) }));

  return (
    <>
      <DateField
        label={t('tasks.fields.dueDate')}
        placeholder={t('tasks.due.none')}
        value={value}
        error={error}
        onChange={onChange}
        onClear={() => onChange(null)}
      />
      <ChipRow>
        {shortcuts.map(({ name, day }) => (
          <Chip
            key={name}
            label={t(`tasks.form.dueShortcuts.${name}`)}
            isSelected={day === value}
            onPress={() => onChange(day)}
          />
        ))}
      </ChipRow>
    </>
  );
}
