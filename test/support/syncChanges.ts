import { randomUUID } from 'node:crypto';
import type { Change } from '../../protocol/sync/messages';

export function createChange(
  operation: Change['operation'],
  table: string,
  recordId: string,
  fields = {},
): Change {
  return { id: randomUUID(), operation, table, recordId, generation: 0, fields, stamps: {}, createdAt: 0 };
}

/** Returns the changes that create a project, a task, an entry and its attachment, in that order. */
export function createPhotoChanges(attachmentId: string = randomUUID()): Change[] {
  const [projectId, taskId, entryId] = [randomUUID(), randomUUID(), randomUUID()];
  const timestamps = { createdAt: 0, updatedAt: 0 };
  return [
    createChange('put', 'projects', projectId, {
      name: 'Lathe',
      description: '',
      archived: false,
      ...timestamps,
    }),
    createChange('put', 'tasks', taskId, {
      projectId,
      title: 'Headstock',
      notes: '',
      status: 'todo',
      priority: 'medium',
      progress: 0,
      sortIndex: 0,
      lastStepNumber: 1,
      ...timestamps,
    }),
    createChange('put', 'entries', entryId, {
      taskId,
      stepNumber: 1,
      stepSuffix: 0,
      shortCode: '7K3M9QXD',
      note: 'Shim behind the bearing',
      ...timestamps,
    }),
    createChange('put', 'attachments', attachmentId, { entryId, width: 4, height: 3, order: 0 }),
  ];
}
