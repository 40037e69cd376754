import { sql } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import { users } from '../../src/db/schema/localTables';
import { insertRecords } from '../../src/db/writeRecords';
import { NetworkError } from '../../src/services/api/errors';
import { deleteWithUndo, undoDeletion } from '../../src/services/deletion/undoableDeletion';
import { updateTask } from '../../src/services/tasks/tasks';
import {
  discardRefusedChange,
  listRefusedChanges,
  retryRefusedChanges,
} from '../../src/sync/issues/refusedChanges';
import {
  addEntry,
  addProject,
  addTask,
  editEntry,
  editTask,
  readRow,
  readRows,
} from '../support/sampleRecords';
import { deletePermanently, setUpSyncFixture, syncDevices, type TestDevice } from './syncFixture';

const fixture = setUpSyncFixture();
let phone: TestDevice, tablet: TestDevice;

beforeEach(async () => {
  phone = await fixture.addDevice();
  tablet = await fixture.addDevice();
});

/** Replaces the next call of a storage method. `handler` receives the real method and the arguments. */
function interceptOnce(device: TestDevice, method: 'pullChanges' | 'pushChanges', handler) {
  const { storage } = device.syncContext;
  const realMethod = storage[method];
  jest.spyOn(storage, method).mockImplementationOnce((...args) => handler(realMethod, ...args));
}

function addManyProjects(device: TestDevice, projectCount: number, description = '') {
  const records = Array.from({ length: projectCount }, (_, index) => ({
    id: device.random.createUuid(),
    name: `Project ${index}`,
    description,
    archived: false,
    meterUnit: null,
    createdAt: index,
    updatedAt: index,
  }));
  return device.database.write((tx) => insertRecords(tx, 'projects', records));
}

test('a fresh install receives the projects and deletes none', async () => {
  await addManyProjects(phone, 3);
  await syncDevices(phone, tablet, phone);
  expect(await readRows(tablet, 'projects')).toHaveLength(3);
  expect(await readRows(phone, 'projects')).toHaveLength(3);
});

test('more than 5 MB of multi-byte text is split across requests', async () => {
  await addManyProjects(phone, 1200, '泵'.repeat(2000));
  await syncDevices(phone, tablet);
  expect(await readRows(tablet, 'projects')).toHaveLength(1200);
});

test('an interrupted first pull keeps its pages and resumes after them', async () => {
  await addManyProjects(phone, 3000);
  await syncDevices(phone);
  interceptOnce(tablet, 'pullChanges', (pull, ...args) => pull(...args));
  interceptOnce(tablet, 'pullChanges', () => Promise.reject(new NetworkError('timeout')));
  await expect(syncDevices(tablet)).rejects.toThrow(NetworkError);
  const storedCount = (await readRows(tablet, 'projects')).length;

  let resumedCount = 0;
  interceptOnce(tablet, 'pullChanges', async (pull, ...args) => {
    const page = await pull(...args);
    resumedCount = page.records.projects.length;
    return page;
  });
  await syncDevices(tablet);
  expect(storedCount).toBeGreaterThan(0);
  expect(resumedCount).toBeLessThanOrEqual(3000 - storedCount);
  expect(await readRows(tablet, 'projects')).toHaveLength(3000);
});

test('a batch whose reply was lost is applied once', async () => {
  const taskId = await addTask(phone);
  await editTask(phone, taskId, { priority: 'low' });
  interceptOnce(phone, 'pushChanges', async (push, ...args) => {
    await push(...args);
    throw new NetworkError('timeout');
  });
  await expect(syncDevices(phone)).rejects.toThrow(NetworkError);
  const pullAll = () => tablet.syncContext.storage.pullChanges(fixture.session.accessToken, null);
  const serverState = await pullAll();

  await syncDevices(phone);
  expect(await pullAll()).toEqual(serverState);
});

test('saving a form sends only the changed fields', async () => {
  const taskId = await addTask(phone);
  await syncDevices(phone, tablet);
  const baseline = await readRow(phone, 'tasks', taskId);
  await editTask(tablet, taskId, { title: 'Renamed elsewhere' });
  await syncDevices(tablet, phone);

  await updateTask(phone, baseline, { title: baseline.title, priority: 'high' });
  await syncDevices(phone, tablet);
  expect(await readRow(tablet, 'tasks', taskId)).toMatchObject({
    title: 'Renamed elsewhere',
    priority: 'high',
  });
});

test('a tombstone holds no user text', async () => {
  const projectId = await addProject(phone, { name: 'Confidential' });
  await syncDevices(phone);
  await deletePermanently(phone, 'projects', projectId);
  await syncDevices(phone);
  const { rows } = await fixture.server.context.db.execute(
    sql`select * from sync_records where id = ${projectId}`,
  );
  expect(rows).toHaveLength(1);
  expect(JSON.stringify(rows)).not.toContain('Confidential');
});

test('a record whose parent is in its own table is refused', async () => {
  const parentId = await addTask(phone);
  const task = await readRow(phone, 'tasks', parentId);
  await phone.database.write((tx) =>
    insertRecords(tx, 'tasks', [{ ...task, id: 'child', projectId: parentId }]),
  );
  await syncDevices(phone);
  expect(await listRefusedChanges(phone)).toMatchObject([{ recordId: 'child' }]);
});

test('an undone deletion reaches no other device', async () => {
  const projectId = await addProject(phone);
  await syncDevices(phone, tablet);
  await deleteWithUndo(phone, 'projects', projectId);
  await syncDevices(phone, tablet);
  await undoDeletion(phone, projectId);
  await syncDevices(phone, tablet);
  expect(await readRows(tablet, 'projects')).toMatchObject([{ id: projectId, generation: 0 }]);
});

