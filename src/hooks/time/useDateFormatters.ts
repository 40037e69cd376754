import { useCalendars } from 'expo-localization';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createDateFormatters, type DateFormatters } from '../../i18n/dateFormatters';
import { useServices } from '../useServices';

export function useDateFormatters(): DateFormatters {
  const { t } = useTranslation();
  const { clock } = useServices();
  const [calendar] = useCalendars();
  const uses24HourClock = calendar.uses24hourClock ?? true;
  return useMemo(() => createDateFormatters({ t, clock, uses24HourClock }), [t, clock, uses24HourClock]);
}
