import type { Day } from 'date-fns';
import { daysInWeek } from 'date-fns/constants';

const MONDAY = 1;

/** Browsers number weekdays from Monday, and expo-localization passes that on as if counted from Sunday. */
export function getLocaleFirstWeekday(): Day {
  const locale: Intl.Locale & { getWeekInfo?(): { firstDay: number } } = new Intl.Locale(navigator.language);
  return ((locale.getWeekInfo?.().firstDay ?? MONDAY) % daysInWeek) as Day;
}
