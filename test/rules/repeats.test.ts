import { commitPendingDeletion } from '../../src/services/deletion/deleteRecords';
import { deleteWithUndo } from '../../src/services/deletion/undoableDeletion';
import { DEFAULT_PROJECT_VALUES } from '../../src/services/projects/projects';
import { copyProject } from '../../src/services/repeats/copyProject';
import { getNextOccurrenceId } from '../../src/services/repeats/occurrenceIds';
import { createTaskEditorSchema, getTaskEditorInput } from '../../src/services/repeats/repeatForm';
import { findTaskLinks } from '../../src/services/repeats/taskLinks';
import { findProjectDetail, reorderTasks } from '../../src/services/tasks/taskList';
import { setTaskStatus } from '../../src/services/tasks/tasks';
import { startTimer } from '../../src/services/time/timer';
import { addEntry, addProject, addTask, editTask, readRow, readRows } from '../support/sampleRecords';
import { addReading, EVERY_250_HOURS, MONTHLY } from '../support/sampleRepeats';
import { HOUR_MS, openTestAccount, type TestAccount } from '../support/testAccount';

let account: TestAccount, projectId: string;

// The account's clock starts on 2026-06-15.
beforeEach(async () => {
  account = await openTestAccount();
  projectId = await addProject(account);
});
afterEach(() => account.dispose());

function addRepeatingTask(values = {}) {
  return addTask(account, { projectId, dueDate: '2027-01-31', repeat: MONTHLY, ...values });
}

/** Returns the next occurrence. */
async function completeTask(taskId: string) {
  await setTaskStatus(account, taskId, 'done');
  return readRow(account, 'tasks', getNextOccurrenceId(taskId));
}

describe('completing a repeating task', () => {
  test('creates an unstarted copy that links back', async () => {
    const details = { title: 'Oil change', notes: '10W-40', priority: 'high' };
    const taskId = await addRepeatingTask({ ...details, progress: 40 });
    expect(await completeTask(taskId)).toMatchObject({
      ...details,
      projectId,
      status: 'todo',
      progress: 0,
      repeat: MONTHLY,
      earlierTaskId: taskId,
    });
  });

  test('keeps the day of the month across shorter months', async () => {
    const second = await completeTask(await addRepeatingTask());
    const third = await completeTask(second.id);
    const fourth = await completeTask(third.id);
    expect([second.dueDate, third.dueDate, fourth.dueDate]).toEqual([
      '2027-02-28',
      '2027-03-31',
      '2027-04-30',
    ]);
  });

  test.each([
    ['due', '2026-03-10', '2026-07-10'],
    ['due', null, '2026-07-15'],
    ['completion', '2026-03-10', '2026-07-15'],
  ])('counted from %s with due date %s gives %s', async (origin, dueDate, expected) => {
    const next = await completeTask(await addRepeatingTask({ dueDate, repeat: { ...MONTHLY, origin } }));
    expect(next.dueDate).toBe(expected);
  });

  test.each([
    ['due', 1500],
    ['completion', 1512.5],
  ])('by meter, counted from %s, gives the reading %d', async (origin, dueMeter) => {
    await addReading(account, projectId, 1000);
    const taskId = await addRepeatingTask({ repeat: { ...EVERY_250_HOURS, origin } });
    await addReading(account, projectId, 1262.5);
    expect(await completeTask(taskId)).toMatchObject({ dueMeter, dueDate: null });
  });

  test('again after reopening leaves the next task as it is', async () => {
    const taskId = await addRepeatingTask();
    await editTask(account, (await completeTask(taskId)).id, { title: 'Renamed' });
    await setTaskStatus(account, taskId, 'todo');
    expect(await completeTask(taskId)).toMatchObject({ title: 'Renamed' });
    expect(await readRows(account, 'tasks')).toHaveLength(2);
  });

  test('again does not bring back a deleted next task', async () => {
    const taskId = await addRepeatingTask();
    await deleteWithUndo(account, 'tasks', (await completeTask(taskId)).id);
    await account.database.write(commitPendingDeletion);
    await setTaskStatus(account, taskId, 'todo');
    await setTaskStatus(account, taskId, 'done');
    expect(await readRows(account, 'tasks')).toHaveLength(1);
  });

  test('gives an id that grows only by its counter', () => {
    expect(['a', 'a_r1', 'a_r999'].map(getNextOccurrenceId)).toEqual(['a_r1', 'a_r2', 'a_r1000']);
  });
});

