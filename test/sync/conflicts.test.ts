import { openDraft, storeDraft, discardDraft } from '../../src/services/entries/drafts';
import { listTimelineEntries } from '../../src/services/entries/entryQueries';
import { saveEntry } from '../../src/services/entries/saveEntry';
import { formatStepNumber } from '../../src/services/entries/stepNumbers';
import { createDraftTag } from '../../src/services/tags/draftTags';
import { listTags } from '../../src/services/tags/tags';
import { getRunningTimer, startTimer, stopTimer } from '../../src/services/time/timer';
import { addManualSession, listTimeSessions } from '../../src/services/time/timeSessions';
import { dismissRescue, listRescues } from '../../src/sync/issues/rescues';
import { listTextConflicts, resolveTextConflict } from '../../src/sync/issues/textConflicts';
import {
  addEntry,
  addProject,
  addTask,
  editEntry,
  editTask,
  importSamplePhoto,
  listPhotoFileNames,
  openEntryDraft,
  readRow,
  readRows,
} from '../support/sampleRecords';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../support/testAccount';
import { deletePermanently, setUpSyncFixture, syncDevices, type TestDevice } from './syncFixture';

const fixture = setUpSyncFixture();
const { clock } = fixture;
let phone: TestDevice, tablet: TestDevice, projectId: string, taskId: string, entryId: string;

beforeEach(async () => {
  phone = await fixture.addDevice();
  tablet = await fixture.addDevice();
  projectId = await addProject(phone);
  taskId = await addTask(phone, { projectId, status: 'in_progress' });
  entryId = await addEntry(phone, taskId, { note: 'Original' });
  await syncDevices(phone, tablet);
});

/** Asserts that both devices give the same result, and returns it. */
async function readFromBoth<Result>(read: (device: TestDevice) => Promise<Result>) {
  const result = await read(phone);
  expect(await read(tablet)).toEqual(result);
  return result;
}

async function readNotes(device: TestDevice) {
  return (await listTimelineEntries(device, taskId)).map((entry) => entry.note);
}

async function addPhotos(device: TestDevice, photoCount: number) {
  const draft = await openEntryDraft(device, entryId);
  const photos = await Promise.all(Array.from({ length: photoCount }, () => importSamplePhoto(device)));
  await saveEntry(device, { ...draft, photos: [...draft.photos, ...photos] });
}

