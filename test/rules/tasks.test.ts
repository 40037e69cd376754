import fc from 'fast-check';
import { isOverdue } from '../../src/services/tasks/dueDates';
import { EMPTY_TASK_FILTERS } from '../../src/services/tasks/taskFilters';
import { listTasks, reorderTasks } from '../../src/services/tasks/taskList';
import { getRunningTimer, startTimer } from '../../src/services/time/timer';
import { getCalendarDay } from '../../src/utils/calendarDay';
import { addEntry, addProject, addTask, editTask, readRow, readRows } from '../support/sampleRecords';
import { openTestAccount, type TestAccount } from '../support/testAccount';

declare function setTimeZone(timeZone: string): void;

let account: TestAccount, projectId: string;

beforeEach(async () => {
  account = await openTestAccount();
  projectId = await addProject(account);
});
afterEach(() => account.dispose());

function listFiltered(filters = {}, sort = 'manual') {
  return listTasks(account, projectId, {
    filters: { ...EMPTY_TASK_FILTERS, ...filters },
    sort,
    today: '2026-06-15',
  });
}

async function listTitles(filters = {}, sort = 'manual') {
  return (await listFiltered(filters, sort)).map((task) => task.title);
}

describe('completion', () => {
  test('done sets progress and completedAt, and stops the timer', async () => {
    const taskId = await addTask(account, { progress: 40 });
    await startTimer(account, taskId);
    await editTask(account, taskId, { status: 'done' });
    expect(await readRow(account, 'tasks', taskId)).toMatchObject({
      progress: 100,
      completedAt: account.clock.now(),
    });
    expect(await getRunningTimer(account)).toBeNull();
  });

  test('leaving done clears completedAt and keeps the progress', async () => {
    const taskId = await addTask(account, { status: 'done' });
    await editTask(account, taskId, { status: 'blocked' });
    expect(await readRow(account, 'tasks', taskId)).toMatchObject({ progress: 100, completedAt: null });
  });

  test('progress 100 does not set done', async () => {
    const taskId = await addTask(account, { progress: 100 });
    expect((await readRow(account, 'tasks', taskId)).status).toBe('todo');
  });
});

test.each([
  ['America/Los_Angeles', '2026-03-02T08:00:00Z'],
  ['Pacific/Auckland', '2026-03-01T11:00:00Z'],
])('in %s a task due on 1 March is overdue from %s', (timeZone, midnight) => {
  setTimeZone(timeZone);
  const task = { dueDate: '2026-03-01', status: 'todo' } as const;
  expect(isOverdue(task, getCalendarDay(Date.parse(midnight) - 1))).toBe(false);
  expect(isOverdue(task, getCalendarDay(Date.parse(midnight)))).toBe(true);
});

describe('the task list', () => {
  beforeEach(async () => {
    const tasks = [
      { title: 'finished', dueDate: '2026-06-01', status: 'done', priority: 'critical', tagName: 'cable' },
      { title: 'undated', priority: 'high', tagName: 'screws' },
      { title: 'late', dueDate: '2026-06-14', priority: 'low', tagName: 'screws' },
      { title: 'today', dueDate: '2026-06-15', status: 'blocked', tagName: 'seal' },
      { title: 'day 8', dueDate: '2026-06-23', tagName: 'seal' },
      { title: 'day 7', dueDate: '2026-06-22', tagName: 'seal' },
    ];
    for (const { tagName, ...values } of tasks) {
      await addEntry(account, await addTask(account, { projectId, ...values }), { tagNames: [tagName] });
    }
  });

  test.each([
    [{ dueWindow: 'overdue' }, ['late']],
    [{ dueWindow: 'today' }, ['today']],
    [{ dueWindow: 'week' }, ['today', 'day 7']],
    [{ dueWindow: 'none' }, ['undated']],
    [{ statuses: ['done', 'blocked'] }, ['finished', 'today']],
    [{ priorities: ['high'] }, ['undated']],
    [{ statuses: ['todo'], dueWindow: 'week' }, ['day 7']],
  ])('filters by %j', async (filters, expectedTitles) => {
    expect(await listTitles(filters)).toEqual(expectedTitles);
  });

  test('combines tags with OR', async () => {
    const tags = (await readRows(account, 'tags')).filter((tag) => tag.name !== 'seal');
    expect(await listTitles({ tagIds: tags.map((tag) => tag.id) })).toEqual(['finished', 'undated', 'late']);
  });

  test.each([
    ['due', ['late', 'today', 'day 7', 'day 8', 'undated', 'finished']],
    ['priority', ['undated', 'today', 'day 7', 'day 8', 'late', 'finished']],
  ])('sorts by %s with done tasks last', async (sort, expectedTitles) => {
    expect(await listTitles({}, sort)).toEqual(expectedTitles);
  });

  test('reorders any visible subset without moving the hidden tasks', async () => {
    const listIds = async () => (await listFiltered()).map((task) => task.id);
    const property = fc.asyncProperty(fc.shuffledSubarray(await listIds()), async (visibleIds) => {
      const maskVisible = (ids: string[]) => ids.map((id) => (visibleIds.includes(id) ? null : id));
      const idsBefore = await listIds();
      await reorderTasks(account, projectId, visibleIds);
      const idsAfter = await listIds();
      expect(idsAfter.filter((id) => visibleIds.includes(id))).toEqual(visibleIds);
      expect(maskVisible(idsAfter)).toEqual(maskVisible(idsBefore));
    });
    await fc.assert(property, { seed: 1, numRuns: 30 });
  });
});
