import { sortBy } from 'es-toolkit';
import { findMeter } from '../../src/services/meters/meterReadings';
import { DEFAULT_PROJECT_VALUES } from '../../src/services/projects/projects';
import { copyProject } from '../../src/services/repeats/copyProject';
import { getNextOccurrenceId } from '../../src/services/repeats/occurrenceIds';
import { setTaskStatus } from '../../src/services/tasks/tasks';
import { addEntry, addProject, addTask, editTask, readRows } from '../support/sampleRecords';
import { addReading, EVERY_250_HOURS, MONTHLY } from '../support/sampleRepeats';
import { DAY_MS, MINUTE_MS } from '../support/testAccount';
import { deletePermanently, setUpSyncFixture, syncDevices, type TestDevice } from './syncFixture';

const fixture = setUpSyncFixture();
const { clock } = fixture;
let phone: TestDevice, tablet: TestDevice, projectId: string, taskId: string, nextId: string;

beforeEach(async () => {
  phone = await fixture.addDevice();
  tablet = await fixture.addDevice();
  projectId = await addProject(phone);
  taskId = await addTask(phone, { projectId, repeat: { ...MONTHLY, origin: 'completion' } });
  nextId = getNextOccurrenceId(taskId);
  await syncDevices(phone, tablet);
});

/** Syncs both devices, asserts that their tasks are equal, and returns them by id. */
async function readSyncedTasks() {
  await syncDevices(phone, tablet, phone, tablet);
  const tasks = sortBy(await readRows(phone, 'tasks'), ['id']);
  expect(sortBy(await readRows(tablet, 'tasks'), ['id'])).toEqual(tasks);
  return tasks;
}

test('two offline devices that complete a repeat on different days create one next task', async () => {
  await setTaskStatus(phone, taskId, 'done');
  tablet.clock.advance(2 * DAY_MS);
  await setTaskStatus(tablet, taskId, 'done');
  expect(await readSyncedTasks()).toMatchObject([{ status: 'done' }, { id: nextId, status: 'todo' }]);
});

test('steps logged on both copies of the next task are all kept', async () => {
  for (const device of [phone, tablet]) {
    await setTaskStatus(device, taskId, 'done');
    await addEntry(device, nextId);
  }
  await readSyncedTasks();
  expect(await readRows(phone, 'entries')).toMatchObject([{ taskId: nextId }, { taskId: nextId }]);
});

test('a late completion does not reset a series that has moved on', async () => {
  await setTaskStatus(phone, taskId, 'done');
  await setTaskStatus(phone, nextId, 'done');
  await setTaskStatus(tablet, taskId, 'done');
  expect((await readSyncedTasks()).map((task) => task.status)).toEqual(['done', 'done', 'todo']);
});

test('a late completion does not bring back a deleted next task', async () => {
  await setTaskStatus(phone, taskId, 'done');
  await deletePermanently(phone, 'tasks', nextId);
  await setTaskStatus(tablet, taskId, 'done');
  expect(await readSyncedTasks()).toMatchObject([{ id: taskId }]);
});

test('a task completed on one device and made to repeat on another gets its next task', async () => {
  await editTask(phone, taskId, { repeat: null });
  await syncDevices(phone, tablet);
  await setTaskStatus(phone, taskId, 'done');
  await editTask(tablet, taskId, { repeat: MONTHLY });
  expect(await readSyncedTasks()).toMatchObject([{ id: taskId }, { id: nextId }]);
});

test('of two rules edited apart, the later one stands whole', async () => {
  const laterRule = { ...MONTHLY, calendarInterval: { count: 1, unit: 'year' } };
  await editTask(tablet, taskId, { repeat: { ...MONTHLY, calendarInterval: { count: 18, unit: 'month' } } });
  clock.advance(MINUTE_MS);
  await editTask(phone, taskId, { repeat: laterRule });
  expect(await readSyncedTasks()).toMatchObject([{ repeat: laterRule }]);
});

test('a meter rule that beats its concurrent removal keeps a due reading', async () => {
  await addReading(phone, projectId, 1000);
  await editTask(phone, taskId, { repeat: EVERY_250_HOURS });
  await syncDevices(phone, tablet);
  await editTask(phone, taskId, { repeat: null, dueMeter: null });
  clock.advance(MINUTE_MS);
  await editTask(tablet, taskId, { repeat: { ...EVERY_250_HOURS, meterInterval: 500 } });
  expect(await readSyncedTasks()).toMatchObject([{ dueMeter: 1500 }]);
});

test('a reading follows one from a device whose clock is a year fast', async () => {
  tablet.clock.advance(365 * DAY_MS);
  await addReading(tablet, projectId, 1000);
  await syncDevices(tablet, phone);
  await addReading(phone, projectId, 1100);
  await syncDevices(phone, tablet);
  expect((await findMeter(tablet, projectId))!.readings).toMatchObject([{ value: 1100 }, { value: 1000 }]);
});

test('a job copied offline neither rescues its deleted original nor is deleted with it', async () => {
  await deletePermanently(phone, 'projects', projectId);
  const copyId = await copyProject(tablet, projectId, { ...DEFAULT_PROJECT_VALUES, name: 'Second pump' });
  expect(await readSyncedTasks()).toMatchObject([{ projectId: copyId, earlierTaskId: taskId }]);
});
