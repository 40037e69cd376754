import { renameSync } from 'node:fs';
import { syncQueue } from '../../src/db/schema/localTables';
import { ApiError, NetworkError } from '../../src/services/api/errors';
import { getPhotoPath } from '../../src/services/photos/photoFiles';
import { createPhotoDownloader } from '../../src/sync/photos/downloads';
import { processPhotoQueue } from '../../src/sync/photos/photoQueue';
import { retryFailedPhotos, setUploadState } from '../../src/sync/photos/queueItems';
import { recoverAfterLaunch } from '../../src/sync/recoverAfterLaunch';
import { setProjectArchived } from '../../src/services/projects/projects';
import {
  addEntry,
  addProject,
  addTask,
  importSamplePhoto,
  listPhotoFileNames,
  readRow,
  readRows,
} from '../support/sampleRecords';
import { DAY_MS, MINUTE_MS, openTestAccount } from '../support/testAccount';
import {
  createSyncContext,
  deletePermanently,
  setUpSyncFixture,
  syncDevices,
  type TestDevice,
} from './syncFixture';

const SERVER_ERROR = new ApiError(500, 'internal_error', 'Server error');

const fixture = setUpSyncFixture();
let phone: TestDevice, projectId: string, entryId: string, photoId: string, uploadSpy: jest.SpyInstance;

beforeEach(async () => {
  phone = await fixture.addDevice();
  projectId = await addProject(phone);
  entryId = await addEntry(phone, await addTask(phone, { projectId }), { photoCount: 1 });
  photoId = (await readRows(phone, 'attachments'))[0].id;
  uploadSpy = jest.spyOn(phone.syncContext.storage, 'uploadAttachment');
});

const runQueue = () => processPhotoQueue(phone.syncContext);
const readQueue = () => phone.database.read((db) => db.select().from(syncQueue));
const readUploadState = async () => (await readRow(phone, 'attachments', photoId)).uploadState;

async function isPhotoOnServer() {
  const missingIds = await phone.syncContext.storage.findMissingAttachments(fixture.session.accessToken, [
    photoId,
  ]);
  return missingIds.length === 0;
}

async function relaunchPhone() {
  phone.recentPhotoIds.clear();
  await recoverAfterLaunch(phone);
}

describe('uploads', () => {
  test('a queued photo reaches the server', async () => {
    await runQueue();
    expect(await readUploadState()).toBe('uploaded');
    expect(await isPhotoOnServer()).toBe(true);
  });

  test('failures wait 1, 5, 30 and 60 minutes, and the fifth is final', async () => {
    uploadSpy.mockRejectedValue(SERVER_ERROR);
    const delayMinutes = [];
    for (let delayMs = await runQueue(); delayMs !== null; delayMs = await runQueue()) {
      delayMinutes.push(delayMs / MINUTE_MS);
      phone.clock.advance(delayMs);
    }
    expect(delayMinutes).toEqual([1, 5, 30, 60]);
    expect(await readUploadState()).toBe('failed');
  });

  test('nothing is tried before the delay has passed', async () => {
    uploadSpy.mockRejectedValueOnce(SERVER_ERROR);
    await runQueue();
    phone.clock.advance(MINUTE_MS - 1);
    await runQueue();
    expect(uploadSpy).toHaveBeenCalledTimes(1);
  });

  test('a clock that was set back does not delay a retry', async () => {
    uploadSpy.mockRejectedValueOnce(SERVER_ERROR);
    await runQueue();
    phone.clock.advance(-365 * DAY_MS);
    await runQueue();
    expect(await readUploadState()).toBe('uploaded');
  });

  test.each([403, 413])('status %i marks the photo failed at once', async (status) => {
    uploadSpy.mockRejectedValueOnce(new ApiError(status, 'refused', 'Refused'));
    await runQueue();
    expect(await readUploadState()).toBe('failed');
  });

  test('a manual retry uploads a failed photo', async () => {
    uploadSpy.mockRejectedValueOnce(new ApiError(403, 'quota_exceeded', 'Full'));
    await runQueue();
    await retryFailedPhotos(phone);
    await runQueue();
    expect(await readUploadState()).toBe('uploaded');
  });

  test('nothing is tried without a network', async () => {
    phone.syncContext.network.setOnline(false);
    await runQueue();
    expect(uploadSpy).not.toHaveBeenCalled();
  });

  test('an attempt during which the network went away is not counted', async () => {
    uploadSpy.mockImplementationOnce(async () => {
      phone.syncContext.network.setOnline(false);
      throw new NetworkError('unreachable');
    });
    await expect(runQueue()).rejects.toThrow(NetworkError);
    expect(await readQueue()).toMatchObject([{ attempts: 0 }]);
  });

  test('a 401 is not counted', async () => {
    uploadSpy.mockRejectedValueOnce(new ApiError(401, 'unauthorized', 'Expired'));
    await expect(runQueue()).rejects.toThrow('Expired');
    expect(await readQueue()).toMatchObject([{ attempts: 0 }]);
  });

  test('a photo uploads after the documents directory has moved', async () => {
    await phone.database.close();
    renameSync(phone.directory, `${phone.directory}-moved`);
    const moved = await openTestAccount(phone.user, phone.clock, `${phone.directory}-moved`);
    await processPhotoQueue(createSyncContext(moved, fixture.server.url, fixture.session.accessToken));
    await moved.dispose();
    expect(await isPhotoOnServer()).toBe(true);
  });
});

