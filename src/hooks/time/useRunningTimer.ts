import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { getRunningTimer } from '../../services/time/timer';
import type { RunningTimer } from '../../services/time/timerRules';
import { setRunningTimer, useRunningTimerStore } from '../../stores/runningTimerStore';
import { useAccount } from '../useAccount';
import { useErrorToast } from '../useErrorHandlers';

/** Follows the database while the screen is in focus. */
export function useRunningTimer(): RunningTimer | null {
  const account = useAccount();
  const showError = useErrorToast();

  useFocusEffect(
    useCallback(() => {
      function loadTimer(): void {
        getRunningTimer(account).then((timer) => setRunningTimer(account.userId, timer), showError);
      }
      loadTimer();
      return account.database.subscribe(loadTimer);
    }, [account, showError]),
  );

  return useRunningTimerStore((state) => state[account.userId] ?? null);
}
