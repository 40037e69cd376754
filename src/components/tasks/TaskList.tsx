import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import DraggableFlatList, { type RenderItemParams } from 'react-native-draggable-flatlist';
import { RefreshControl } from 'react-native-gesture-handler';
import { useItemSheet } from '../../hooks/useItemSheet';
import { useTaskOrder } from '../../hooks/useTaskOrder';
import type { TaskSummary } from '../../services/tasks/taskList';
import { spacing } from '../../theme';
import type { CalendarDay } from '../../utils/calendarDay';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import type { ScreenListProps } from '../ScreenBody';
import { SyncRefreshControl } from '../sync/SyncRefreshControl';
import { DragHandle } from './DragHandle';
import { TaskRow } from './TaskRow';
import { TaskStatusSheet } from './TaskStatusSheet';

// Above the platforms' touch slop, so scrolling, refreshing and swiping back win over the list's pan gesture.
const DRAG_ACTIVATION_DISTANCE = 20;
const RENDERED_VIEWPORT_COUNT = 5;

interface TaskListProps extends ScreenListProps {
  projectId: string;
  storedTasks: TaskSummary[] | undefined;
  today: CalendarDay;
  isReorderable: boolean;
  ListEmptyComponent: ReactElement;
}

export function TaskList({ projectId, storedTasks, today, isReorderable, ...listProps }: TaskListProps) {
  const { t } = useTranslation();
  const { tasks, moveTask } = useTaskOrder(projectId, storedTasks);
  const [isDragging, setIsDragging] = useState(false);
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
        // Dragging the first row down must not start Android's pull to refresh.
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
