import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { DOUBLE_TAP_TIMEOUT_MS } from '../config/gestures';
import { useIsAppLocked } from '../hooks/settings/useAppLock';
import { useIsScreenFocused } from '../hooks/ui/useIsScreenFocused';
import { useHasOpenSheet } from './SheetHost';

const TIMING = { duration: DOUBLE_TAP_TIMEOUT_MS, reduceMotion: ReduceMotion.Never };

/** Absorbs the second tap of a double tap whose first tap closed a sheet or changed the screen. */
export function DoubleTapBlocker() {
  const hasOpenSheet = useHasOpenSheet();
  // No screen has focus while the app is locked, yet Unlock must be pressable.
  const isLocked = useIsAppLocked();
  const isOnTop = (useIsScreenFocused() || isLocked) && !hasOpenSheet;
  const progress = useSharedValue(0);
  useEffect(() => progress.set(isOnTop ? withTiming(1, TIMING) : 0), [isOnTop, progress]);
  const heightStyle = useAnimatedStyle(() => ({ height: progress.get() < 1 ? '100%' : '0%' }));
  return <Animated.View style={[styles.blocker, heightStyle]} />;
}

const styles = StyleSheet.create({ blocker: { position: 'absolute', top: 0, left: 0, right: 0 } });
