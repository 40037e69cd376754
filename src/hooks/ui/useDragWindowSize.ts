import { useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';

/** Widens a list's `windowSize` as a drag scrolls it, because a dragged row that unmounts never drops. */
export function useDragWindowSize(restingWindowSize: number) {
  const minViewportHeight = useWindowDimensions().height / 2;
  const scrollOffset = useRef(0);
  const dragStartOffset = useRef<number | null>(null);
  const [scrolledViewportCount, setScrolledViewportCount] = useState(0);

  return {
    // The window extends equally above and below the viewport.
    windowSize: restingWindowSize + 2 * scrolledViewportCount,

    trackScroll(offset: number) {
      scrollOffset.current = offset;
      if (dragStartOffset.current === null) return;
      setScrolledViewportCount(Math.floor(Math.abs(offset - dragStartOffset.current) / minViewportHeight));
    },

    startDrag() {
      dragStartOffset.current = scrollOffset.current;
    },

    endDrag() {
      dragStartOffset.current = null;
      setScrolledViewportCount(0);
    },
  };
}