describe('while a pull is under way', () => {
  let taskId: string;

  beforeEach(async () => {
    taskId = await addTask(phone);
    await syncDevices(phone, tablet);
  });

  function writeDuringNextPull(write: () => Promise<unknown>) {
    interceptOnce(phone, 'pullChanges', (pull, ...args) => pull(...args).finally(write));
  }

  test('an edit of a pulled record survives', async () => {
    await editTask(tablet, taskId, { priority: 'high' });
    writeDuringNextPull(() => editTask(phone, taskId, { title: 'Edited during the pull' }));
    await syncDevices(tablet, phone);
    expect(await readRow(phone, 'tasks', taskId)).toMatchObject({
      title: 'Edited during the pull',
      priority: 'high',
    });
  });

  test('a step added under a pulled deletion survives', async () => {
    await deletePermanently(tablet, 'tasks', taskId);
    writeDuringNextPull(() => addEntry(phone, taskId));
    await syncDevices(tablet, phone, tablet);
    expect(await readRows(tablet, 'entries')).toHaveLength(1);
  });
});

describe('a refused change', () => {
  let entryId: string;

  beforeEach(async () => {
    entryId = await addEntry(phone, await addTask(phone), { note: 'Original' });
    await syncDevices(phone);
    await editEntry(phone, entryId, { note: 'Refused' });
    await addProject(phone, { name: 'Made afterwards' });
    interceptOnce(phone, 'pushChanges', (push, accessToken, request) => {
      const [first, ...others] = request.changes;
      return push(accessToken, { ...request, changes: [{ ...first, fields: { note: 42 } }, ...others] });
    });
    await syncDevices(phone, tablet);
  });

  test('does not block later changes', async () => {
    expect(await readRows(tablet, 'projects')).toHaveLength(2);
  });

  test('is kept with its reason', async () => {
    expect(await listRefusedChanges(phone)).toMatchObject([
      {
        fields: { note: 'Refused' },
        refusal: { code: 'invalid_change', message: expect.stringContaining('note') },
      },
    ]);
  });

  test('can be retried', async () => {
    await retryRefusedChanges(phone);
    await syncDevices(phone, tablet);
    expect((await readRow(tablet, 'entries', entryId)).note).toBe('Refused');
    expect(await listRefusedChanges(phone)).toEqual([]);
  });

  test("can be discarded in favour of the server's version", async () => {
    await discardRefusedChange(phone, entryId);
    await syncDevices(phone);
    expect((await readRow(phone, 'entries', entryId)).note).toBe('Original');
  });
});

describe('discarding a record that was refused whole', () => {
  /** Makes the server refuse every change of a task, as one that lacks a field of this app would. */
  function refuseTaskChanges() {
    const { storage } = phone.syncContext;
    const { pushChanges } = storage;
    const addField = (change) => ({ ...change, fields: { ...change.fields, newField: 1 } });
    jest.spyOn(storage, 'pushChanges').mockImplementation((accessToken, request) => {
      const changes = request.changes.map((change) => (change.table === 'tasks' ? addField(change) : change));
      return pushChanges(accessToken, { ...request, changes });
    });
  }

  test('keeps the unsent work under it if the server has the record', async () => {
    const taskId = await addTask(phone);
    await syncDevices(phone);
    refuseTaskChanges();
    await editTask(phone, taskId, { title: 'Refused' });
    await syncDevices(phone);
    await retryRefusedChanges(phone);
    await syncDevices(phone);
    await addEntry(phone, taskId, { note: 'Unsent' });

    await discardRefusedChange(phone, taskId);
    await syncDevices(phone, tablet);

    expect(await readRows(tablet, 'entries')).toMatchObject([{ note: 'Unsent' }]);
  });

  test('removes it if the server never had it', async () => {
    refuseTaskChanges();
    const taskId = await addTask(phone);
    await syncDevices(phone);

    await discardRefusedChange(phone, taskId);

    expect(await readRows(phone, 'tasks')).toEqual([]);
  });
});

describe('an older app', () => {
  test('ignores a table and a field that it does not know', async () => {
    await addProject(tablet);
    interceptOnce(phone, 'pullChanges', async (pull, ...args) => {
      const page = await pull(...args);
      const projects = page.records.projects.map((project) => ({ ...project, customer: 'Depot' }));
      const tombstones = [{ id: 'old', table: 'invoices', generation: 0, stamps: {} }];
      return { ...page, tombstones, records: { projects, invoices: [{ id: 'new' }] } };
    });
    await syncDevices(tablet, phone);
    expect(await readRows(phone, 'projects')).toHaveLength(1);
  });

  describe('that does not know tasks.dueDate', () => {
    let taskId: string;

    beforeEach(async () => {
      taskId = await addTask(tablet, { dueDate: '2026-07-01' });
      interceptOnce(phone, 'pullChanges', async (pull, ...args) => {
        const page = await pull(...args);
        const tasks = page.records.tasks.map((task) => omit(task, ['dueDate']));
        return { ...page, records: { ...page.records, tasks } };
      });
      await syncDevices(tablet, phone);
    });

    test('does not erase it by editing the task', async () => {
      await editTask(phone, taskId, { title: 'Edited' });
      await syncDevices(phone, tablet);
      expect(await readRow(tablet, 'tasks', taskId)).toMatchObject({
        title: 'Edited',
        dueDate: '2026-07-01',
      });
    });

    test('receives it after its own update', async () => {
      await phone.database.write((tx) => tx.db.update(users).set({ syncedFields: 'tasks:title' }));
      await syncDevices(phone);
      expect((await readRow(phone, 'tasks', taskId)).dueDate).toBe('2026-07-01');
    });
  });
});