describe.each(['phone', 'tablet'])('when the %s syncs first', (firstDeviceName) => {
  function syncBoth() {
    const order = firstDeviceName === 'phone' ? [phone, tablet] : [tablet, phone];
    return syncDevices(...order, ...order);
  }

  describe('concurrent edits', () => {
    test('edits of different fields both stand', async () => {
      await editTask(phone, taskId, { priority: 'high' });
      await editTask(tablet, taskId, { dueDate: '2026-07-01' });
      await syncBoth();
      const task = await readFromBoth((device) => readRow(device, 'tasks', taskId));
      expect(task).toMatchObject({ priority: 'high', dueDate: '2026-07-01' });
    });

    test('a done task has progress 100 despite a later progress edit', async () => {
      await editTask(phone, taskId, { status: 'done' });
      clock.advance(MINUTE_MS);
      await editTask(tablet, taskId, { progress: 60 });
      await syncBoth();
      const task = await readFromBoth((device) => readRow(device, 'tasks', taskId));
      expect(task).toMatchObject({ status: 'done', progress: 100 });
    });

    test('completing a task ends the timer that another device runs on it', async () => {
      await startTimer(tablet, taskId);
      clock.advance(MINUTE_MS);
      await editTask(phone, taskId, { status: 'done' });
      const completedAt = clock.now();
      clock.advance(MINUTE_MS);
      await syncBoth();
      const sessions = await readFromBoth((device) => listTimeSessions(device, taskId));
      expect(sessions).toMatchObject([{ endedAt: completedAt }]);
    });

    test('photos past the limit of 10 are all kept', async () => {
      await addPhotos(phone, 6);
      await addPhotos(tablet, 6);
      await syncBoth();
      expect(await readFromBoth(async (device) => (await readRows(device, 'attachments')).length)).toBe(12);
    });

    test('the later edit of a short field stands', async () => {
      await editTask(phone, taskId, { priority: 'low' });
      clock.advance(MINUTE_MS);
      await editTask(tablet, taskId, { priority: 'critical' });
      await syncBoth();
      expect((await readFromBoth((device) => readRow(device, 'tasks', taskId))).priority).toBe('critical');
    });

    test('the later edit stands although the earlier one came from a clock a year fast', async () => {
      phone.clock.advance(365 * DAY_MS);
      await editTask(phone, taskId, { priority: 'low' });
      clock.advance(MINUTE_MS);
      await editTask(tablet, taskId, { priority: 'critical' });
      await syncBoth();
      expect((await readFromBoth((device) => readRow(device, 'tasks', taskId))).priority).toBe('critical');
    });

    test('an edit beats the one it had seen although it is dated earlier', async () => {
      await editTask(phone, taskId, { priority: 'low' });
      await syncBoth();
      tablet.clock.advance(-DAY_MS);
      await editTask(tablet, taskId, { priority: 'critical' });
      tablet.clock.advance(DAY_MS);
      await syncBoth();
      expect((await readFromBoth((device) => readRow(device, 'tasks', taskId))).priority).toBe('critical');
    });
  });

  describe('concurrent edits of one note', () => {
    beforeEach(async () => {
      await editEntry(phone, entryId, { note: 'Phone, first version' });
      await editEntry(phone, entryId, { note: 'Phone' });
      clock.advance(MINUTE_MS);
      await editEntry(tablet, entryId, { note: 'Tablet' });
      await syncBoth();
    });

    test('keep the final version of each device', async () => {
      const conflicts = await readFromBoth((device) => listTextConflicts(device, entryId));
      expect(conflicts).toMatchObject([{ currentText: 'Tablet', text: 'Phone' }]);
    });

    test.each([
      ['text', 'Phone'],
      ['currentText', 'Tablet'],
      ['combinedText', 'Tablet\n\nPhone'],
    ])('are resolved everywhere by choosing %s', async (choice, expectedNote) => {
      const [conflict] = await listTextConflicts(phone);
      await resolveTextConflict(phone, conflict, conflict[choice]);
      await syncBoth();
      expect(await readFromBoth(readNotes)).toEqual([expectedNote]);
      expect(await readFromBoth((device) => listTextConflicts(device))).toEqual([]);
    });
  });

  test('a note that is pulled while the editor is open is kept as the other version', async () => {
    const draft = await openEntryDraft(phone, entryId);
    await editEntry(tablet, entryId, { note: 'Tablet' });
    await syncBoth();
    clock.advance(MINUTE_MS);
    await saveEntry(phone, { ...draft, note: 'Phone' });
    await syncBoth();
    const conflicts = await readFromBoth((device) => listTextConflicts(device));
    expect(conflicts).toMatchObject([{ currentText: 'Phone', text: 'Tablet' }]);
  });

  describe('a project deleted on the phone', () => {
    beforeEach(() => deletePermanently(phone, 'projects', projectId));

    test('stays deleted if the tablet did not touch it', async () => {
      await syncBoth();
      expect(await readFromBoth((device) => readRows(device, 'projects'))).toEqual([]);
    });

    test('stays deleted if the tablet only changed a priority and added a tag', async () => {
      await editTask(tablet, taskId, { priority: 'high' });
      await editEntry(tablet, entryId, { tags: [createDraftTag('screws', [])] });
      await syncBoth();
      expect(await readFromBoth((device) => readRows(device, 'projects'))).toEqual([]);
      expect(await readFromBoth((device) => readRows(device, 'entryTags'))).toEqual([]);
    });

    test('survives with only the step that the tablet added', async () => {
      await addEntry(tablet, taskId, { note: 'New step' });
      await syncBoth();
      expect(await readFromBoth((device) => readRows(device, 'projects'))).toHaveLength(1);
      expect(await readFromBoth(readNotes)).toEqual(['New step']);
    });

    test('survives with the text and tag that the tablet added to a step', async () => {
      await editEntry(tablet, entryId, { note: 'Edited', tags: [createDraftTag('screws', [])] });
      await syncBoth();
      const timeline = await readFromBoth((device) => listTimelineEntries(device, taskId));
      expect(timeline).toMatchObject([{ note: 'Edited', tags: [{ name: 'screws' }] }]);
    });

    test('survives with the photo that the tablet added', async () => {
      await addPhotos(tablet, 1);
      await syncBoth();
      expect(await readFromBoth(readNotes)).toEqual(['Original']);
      expect(await readRows(phone, 'attachments')).toMatchObject([{ remotePath: expect.any(String) }]);
    });

    test('survives with the time that the tablet added', async () => {
      await addManualSession(tablet, taskId, { startedAt: clock.now() - HOUR_MS, endedAt: clock.now() });
      await syncBoth();
      expect(await readFromBoth((device) => listTimeSessions(device, taskId))).toHaveLength(1);
      expect(await readFromBoth(readNotes)).toEqual([]);
    });

    test('leaves one notice of the rescue on each device until it is dismissed', async () => {
      await addEntry(tablet, taskId);
      await syncBoth();
      const rescues = await listRescues(phone);
      expect(rescues).toMatchObject([{ recordId: taskId }]);
      expect(await listRescues(tablet)).toHaveLength(1);

      await dismissRescue(phone, rescues[0]);
      await syncBoth();
      expect(await readFromBoth(listRescues)).toEqual([]);
    });

    describe('while the tablet has a draft in it', () => {
      beforeEach(async () => {
        const draft = await openDraft(tablet, { taskId, entryId: null });
        await storeDraft(tablet, { ...draft, note: 'Draft', photos: [await importSamplePhoto(tablet)] });
        await syncBoth();
      });

      test('survives when the draft is saved', async () => {
        await saveEntry(tablet, await openDraft(tablet, { taskId, entryId: null }));
        await syncBoth();
        expect(await readFromBoth(readNotes)).toEqual(['Draft']);
      });

      test('is removed when the draft is discarded', async () => {
        await discardDraft(tablet, { taskId, entryId: null });
        await syncBoth();
        expect(await readFromBoth((device) => readRows(device, 'projects'))).toEqual([]);
        expect(await listPhotoFileNames(tablet)).toEqual([]);
      });
    });
  });

  describe('concurrent creations', () => {
    test('the later of two steps 2 shows as 2b, and the next is 3', async () => {
      await addEntry(phone, taskId, { note: 'Earlier' });
      clock.advance(MINUTE_MS);
      await addEntry(tablet, taskId, { note: 'Later' });
      await syncBoth();
      await addEntry(phone, taskId, { note: 'Next' });
      await syncBoth();
      const timeline = await readFromBoth((device) => listTimelineEntries(device, taskId));
      expect(timeline.map((entry) => `${formatStepNumber(entry)} ${entry.note}`)).toEqual([
        '1 Original',
        '2 Earlier',
        '2b Later',
        '3 Next',
      ]);
    });

    test('the later of two timers keeps running, and the other ends at its start', async () => {
      await startTimer(phone, taskId);
      clock.advance(MINUTE_MS);
      const laterTaskId = await addTask(tablet, { projectId });
      await startTimer(tablet, laterTaskId);
      const laterStart = clock.now();
      clock.advance(MINUTE_MS);
      await syncBoth();
      expect((await readFromBoth(getRunningTimer))?.task.id).toBe(laterTaskId);
      expect(await readFromBoth((device) => listTimeSessions(device, taskId))).toMatchObject([
        { endedAt: laterStart },
      ]);
    });

    test('a timer stopped offline keeps its end when another device starts one later', async () => {
      await startTimer(phone, taskId);
      await syncDevices(phone);
      clock.advance(MINUTE_MS);
      const stoppedSession = await stopTimer(phone);
      clock.advance(MINUTE_MS);
      await startTimer(tablet, await addTask(tablet, { projectId }));
      await syncBoth();
      const sessions = await readFromBoth((device) => listTimeSessions(device, taskId));
      expect(sessions).toMatchObject([{ endedAt: stoppedSession?.endedAt }]);
    });

    test('two tags with one name become one tag with all links', async () => {
      await addEntry(phone, taskId, { tagNames: ['Screws'] });
      await addEntry(tablet, taskId, { tagNames: ['screws'] });
      await syncBoth();
      expect(await readFromBoth(listTags)).toMatchObject([{ foldedName: 'screws', entryCount: 2 }]);
    });

    test('two entries with one short code both keep it', async () => {
      for (const device of [phone, tablet]) {
        jest.spyOn(device.random, 'createBytes').mockReturnValue(new Uint8Array(8));
        await addEntry(device, taskId);
      }
      await syncBoth();
      const timeline = await readFromBoth((device) => listTimelineEntries(device, taskId));
      expect(timeline.filter((entry) => entry.shortCode === '00000000')).toHaveLength(2);
    });
  });
});
