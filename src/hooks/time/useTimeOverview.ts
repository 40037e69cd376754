import { useState } from 'react';
import { formatDuration } from '../../i18n/formatDuration';
import { getPeriod, type Period, type PeriodUnit } from '../../services/timeOverview/periods';
import { getTimeOverview } from '../../services/timeOverview/timeOverview';
import { addCalendarDays, type CalendarDay } from '../../utils/calendarDay';
import { useAccountQuery } from '../data/useAccountQuery';
import { useDurationText } from './useDurationText';
import { useRunningTimer } from './useRunningTimer';
import { useServices } from '../useServices';

export type PeriodSelection = ReturnType<typeof usePeriodSelection>;

export function usePeriodSelection(today: CalendarDay) {
  const { getFirstWeekday } = useServices();
  const [firstWeekday] = useState(getFirstWeekday);
  const [unit, setUnit] = useState<PeriodUnit>('week');
  // With `null`, the period follows `today`.
  const [selectedDay, setSelectedDay] = useState<CalendarDay | null>(null);
  const period = getPeriod(unit, selectedDay ?? today, firstWeekday);

  function selectPeriodOf(day: CalendarDay): void {
    setSelectedDay(getPeriod(unit, day, firstWeekday).lastDay < today ? day : null);
  }

  return {
    period,
    isCurrent: period.lastDay >= today,
    setUnit,
    selectPrevious: () => selectPeriodOf(addCalendarDays(period.firstDay, -1)),
    selectNext: () => selectPeriodOf(addCalendarDays(period.lastDay, 1)),
    selectCurrent: () => setSelectedDay(null),
  };
}

export function useTimeOverview(period: Period) {
  const runningSince = useRunningTimer()?.session.startedAt ?? null;
  // As part of the key, it reloads the overview for each minute that a timer runs.
  const runningDuration = useDurationText({ closedMs: 0, runningSince }, formatDuration);
  return useAccountQuery(['timeOverview', period, runningDuration], (account) =>
    getTimeOverview(account, period),
  );
}
