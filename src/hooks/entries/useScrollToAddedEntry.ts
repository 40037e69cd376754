import { useEffect, useRef } from 'react';
import type { FlatList, ViewToken } from 'react-native';
import type { TimelineEntry } from '../../services/entries/timelineEntries';
import { setAddedEntryId, useAddedEntryStore } from '../../stores/addedEntryStore';

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 90 };

function stopScrolling(): void {
  setAddedEntryId(null);
}

function stopScrollingIfVisible({ viewableItems }: { viewableItems: ViewToken<TimelineEntry>[] }): void {
  if (viewableItems.some(({ key }) => key === useAddedEntryStore.getState().entryId)) stopScrolling();
}

/** Returns the list props that bring the user's new entry into view. An entry from sync moves nothing. */
export function useScrollToAddedEntry(lastEntryId: string | undefined) {
  const listRef = useRef<FlatList<TimelineEntry>>(null);
  const contentHeightRef = useRef(0);
  const shouldScroll = useAddedEntryStore((state) => state.entryId === lastEntryId);

  useEffect(() => {
    if (shouldScroll) listRef.current?.scrollToOffset({ offset: contentHeightRef.current, animated: false });
  }, [shouldScroll]);

  const scrollProps = {
    ref: listRef,
    // `scrollToEnd` estimates unmeasured rows and stops short, so this follows the content as it grows.
    onContentSizeChange(_width: number, height: number): void {
      contentHeightRef.current = height;
      if (shouldScroll) listRef.current?.scrollToOffset({ offset: height, animated: false });
    },
    onScrollBeginDrag: stopScrolling,
    onViewableItemsChanged: stopScrollingIfVisible,
    viewabilityConfig: VIEWABILITY_CONFIG,
  };
  return { isScrolling: shouldScroll, scrollProps };
}
