import type { Day } from 'date-fns';
import { getCalendars, Weekday } from 'expo-localization';

export function getFirstWeekday(): Day {
  const [{ firstWeekday }] = getCalendars();
  return ((firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY) as Day;
}
