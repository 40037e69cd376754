import { useEffect } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { Easing, useAnimatedStyle, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

// Reanimated skips these transitions when the system's reduced motion setting is on.
const ENTER_TIMING = { duration: 260, easing: Easing.out(Easing.cubic) };
const EXIT_TIMING = { duration: 180, easing: Easing.in(Easing.quad) };
const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;

interface SheetAnimationOptions {
  isOpen: boolean;
  onClose: () => void;
  /** Called when the exit animation ends. Must be referentially stable. */
  onExited: () => void;
}

export function useSheetAnimation({ isOpen, onClose, onExited }: SheetAnimationOptions) {
  const panelHeight = useSharedValue(useWindowDimensions().height);
  const progress = useSharedValue(0);
  const dragOffset = useSharedValue(0);

  useEffect(() => {
    if (isOpen) {
      progress.set(withTiming(1, ENTER_TIMING));
      return;
    }
    progress.set(
      withTiming(0, EXIT_TIMING, (isFinished) => {
        if (isFinished) scheduleOnRN(onExited);
      }),
    );
  }, [isOpen, onExited, progress]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(10)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      const shouldClose = translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY;
      if (shouldClose) scheduleOnRN(onClose);
      // The offset is reset after a dismissal too, in case `onClose` leaves the sheet open.
      dragOffset.set(withDelay(shouldClose ? ENTER_TIMING.duration : 0, withTiming(0)));
    });

  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * panelHeight.get() + dragOffset.get() }],
  }));
  const touchBlockerStyle = useAnimatedStyle(() => ({ height: progress.get() < 1 ? panelHeight.get() : 0 }));

  function measurePanel(event: LayoutChangeEvent): void {
    panelHeight.set(event.nativeEvent.layout.height);
  }

  return { dragGesture, scrimStyle, panelStyle, touchBlockerStyle, measurePanel };
}
