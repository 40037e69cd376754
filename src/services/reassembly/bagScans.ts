import type { Transaction } from '../../db/database';
import { findRows, getRow } from '../../db/readRecords';
import { insertRecords, updateRecord } from '../../db/writeRecords';
import type { ReassemblyScope } from '../../types/navigation';
import type { AccountContext } from '../accountContext';
import { deleteRecords } from '../deletion/deleteRecords';
import type { Bag } from '../labels/bags';
import type { LabelMatch } from '../labels/labelLookup';
import { markTaskUpdated } from '../tasks/tasks';
import { findReassembly } from './reassemblyQueries';
import { selectStep, type ReassemblyStep } from './steps';

type BagKey = Pick<Bag, 'id' | 'entryId'>;

export interface OutOfOrderBag {
  kind: 'outOfOrder';
  bag: Bag;
  step: ReassemblyStep;
  /** The pending steps that go on before `step`, in order. */
  earlierSteps: ReassemblyStep[];
}

type BagCheck = OutOfOrderBag | { kind: 'otherProject' | 'otherTask' | 'alreadyScanned' | 'inOrder' };

export async function checkBag(
  account: AccountContext,
  scope: ReassemblyScope,
  { bag, project }: LabelMatch,
): Promise<BagCheck> {
  const { projectId, steps = [] } = (await findReassembly(account, scope)) ?? {};
  const stepIndex = steps.findIndex((step) => step.id === bag.entryId);
  const step = steps[stepIndex];
  if (!step) return { kind: project.id === projectId ? 'otherTask' : 'otherProject' };

  const scannedIds = step.bags.filter(({ scannedAt }) => scannedAt !== null).map(({ id }) => id);
  if (step.status === 'refitted' || scannedIds.includes(bag.id)) return { kind: 'alreadyScanned' };

  const earlierSteps = steps.slice(0, stepIndex).filter(({ status }) => status === 'pending');
  // The user has already chosen to go ahead with a step that has a scanned bag.
  const needsWarning = earlierSteps.length > 0 && scannedIds.length === 0;
  return needsWarning ? { kind: 'outOfOrder', bag, step, earlierSteps } : { kind: 'inOrder' };
}

/** The id is derived, so one bag scanned on two devices is one record. */
function getScanId({ id, entryId }: BagKey): string {
  return `${entryId}_scan_${id}`;
}

async function insertScan(tx: Transaction, bag: BagKey): Promise<void> {
  const id = getScanId(bag);
  if ((await findRows(tx.db, 'bagScans', [id])).length > 0) return;
  await insertRecords(tx, 'bagScans', [{ id, entryId: bag.entryId, bagId: bag.id, createdAt: tx.now }]);
}

/** Returns how many of the step's bags are still to be scanned. At 0 the step is refitted. */
export function recordBagScan({ database }: AccountContext, bag: BagKey): Promise<number> {
  return database.write(async (tx) => {
    const entry = await getRow(tx.db, 'entries', bag.entryId);
    await insertScan(tx, bag);
    const step = await selectStep(tx.db, entry.id);
    // Stored, so that a label printed or attached later does not reopen the step.
    await updateRecord(tx, 'entries', entry, { refittedAt: step?.refittedAt });
    await markTaskUpdated(tx, entry.taskId);
    return step?.bags.filter(({ scannedAt }) => scannedAt === null).length ?? 0;
  });
}

export function undoBagScan({ database }: AccountContext, bag: BagKey): Promise<void> {
  return database.write(async (tx) => {
    await updateRecord(tx, 'entries', await getRow(tx.db, 'entries', bag.entryId), { refittedAt: null });
    await deleteRecords(tx, 'bagScans', [getScanId(bag)]);
  });
}
