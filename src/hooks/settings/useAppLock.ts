import { createContext, useContext } from 'react';
import type { AppLock, AppLockState } from '../../services/lock/appLock';

export const AppLockContext = createContext<AppLock | null>(null);
export const AppLockStateContext = createContext<AppLockState>({ status: 'disabled', isPromptDue: false });

export function useAppLock(): AppLock {
  const lock = useContext(AppLockContext);
  if (!lock) throw new Error('useAppLock requires an AppLockProvider');
  return lock;
}

export function useAppLockState(): AppLockState {
  return useContext(AppLockStateContext);
}

export function useIsAppLocked(): boolean {
  return useAppLockState().status === 'locked';
}
