import { deleteMeterReading } from '../../src/services/meters/meterReadings';
import { countOverdueTasks, listDueSections } from '../../src/services/tasks/dueList';
import { EMPTY_TASK_FILTERS } from '../../src/services/tasks/taskFilters';
import { listTasks } from '../../src/services/tasks/taskList';
import { addEntry, addProject, addTask, readRows } from '../support/sampleRecords';
import { addReading, MONTHLY } from '../support/sampleRepeats';
import { openTestAccount, type TestAccount } from '../support/testAccount';

const TODAY = '2026-06-15';

let account: TestAccount;

beforeEach(async () => {
  account = await openTestAccount();
});
afterEach(() => account.dispose());

async function listTitlesByGroup(filters = {}) {
  const sections = await listDueSections(account, { ...EMPTY_TASK_FILTERS, ...filters }, TODAY);
  return sections.map(({ key, data }) => [key, ...data.map((task) => task.title)]);
}

test('tasks of all projects are grouped and sorted by due date', async () => {
  for (const day of ['23', '22', '16', '15', '14', '01'])
    await addTask(account, { title: day, dueDate: `2026-06-${day}` });
  expect(await listTitlesByGroup()).toEqual([
    ['overdue', '01', '14'],
    ['today', '15'],
    ['week', '16', '22'],
    ['later', '23'],
  ]);
  expect(await countOverdueTasks(account, TODAY)).toBe(2);
});

test('done tasks and archived projects are neither listed nor counted', async () => {
  await addTask(account, { dueDate: '2026-06-01', status: 'done' });
  await addTask(account, { dueDate: '2026-06-01', projectId: await addProject(account, { archived: true }) });
  expect(await listTitlesByGroup()).toEqual([]);
  expect(await countOverdueTasks(account, TODAY)).toBe(0);
});

test('a task without a due date is listed only under that filter', async () => {
  await addTask(account, { title: 'Undated' });
  expect(await listTitlesByGroup()).toEqual([]);
  expect(await listTitlesByGroup({ dueWindow: 'none' })).toEqual([['none', 'Undated']]);
});

test('the task filters combine', async () => {
  const values = { dueDate: TODAY, priority: 'high', status: 'blocked' };
  await addTask(account, values);
  for (const change of [
    { title: 'Match' },
    { priority: 'low' },
    { status: 'todo' },
    { dueDate: '2026-07-01' },
  ]) {
    await addEntry(account, await addTask(account, { ...values, ...change }), { tagNames: ['screws'] });
  }
  const [tag] = await readRows(account, 'tags');
  const filters = { statuses: ['blocked'], priorities: ['high'], dueWindow: 'week', tagIds: [tag.id] };
  expect(await listTitlesByGroup(filters)).toEqual([['today', 'Match']]);
});

describe('a task due in August or at 1,250 hours', () => {
  let projectId: string;

  beforeEach(async () => {
    projectId = await addProject(account);
    await addReading(account, projectId, 1000);
    await addTask(account, {
      projectId,
      title: 'Oil',
      dueDate: '2026-08-01',
      repeat: { ...MONTHLY, meterInterval: 250 },
    });
  });

  test.each([
    [1249.9, 'later', 0],
    [1250, 'today', 0],
    [1250.1, 'overdue', 1],
  ])('at %d hours is listed under %s', async (reading, group, overdueCount) => {
    await addReading(account, projectId, reading);
    expect(await listTitlesByGroup()).toEqual([[group, 'Oil']]);
    expect(await countOverdueTasks(account, TODAY)).toBe(overdueCount);
  });

  test.each([
    [1249, 'week', 0],
    [1250, 'week', 1],
    [1250, 'today', 1],
    [1250, 'overdue', 0],
    [1251, 'overdue', 1],
  ])("at %d hours, the project's %s filter lists %d", async (reading, dueWindow, taskCount) => {
    await addReading(account, projectId, reading);
    const filters = { ...EMPTY_TASK_FILTERS, dueWindow };
    expect(await listTasks(account, projectId, { filters, sort: 'due', today: TODAY })).toHaveLength(
      taskCount,
    );
  });

  test('goes by the latest reading, even a lower one', async () => {
    await addReading(account, projectId, 11_000);
    await addReading(account, projectId, 1100);
    expect(await countOverdueTasks(account, TODAY)).toBe(0);
  });

  test('ignores a deleted reading', async () => {
    await deleteMeterReading(account, await addReading(account, projectId, 11_000));
    expect(await countOverdueTasks(account, TODAY)).toBe(0);
  });

  test("ignores another project's meter", async () => {
    await addReading(account, await addProject(account), 11_000);
    expect(await countOverdueTasks(account, TODAY)).toBe(0);
  });
});
