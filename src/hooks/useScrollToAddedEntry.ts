import { useCallback, useEffect, useRef } from 'react';
import type { FlatList, ViewToken } from 'react-native';
import type { TimelineEntry } from '../services/entries/entryQueries';
import { setAddedEntryId, useAddedEntryStore } from '../stores/addedEntryStore';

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
  const shouldScroll = useAddedEntryStore((state) => state.entryId === lastEntryId);

  const scrollIfNeeded = useCallback(() => {
    if (shouldScroll) listRef.current?.scrollToEnd({ animated: false });
  }, [shouldScroll]);
  useEffect(scrollIfNeeded, [scrollIfNeeded]);

  return {
    ref: listRef,
    // A virtualized list grows as it measures rows, so one scroll may not reach the end.
    onContentSizeChange: scrollIfNeeded,
    onScrollBeginDrag: stopScrolling,
    onViewableItemsChanged: stopScrollingIfVisible,
    viewabilityConfig: VIEWABILITY_CONFIG,
  };
}
