import fc from 'fast-check';
import { TASK_STATUSES } from '../../../protocol/records/tables';
import {
  deleteWithUndo,
  getPendingDeletion,
  undoDeletion,
} from '../../../src/services/deletion/undoableDeletion';
import { recordBagScan } from '../../../src/services/reassembly/bagScans';
import { deleteTag, mergeTags, updateTag } from '../../../src/services/tags/tags';
import { getRunningTimer, startTimer, stopTimer } from '../../../src/services/time/timer';
import { addManualSession, deleteTimeSession } from '../../../src/services/time/timeSessions';
import { commitExpiredDeletion } from '../../../src/sync/undoExpiry';
import { addMarkedEntry } from '../../support/sampleParts';
import { attachBags } from '../../support/sampleReassembly';
import { addEntry, addTask, editEntry, editTask, readRow, readRows } from '../../support/sampleRecords';
import { addReading, EVERY_250_HOURS, MONTHLY } from '../../support/sampleRepeats';
import { HOUR_MS } from '../../support/testAccount';

const TAG_NAMES = ['Öl', 'öl', 'ol', 'Screws', 'SCREWS', 'cable'];

/** Makes an action on one of the table's rows. It does nothing if the table is empty. */
function createRowAction(table, act) {
  return async (account, input) => {
    const rows = await readRows(account, table);
    if (rows.length > 0) await act(account, rows[input.rowIndex % rows.length], input);
  };
}

function createDeleteAction(table) {
  return createRowAction(table, (account, row) => deleteWithUndo(account, table, row.id));
}

const ACTIONS = {
  addProjectWithTask: (account, { status }) => addTask(account, { status }),
  addTask: createRowAction('projects', (account, project, { progress }) =>
    addTask(account, { projectId: project.id, progress }),
  ),
  setStatus: createRowAction('tasks', (account, task, { status }) => editTask(account, task.id, { status })),
  setProgress: createRowAction('tasks', (account, task, { progress }) =>
    editTask(account, task.id, { progress }),
  ),
  startTimer: createRowAction('tasks', async (account, task) => {
    if ((await getRunningTimer(account))?.task.id === task.id) return;
    await startTimer(account, task.id);
    const expectedStatus = task.status === 'todo' ? 'in_progress' : task.status;
    expect((await readRow(account, 'tasks', task.id)).status).toBe(expectedStatus);
  }),
  stopTimer: (account) => stopTimer(account),
  addManualTime: createRowAction('tasks', async (account, task, { offsetHours, durationHours }) => {
    const endedAt = account.clock.now() - offsetHours * HOUR_MS;
    const range = { startedAt: endedAt - durationHours * HOUR_MS, endedAt };
    const [{ status }] = await Promise.allSettled([addManualSession(account, task.id, range)]);
    const isValid = offsetHours >= 0 && durationHours > 0 && durationHours <= 24;
    expect(status).toBe(isValid ? 'fulfilled' : 'rejected');
  }),
  deleteSession: createRowAction('timeSessions', (account, session) =>
    deleteTimeSession(account, session.id),
  ),
  addEntry: createRowAction('tasks', (account, task, input) => addEntry(account, task.id, input)),
  addMarkedEntry: createRowAction('tasks', (account, task) => addMarkedEntry(account, task.id)),
  attachAndScanBag: createRowAction('entries', async (account, entry, { bagCount }) => {
    const [bag] = await attachBags(account, entry.id, bagCount);
    await recordBagScan(account, bag);
  }),
  setRepeat: createRowAction('tasks', (account, task, { repeat }) => editTask(account, task.id, { repeat })),
  addReading: createRowAction('projects', (account, project, { meterValue }) =>
    addReading(account, project.id, meterValue),
  ),
  clearEntry: createRowAction('entries', (account, entry) =>
    editEntry(account, entry.id, { photos: [], tags: [] }),
  ),
  renameOrMergeTag: createRowAction('tags', async (account, tag, { tagNames: [name] }) => {
    const result = await updateTag(account, tag, { ...tag, name });
    if (result.status === 'name_taken') await mergeTags(account, tag.id, result.existingTag.id);
  }),
  deleteTag: createRowAction('tags', (account, tag) => deleteTag(account, tag.id)),
  deleteEntry: createDeleteAction('entries'),
  deleteTask: createDeleteAction('tasks'),
  deleteProject: createDeleteAction('projects'),
  async undoDeletion(account) {
    const deletion = await getPendingDeletion(account);
    if (deletion) await undoDeletion(account, deletion.recordId);
  },
  async changeClock(account, { offsetHours }) {
    account.clock.advance(offsetHours * HOUR_MS);
    await commitExpiredDeletion(account);
  },
};

const FREQUENT_ACTION_NAMES = ['addEntry', 'addEntry', 'startTimer', 'undoDeletion'];

export const actionArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(ACTIONS), ...FREQUENT_ACTION_NAMES),
  rowIndex: fc.nat(20),
  status: fc.constantFrom(...TASK_STATUSES),
  progress: fc.nat(100),
  offsetHours: fc.integer({ min: -3, max: 30 }),
  durationHours: fc.integer({ min: -1, max: 26 }),
  repeat: fc.constantFrom(MONTHLY, EVERY_250_HOURS),
  meterValue: fc.nat(5000),
  bagCount: fc.integer({ min: 1, max: 2 }),
  photoCount: fc.nat(1),
  tagNames: fc.shuffledSubarray(TAG_NAMES, { minLength: 1, maxLength: 3 }),
});

export function runAction(account, action) {
  return ACTIONS[action.name](account, action);
}
