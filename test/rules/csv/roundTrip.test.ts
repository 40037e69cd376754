import { range } from 'es-toolkit';
import fc from 'fast-check';
import { parse } from 'papaparse';
import { TASK_PRIORITIES, TASK_STATUSES } from '../../../protocol/records/tables';
import { exportTasks } from '../../../src/services/csv/exportTasks';
import { formatCsv } from '../../../src/services/csv/formatCsv';
import { createTasks, DEFAULT_TASK_VALUES } from '../../../src/services/tasks/tasks';
import { addCalendarDays } from '../../../src/utils/calendarDay';
import { addProject, addTask, readRows } from '../../support/sampleRecords';
import { openTestAccount, type TestAccount } from '../../support/testAccount';
import { previewCsv } from './previewCsv';

const unit = fc.oneof(
  fc.constantFrom(...`=+-@'",;|\t\r\n `),
  fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
);
const textArbitrary = fc.string({ unit, maxLength: 8 });
const trimmedTextArbitrary = textArbitrary.map((text) => text.trim());
const taskArbitrary = fc
  .record({
    title: trimmedTextArbitrary.filter(Boolean),
    notes: trimmedTextArbitrary,
    status: fc.constantFrom(...TASK_STATUSES),
    priority: fc.constantFrom(...TASK_PRIORITIES),
    dueDate: fc.option(fc.nat(30_000).map((dayCount) => addCalendarDays('1990-01-01', dayCount))),
    progress: fc.nat(100),
  })
  .map((task) => ({
    ...DEFAULT_TASK_VALUES,
    ...task,
    progress: task.status === 'done' ? 100 : task.progress,
  }));

let account: TestAccount;
beforeEach(async () => {
  account = await openTestAccount();
});
afterEach(() => account.dispose());

async function exportAndImport(tasks) {
  const projectId = await addProject(account);
  await createTasks(account, projectId, tasks);
  return (await previewCsv(formatCsv(await exportTasks(account, projectId)))).tasks;
}

test('exported tasks come back unchanged', () =>
  fc.assert(
    fc.asyncProperty(fc.array(taskArbitrary), async (tasks) => {
      expect(await exportAndImport(tasks)).toEqual(tasks);
    }),
    { seed: 1, numRuns: 60 },
  ));

test('20,000 exported tasks come back in their order', async () => {
  const tasks = range(20_000).map((index) => ({ ...DEFAULT_TASK_VALUES, title: `"${index}"\r\nseal` }));
  expect((await exportAndImport(tasks)).map((task) => task.title)).toEqual(tasks.map((task) => task.title));
});

test('no exported text starts like a formula', () => {
  fc.assert(
    fc.property(textArbitrary, (text) => {
      const [[cell]] = parse<string[]>(formatCsv([[text]]), { delimiter: ',', newline: '\r\n' }).data;
      expect(cell).not.toMatch(/^(\s*[=+\-@]|[\t\r])/);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('a negative number is exported as a number', () => {
  expect(formatCsv([[-1.5, '-1.5']])).toBe(`\ufeff-1.5,"'-1.5"\r\n`);
});

test('imported tasks follow those that the project has', async () => {
  const projectId = await addProject(account);
  await addTask(account, { projectId, title: 'Existing' });
  await createTasks(account, projectId, (await previewCsv('Title\nB\nA')).tasks);
  expect((await exportTasks(account, projectId)).map(([title]) => title)).toEqual([
    'Title',
    'Existing',
    'B',
    'A',
  ]);
});

test('an import that fails adds no task', async () => {
  const tasks = ['Valid', ''].map((title) => ({ ...DEFAULT_TASK_VALUES, title }));
  await expect(createTasks(account, await addProject(account), tasks)).rejects.toThrow();
  expect(await readRows(account, 'tasks')).toEqual([]);
});
