import { createContext, useContext } from 'react';
import type { DateFormatters } from '../../i18n/dateFormatters';

export const DateFormattersContext = createContext<DateFormatters | null>(null);

export function useDateFormatters(): DateFormatters {
  const formatters = useContext(DateFormattersContext);
  if (!formatters) throw new Error('useDateFormatters requires a DateFormattersProvider');
  return formatters;
}
