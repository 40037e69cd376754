import { randomUUID } from 'node:crypto';
import { runSweep } from '../../server/src/sweep/sweep';
import { countStatuses, createApi, createJpegBytes } from '../support/serverRequests';
import { setUpTestServer } from './setUpTestServer';

const QUOTA_BYTES = 3000;

const server = setUpTestServer({ config: { photoQuotaBytes: QUOTA_BYTES } });
const attachmentId = randomUUID();
let api;

beforeEach(async () => {
  api = createApi(server, await server.registerAccount());
});

const fillQuota = () => api.uploadPhoto(attachmentId, createJpegBytes(QUOTA_BYTES));

test('concurrent uploads cannot exceed the quota', async () => {
  const statusCounts = await countStatuses(10, () => api.uploadPhoto(randomUUID(), createJpegBytes(1000)));
  expect(statusCounts).toEqual({ 201: 3, 403: 7 });
});

test('a repeated upload is counted once', async () => {
  await fillQuota().expect(201);
  await fillQuota().expect(200);
});

test('a refused replacement keeps the stored photo', async () => {
  await fillQuota();
  await api.uploadPhoto(attachmentId, createJpegBytes(QUOTA_BYTES + 1)).expect(403);
  expect((await api.downloadPhoto(attachmentId)).body).toHaveLength(QUOTA_BYTES);
});

test('a deletion frees its bytes', async () => {
  await fillQuota();
  await api.deletePhoto(attachmentId);
  await api.uploadPhoto(randomUUID(), createJpegBytes(QUOTA_BYTES)).expect(201);
});

test('a sweep counts a file whose row a database restore has lost', async () => {
  await fillQuota();
  await server.database.query('delete from photos; delete from photo_usage');
  await runSweep(server.context);
  await api.uploadPhoto(randomUUID()).expect(403);
});

test('a sweep does not count a file twice', async () => {
  await api.uploadPhoto(attachmentId, createJpegBytes(QUOTA_BYTES / 2));
  await runSweep(server.context);
  await api.uploadPhoto(randomUUID(), createJpegBytes(QUOTA_BYTES / 2)).expect(201);
});

test('each account has its own quota', async () => {
  await fillQuota();
  await createApi(server, await server.registerAccount())
    .uploadPhoto(randomUUID())
    .expect(201);
});
