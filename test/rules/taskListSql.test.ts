import { countBy, sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { TASK_PRIORITIES, TASK_STATUSES } from '../../protocol/records/tables';
import type { Task } from '../../src/db/rows';
import { insertRecords } from '../../src/db/writeRecords';
import { DUE_WINDOWS, getMeterState, isOverdue } from '../../src/services/tasks/dueDates';
import { countOverdueTasks, listDueSections } from '../../src/services/tasks/dueList';
import { TASK_SORTS, type TaskFilters, type TaskSort } from '../../src/services/tasks/taskFilters';
import { listTasks } from '../../src/services/tasks/taskList';
import { DUE_GROUPS } from '../../src/services/tasks/taskListSql';
import { addProject, addTask, readRow } from '../support/sampleRecords';
import { addReading } from '../support/sampleRepeats';
import { openTestAccount, type TestAccount } from '../support/testAccount';

// The lists are filtered and sorted in SQL. These tests compare them with the rules that label each row.

const TODAY = '2026-06-25';
const WEEK_END = '2026-07-02';

type ModelTask = Task & { meterReading: number | null; archived: boolean };

const taskValues = fc.record({
  status: fc.constantFrom(...TASK_STATUSES),
  priority: fc.constantFrom(...TASK_PRIORITIES),
  dueDate: fc.constantFrom(null, '2025-12-31', '2026-06-24', TODAY, '2026-06-26', WEEK_END, '2026-07-03'),
  dueMeter: fc.option(fc.constantFrom(0, 1250, 1250.1, 1250.2), { freq: 2 }),
  sortIndex: fc.nat(3),
});

const taskFilters = fc.record({
  statuses: fc.subarray([...TASK_STATUSES]),
  priorities: fc.subarray([...TASK_PRIORITIES]),
  dueWindow: fc.constantFrom(null, ...DUE_WINDOWS),
  tagIds: fc.constant<string[]>([]),
});

let account: TestAccount;
const projectIds: string[] = [];
const modelTasks: ModelTask[] = [];

beforeAll(async () => {
  account = await openTestAccount();
  const template = await readRow(account, 'tasks', await addTask(account, { status: 'done' }));
  for (const project of [
    { archived: false, meterReading: 1250.1 },
    { archived: false, meterReading: null },
    { archived: true, meterReading: 1250 },
  ]) {
    const projectId = await addProject(account, { archived: project.archived });
    if (project.meterReading) await addReading(account, projectId, project.meterReading);
    const records = fc
      .sample(taskValues, { seed: projectIds.length, numRuns: 300 })
      .map((values) => ({ ...template, ...values, projectId, id: account.random.createUuid() }));
    await account.database.write((tx) => insertRecords(tx, 'tasks', records));
    projectIds.push(projectId);
    modelTasks.push(...records.map((record) => ({ ...record, ...project })));
  }
});
afterAll(() => account.dispose());

function isDueBy(task: ModelTask, lastDay: string): boolean {
  const hasDateInRange = task.dueDate !== null && task.dueDate >= TODAY && task.dueDate <= lastDay;
  return !isOverdue(task, TODAY) && (hasDateInRange || getMeterState(task) === 'due');
}

const PREDICATE_BY_WINDOW = {
  overdue: (task: ModelTask) => isOverdue(task, TODAY),
  today: (task: ModelTask) => isDueBy(task, TODAY),
  week: (task: ModelTask) => isDueBy(task, WEEK_END),
  none: (task: ModelTask) => task.dueDate === null && getMeterState(task) === 'notDue',
};

function getGroup(task: ModelTask) {
  if (task.dueDate === null && task.dueMeter === null) return 'none';
  return (['overdue', 'today', 'week'] as const).find((key) => PREDICATE_BY_WINDOW[key](task)) ?? 'later';
}

const getDoneRank = (task: ModelTask) => Number(task.status === 'done');
const getPriorityRank = (task: ModelTask) => -TASK_PRIORITIES.indexOf(task.priority);
const getDueRank = (task: ModelTask) => (getMeterState(task) === 'notDue' ? (task.dueDate ?? 'none') : '');

function listExpectedTasks({ statuses, priorities, dueWindow }: TaskFilters, sort: TaskSort) {
  const criteria = {
    due: [getDoneRank, getDueRank, getPriorityRank],
    priority: [getDoneRank, getPriorityRank, getDueRank],
    manual: [],
  };
  return sortBy(modelTasks, [...criteria[sort], 'sortIndex', 'id'])
    .filter((task) => statuses.length === 0 || statuses.includes(task.status))
    .filter((task) => priorities.length === 0 || priorities.includes(task.priority))
    .filter((task) => dueWindow === null || PREDICATE_BY_WINDOW[dueWindow](task));
}

test("a project's list has the matching tasks in order", async () => {
  const property = fc.asyncProperty(
    fc.constantFrom(...projectIds),
    taskFilters,
    fc.constantFrom(...TASK_SORTS),
    async (projectId, filters, sort) => {
      const tasks = await listTasks(account, projectId, { filters, sort, today: TODAY });
      const expectedTasks = listExpectedTasks(filters, sort).filter((task) => task.projectId === projectId);
      expect(tasks.map((task) => task.id)).toEqual(expectedTasks.map((task) => task.id));
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 200 });
});

test('the due list has its first tasks, with the whole count of their sections', async () => {
  const property = fc.asyncProperty(taskFilters, fc.integer({ min: 1, max: 200 }), async (filters, limit) => {
    const matchingTasks = listExpectedTasks(filters, 'due')
      .filter((task) => !task.archived && task.status !== 'done')
      .map((task) => ({ id: task.id, key: getGroup(task) }) as const)
      .filter(({ key }) => key !== 'none' || filters.dueWindow === 'none');
    const countByGroup = countBy(matchingTasks, (task) => task.key);
    const expectedTasks = sortBy(matchingTasks, [({ key }) => DUE_GROUPS.indexOf(key)])
      .slice(0, limit)
      .map((task) => ({ ...task, taskCount: countByGroup[task.key] }));

    const sections = await listDueSections(account, filters, TODAY, limit);

    const tasks = sections.flatMap(({ data, ...section }) => data.map(({ id }) => ({ ...section, id })));
    expect(tasks).toEqual(expectedTasks);
  });
  await fc.assert(property, { seed: 1, numRuns: 200 });
});

test('the overdue count covers the active projects', async () => {
  const overdueTasks = modelTasks.filter((task) => !task.archived && isOverdue(task, TODAY));
  expect(await countOverdueTasks(account, TODAY)).toBe(overdueTasks.length);
});
