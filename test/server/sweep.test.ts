import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { runSweep } from '../../server/src/sweep/sweep';
import { startPartialUpload } from '../support/partialUpload';
import { createApi } from '../support/serverRequests';
import { dumpRows, listMediaFiles } from '../support/serverState';
import { createChange, createPhotoChanges } from '../support/syncChanges';
import { setUpTestServer } from './setUpTestServer';

const DAY_MS = 24 * 60 * 60_000;

const server = setUpTestServer();
const attachmentId = randomUUID();
let account;
let api;
let remotePath;

beforeEach(async () => {
  account = await server.registerAccount();
  api = createApi(server, account);
  ({ remotePath } = (await api.uploadPhoto(attachmentId)).body);
});

async function sweepAfter(durationMs) {
  server.clock.advance(durationMs);
  await runSweep(server.context);
}

test('deletes expired sign-ins, reset codes and rate limit counters', async () => {
  await api.requestReset(account);
  await server.readResetCode(account.email);
  await sweepAfter(180 * DAY_MS);
  expect((await dumpRows(server)).filter((row) => /^(sign_ins|reset_codes|rate_limits) /.test(row))).toEqual(
    [],
  );
});

test('keeps a sign-in whose refresh token is valid', async () => {
  await sweepAfter(179 * DAY_MS);
  await api.refresh(account).expect(200);
});

test('removes a half-written upload', async () => {
  await writeFile(path.join(server.mediaDirectory, 'staging/partial'), 'partial');
  await sweepAfter(DAY_MS);
  expect(await listMediaFiles(server)).not.toContain('staging/partial');
});

test('keeps an upload in progress', async () => {
  const upload = await startPartialUpload(server, account);
  await sweepAfter(0);
  expect(await upload.finish()).toBe(201);
});

test('completes an interrupted account deletion', async () => {
  jest.spyOn(server.context.mediaStore, 'removeDirectory').mockRejectedValueOnce(new Error('EIO'));
  await api.deleteAccount().expect(500);
  await sweepAfter(0);
  expect([...(await dumpRows(server)), ...(await listMediaFiles(server))].join()).not.toContain(
    account.user.id,
  );
});

test('keeps a photo that has no sync record', async () => {
  await sweepAfter(1000 * DAY_MS);
  expect(await listMediaFiles(server)).toContain(remotePath);
});

test('keeps the photo of a live record', async () => {
  await api.pushChanges(createPhotoChanges(attachmentId));
  await sweepAfter(1000 * DAY_MS);
  expect(await listMediaFiles(server)).toContain(remotePath);
});

describe('a photo whose id has a tombstone', () => {
  const deletion = createChange('delete', 'attachments', attachmentId);

  test('is removed', async () => {
    await api.pushChanges([...createPhotoChanges(attachmentId), deletion]);
    await sweepAfter(31 * DAY_MS);
    expect(await listMediaFiles(server)).not.toContain(remotePath);
  });

  test('is kept for 30 days after its upload', async () => {
    await api.pushChanges([deletion]);
    await sweepAfter(29 * DAY_MS);
    expect(await listMediaFiles(server)).toContain(remotePath);
  });

  test('is kept if the tombstone is in another account', async () => {
    await createApi(server, await server.registerAccount()).pushChanges([deletion]);
    await sweepAfter(31 * DAY_MS);
    expect(await listMediaFiles(server)).toContain(remotePath);
  });
});

describe('a photo whose row a database restore has lost', () => {
  beforeEach(() => server.database.query('delete from photos; delete from photo_usage'));

  test('is removed once its id has a tombstone', async () => {
    await api.pushChanges([createChange('tombstone', 'attachments', attachmentId)]);
    await sweepAfter(0);
    await sweepAfter(31 * DAY_MS);
    expect(await listMediaFiles(server)).not.toContain(remotePath);
  });

  test('is kept for 30 days after a sweep has found it', async () => {
    await api.pushChanges([createChange('tombstone', 'attachments', attachmentId)]);
    await sweepAfter(100 * DAY_MS);
    await sweepAfter(29 * DAY_MS);
    expect(await listMediaFiles(server)).toContain(remotePath);
  });

  test('is kept while it has no sync record', async () => {
    await sweepAfter(0);
    await sweepAfter(1000 * DAY_MS);
    expect(await listMediaFiles(server)).toContain(remotePath);
  });

  test('gets a row even if its directory holds a file that is not a photo', async () => {
    await writeFile(path.join(server.mediaDirectory, account.user.id, '.DS_Store'), '');
    await sweepAfter(0);
    expect(await dumpRows(server)).toContainEqual(expect.stringMatching(`^photos .*${account.user.id}`));
  });
});
