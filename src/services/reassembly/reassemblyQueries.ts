import type { Db } from '../../db/database';
import { findRows } from '../../db/readRecords';
import type { ReassemblyScope } from '../../types/navigation';
import type { AccountContext } from '../accountContext';
import { findTimelineEntries, type TimelineEntry } from '../entries/timelineEntries';
import { selectStep, selectSteps, type ReassemblyStep } from './steps';

export interface Reassembly {
  projectId: string;
  /** The task's title or the project's name. */
  name: string;
  steps: ReassemblyStep[];
  /** The first pending step, with its whole entry. */
  next: { step: ReassemblyStep; entry: TimelineEntry } | null;
}

async function findOwner(db: Db, scope: ReassemblyScope) {
  if ('taskId' in scope) {
    const [task] = await findRows(db, 'tasks', [scope.taskId]);
    return task && { projectId: task.projectId, name: task.title };
  }
  const [project] = await findRows(db, 'projects', [scope.projectId]);
  return project && { projectId: project.id, name: project.name };
}

/** Resolves to `null` if the task or project is deleted. */
export function findReassembly(
  { database }: AccountContext,
  scope: ReassemblyScope,
): Promise<Reassembly | null> {
  return database.read(async (db) => {
    const owner = await findOwner(db, scope);
    if (!owner) return null;
    const steps = await selectSteps(db, scope);
    const step = steps.find(({ status }) => status === 'pending');
    const [entry] = step ? await findTimelineEntries(db, [step.id]) : [];
    return { ...owner, steps, next: step && entry ? { step, entry } : null };
  });
}

export function findStep({ database }: AccountContext, entryId: string): Promise<ReassemblyStep | null> {
  return database.read((db) => selectStep(db, entryId));
}
