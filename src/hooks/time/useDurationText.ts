import { noop } from 'es-toolkit';
import { useCallback, useSyncExternalStore } from 'react';
import { getTotalDurationMs, type TotalTime } from '../../services/time/totalTime';
import { useIsScreenFocused } from '../ui/useIsScreenFocused';
import { useServices } from '../useServices';

// Shorter than a second, so that interval drift never skips a digit.
const TICK_INTERVAL_MS = 250;

/** Renders the caller again whenever the text changes, so call it in a leaf component. */
export function useDurationText(time: TotalTime, formatText: (durationMs: number) => string): string {
  const { clock } = useServices();
  const isTicking = useIsScreenFocused() && time.runningSince !== null;
  const subscribe = useCallback(
    (listener: () => void) => {
      if (!isTicking) return noop;
      const intervalId = setInterval(listener, TICK_INTERVAL_MS);
      return () => clearInterval(intervalId);
    },
    [isTicking],
  );
  return useSyncExternalStore(subscribe, () => formatText(getTotalDurationMs(time, clock.now())));
}
