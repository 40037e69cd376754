import { RecordNotFoundError } from '../../../src/db/readRecords';
import type { Device } from '../device/device';
import { handleFailure } from '../device/jobs';
import { createActionContext, type Action } from './actionContext';
import { DELETION_ACTIONS } from './deletions';
import { ENTRY_ACTIONS } from './entries';
import { ISSUE_ACTIONS } from './issues';
import { PART_ACTIONS } from './parts';
import { LABEL_ACTIONS } from './labels';
import { PROJECT_ACTIONS } from './projects';
import { REASSEMBLY_ACTIONS } from './reassembly';
import { REPEAT_ACTIONS } from './repeats';
import { TAG_ACTIONS } from './tags';
import { TASK_ACTIONS } from './tasks';
import { TIME_ACTIONS } from './time';

const ACTION_DURATION_MS = 1000;

export const ACTIONS: Action[] = [
  ...PROJECT_ACTIONS,
  ...TASK_ACTIONS,
  ...REPEAT_ACTIONS,
  ...TIME_ACTIONS,
  ...ENTRY_ACTIONS,
  ...PART_ACTIONS,
  ...TAG_ACTIONS,
  ...REASSEMBLY_ACTIONS,
  ...LABEL_ACTIONS,
  ...DELETION_ACTIONS,
  ...ISSUE_ACTIONS,
];

/** Runs one of `actions`, unless the device's user is in the middle of another. */
export async function runAction(device: Device, actions: Action[]): Promise<void> {
  if (device.isKilled || device.runningJobs.has('user')) return;
  const context = createActionContext(device);
  const availableActions = actions.filter(
    ({ requires }) => !requires || context.listRows(requires).length > 0,
  );
  const { run } = context.random.pickWeighted(availableActions);

  device.world.clock.advance(ACTION_DURATION_MS);
  device.logEvent(run.name);
  device.runningJobs.add('user');
  try {
    await run(context);
  } catch (error) {
    // The record was deleted while its form was open. The ledger still expects a stored draft's content.
    if (error instanceof RecordNotFoundError) device.logEvent(`  failed: ${error.message}`);
    else handleFailure(device, error);
  }
  device.runningJobs.delete('user');
}