describe('deleting an entry', () => {
  test('deletes its photo from the server', async () => {
    await runQueue();
    await deletePermanently(phone, 'entries', entryId);
    await runQueue();
    expect(await isPhotoOnServer()).toBe(false);
  });

  test('treats a 404 as success', async () => {
    await deletePermanently(phone, 'entries', entryId);
    await runQueue();
    expect(await readQueue()).toEqual([]);
  });
});

describe('at launch', () => {
  test('an interrupted upload is pending again', async () => {
    await phone.database.write((tx) => setUploadState(tx, [photoId], 'uploading'));
    await relaunchPhone();
    expect(await readUploadState()).toBe('pending');
  });

  test('files that no row or draft refers to are deleted', async () => {
    const expectedFileNames = await listPhotoFileNames(phone);
    await importSamplePhoto(phone);
    await relaunchPhone();
    expect(await listPhotoFileNames(phone)).toEqual(expectedFileNames);
  });

  test('an uploaded photo whose file is gone is marked for download', async () => {
    await runQueue();
    await phone.files.deleteFile(getPhotoPath(phone.userId, photoId, 'full'));
    await relaunchPhone();
    expect((await readRow(phone, 'attachments', photoId)).localUri).toBeNull();
  });
});

describe('a second device', () => {
  async function addSyncedTablet() {
    const tablet = await fixture.addDevice();
    await syncDevices(phone, tablet);
    return { tablet, downloader: createPhotoDownloader(tablet.syncContext) };
  }

  test('prefetches the photos of an active project', async () => {
    const { tablet, downloader } = await addSyncedTablet();
    await downloader.prefetchPhotos();
    expect(await listPhotoFileNames(tablet)).toEqual(await listPhotoFileNames(phone));
  });

  test('downloads the photos of an archived project only on request', async () => {
    await setProjectArchived(phone, projectId, true);
    const { tablet, downloader } = await addSyncedTablet();
    await downloader.prefetchPhotos();
    expect(await listPhotoFileNames(tablet)).toEqual([]);
    await downloader.downloadPhoto(photoId);
    expect(await listPhotoFileNames(tablet)).toHaveLength(2);
  });

  test('deletes its files when the entry is deleted elsewhere', async () => {
    const { tablet, downloader } = await addSyncedTablet();
    await downloader.prefetchPhotos();
    await deletePermanently(phone, 'entries', entryId);
    await syncDevices(phone, tablet);
    expect(await listPhotoFileNames(tablet)).toEqual([]);
  });
});
