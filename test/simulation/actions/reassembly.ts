import { getOwnBag } from '../../../src/services/labels/bags';
import { recordBagScan, undoBagScan } from '../../../src/services/reassembly/bagScans';
import { moveStep, restartReassembly, setStepStatus } from '../../../src/services/reassembly/progress';
import { findStep } from '../../../src/services/reassembly/reassemblyQueries';
import type { Action, ActionContext } from './actionContext';

// Progress is not work that rescues a record, so the ledger must find deleted steps still deleted.

async function changeStepStatus({ account, random, pickRow }: ActionContext) {
  const entry = await pickRow('entries');
  const status = random.pickItem(['refitted', 'pending', 'leftOver', 'nothingToRefit'] as const);
  await setStepStatus(account, entry.id, status);
}

async function scanBag({ account, random, pickRow, syncSometimes }: ActionContext) {
  const entry = await pickRow('entries');
  const { bags } = (await findStep(account, entry.id))!;
  const bag = random.pickItem([getOwnBag(entry), ...bags]);
  await recordBagScan(account, bag);
  await syncSometimes();
  if (random.drawBoolean(0.3)) await undoBagScan(account, bag);
}

async function reorderStep({ account, pickRow }: ActionContext) {
  await moveStep(account, (await pickRow('entries')).id, (await pickRow('entries')).id);
}

async function restartTask({ account, pickRow }: ActionContext) {
  await restartReassembly(account, { taskId: (await pickRow('entries')).taskId });
}

export const REASSEMBLY_ACTIONS: Action[] = [
  { weight: 2, requires: 'entries', run: changeStepStatus },
  { weight: 2, requires: 'entries', run: scanBag },
  { weight: 1, requires: 'entries', run: reorderStep },
  { weight: 1, requires: 'entries', run: restartTask },
];
