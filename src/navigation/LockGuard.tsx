import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppLockState } from '../hooks/settings/useAppLock';
import { LockedScreen } from '../screens/LockedScreen';

/**
 * The lock is not a route, so no link or back action can remove it. `children` stay mounted beneath it
 * and keep their unsaved input.
 */
export function LockGuard({ children }: PropsWithChildren) {
  const { status } = useAppLockState();
  if (status === 'restoring') return null;

  const isLocked = status === 'locked';
  return (
    <>
      <View aria-hidden={isLocked} collapsable={false} style={[styles.content, isLocked && styles.hidden]}>
        {children}
      </View>
      {isLocked && (
        <View style={StyleSheet.absoluteFill}>
          <LockedScreen />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
