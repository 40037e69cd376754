import { pick } from 'es-toolkit';
import type { FieldValues } from '../../../protocol/records/tables';
import type { Task } from '../../db/rows';

/** Returns the fields of an unstarted, unscheduled task that links to `earlierTask`. */
export function createTaskCopy(earlierTask: Task, now: number): FieldValues<'tasks'> {
  return {
    ...pick(earlierTask, ['projectId', 'title', 'notes', 'priority', 'sortIndex', 'repeat']),
    earlierTaskId: earlierTask.id,
    status: 'todo',
    progress: 0,
    completedAt: null,
    dueDate: null,
    dueMeter: null,
    anchorDay: null,
    hasRepeated: false,
    lastStepNumber: 0,
    createdAt: now,
    updatedAt: now,
  };
}
