import { countStatuses, createApi } from '../support/serverRequests';
import { setUpTestServer } from './setUpTestServer';

const WRONG_PASSWORD = 'wrong password';

const logInFrom = (server, ip, credentials) =>
  createApi(server).logIn(credentials).set('X-Forwarded-For', ip);

describe('with the default settings', () => {
  const server = setUpTestServer();
  const guessPassword = ({ email }) => createApi(server).logIn({ email, password: WRONG_PASSWORD });

  async function createBlockedAccount() {
    const account = await server.registerAccount();
    await countStatuses(10, () => guessPassword(account));
    return account;
  }

  test('only 10 of many concurrent guesses are evaluated', async () => {
    const account = await server.registerAccount();
    expect(await countStatuses(25, () => guessPassword(account))).toEqual({ 400: 10, 429: 15 });
  });

  test('an unknown address has the same limit', async () => {
    const statusCounts = await countStatuses(11, () => guessPassword({ email: 'unknown@example.com' }));
    expect(statusCounts).toEqual({ 400: 10, 429: 1 });
  });

  test('past the limit even the correct password gets a 429 with Retry-After', async () => {
    const { body } = await createApi(server)
      .logIn(await createBlockedAccount())
      .expect(429)
      .expect('Retry-After', /^[1-9]\d*$/);
    expect(body.error.message).toMatch(/Try again in \d+ minutes/);
  });

  test('the limit ends with its window', async () => {
    const account = await createBlockedAccount();
    await server.database.query('update rate_limits set expire = 1');
    await createApi(server).logIn(account).expect(200);
  });

  test('a password reset lifts the limit', async () => {
    const { email, password } = await createBlockedAccount();
    await createApi(server).requestReset({ email });
    await createApi(server).confirmReset({ email, password, code: await server.readResetCode(email) });
    await createApi(server).logIn({ email, password }).expect(200);
  });

  test('successful logins are not counted', async () => {
    const account = await server.registerAccount();
    for (let count = 0; count < 11; count++) await createApi(server).logIn(account).expect(200);
  });

  test('30 people behind one IP address can register, mistype twice and sign in', async () => {
    const statusCounts = await countStatuses(30, async () => {
      const account = await server.registerAccount();
      await guessPassword(account).expect(400);
      await guessPassword(account).expect(400);
      return createApi(server).logIn(account);
    });
    expect(statusCounts).toEqual({ 200: 30 });
  });

  test('X-Forwarded-For is ignored', async () => {
    const credentials = { email: 'forwarded@example.com', password: WRONG_PASSWORD };
    const statusCounts = await countStatuses(11, (index) =>
      logInFrom(server, `192.0.2.${index}`, credentials),
    );
    expect(statusCounts).toEqual({ 400: 10, 429: 1 });
  });

  test('reset mails to one address are limited', async () => {
    const account = await server.registerAccount();
    expect(await countStatuses(6, () => createApi(server).requestReset(account))).toEqual({ 202: 5, 429: 1 });
  });
});

describe('behind a trusted proxy', () => {
  const server = setUpTestServer({ config: { trustedProxyCount: 1 } });

  test('guesses from one IP address do not block the owner at another', async () => {
    const account = await server.registerAccount();
    await countStatuses(110, () => logInFrom(server, '192.0.2.1', { ...account, password: WRONG_PASSWORD }));
    await logInFrom(server, '192.0.2.2', account).expect(200);
  });

  test('an IPv6 /64 counts as one IP address', async () => {
    const credentials = { email: 'ipv6@example.com', password: WRONG_PASSWORD };
    const statusCounts = await countStatuses(11, (index) =>
      logInFrom(server, `2001:db8::${index}`, credentials),
    );
    expect(statusCounts).toEqual({ 400: 10, 429: 1 });
  });

  test('wrong reset codes are counted per account across IP addresses', async () => {
    const { email, password } = await server.registerAccount();
    const statusCounts = await countStatuses(31, (index) =>
      createApi(server)
        .confirmReset({ email, password, code: '0000000000' })
        .set('X-Forwarded-For', `192.0.2.${index}`),
    );
    expect(statusCounts).toEqual({ 400: 30, 429: 1 });
  });
});
