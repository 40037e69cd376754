import { useTranslation } from 'react-i18next';
import type { Task } from '../../db/rows';
import { useDateFormatters } from '../../hooks/useDateFormatters';
import { isOverdue } from '../../services/tasks/dueDates';
import type { Tone } from '../../theme';
import { addCalendarDays, type CalendarDay } from '../../utils/calendarDay';
import type { IconName } from '../Icon';

interface DueDateLabel {
  label: string;
  tone: Tone;
  icon: IconName;
}

export function useDueDateLabel(task: Pick<Task, 'dueDate' | 'status'>, today: CalendarDay): DueDateLabel {
  const { t } = useTranslation();
  const { formatDay } = useDateFormatters();
  const { dueDate, status } = task;
  const icon = 'calendar-outline';
  if (dueDate === null) return { label: t('tasks.due.none'), tone: 'neutral', icon };

  const day = formatDay(dueDate);
  if (isOverdue(task, today))
    return { label: t('tasks.due.overdue', { day }), tone: 'danger', icon: 'alert-circle' };
  if (status !== 'done' && dueDate <= addCalendarDays(today, 1)) {
    return { label: t(dueDate === today ? 'tasks.due.today' : 'tasks.due.tomorrow'), tone: 'warning', icon };
  }
  return { label: t('tasks.due.onDay', { day }), tone: 'neutral', icon };
}
