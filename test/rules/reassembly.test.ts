import { deleteWithUndo } from '../../src/services/deletion/undoableDeletion';
import { getOwnBag } from '../../src/services/labels/bags';
import { setEntriesPrinted } from '../../src/services/labels/entryLabels';
import { findEntriesByCode } from '../../src/services/labels/labelLookup';
import { checkBag, recordBagScan, undoBagScan } from '../../src/services/reassembly/bagScans';
import { moveStep, restartReassembly, setStepStatus } from '../../src/services/reassembly/progress';
import { findReassembly, findStep } from '../../src/services/reassembly/reassemblyQueries';
import { addTeardown, attachBags, readOrder, readStatus } from '../support/sampleReassembly';
import { addEntry, addTask, readRow } from '../support/sampleRecords';
import { MINUTE_MS, openTestAccount, reopenTestAccount } from '../support/testAccount';

let account;
let job;

beforeEach(async () => {
  account = await openTestAccount();
  job = await addTeardown(account);
});
afterEach(() => account.dispose());

async function readNextNote(scope = job.project) {
  return (await findReassembly(account, scope))!.next?.entry.note;
}

async function checkLabel(id: string, scope = job.project) {
  const [match] = await findEntriesByCode(account, { kind: 'id', id });
  return checkBag(account, scope, match);
}

describe('order', () => {
  test('a project reverses the order of logging across its tasks', async () => {
    expect(await readOrder(account, job.project)).toEqual(['B2', 'A2', 'B1', 'A1']);
  });

  test('a task lists only its own steps', async () => {
    expect(await readOrder(account, job.taskA)).toEqual(['A2', 'A1']);
  });

  test('a move within a task shows in the project', async () => {
    await moveStep(account, job.a1, job.a2);
    expect(await readOrder(account, job.project)).toEqual(['B2', 'A1', 'A2', 'B1']);
  });

  test('a move keeps the step number and the edit time', async () => {
    const { stepNumber, updatedAt } = await readRow(account, 'entries', job.a1);
    await moveStep(account, job.a1, job.b2);
    expect(await readRow(account, 'entries', job.a1)).toMatchObject({ stepNumber, updatedAt });
  });

  test('a step logged after a move goes back first', async () => {
    await moveStep(account, job.a1, job.b2);
    account.clock.advance(MINUTE_MS);
    await addEntry(account, job.taskB.taskId, { note: 'B3' });
    expect(await readOrder(account, job.project)).toEqual(['B3', 'A1', 'B2', 'A2', 'B1']);
  });
});

describe('progress', () => {
  test.each(['refitted', 'leftOver', 'nothingToRefit'] as const)(
    'the status %s advances to the next step',
    async (status) => {
      await setStepStatus(account, job.b2, status);
      expect(await readNextNote()).toBe('A2');
    },
  );

  test('a tick and its time survive a restart', async () => {
    await setStepStatus(account, job.b2, 'refitted');
    account = await reopenTestAccount(account);
    expect(await findStep(account, job.b2)).toMatchObject({
      status: 'refitted',
      refittedAt: account.clock.now(),
    });
  });

  test('undoing a tick clears the scans that made it', async () => {
    const [bag] = await attachBags(account, job.b2, 1);
    await recordBagScan(account, bag);
    await setStepStatus(account, job.b2, 'pending');
    expect(await findStep(account, job.b2)).toMatchObject({ status: 'pending', bags: [{ scannedAt: null }] });
  });

  test('starting over keeps only the steps with nothing to refit', async () => {
    const [bag] = await attachBags(account, job.b2, 1);
    await recordBagScan(account, bag);
    await setStepStatus(account, job.a2, 'leftOver');
    await setStepStatus(account, job.b1, 'nothingToRefit');
    await setStepStatus(account, job.a1, 'refitted');

    await restartReassembly(account, job.project);

    const { steps } = (await findReassembly(account, job.project))!;
    expect(steps.map((step) => step.status)).toEqual(['pending', 'pending', 'nothingToRefit', 'pending']);
  });

  test('starting a task over leaves the other tasks', async () => {
    await setStepStatus(account, job.b2, 'refitted');
    await restartReassembly(account, job.taskA);
    expect(await readStatus(account, job.b2)).toBe('refitted');
  });

  test('a deleted task has no reassembly', async () => {
    await deleteWithUndo(account, 'tasks', job.taskA.taskId);
    expect(await findReassembly(account, job.taskA)).toBeNull();
  });
});

describe('scanning', () => {
  test('a step needs all its bags', async () => {
    const bags = await attachBags(account, job.b2, 2);
    expect(await recordBagScan(account, bags[0])).toBe(1);
    expect(await readNextNote()).toBe('B2');
    expect(await recordBagScan(account, bags[1])).toBe(0);
    expect(await readNextNote()).toBe('A2');
  });

  test('a bag scanned twice counts once', async () => {
    const [bag] = await attachBags(account, job.b2, 2);
    await recordBagScan(account, bag);
    expect(await checkLabel(bag.id)).toEqual({ kind: 'alreadyScanned' });
    expect(await recordBagScan(account, bag)).toBe(1);
  });

  test('the code of a step without a printed label ticks it', async () => {
    await recordBagScan(account, getOwnBag(await readRow(account, 'entries', job.b2)));
    expect(await readStatus(account, job.b2)).toBe('refitted');
  });

  test('a label printed later does not reopen a step', async () => {
    const [bag] = await attachBags(account, job.b2, 1);
    await recordBagScan(account, bag);
    await setEntriesPrinted(account, [job.b2], true);
    expect(await readStatus(account, job.b2)).toBe('refitted');
  });

  test('undoing the last scan keeps the earlier ones', async () => {
    const bags = await attachBags(account, job.b2, 2);
    for (const bag of bags) await recordBagScan(account, bag);
    await undoBagScan(account, bags[1]);
    expect(await checkLabel(bags[0].id)).toEqual({ kind: 'alreadyScanned' });
    expect(await checkLabel(bags[1].id)).toEqual({ kind: 'inOrder' });
  });

  test('a bag out of order lists the pending steps before it', async () => {
    await setStepStatus(account, job.a2, 'leftOver');
    expect(await checkLabel(job.a1)).toMatchObject({
      kind: 'outOfOrder',
      earlierSteps: [{ id: job.b2 }, { id: job.b1 }],
    });
  });

  test('a step begun out of order does not warn again', async () => {
    const bags = await attachBags(account, job.a1, 2);
    await recordBagScan(account, bags[0]);
    expect(await checkLabel(bags[1].id)).toEqual({ kind: 'inOrder' });
  });

  test('a bag of another task is not part of a task’s reassembly', async () => {
    expect(await checkLabel(job.b2, job.taskA)).toEqual({ kind: 'otherTask' });
  });

  test('a bag of another project is recognised as such', async () => {
    const entryId = await addEntry(account, await addTask(account));
    expect(await checkLabel(entryId)).toEqual({ kind: 'otherProject' });
  });
});
