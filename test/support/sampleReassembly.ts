import { range } from 'es-toolkit';
import { createLabelCandidate, issueBlankLabels } from '../../src/services/labels/blankLabels';
import { findReassembly, findStep } from '../../src/services/reassembly/reassemblyQueries';
import { addEntry, addProject, addTask, editEntry } from './sampleRecords';
import { MINUTE_MS, type TestAccount } from './testAccount';

/** Logs the steps A1, B1, A2 and B2, in that order, in the tasks A and B. Each note is the step's name. */
export async function addTeardown(account: TestAccount) {
  const projectId = await addProject(account);
  const taskA = await addTask(account, { projectId, title: 'Task A' });
  const taskB = await addTask(account, { projectId, title: 'Task B' });

  function addStep(taskId: string, note: string) {
    account.clock.advance(MINUTE_MS);
    return addEntry(account, taskId, { note });
  }

  const a1 = await addStep(taskA, 'A1');
  const b1 = await addStep(taskB, 'B1');
  const a2 = await addStep(taskA, 'A2');
  const b2 = await addStep(taskB, 'B2');
  return { project: { projectId }, taskA: { taskId: taskA }, taskB: { taskId: taskB }, a1, b1, a2, b2 };
}

export async function attachBags(account: TestAccount, entryId: string, count: number) {
  const candidates = range(count).map(() => createLabelCandidate(account.random));
  const attachedLabels = await issueBlankLabels(account, candidates);
  await editEntry(account, entryId, { attachedLabels });
  return attachedLabels.map((label) => ({ ...label, entryId }));
}

export async function readOrder(account: TestAccount, scope) {
  return (await findReassembly(account, scope))!.steps.map((step) => step.noteExcerpt);
}

export async function readStatus(account: TestAccount, entryId: string) {
  return (await findStep(account, entryId))!.status;
}
