import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { dismissToast, useToastStore } from '../../stores/toastStore';
import { useIsAppLocked } from '../settings/useAppLock';

const SHORT_TIMEOUT_MS = 3500;
const LONG_TIMEOUT_MS = 10_000;

/** Announces each toast and dismisses it after its timeout. Mounted once, above all screens. */
export function useToastLifecycle(): void {
  const toast = useToastStore((state) => state.toast);
  const isLocked = useIsAppLocked();

  useEffect(() => {
    if (toast && !isLocked) AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast, isLocked]);

  useEffect(() => {
    if (!toast) return;
    const defaultTimeoutMs = toast.action || toast.kind === 'error' ? LONG_TIMEOUT_MS : SHORT_TIMEOUT_MS;
    const timer = setTimeout(dismissToast, toast.timeoutMs ?? defaultTimeoutMs);
    return () => clearTimeout(timer);
  }, [toast]);

  // The store outlives the React root when Android recreates the activity.
  useEffect(() => dismissToast, []);
}
