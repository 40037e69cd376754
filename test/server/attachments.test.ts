import { randomUUID } from 'node:crypto';
import { LIMITS } from '../../protocol/limits';
import { startPartialUpload } from '../support/partialUpload';
import { countStatuses, createApi, createJpegBytes } from '../support/serverRequests';
import { listMediaFiles, waitUntil } from '../support/serverState';
import { setUpTestServer } from './setUpTestServer';

const server = setUpTestServer();
const attachmentId = randomUUID();
const photo = createJpegBytes();
let account;
let api;

beforeEach(async () => {
  account = await server.registerAccount();
  api = createApi(server, account);
});
afterEach(() => api.deleteAccount());

describe('POST /attachments', () => {
  test('stores the photo under a key that starts with the account id', async () => {
    const remotePath = `${account.user.id}/${attachmentId}.jpg`;
    await api.uploadPhoto(attachmentId).expect(201, { remotePath });
    expect(await listMediaFiles(server)).toEqual([remotePath]);
  });

  test('accepts the file before the fields', async () => {
    await api.agent
      .post('/attachments')
      .attach('file', photo, 'photo.jpg')
      .field({ entryId: randomUUID(), attachmentId })
      .expect(201);
  });

  test('stores one file for repeated and concurrent uploads', async () => {
    expect(await countStatuses(4, () => api.uploadPhoto(attachmentId, photo))).toEqual({ 201: 1, 200: 3 });
    expect(await listMediaFiles(server)).toHaveLength(1);
  });

  test('treats an upper-case id as the same id', async () => {
    await api.uploadPhoto(attachmentId.toUpperCase());
    await api.downloadPhoto(attachmentId).expect(200);
  });

  test('accepts a photo of exactly 10 MB', async () => {
    await api.uploadPhoto(attachmentId, createJpegBytes(LIMITS.photoBytes)).expect(201);
  });

  test.each([
    ['a photo over 10 MB', 413, 'photo_too_large', attachmentId, createJpegBytes(LIMITS.photoBytes + 1)],
    ['a file that is not a JPEG', 400, 'invalid_jpeg', attachmentId, Buffer.from('GIF89a')],
    ['an empty file', 400, 'invalid_jpeg', attachmentId, Buffer.alloc(0)],
    ['a path as the id', 400, 'invalid_request', '../photo', photo],
  ])('refuses %s with %i and keeps no file', async (_name, status, code, id, bytes) => {
    const { body } = await api.uploadPhoto(id, bytes).expect(status);
    expect(body.error.code).toBe(code);
    expect(await listMediaFiles(server)).toEqual([]);
  });

  test('removes the staged file of an aborted upload', async () => {
    (await startPartialUpload(server, account)).abort();
    await expect(waitUntil(async () => (await listMediaFiles(server)).length === 0)).resolves.toBeUndefined();
  });

  test('writes no row when the media store fails', async () => {
    jest.spyOn(server.context.mediaStore, 'saveFile').mockRejectedValue(new Error('ENOSPC'));
    await api.uploadPhoto(attachmentId).expect(500);
    expect(await server.database.query('select * from photos')).toEqual([]);
  });

  test('restores a file that was lost from the media store', async () => {
    const { body } = await api.uploadPhoto(attachmentId, photo);
    await server.context.mediaStore.removeFile(body.remotePath);
    await api.uploadPhoto(attachmentId, photo);
    await api.downloadPhoto(attachmentId).expect(200);
  });
});

describe('GET /attachments/{id}', () => {
  test('returns the uploaded bytes as a JPEG', async () => {
    await api.uploadPhoto(attachmentId, photo);
    await api.downloadPhoto(attachmentId).expect('Content-Type', 'image/jpeg').expect(200, photo);
  });

  test('serves a file whose row was lost in a database restore', async () => {
    await api.uploadPhoto(attachmentId);
    await server.database.query('delete from photos');
    await api.downloadPhoto(attachmentId).expect(200);
  });
});

describe('DELETE /attachments/{id}', () => {
  test('removes the file', async () => {
    await api.uploadPhoto(attachmentId);
    await api.deletePhoto(attachmentId).expect(204);
    expect(await listMediaFiles(server)).toEqual([]);
  });

  test('answers 404 for an unknown id', async () => {
    await api.deletePhoto(attachmentId).expect(404);
  });
});

describe('POST /attachments/missing', () => {
  test('lists ids that were never uploaded or whose file was lost', async () => {
    const [lostId, unknownId] = [randomUUID(), randomUUID()];
    await api.uploadPhoto(attachmentId);
    await server.context.mediaStore.removeFile((await api.uploadPhoto(lostId)).body.remotePath);
    const { body } = await api.findMissingPhotos([lostId, attachmentId, unknownId]);
    expect(body).toEqual({ attachmentIds: [lostId, unknownId] });
  });

  test('names the limit on the number of ids', async () => {
    const { body } = await api.findMissingPhotos(Array(1001).fill(attachmentId)).expect(400);
    expect(body.error.message).toBe('The field attachmentIds must have at most 1000 items.');
  });
});
