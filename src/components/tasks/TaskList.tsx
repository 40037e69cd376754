import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RenderItemParams } from 'react-native-draggable-flatlist';
import useLatestCallback from 'use-latest-callback';
import { useItemOrder } from '../../hooks/ui/useItemOrder';
import { useItemSheet } from '../../hooks/ui/useItemSheet';
import { reorderTasks, type TaskSummary } from '../../services/tasks/taskList';
import type { CalendarDay } from '../../utils/calendarDay';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { ReorderableList } from '../ReorderableList';
import type { ScreenListProps } from '../ScreenBody';
import { DraggableTaskRow } from './DraggableTaskRow';
import { TaskRow } from './TaskRow';
import { TaskStatusSheet } from './TaskStatusSheet';

// About as many as fit below the project's header.
const INITIAL_ROW_COUNT = 6;

interface TaskListProps extends ScreenListProps {
  projectId: string;
  storedTasks: TaskSummary[] | undefined;
  today: CalendarDay;
  isReorderable: boolean;
  ListEmptyComponent: ReactElement;
}

export function TaskList({ projectId, storedTasks, today, isReorderable, ...listProps }: TaskListProps) {
  const { t } = useTranslation();
  const { items: tasks, moveItem: moveTask } = useItemOrder(storedTasks, (account, { orderedIds }) =>
    reorderTasks(account, projectId, orderedIds),
  );
  const statusSheet = useItemSheet<TaskSummary>();
  const selectedIndex = tasks.findIndex((task) => task.id === statusSheet.item?.id);

  const moveByOffset = useLatestCallback((task: TaskSummary, offset: number) => {
    const index = tasks.indexOf(task);
    moveTask(index, index + offset);
  });

  function renderTask({ item: task, drag, isActive }: RenderItemParams<TaskSummary>) {
    const rowProps = { task, today, isHighlighted: isActive, onPressStatus: statusSheet.openSheet };
    if (!isReorderable) return <TaskRow {...rowProps} trailingAction={null} />;
    return <DraggableTaskRow {...rowProps} onDragStart={drag} onMove={moveByOffset} />;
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
      <ReorderableList
        {...listProps}
        data={tasks}
        initialNumToRender={INITIAL_ROW_COUNT}
        renderItem={renderTask}
        isReorderable={isReorderable}
        onMove={moveTask}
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
