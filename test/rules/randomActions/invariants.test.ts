import { sumBy, uniq } from 'es-toolkit';
import fc from 'fast-check';
import { getPendingDeletion } from '../../../src/services/deletion/undoableDeletion';
import { findTaskDetail } from '../../../src/services/tasks/tasks';
import { getTotalDurationMs } from '../../../src/services/time/totalTime';
import { addTask, listPhotoFileNames, readRows } from '../../support/sampleRecords';
import { openTestAccount } from '../../support/testAccount';
import { actionArbitrary, runAction } from './actions';

const REFERENCES = [
  ['tasks', 'projectId', 'projects'],
  ['timeSessions', 'taskId', 'tasks'],
  ['entries', 'taskId', 'tasks'],
  ['attachments', 'entryId', 'entries'],
  ['entryTags', 'entryId', 'entries'],
  ['entryTags', 'tagId', 'tags'],
  ['parts', 'entryId', 'entries'],
  ['pins', 'partId', 'parts'],
  ['pins', 'attachmentId', 'attachments'],
  ['arrows', 'attachmentId', 'attachments'],
  ['bagScans', 'entryId', 'entries'],
  ['meterReadings', 'projectId', 'projects'],
] as const;

async function checkTasksAndTime(account) {
  const now = account.clock.now();
  const sessions = await readRows(account, 'timeSessions');
  const runningTaskIds = sessions
    .filter((session) => session.endedAt === null)
    .map((session) => session.taskId);
  expect(runningTaskIds.length).toBeLessThanOrEqual(1);

  for (const task of await readRows(account, 'tasks')) {
    expect(task.completedAt !== null).toBe(task.status === 'done');
    if (task.status === 'done') {
      expect(task.progress).toBe(100);
      expect(runningTaskIds).not.toContain(task.id);
    }
    const taskSessions = sessions.filter((session) => session.taskId === task.id);
    const expectedMs = sumBy(taskSessions, ({ startedAt, endedAt }) =>
      Math.max((endedAt ?? now) - startedAt, 0),
    );
    expect(getTotalDurationMs(await findTaskDetail(account, task.id), now)).toBe(expectedMs);
  }
}

/** `seenEntries` holds every entry that has ever existed, in order of creation. */
async function checkStepNumbers(account, seenEntries) {
  for (const entry of await readRows(account, 'entries')) {
    if (!seenEntries.some(({ id }) => id === entry.id)) seenEntries.push(entry);
    const taskEntries = seenEntries.filter(({ taskId }) => taskId === entry.taskId);
    expect(entry.stepNumber).toBe(taskEntries.findIndex(({ id }) => id === entry.id) + 1);
  }
}

async function checkTagNames(account) {
  const names = (await readRows(account, 'tags')).map((tag) => tag.name.toLowerCase());
  expect(names).toEqual(uniq(names));
}

async function checkReferences(account) {
  for (const [table, field, parentTable] of REFERENCES) {
    const parentIds = (await readRows(account, parentTable)).map((parent) => parent.id);
    for (const row of await readRows(account, table)) expect(parentIds).toContain(row[field]);
  }
}

async function checkPhotoFiles(account) {
  if (await getPendingDeletion(account)) return;
  const attachments = await readRows(account, 'attachments');
  const expectedFileNames = attachments.flatMap(({ id }) => [`${id}.jpg`, `${id}.thumbnail.jpg`]);
  expect((await listPhotoFileNames(account)).sort()).toEqual(expectedFileNames.sort());
}

test('every rule holds after each action of a random sequence', async () => {
  const property = fc.asyncProperty(
    fc.array(actionArbitrary, { maxLength: 50, size: 'max' }),
    async (actions) => {
      const account = await openTestAccount();
      const seenEntries = [];
      try {
        await addTask(account);
        for (const action of actions) {
          await runAction(account, action);
          await checkTasksAndTime(account);
          await checkStepNumbers(account, seenEntries);
          await checkTagNames(account);
          await checkReferences(account);
          await checkPhotoFiles(account);
        }
      } finally {
        await account.dispose();
      }
    },
  );
  await fc.assert(property, { seed: 7, numRuns: 20 });
});
