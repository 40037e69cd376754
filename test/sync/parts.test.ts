import { setEntriesLocation } from '../../src/services/parts/storageLocations';
import { dismissRescue, listRescues } from '../../src/sync/issues/rescues';
import { addMarkedEntry, createArrow, createPart, createPin, editMarkup } from '../support/sampleParts';
import { addTask, editEntry, importSamplePhoto, openEntryDraft, readRows } from '../support/sampleRecords';
import { MINUTE_MS } from '../support/testAccount';
import { deletePermanently, setUpSyncFixture, syncDevices, type TestDevice } from './syncFixture';

const fixture = setUpSyncFixture();
let phone: TestDevice, tablet: TestDevice, entryId: string, part, pin, photo;

beforeEach(async () => {
  phone = await fixture.addDevice();
  tablet = await fixture.addDevice();
  ({ entryId, part, pin, photo } = await addMarkedEntry(phone, await addTask(phone)));
  await syncDevices(phone, tablet);
});

/** Asserts that the entry's content is the same on both devices, and returns it. */
async function readConvergedContent() {
  const draft = await openEntryDraft(phone, entryId);
  expect(await openEntryDraft(tablet, entryId)).toEqual(draft);
  return draft;
}

async function expectEmptyTables(...tables: Parameters<typeof readRows>[1][]) {
  for (const table of tables) {
    expect([...(await readRows(phone, table)), ...(await readRows(tablet, table))]).toEqual([]);
  }
}

describe.each(['phone', 'tablet'])('when the %s syncs first', (firstDeviceName) => {
  function syncBoth() {
    return firstDeviceName === 'phone'
      ? syncDevices(phone, tablet, phone)
      : syncDevices(tablet, phone, tablet);
  }

  test('parts added on both devices are all kept', async () => {
    await editEntry(phone, entryId, { parts: [part, createPart({ name: 'Nut' })] });
    await editEntry(tablet, entryId, { parts: [part, createPart({ name: 'Washer' })] });
    await syncBoth();
    const { parts } = await readConvergedContent();
    expect(parts.map(({ name }) => name).sort()).toEqual(['M8 bolt', 'Nut', 'Washer']);
  });

  test("a torque's value and unit come from the same edit", async () => {
    await editEntry(phone, entryId, { parts: [{ ...part, torque: '18', torqueUnit: 'lbfFt' }] });
    fixture.clock.advance(MINUTE_MS);
    await editEntry(tablet, entryId, { parts: [{ ...part, torque: '25' }] });
    await syncBoth();
    expect((await readConvergedContent()).parts).toMatchObject([{ torque: '25', torqueUnit: 'Nm' }]);
  });

  test('a rotation and a moved pin both stand', async () => {
    const pins = [{ ...pin, position: { x: 0.9, y: 0.1 } }];
    await editMarkup(phone, entryId, { rotation: 270 });
    await editMarkup(tablet, entryId, { pins });
    await syncBoth();
    expect((await readConvergedContent()).photos).toEqual([{ ...photo, rotation: 270, pins }]);
  });

  test('a new part rescues a deleted entry, without its old parts and photos', async () => {
    const nut = createPart({ name: 'Nut' });
    await deletePermanently(phone, 'entries', entryId);
    await editEntry(tablet, entryId, {
      parts: [part, nut],
      photos: [{ ...photo, pins: [pin, createPin(nut.id)] }],
    });
    await syncBoth();
    expect(await readConvergedContent()).toMatchObject({ parts: [nut], photos: [] });
    await expectEmptyTables('pins');
  });

  test('a new photo that rescues a deleted entry keeps its marks', async () => {
    const nut = createPart({ name: 'Nut' });
    const newPhoto = {
      ...(await importSamplePhoto(tablet)),
      pins: [createPin(nut.id)],
      arrows: [createArrow()],
    };
    await deletePermanently(phone, 'entries', entryId);
    await editEntry(tablet, entryId, { parts: [part, nut], photos: [photo, newPhoto] });
    await syncBoth();
    expect((await readConvergedContent()).photos).toEqual([newPhoto]);
  });

  test('an edited torque rescues a deleted part', async () => {
    await editEntry(phone, entryId, { parts: [] });
    await editEntry(tablet, entryId, { parts: [{ ...part, torque: '25' }] });
    await syncBoth();
    expect((await readConvergedContent()).parts).toEqual([{ ...part, torque: '25' }]);
  });

  test('new marks and a rotation do not rescue a deleted photo', async () => {
    await editEntry(phone, entryId, { photos: [] });
    await editMarkup(tablet, entryId, { rotation: 90, pins: [createPin(part.id)], arrows: [createArrow()] });
    await syncBoth();
    await expectEmptyTables('attachments', 'pins', 'arrows');
  });

  test('a new pin is deleted with its part', async () => {
    await editEntry(phone, entryId, { parts: [] });
    await editMarkup(tablet, entryId, { pins: [pin, createPin(part.id)] });
    await syncBoth();
    await expectEmptyTables('parts', 'pins');
  });

  test('a new storage location does not rescue a deleted entry', async () => {
    await deletePermanently(phone, 'entries', entryId);
    await setEntriesLocation(tablet, [entryId], 'Tray B');
    await syncBoth();
    await expectEmptyTables('entries');
  });
});

test('two rescued parts of one entry share one notice', async () => {
  const parts = [part, createPart({ name: 'Nut' })];
  await editEntry(phone, entryId, { parts });
  await syncDevices(phone, tablet);
  await editEntry(phone, entryId, { parts: [] });
  await editEntry(tablet, entryId, { parts: parts.map((item) => ({ ...item, torque: '25' })) });
  await syncDevices(phone, tablet, phone);

  const rescues = await listRescues(phone);
  expect(rescues).toMatchObject([{ location: { entry: { id: entryId } } }]);
  await dismissRescue(phone, rescues[0]);
  expect(await readRows(phone, 'rescues')).toEqual([]);
});
