import { useCallback, useRef } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

/** Scrolls an expanding section to the top. The offset is reachable only after the content has grown. */
export function useSectionReveal() {
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const pendingOffsetRef = useRef<number | null>(null);

  function scrollToPendingOffset(): void {
    if (pendingOffsetRef.current === null) return;
    scrollViewRef.current?.scrollTo({ y: pendingOffsetRef.current, animated: !isMotionReduced });
    pendingOffsetRef.current = null;
  }

  const revealSection = useCallback((offset: number) => {
    pendingOffsetRef.current = offset;
  }, []);

  return {
    revealSection,
    scrollViewProps: { ref: scrollViewRef, onContentSizeChange: scrollToPendingOffset },
  };
}
