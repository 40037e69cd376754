import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import { useIsAppLocked } from '../settings/useAppLock';

/**
 * Unlike `useIsFocused`, this is true outside a navigator, as in an error boundary, and false for every
 * screen while the app is locked.
 */
export function useIsScreenFocused(): boolean {
  const navigation = useContext(NavigationContext);
  const isLocked = useIsAppLocked();
  const subscribe = useCallback(
    (listener: () => void) => {
      const unsubscribeFocus = navigation?.addListener('focus', listener);
      const unsubscribeBlur = navigation?.addListener('blur', listener);
      return () => {
        unsubscribeFocus?.();
        unsubscribeBlur?.();
      };
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true) && !isLocked;
}
