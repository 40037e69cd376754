import { create } from 'zustand';
import type { RunningTimer } from '../services/time/timerRules';

/** Keyed by user id. A list screen draws its timer bar from this on its first frame. */
export const useRunningTimerStore = create<Record<string, RunningTimer | null>>(() => ({}));

export function setRunningTimer(userId: string, timer: RunningTimer | null): void {
  useRunningTimerStore.setState({ [userId]: timer });
}
