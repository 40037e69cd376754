import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { LIMITS } from '../../protocol/limits';
import { createChange, createPhotoChanges } from '../support/syncChanges';
import { BACKEND_NAMES, expectApiError, setUpBackend } from './support/backends';

const createJpeg = () =>
  sharp({ create: { width: 8, height: 6, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();
const createProjectChange = () => createPhotoChanges()[0];

async function uploadBytes({ files, storage, account }, bytes) {
  const attachmentId = randomUUID();
  await files.writeBytes('upload.jpg', bytes);
  await storage.uploadAttachment(account.accessToken, { attachmentId, entryId: randomUUID() }, 'upload.jpg');
  return attachmentId;
}

describe.each(BACKEND_NAMES)('StorageApi on the %s', (backendName) => {
  const backend = setUpBackend(backendName);
  const pullChanges = (cursor = null) => backend.storage.pullChanges(backend.account.accessToken, cursor);
  const pushChanges = (changes) =>
    backend.storage.pushChanges(backend.account.accessToken, { cursor: null, sentAt: 0, changes });

  test('a download has the uploaded bytes', async () => {
    const { storage, files, account } = backend;
    const jpeg = await createJpeg();

    await storage.downloadAttachment(account.accessToken, await uploadBytes(backend, jpeg), 'download.jpg');

    const blob = await files.openBlob('download.jpg');
    expect(Buffer.from(await blob.arrayBuffer())).toEqual(jpeg);
  });

  test("downloading another account's photo gives 404 and writes no file", async () => {
    const attachmentId = await uploadBytes(backend, await createJpeg());
    const { accessToken } = await backend.registerAccount();

    await expectApiError(
      backend.storage.downloadAttachment(accessToken, attachmentId, 'other/a.jpg'),
      404,
      'not_found',
    );
    expect(await backend.files.listFileNames('other')).toEqual([]);
  });

  test('uploading a file that is not a JPEG gives 400', async () => {
    await expectApiError(uploadBytes(backend, Buffer.from('plain text')), 400, 'invalid_jpeg');
  });

  test('uploading a photo over the size limit gives 413', async () => {
    const bytes = Buffer.concat([await createJpeg(), Buffer.alloc(LIMITS.photoBytes)]);

    await expectApiError(uploadBytes(backend, bytes), 413, 'photo_too_large');
  });

  test('deleting a photo a second time gives 404', async () => {
    const { storage, account } = backend;
    const attachmentId = await uploadBytes(backend, await createJpeg());

    await storage.deleteAttachment(account.accessToken, attachmentId);

    await expectApiError(storage.deleteAttachment(account.accessToken, attachmentId), 404, 'not_found');
  });

  test('only photos that were not uploaded are reported missing', async () => {
    const { storage, account } = backend;
    const [uploadedId, missingId] = [await uploadBytes(backend, await createJpeg()), randomUUID()];

    expect(await storage.findMissingAttachments(account.accessToken, [uploadedId, missingId])).toEqual([
      missingId,
    ]);
  });

  test('a pushed record is pulled with its fields', async () => {
    const change = createProjectChange();

    await pushChanges([change]);

    expect((await pullChanges()).records).toEqual({ projects: [{ id: change.recordId, ...change.fields }] });
  });

  test('a push returns no page by default', async () => {
    expect((await pushChanges([createProjectChange()])).page).toBeUndefined();
  });

  test('a push with includePage returns the page that follows its cursor', async () => {
    await pushChanges([createProjectChange()]);
    const request = { cursor: null, sentAt: 0, changes: [createProjectChange()], includePage: true };

    const { cursor, page } = await backend.storage.pushChanges(backend.account.accessToken, request);

    expect(page.records.projects).toHaveLength(2);
    expect(page).toEqual(await pullChanges(cursor));
  });

  test('the page of a sender that was up to date holds the merged records and tombstones', async () => {
    const [project, task] = createPhotoChanges();
    await pushChanges([project, task]);
    const stamps = { name: { time: null, lineage: ['edit'] } };
    const changes = [
      { ...createChange('patch', 'projects', project.recordId, { name: 'Lathe' }), stamps },
      createChange('delete', 'tasks', task.recordId),
    ];
    const request = { cursor: (await pullChanges()).cursor, sentAt: 0, changes, includePage: true };

    const { cursor, page } = await backend.storage.pushChanges(backend.account.accessToken, request);

    expect(page).toMatchObject({
      records: { projects: [{ name: 'Lathe' }] },
      tombstones: [{ table: 'tasks' }],
    });
    expect(page).toEqual(await pullChanges(cursor));
  });

  test('a creation that is repeated after a deletion does not bring the record back', async () => {
    const change = createProjectChange();
    await pushChanges([change, createChange('delete', 'projects', change.recordId)]);

    const { results } = await pushChanges([change]);

    expect(results).toEqual([{ status: 'applied' }]);
    expect((await pullChanges()).records).toEqual({});
  });

  test('a creation that is repeated after an edit does not undo it', async () => {
    const change = createProjectChange();
    const patch = createChange('patch', 'projects', change.recordId, { name: 'Lathe' });
    await pushChanges([change, { ...patch, stamps: { name: { time: null, lineage: ['edit'] } } }]);

    await pushChanges([change]);

    expect((await pullChanges()).records.projects).toMatchObject([{ name: 'Lathe' }]);
  });

  test('a repeated push adds nothing to pull', async () => {
    const changes = createPhotoChanges();
    await pushChanges(changes);
    const { cursor } = await pullChanges();

    await pushChanges(changes);

    expect(await pullChanges(cursor)).toEqual({ records: {}, tombstones: [], cursor, hasMore: false });
  });

  test('a deleted record is pulled as a tombstone', async () => {
    const change = createProjectChange();
    await pushChanges([change]);

    await pushChanges([createChange('delete', 'projects', change.recordId)]);

    const { records, tombstones } = await pullChanges();
    expect(records).toEqual({});
    expect(tombstones).toMatchObject([{ id: change.recordId, table: 'projects' }]);
  });

  test('an invalid change is refused and the next one is applied', async () => {
    const { results } = await pushChanges([
      createChange('put', 'projects', randomUUID()),
      createProjectChange(),
    ]);

    expect(results).toMatchObject([{ status: 'refused', code: 'invalid_change' }, { status: 'applied' }]);
  });

  test('a pull of 3,000 records is paged and delivers each once', async () => {
    const changes = Array.from({ length: 3000 }, createProjectChange);
    await pushChanges(changes.slice(0, 1500));
    await pushChanges(changes.slice(1500));

    const pages = [await pullChanges()];
    while (pages.at(-1).hasMore) pages.push(await pullChanges(pages.at(-1).cursor));

    const pulledIds = pages.flatMap((page) => page.records.projects.map(({ id }) => id));
    expect(pages.length).toBeGreaterThan(1);
    expect(pulledIds.sort()).toEqual(changes.map(({ recordId }) => recordId).sort());
  });

  test('a cursor from another history gives 409', async () => {
    await pushChanges([createProjectChange()]);

    await expectApiError(pullChanges('1.1.unknown'), 409, 'history_changed');
  });
});

describe('the switches of the fake backend', () => {
  const backend = setUpBackend('fake backend');
  afterEach(() => backend.faults.setFault('none'));

  test.each([
    ['offline', { reason: 'unreachable' }],
    ['timeout', { reason: 'timeout' }],
    ['unauthorized', { status: 401 }],
    ['forbidden', { status: 403 }],
    ['tooLarge', { status: 413 }],
    ['serverError', { status: 500 }],
  ])('%s fails an upload with %j', async (fault, expectedError) => {
    backend.faults.setFault(fault);

    await expect(uploadBytes(backend, await createJpeg())).rejects.toMatchObject(expectedError);
  });

  test('the network monitor reports only changes of the offline switch', () => {
    const listener = jest.fn();
    backend.network.subscribe(listener);

    ['timeout', 'offline', 'serverError', 'none'].forEach(backend.faults.setFault);

    expect(listener.mock.calls).toEqual([[false], [true]]);
  });
});
