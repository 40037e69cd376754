import {
  deleteWithUndo,
  UNDO_PERIOD_MS,
  undoDeletion,
} from '../../../src/services/deletion/undoableDeletion';
import type { Action, ActionContext } from './actionContext';

async function undoLatestDeletion({ account, device }: ActionContext) {
  const [pendingDeletion] = device.disk.readTable('pendingDeletions');
  if (!pendingDeletion || !(await undoDeletion(account, pendingDeletion.recordId))) return;
  device.undoableDeletion!.isUndone = true;
  device.logEvent(`  undid the deletion of ${pendingDeletion.recordId}`);
}

async function deleteRecord(context: ActionContext, table: 'projects' | 'tasks' | 'entries') {
  const { account, device, random } = context;
  const row = await context.pickRow(table);
  device.undoableDeletion = await context.recordDeletion(row, () => deleteWithUndo(account, table, row.id));

  if (random.drawBoolean()) {
    device.world.clock.advance(UNDO_PERIOD_MS);
  } else if (random.drawBoolean()) {
    await context.syncSometimes();
    await undoLatestDeletion(context);
  }
}

const deleteProject = (context: ActionContext) => deleteRecord(context, 'projects');
const deleteTask = (context: ActionContext) => deleteRecord(context, 'tasks');
const deleteEntry = (context: ActionContext) => deleteRecord(context, 'entries');

export const DELETION_ACTIONS: Action[] = [
  { weight: 1, requires: 'projects', run: deleteProject },
  { weight: 3, requires: 'tasks', run: deleteTask },
  { weight: 4, requires: 'entries', run: deleteEntry },
  { weight: 1, run: undoLatestDeletion },
];
