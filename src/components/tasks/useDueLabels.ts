import { useTranslation } from 'react-i18next';
import { useDateFormatters } from '../../hooks/time/useDateFormatters';
import { formatMeterValue } from '../../i18n/formatRepeat';
import type { MeterStatus } from '../../services/meters/latestReading';
import { getMeterState, isOverdue, type DueTask } from '../../services/tasks/dueDates';
import type { Tone } from '../../theme';
import { addCalendarDays, type CalendarDay } from '../../utils/calendarDay';
import type { IconName } from '../Icon';

const METER_TONES = { notDue: 'neutral', due: 'warning', overdue: 'danger' } as const;

interface DueLabel {
  label: string;
  tone: Tone;
  icon: IconName;
}

/** Describes the due date and the due reading, the more urgent one first. */
export function useDueLabels(task: DueTask & MeterStatus, today: CalendarDay): [DueLabel, ...DueLabel[]] {
  const { t } = useTranslation();
  const { formatDay } = useDateFormatters();
  const { dueDate, dueMeter, status } = task;

  function getDateLabel(): DueLabel {
    const icon = 'calendar-outline';
    if (dueDate === null) return { label: t('tasks.due.none'), tone: 'neutral', icon };

    const day = formatDay(dueDate);
    if (isOverdue({ dueDate, status }, today)) {
      return { label: t('tasks.due.overdue', { day }), tone: 'danger', icon: 'alert-circle' };
    }
    if (status !== 'done' && dueDate <= addCalendarDays(today, 1)) {
      return {
        label: t(dueDate === today ? 'tasks.due.today' : 'tasks.due.tomorrow'),
        tone: 'warning',
        icon,
      };
    }
    return { label: t('tasks.due.onDay', { day }), tone: 'neutral', icon };
  }

  const dateLabel = getDateLabel();
  if (dueMeter === null) return [dateLabel];

  const state = getMeterState(task);
  const meterLabel: DueLabel = {
    label: t(`meters.states.${state}`, { value: formatMeterValue(t, dueMeter, task.meterUnit) }),
    tone: METER_TONES[state],
    icon: 'speedometer-outline',
  };
  if (dueDate === null) return [meterLabel];
  return state === 'notDue' || dateLabel.tone === 'danger'
    ? [dateLabel, meterLabel]
    : [meterLabel, dateLabel];
}
