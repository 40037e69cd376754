import { authSessionSchema } from '../../protocol/auth';
import { countStatuses, createApi } from '../support/serverRequests';
import { dumpRows } from '../support/serverState';
import { setUpTestServer } from './setUpTestServer';

const server = setUpTestServer();
const password = 'feeler gauge 7';

describe('POST /auth/register', () => {
  test('returns a session with the address trimmed and in lower case', async () => {
    const { body } = await createApi(server).register({ email: ' New@Example.com ', password }).expect(201);
    expect(authSessionSchema.strict().parse(body)).toEqual(body);
    expect(body.user.email).toBe('new@example.com');
  });

  test('refuses an address that is taken in another case', async () => {
    const { email } = await server.registerAccount();
    const { body } = await createApi(server).register({ email: email.toUpperCase(), password }).expect(409);
    expect(body.error.code).toBe('email_taken');
  });

  test('creates one account from concurrent requests', async () => {
    const register = () => createApi(server).register({ email: 'race@example.com', password });
    expect(await countStatuses(5, register)).toEqual({ 201: 1, 409: 4 });
  });

  test.each([
    ['The password must have at least 8 characters.', { password: 'x'.repeat(7) }],
    ['The password must have at most 128 characters.', { password: 'x'.repeat(129) }],
    ['The e-mail address is missing or not valid.', { email: 'no-at-sign' }],
  ])('answers "%s"', async (message, overrides) => {
    const { body } = await createApi(server)
      .register({ email: 'valid@example.com', password, ...overrides })
      .expect(400);
    expect(body).toEqual({ error: { code: 'invalid_request', message } });
  });

  test('stores the password as an argon2id hash', async () => {
    const { user } = await server.registerAccount();
    const [row] = await server.database.query('select password_hash from users where id = $1', [user.id]);
    expect(row.password_hash).toMatch(/^\$argon2id\$/);
  });

  test('stores no token in plain text', async () => {
    const account = await server.registerAccount();
    const dump = (await dumpRows(server)).join();
    expect(dump).not.toContain(account.accessToken);
    expect(dump).not.toContain(account.refreshToken);
  });
});

describe('POST /auth/login', () => {
  test('returns the registered user', async () => {
    const account = await server.registerAccount();
    const { body } = await createApi(server)
      .logIn({ ...account, email: account.email.toUpperCase() })
      .expect(200);
    expect(body.user).toEqual(account.user);
  });

  test('gives one and the same error for a wrong address and a wrong password', async () => {
    const { email } = await server.registerAccount();
    const wrongPassword = await createApi(server).logIn({ email, password: 'x' }).expect(400);
    const wrongAddress = await createApi(server)
      .logIn({ email: 'unknown@example.com', password })
      .expect(400);
    expect(wrongAddress.body).toEqual(wrongPassword.body);
  });

  test('accepts a password in another Unicode normalization form', async () => {
    const { email } = await server.registerAccount({ password: 'Ölpumpe défaite'.normalize('NFC') });
    await createApi(server)
      .logIn({ email, password: 'Ölpumpe défaite'.normalize('NFD') })
      .expect(200);
  });
});
