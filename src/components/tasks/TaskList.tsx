import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import DraggableFlatList, { type RenderItemParams } from 'react-native-draggable-flatlist';
import { RefreshControl } from 'react-native-gesture-handler';
import { useItemSheet } from '../../hooks/useItemSheet';
import { useTaskOrder } from '../../hooks/useTaskOrder';
import type { TaskSummary } from '../../services/tasks/taskList';
import { sizes, spacing } from '../../theme';
import type { CalendarDay } from '../../utils/calendarDay';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import type { ScreenListProps } from '../ScreenBody';
import { SyncRefreshControl } from '../sync/SyncRefreshControl';
import { DragHandle } from './DragHandle';
import { TaskRow } from './TaskRow';
import { TaskStatusSheet } from './TaskStatusSheet';

// Below the platforms' touch slop, so that a drag from a handle wins over scrolling.
const DRAG_ACTIVATION_DISTANCE = 4;
const RENDERED_VIEWPORT_COUNT = 5;

interface TaskListProps extends ScreenListProps {
  projectId: string;
  storedTasks: TaskSummary[] | undefined;
  today: CalendarDay;
  isReorderable: boolean;
  ListEmptyComponent: ReactElement;
}

/** From the left edge of the handles to the right edge of the window. */
function getHandleColumnWidth(windowWidth: number): number {
  const gutterWidth = Math.max(windowWidth - sizes.maxContentWidth, 0) / 2;
  return gutterWidth + spacing.page + sizes.border + sizes.touchTarget;
}

export function TaskList({ projectId, storedTasks, today, isReorderable, ...listProps }: TaskListProps) {
  const { t } = useTranslation();
  const { tasks, moveTask } = useTaskOrder(projectId, storedTasks);
  const [isDragging, setIsDragging] = useState(false);
  const { width: windowWidth } = useWindowDimensions();
  const handleColumn = { right: 0, width: isReorderable ? getHandleColumnWidth(windowWidth) : 0 };
  const statusSheet = useItemSheet<TaskSummary>();
  const selectedIndex = tasks.findIndex((task) => task.id === statusSheet.item?.id);

  function renderTask({ item: task, drag, isActive }: RenderItemParams<TaskSummary>) {
    function moveByOffset(offset: number): void {
      const index = tasks.indexOf(task);
      moveTask(index, index + offset);
    }

    return (
      <View style={styles.cell}>
        <TaskRow
          task={task}
          today={today}
          isDragged={isActive}
          dragHandle={
            isReorderable && <DragHandle title={task.title} onDragStart={drag} onMove={moveByOffset} />
          }
          onPressStatus={statusSheet.openSheet}
        />
      </View>
    );
  }

  const moveButtons = (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('tasks.reorder.moveUp')}
        disabled={selectedIndex === 0}
        onPress={() => moveTask(selectedIndex, selectedIndex - 1)}
      />
      <Button
        variant="secondary"
        label={t('tasks.reorder.moveDown')}
        disabled={selectedIndex === tasks.length - 1}
        onPress={() => moveTask(selectedIndex, selectedIndex + 1)}
      />
    </ButtonRow>
  );

  return (
    <>
      <DraggableFlatList
        {...listProps}
        // Cells hold their own spacing: a last cell without a separator would drop at the wrong offset.
        ItemSeparatorComponent={null}
        data={tasks}
        keyExtractor={(task) => task.id}
        renderItem={renderTask}
        windowSize={RENDERED_VIEWPORT_COUNT}
        activationDistance={DRAG_ACTIVATION_DISTANCE}
        // Elsewhere the list's pan gesture would block scrolling, refreshing and swiping back.
        dragHitSlop={isDragging ? undefined : handleColumn}
        refreshControl={<SyncRefreshControl component={RefreshControl} enabled={!isDragging} />}
        onDragBegin={() => setIsDragging(true)}
        onRelease={() => setIsDragging(false)}
        onDragEnd={({ from, to }) => moveTask(from, to)}
        containerStyle={styles.container}
        style={styles.container}
      />
      {statusSheet.item && (
        <TaskStatusSheet
          task={tasks[selectedIndex] ?? statusSheet.item}
          footer={isReorderable && moveButtons}
          {...statusSheet.sheetProps}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 }, cell: { paddingBottom: spacing.md } });
