import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useIsAppLocked } from '../settings/useAppLock';

/** Announces `message` to screen readers whenever it changes, unless locked. iOS has no live regions. */
export function useAnnouncement(message: string | undefined): void {
  const isLocked = useIsAppLocked();
  useEffect(() => {
    if (message && !isLocked) AccessibilityInfo.announceForAccessibility(message);
  }, [message, isLocked]);
}
