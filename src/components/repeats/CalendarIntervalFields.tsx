import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CALENDAR_UNITS } from '../../../protocol/records/repeatRule';
import { useDateFormatters } from '../../hooks/time/useDateFormatters';
import { useFormField } from '../../hooks/forms/useFormField';
import type { TaskEditorControl } from '../../hooks/tasks/useTaskForm';
import { useToday } from '../../hooks/time/useToday';
import { previewDueDates } from '../../services/repeats/repeatForm';
import { spacing } from '../../theme';
import { Field } from '../Field';
import { Input } from '../Input';
import { Row } from '../Row';
import { SegmentedSwitch } from '../SegmentedSwitch';

interface CalendarIntervalFieldsProps {
  control: TaskEditorControl;
  anchorDay: number | null;
}

export function CalendarIntervalFields({ control, anchorDay }: CalendarIntervalFieldsProps) {
  const { t } = useTranslation();
  const { formatDay } = useDateFormatters();
  const today = useToday();
  const label = t('repeats.form.calendarInterval');
  const {
    ref,
    value: count,
    error,
    onChange,
  } = useFormField({ control, name: 'repeat.calendarInterval.count', label });
  const { field: unit } = useController({ control, name: 'repeat.calendarInterval.unit' });
  const dueDate = useWatch({ control, name: 'dueDate' }) ?? today;
  const origin = useWatch({ control, name: 'repeat.origin' });

  const days = origin === 'due' ? previewDueDates({ dueDate, anchorDay }, { count, unit: unit.value }) : [];
  const hint =
    days.length > 0
      ? t('repeats.form.preview', { days: days.map(formatDay).join(', ') })
      : t('tasks.due.onDay', { day: formatDay(dueDate) });

  return (
    <Field label={label} error={error} hint={hint}>
      <Row wrap>
        <View style={styles.count}>
          <Input
            ref={ref}
            aria-label={label}
            accessibilityHint={error ?? hint}
            inputMode="numeric"
            selectTextOnFocus
            value={count}
            isInvalid={Boolean(error)}
            onChangeText={onChange}
            style={styles.countText}
          />
        </View>
        <View style={styles.units}>
          <SegmentedSwitch
            label={t('meters.unit')}
            options={CALENDAR_UNITS.map((value) => ({ value, label: t(`repeats.form.units.${value}`) }))}
            value={unit.value}
            onChange={unit.onChange}
          />
        </View>
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  count: { width: 64 },
  countText: { paddingHorizontal: spacing.xs, textAlign: 'center' },
  // Without a basis, Yoga measures the growing segments at the full width and wraps the switch.
  units: { flexGrow: 1, flexBasis: 260, maxWidth: '100%' },
});