test('a meter repeat starts at the first reading', async () => {
  const taskId = await addRepeatingTask({ repeat: EVERY_250_HOURS });
  await addReading(account, projectId, 8000);
  expect(await readRow(account, 'tasks', taskId)).toMatchObject({ dueMeter: 8250 });
});

describe('the link to last time', () => {
  test('skips occurrences without steps', async () => {
    const firstId = await addRepeatingTask();
    await addEntry(account, firstId);
    const second = await completeTask(firstId);
    await addEntry(account, second.id);
    const fourth = await completeTask((await completeTask(second.id)).id);
    expect((await findTaskLinks(account, fourth)).earlierTask).toMatchObject({
      id: second.id,
      entryCount: 1,
    });
  });

  test('leads to the previous occurrence if none has steps', async () => {
    const second = await completeTask(await addRepeatingTask());
    const links = await findTaskLinks(account, await completeTask(second.id));
    expect(links.earlierTask).toMatchObject({ id: second.id, entryCount: 0 });
  });
});

describe('doing a job again', () => {
  async function copyTasks() {
    const copyId = await copyProject(account, projectId, { ...DEFAULT_PROJECT_VALUES, name: 'Second pump' });
    return (await readRows(account, 'tasks')).filter((task) => task.projectId === copyId);
  }

  test('copies the tasks in their order, unstarted and linked', async () => {
    const firstId = await addTask(account, { projectId, status: 'done', dueDate: '2026-01-01' });
    const secondId = await addTask(account, { projectId, status: 'blocked', progress: 40 });
    await reorderTasks(account, projectId, [secondId, firstId]);
    const unstarted = { status: 'todo', progress: 0, dueDate: null, completedAt: null };
    expect(await copyTasks()).toMatchObject([
      { ...unstarted, sortIndex: 0, earlierTaskId: secondId },
      { ...unstarted, sortIndex: 1, earlierTaskId: firstId },
    ]);
  });

  test('copies no time and no steps', async () => {
    const taskId = await addTask(account, { projectId });
    await addEntry(account, taskId);
    await startTimer(account, taskId);
    account.clock.advance(HOUR_MS);
    await setTaskStatus(account, taskId, 'done');
    const [copy] = await copyTasks();
    expect(await findProjectDetail(account, copy.projectId)).toMatchObject({ entryCount: 0, closedMs: 0 });
  });

  test('copies a series once', async () => {
    const latest = await completeTask(await addRepeatingTask());
    expect(await copyTasks()).toMatchObject([{ earlierTaskId: latest.id, repeat: MONTHLY }]);
  });

  test('survives the deletion of the earlier job, with a dead link', async () => {
    await addTask(account, { projectId });
    const [copy] = await copyTasks();
    await deleteWithUndo(account, 'projects', projectId);
    expect(await readRows(account, 'tasks')).toEqual([copy]);
    expect((await findTaskLinks(account, copy)).earlierTask).toBeNull();
  });
});

describe('the Task form', () => {
  function parseForm(repeat: object, { task = undefined, hasMeter = true } = {}) {
    const input = getTaskEditorInput(task);
    const schema = createTaskEditorSchema({ task, hasMeter, today: '2026-06-15' });
    return schema.safeParse({ ...input, title: 'Oil change', repeat: { ...input.repeat, ...repeat } });
  }

  test('ignores invalid text in hidden fields', () => {
    const { data } = parseForm({ isEnabled: true, meterInterval: 'x', dueMeter: 'x' });
    expect(data).toMatchObject({ repeat: MONTHLY, dueMeter: null });
  });

  test('starts a calendar repeat today unless it has a due date', () => {
    expect(parseForm({ isEnabled: true }).data.dueDate).toBe('2026-06-15');
  });

  test.each(['', '0', '1.5', '1000', 'x'])('refuses the interval "%s" at its field', (count) => {
    const { error } = parseForm({ isEnabled: true, calendarInterval: { count, unit: 'day' } });
    expect(error.issues).toMatchObject([{ path: ['repeat', 'calendarInterval', 'count'] }]);
  });

  test('refuses a meter repeat in a project without a meter', () => {
    const { error } = parseForm(
      { isEnabled: true, basis: 'meter', meterInterval: '250' },
      { hasMeter: false },
    );
    expect(error.issues).toMatchObject([{ path: ['repeat', 'meterInterval'] }]);
  });

  test('gives back a stored rule unchanged', async () => {
    const values = { repeat: { ...MONTHLY, origin: 'completion', meterInterval: 1250.25 }, dueMeter: 12.5 };
    const task = await readRow(account, 'tasks', await addRepeatingTask(values));
    expect(parseForm({}, { task }).data).toMatchObject(values);
  });
});
