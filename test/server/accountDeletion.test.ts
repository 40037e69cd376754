import { randomUUID } from 'node:crypto';
import { computeDigest } from '../../server/src/auth/secrets';
import { startPartialUpload } from '../support/partialUpload';
import { createApi } from '../support/serverRequests';
import { dumpRows, listMediaFiles, waitForBlockedQuery } from '../support/serverState';
import { createPhotoChanges } from '../support/syncChanges';
import { setUpTestServer } from './setUpTestServer';

const server = setUpTestServer();
let account;
let api;

beforeEach(async () => {
  account = await server.registerAccount();
  api = createApi(server, account);
  await api.uploadPhoto(randomUUID()).expect(201);
});

test('no row that identifies the account remains', async () => {
  await api.pushChanges(createPhotoChanges()).expect(200);
  await api.logIn({ ...account, password: 'wrong' });
  await api.requestReset(account);
  await server.readResetCode(account.email);

  await api.deleteAccount().expect(204);

  const identifiers = [account.user.id, account.email, computeDigest(account.email)];
  const rows = await dumpRows(server);
  expect(rows.filter((row) => identifiers.some((identifier) => row.includes(identifier)))).toEqual([]);
  expect(rows.filter((row) => !/^(sign_ins|rate_limits) /.test(row))).toEqual([]);
});

test('no file remains', async () => {
  await api.deleteAccount();
  expect(await listMediaFiles(server)).toEqual([]);
});

test("every device's tokens get a 410, also after the access token's expiry", async () => {
  const { body: otherSession } = await api.logIn(account);
  await api.deleteAccount();
  server.clock.advance(24 * 60 * 60_000);
  for (const session of [account, otherSession]) {
    await createApi(server, session).deleteAccount().expect(410);
    expect((await api.refresh(session).expect(410)).body.error.code).toBe('account_deleted');
  }
});

test('the old tokens do not open a new account with the same address', async () => {
  await api.deleteAccount();
  const newAccount = await server.registerAccount(account);
  await api.findMissingPhotos().expect(410);
  await createApi(server, newAccount).deleteAccount().expect(204);
});

test('an upload that is still being received leaves no file', async () => {
  const upload = await startPartialUpload(server, account);
  await api.deleteAccount().expect(204);
  expect(await upload.finish()).toBe(410);
  expect(await listMediaFiles(server)).toEqual([]);
});

test('an upload that is being stored leaves no file', async () => {
  const { saveFile } = server.context.mediaStore;
  let deletion;
  jest.spyOn(server.context.mediaStore, 'saveFile').mockImplementation(async (key, sourcePath) => {
    deletion = Promise.resolve(api.deleteAccount());
    await waitForBlockedQuery(server);
    await saveFile(key, sourcePath);
  });

  await api.uploadPhoto(randomUUID()).expect(201);

  expect((await deletion).status).toBe(204);
  expect(await listMediaFiles(server)).toEqual([]);
});
