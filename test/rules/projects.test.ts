import { listProjects } from '../../src/services/projects/projectList';
import { startTimer } from '../../src/services/time/timer';
import { getTotalDurationMs } from '../../src/services/time/totalTime';
import { addEntry, addProject, addTask, editEntry } from '../support/sampleRecords';
import { HOUR_MS, openTestAccount, type TestAccount } from '../support/testAccount';

let account: TestAccount;

beforeEach(async () => {
  account = await openTestAccount();
});
afterEach(() => account.dispose());

function listSummaries(options = {}) {
  return listProjects(account, { archived: false, search: '', sort: 'name', ...options });
}

async function listNames(options = {}) {
  return (await listSummaries(options)).map((project) => project.name);
}

test.each(['', '   ', 'x'.repeat(81)])('the name "%s" is refused', async (name) => {
  await expect(addProject(account, { name })).rejects.toThrow('name');
  expect(await listNames()).toEqual([]);
});

test('the nearest due date skips done tasks', async () => {
  const projectId = await addProject(account);
  await addTask(account, { projectId, status: 'done', dueDate: '2026-06-01' });
  await addTask(account, { projectId, status: 'blocked', dueDate: '2026-07-01' });
  expect(await listSummaries()).toMatchObject([
    { nearestDueDate: '2026-07-01', taskCounts: { todo: 0, in_progress: 0, blocked: 1, done: 1 } },
  ]);
});

test('the total time includes closed sessions and the running one', async () => {
  const projectId = await addProject(account);
  for (const title of ['First', 'Second']) {
    await startTimer(account, await addTask(account, { projectId, title }));
    account.clock.advance(HOUR_MS);
  }
  const [summary] = await listSummaries();
  expect(getTotalDurationMs(summary, account.clock.now())).toBe(2 * HOUR_MS);
});

test('editing a step makes its project the most recently updated', async () => {
  const projectId = await addProject(account, { name: 'Older' });
  const entryId = await addEntry(account, await addTask(account, { projectId }));
  account.clock.advance(HOUR_MS);
  await addProject(account, { name: 'Newer' });
  account.clock.advance(HOUR_MS);
  await editEntry(account, entryId, { note: 'Edited' });
  expect(await listNames({ sort: 'updated' })).toEqual(['Older', 'Newer']);
});

test('names sort without regard to case, and numbers by value', async () => {
  for (const name of ['pump 10', 'Pump 9', 'Ölpumpe']) await addProject(account, { name });
  expect(await listNames()).toEqual(['Ölpumpe', 'Pump 9', 'pump 10']);
});

test('archived projects are listed separately', async () => {
  await addProject(account, { name: 'Active' });
  await addProject(account, { name: 'Archived', archived: true });
  expect(await listNames({ archived: true })).toEqual(['Archived']);
});

test.each([
  ['болт', 'Болт'],
  ['交換', 'ベアリング交換済み'],
  ['olpumpe', 'Ölpumpe'],
  ['50%', '50% worn'],
  ['lozysko', 'Łożysko'],
  ['GRÖSSE prüfen', 'Prüfen: Größe'],
])('searching for %s finds only %s', async (search, expectedName) => {
  for (const name of [expectedName, '500 hours']) await addProject(account, { name });
  expect(await listNames({ search })).toEqual([expectedName]);
});
