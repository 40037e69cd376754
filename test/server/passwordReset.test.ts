import { LANGUAGES } from '../../protocol/languages';
import { createHttpAuthApi } from '../../src/services/api/httpAuthApi';
import { countStatuses, createApi } from '../support/serverRequests';
import { dumpRows, waitForBlockedQuery } from '../support/serverState';
import { setUpTestServer } from './setUpTestServer';

const NEW_PASSWORD = 'a new password';

const server = setUpTestServer();
let account;
beforeEach(async () => {
  account = await server.registerAccount();
});

async function requestCode({ email } = account) {
  await createApi(server).requestReset({ email }).expect(202);
  return server.readResetCode(email);
}

const confirmCode = (code) =>
  createApi(server).confirmReset({ email: account.email, code, password: NEW_PASSWORD });

test('the mailed code replaces the password', async () => {
  await confirmCode(await requestCode()).expect(204);
  await createApi(server).logIn(account).expect(400);
  await createApi(server)
    .logIn({ ...account, password: NEW_PASSWORD })
    .expect(200);
});

test.each([
  ['de-AT', '15 Minuten gültig'],
  ['uk, pl;q=0.8, en;q=0.5', 'ważny przez 15 minut.'],
  ['ja', 'within 15 minutes'],
  [';;=', 'within 15 minutes'],
])('with Accept-Language %j the mail says %j', async (header, expected) => {
  await createApi(server).requestReset(account).set('Accept-Language', header).expect(202);
  await server.readResetCode(account.email);
  expect(server.mails.at(-1).text).toContain(expected);
});

test.each(LANGUAGES.slice(1))("the app's client gets a translated mail in %s", async (language) => {
  await createHttpAuthApi(server.url).requestPasswordReset(account.email, language);
  await server.readResetCode(account.email);
  expect(server.mails.at(-1).subject).not.toBe('Reset your Benchtag password');
});

test('a reset ends every sign-in', async () => {
  await confirmCode(await requestCode());
  await createApi(server, account).findMissingPhotos().expect(401);
  await createApi(server).refresh(account).expect(401);
});

test('a code may be typed in lower case with a hyphen', async () => {
  const code = await requestCode();
  await confirmCode(`${code.slice(0, 5)}-${code.slice(5)}`.toLowerCase()).expect(204);
});

test('a code works once, also under concurrent requests', async () => {
  const code = await requestCode();
  expect(await countStatuses(3, () => confirmCode(code))).toEqual({ 204: 1, 400: 2 });
});

test('a code expires after 15 minutes', async () => {
  const code = await requestCode();
  server.clock.advance(15 * 60_000);
  expect((await confirmCode(code)).body.error.code).toBe('invalid_reset_code');
});

test('a new code cancels the earlier one', async () => {
  const earlierCode = await requestCode();
  const laterCode = await requestCode();
  await confirmCode(earlierCode).expect(400);
  await confirmCode(laterCode).expect(204);
});

test('a code is not stored in plain text', async () => {
  const code = await requestCode();
  expect((await dumpRows(server)).join()).not.toContain(code);
});

test('an unknown address gets a 202 and no mail', async () => {
  await expect(requestCode({ email: 'unknown@example.com' })).rejects.toThrow('No mail');
});

test('the response does not wait for the lookup of the address', async () => {
  const transaction = await server.database.beginTransaction('lock table users');
  await createApi(server).requestReset(account).expect(202);
  await transaction.commit();
});

test('a login that overlaps a password change creates no sign-in', async () => {
  const transaction = await server.database.beginTransaction(
    "update users set password_hash = 'changed' where id = $1",
    [account.user.id],
  );
  const login = Promise.resolve(createApi(server).logIn(account));
  await waitForBlockedQuery(server);
  await transaction.commit();
  expect((await login).status).toBe(400);
});
