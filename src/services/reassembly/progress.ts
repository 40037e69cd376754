import { isInList } from '../../db/bulkSql';
import type { Transaction } from '../../db/database';
import { findRows, getRow, selectRows } from '../../db/readRecords';
import { bagScans } from '../../db/schema/syncedTables';
import { updateRecord, updateRecords } from '../../db/writeRecords';
import type { ReassemblyScope } from '../../types/navigation';
import type { AccountContext } from '../accountContext';
import { deleteRecords } from '../deletion/deleteRecords';
import { markTaskUpdated } from '../tasks/tasks';
import { planMove } from './order';
import { selectStep, selectSteps, type StepStatus } from './steps';

async function deleteScans(tx: Transaction, entryIds: string[]): Promise<void> {
  const scans = await selectRows(tx.db, 'bagScans', isInList(bagScans.entryId, entryIds));
  const scanIds = scans.map((scan) => scan.id);
  await deleteRecords(tx, 'bagScans', scanIds);
}

/** A step that stops being refitted needs all its bags scanned again. */
export function setStepStatus(
  { database }: AccountContext,
  entryId: string,
  status: StepStatus,
): Promise<void> {
  return database.write(async (tx) => {
    const entry = await getRow(tx.db, 'entries', entryId);
    const step = await selectStep(tx.db, entryId);
    if (status === 'refitted') {
      await updateRecord(tx, 'entries', entry, { refittedAt: step?.refittedAt ?? tx.now });
    } else {
      const skipReason = status === 'pending' ? null : status;
      await updateRecord(tx, 'entries', entry, { refittedAt: null, skipReason });
      if (step?.status === 'refitted') await deleteScans(tx, [entryId]);
    }
    await markTaskUpdated(tx, entry.taskId);
  });
}

/** Clears the ticks, scans and left-over marks. The order and the steps with nothing to refit are kept. */
export function restartReassembly({ database }: AccountContext, scope: ReassemblyScope): Promise<void> {
  return database.write(async (tx) => {
    const entryIds = (await selectSteps(tx.db, scope)).map((step) => step.id);
    const edits = (await findRows(tx.db, 'entries', entryIds)).map((entry) => ({
      baseline: entry,
      values: { refittedAt: null, skipReason: entry.skipReason === 'leftOver' ? null : entry.skipReason },
    }));
    await updateRecords(tx, 'entries', edits);
    await deleteScans(tx, entryIds);
  });
}

/** Moves a step to the position of `targetId`, in the order that its task and its project share. */
export function moveStep({ database }: AccountContext, entryId: string, targetId: string): Promise<void> {
  return database.write(async (tx) => {
    const { taskId } = await getRow(tx.db, 'entries', entryId);
    const { projectId } = await getRow(tx.db, 'tasks', taskId);
    const steps = await selectSteps(tx.db, { projectId });
    const rankById = new Map(planMove(steps, entryId, targetId).map((step) => [step.id, step.rank]));
    const edits = (await findRows(tx.db, 'entries', [...rankById.keys()])).map((entry) => ({
      baseline: entry,
      values: { reassemblyRank: rankById.get(entry.id) },
    }));
    await updateRecords(tx, 'entries', edits);
  });
}
