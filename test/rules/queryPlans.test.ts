import { openAccount } from '../../src/services/account';
import { enforceRules } from '../../src/services/enforceRules';
import { findEntryDetail, listTimelineEntries } from '../../src/services/entries/entryQueries';
import { listEntryLabels, listPrintableEntries } from '../../src/services/labels/entryLabels';
import { findEntriesByCode } from '../../src/services/labels/labelLookup';
import { listProjectParts } from '../../src/services/parts/partQueries';
import { listStorageLocations } from '../../src/services/parts/storageLocations';
import { listProjects } from '../../src/services/projects/projectList';
import { findReassembly, findStep } from '../../src/services/reassembly/reassemblyQueries';
import { searchLabelCodes, searchStorageLocations } from '../../src/services/search/searchEntries';
import { listProjectTags, listTags } from '../../src/services/tags/tags';
import { countOverdueTasks, listDueSections } from '../../src/services/tasks/dueList';
import { EMPTY_TASK_FILTERS } from '../../src/services/tasks/taskFilters';
import { findProjectDetail, listTasks } from '../../src/services/tasks/taskList';
import { findTaskDetail } from '../../src/services/tasks/tasks';
import { getRunningTimer } from '../../src/services/time/timer';
import { getPeriod } from '../../src/services/timeOverview/periods';
import { getTimeOverview } from '../../src/services/timeOverview/timeOverview';
import { listMissingActivePhotos } from '../../src/sync/photos/missingPhotos';
import { recoverAfterLaunch } from '../../src/sync/recoverAfterLaunch';
import { getSyncSummary } from '../../src/sync/syncSummary';
import type { SqliteConnection, SqlValue } from '../../src/types/storage';
import { createNodeServices } from '../support/nodeServices';
import { addEntry, addProject, addTask } from '../support/sampleRecords';
import { openTestAccount, type TestAccount } from '../support/testAccount';

const TODAY = '2026-06-15';
const LARGE_TABLE_SCAN =
  /^SCAN (tasks?|timeSessions|session|entries|attachments|entryTags|parts|pins|arrows|labelClaims|preprintedLabels|bagScans)\b/;
const NEARLY_EMPTY_INDEX = /INDEX (unrepeatedTasks|tasksWithInconsistentCompletion|tasksWithMeterMismatch)$/;

let account: TestAccount, connection: SqliteConnection;
let projectId: string, taskId: string, entryId: string;

beforeAll(async () => {
  account = await openTestAccount();
  projectId = await addProject(account);
  taskId = await addTask(account, { projectId, dueDate: TODAY });
  entryId = await addEntry(account, taskId, { tagNames: ['seal'] });
  await account.database.close();

  const services = createNodeServices(account.directory);
  const openDatabase = jest.spyOn(services.sqlite, 'openDatabase');
  const { database } = await openAccount(services, account.user);
  connection = await openDatabase.mock.results[0].value;
  account = { ...account, database };
});
afterAll(async () => {
  await account.database.close();
  await account.dispose();
});

async function recordStatements(read: () => Promise<unknown>): Promise<[string, SqlValue[]][]> {
  const execute = jest.spyOn(connection, 'execute');
  await read();
  const statements = [...execute.mock.calls];
  execute.mockRestore();
  return statements.filter(([text]) => /^\s*select/i.test(text));
}

describe.each<[string, number, () => Promise<unknown>]>([
  ['the project list', 1, () => listProjects(account, { archived: false, search: '', sort: 'due' })],
  ['the overdue count', 1, () => countOverdueTasks(account, TODAY)],
  ['the sync summary', 1, () => getSyncSummary(account)],
  ['the running timer', 1, () => getRunningTimer(account)],
  ['the recovery after a launch', 2, () => recoverAfterLaunch(account)],
  ['an idle prefetch', 2, () => listMissingActivePhotos(account)],
  ['enforcing the rules', 1, () => account.database.write(enforceRules)],
  ['the due list', 2, () => listDueSections(account, EMPTY_TASK_FILTERS, TODAY, 1)],
  ['the time overview', 1, () => getTimeOverview(account, getPeriod('week', TODAY, 1))],
  ['the tag list', 1, () => listTags(account)],
  ['the list of storage locations', 1, () => listStorageLocations(account)],
  ['a project', 1, () => findProjectDetail(account, projectId)],
  ["a project's tag list", 1, () => listProjectTags(account, projectId)],
  [
    'the task list',
    1,
    () => listTasks(account, projectId, { filters: EMPTY_TASK_FILTERS, sort: 'due', today: TODAY }),
  ],
  ['the parts list', 1, () => listProjectParts(account, projectId)],
  ['the label selection', 1, () => listPrintableEntries(account, { projectId })],
  ['a reassembly', 3, () => findReassembly(account, { projectId })],
  ['a task', 1, () => findTaskDetail(account, taskId)],
  ['a timeline', 2, () => listTimelineEntries(account, taskId, 'last')],
  ['a step', 2, () => findEntryDetail(account, entryId)],
  ["a step's refit status", 1, () => findStep(account, entryId)],
  ['a label', 1, () => listEntryLabels(account, [entryId])],
  ['a typed code', 2, () => findEntriesByCode(account, { kind: 'shortCode', shortCode: '7K3M9QXD' })],
  ['a search for a code', 2, () => searchLabelCodes(account, '7K3M')],
  ['a search for a storage location', 2, () => searchStorageLocations(account, ['Tray A'])],
])('%s', (_, statementCount, read) => {
  test(`takes ${statementCount} statement(s)`, async () => {
    expect(await recordStatements(read)).toHaveLength(statementCount);
  });

  test('scans no table that grows with the number of tasks or steps', async () => {
    for (const [text, parameters] of await recordStatements(read)) {
      const plan = await connection.execute(`EXPLAIN QUERY PLAN ${text}`, parameters);
      const details = plan.map(([, , , detail]) => String(detail));
      expect(
        details.filter((detail) => LARGE_TABLE_SCAN.test(detail) && !NEARLY_EMPTY_INDEX.test(detail)),
      ).toEqual([]);
    }
  });
});
