import { endOfDay } from 'date-fns/endOfDay';
import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import type { Clock, Unsubscribe } from '../../types/device';
import { getCalendarDay, type CalendarDay } from '../../utils/calendarDay';
import { useServices } from '../useServices';

function subscribeToDayChanges(clock: Clock, listener: () => void): Unsubscribe {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function checkDay(): void {
    const now = clock.now();
    clearTimeout(timeoutId);
    timeoutId = setTimeout(checkDay, endOfDay(now).getTime() + 1 - now);
    listener();
  }

  checkDay();
  // Timeouts are suspended in the background, where the time zone can also change.
  const subscription = AppState.addEventListener('change', checkDay);
  return () => {
    clearTimeout(timeoutId);
    subscription.remove();
  };
}

/** The device's day. It changes at midnight and when the app returns to the foreground. */
export function useToday(): CalendarDay {
  const { clock } = useServices();
  const subscribe = useCallback((listener: () => void) => subscribeToDayChanges(clock, listener), [clock]);
  return useSyncExternalStore(subscribe, () => getCalendarDay(clock.now()));
}
