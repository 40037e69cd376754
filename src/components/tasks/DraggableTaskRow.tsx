import { memo, type ComponentProps } from 'react';
import type { TaskSummary } from '../../services/tasks/taskList';
import { DragHandle } from './DragHandle';
import { TaskRow } from './TaskRow';

interface DraggableTaskRowProps extends Omit<ComponentProps<typeof TaskRow>, 'trailingAction'> {
  onDragStart: () => void;
  onMove: (task: TaskSummary, offset: number) => void;
}

export const DraggableTaskRow = memo(function DraggableTaskRow({
  onDragStart,
  onMove,
  ...rowProps
}: DraggableTaskRowProps) {
  const { task } = rowProps;
  return (
    <TaskRow
      {...rowProps}
      trailingAction={
        <DragHandle title={task.title} onDragStart={onDragStart} onMove={(offset) => onMove(task, offset)} />
      }
    />
  );
});
