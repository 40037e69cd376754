import { useCalendars } from 'expo-localization';
import { useMemo, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { DateFormattersContext } from '../hooks/time/useDateFormatters';
import { useServices } from '../hooks/useServices';
import { createDateFormatters } from '../i18n/dateFormatters';

/** `useCalendars` makes a native call and adds a native listener, so all rows share this one. */
export function DateFormattersProvider({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const [calendar] = useCalendars();
  const uses24HourClock = calendar.uses24hourClock ?? true;
  const formatters = useMemo(
    () => createDateFormatters({ t, clock, uses24HourClock }),
    [t, clock, uses24HourClock],
  );
  return <DateFormattersContext value={formatters}>{children}</DateFormattersContext>;
}
