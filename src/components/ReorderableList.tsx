import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import DraggableFlatList, { type RenderItem } from 'react-native-draggable-flatlist';
import { RefreshControl } from 'react-native-gesture-handler';
import { useDragWindowSize } from '../hooks/ui/useDragWindowSize';
import { sizes, spacing } from '../theme';
import type { ScreenListProps } from './ScreenBody';
import { SyncRefreshControl } from './sync/SyncRefreshControl';

// Below the platforms' touch slop, so that a drag from a handle wins over scrolling.
const DRAG_ACTIVATION_DISTANCE = 4;

interface ReorderableListProps<Item> extends ScreenListProps {
  data: Item[];
  /** Renders a `Card` whose `trailingAction` is a `DragHandle`. */
  renderItem: RenderItem<Item>;
  isReorderable?: boolean;
  initialNumToRender?: number;
  ListEmptyComponent?: ReactElement;
  onMove: (fromIndex: number, toIndex: number) => void;
}

/** From the left edge of the handles to the right edge of the window. */
function getHandleColumnWidth(windowWidth: number): number {
  const gutterWidth = Math.max(windowWidth - sizes.maxContentWidth, 0) / 2;
  return gutterWidth + spacing.page + sizes.border + sizes.touchTarget;
}

/** Must be referentially stable: a new `keyExtractor` renders every cell again. */
function getItemId(item: { id: string }): string {
  return item.id;
}

export function ReorderableList<Item extends { id: string }>({
  renderItem,
  isReorderable = true,
  onMove,
  ...listProps
}: ReorderableListProps<Item>) {
  const [isDragging, setIsDragging] = useState(false);
  const { windowSize, trackScroll, startDrag, endDrag } = useDragWindowSize(listProps.windowSize);
  const { width: windowWidth } = useWindowDimensions();
  const handleColumn = { right: 0, width: isReorderable ? getHandleColumnWidth(windowWidth) : 0 };

  return (
    <DraggableFlatList
      {...listProps}
      // Cells hold their own spacing: a last cell without a separator would drop at the wrong offset.
      ItemSeparatorComponent={null}
      keyExtractor={getItemId}
      renderItem={(parameters) => <View style={styles.cell}>{renderItem(parameters)}</View>}
      activationDistance={DRAG_ACTIVATION_DISTANCE}
      // Elsewhere the list's pan gesture would block scrolling, refreshing and swiping back.
      dragHitSlop={isDragging ? undefined : handleColumn}
      refreshControl={<SyncRefreshControl component={RefreshControl} enabled={!isDragging} />}
      windowSize={windowSize}
      onScrollOffsetChange={trackScroll}
      onDragBegin={() => {
        setIsDragging(true);
        startDrag();
      }}
      onRelease={() => setIsDragging(false)}
      onDragEnd={({ from, to }) => {
        endDrag();
        onMove(from, to);
      }}
      containerStyle={styles.container}
      style={styles.container}
    />
  );
}

const styles = StyleSheet.create({ container: { flex: 1 }, cell: { paddingBottom: spacing.md } });
