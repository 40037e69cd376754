import { randomUUID } from 'node:crypto';
import { createApi } from '../support/serverRequests';
import { setUpTestServer } from './setUpTestServer';

const server = setUpTestServer();

const findLoggedValues = (values) => values.filter((value) => server.logLines.join().includes(value));

test('a request is logged with its route pattern and status', async () => {
  await createApi(server, await server.registerAccount()).downloadPhoto(randomUUID());
  expect(JSON.parse(server.logLines.at(-1)).res).toEqual({
    method: 'GET',
    route: '/attachments/:id',
    statusCode: 404,
  });
});

test('the log holds no secret, address or user text', async () => {
  const account = await server.registerAccount();
  const { email, password, accessToken, refreshToken } = account;
  const api = createApi(server, account);
  await api.logIn(account);
  await api.agent.get('/private-text?search=private-text');
  await api.agent.post('/auth/login').type('json').send('private-text');
  await api.refresh(account);
  await api.requestReset(account);
  const code = await server.readResetCode(email);
  await api.confirmReset({ email, code, password }).expect(204);

  expect(
    findLoggedValues([email, password, accessToken, refreshToken, code, 'private-text', '127.0.0.1']),
  ).toEqual([]);
});

test('a failed query is logged with its code and without its parameters', async () => {
  const email = 'refused@example.com';
  await server.database.query(`alter table users add check (email <> '${email}')`);
  await createApi(server).register({ email, password: 'any password' }).expect(500);

  expect(JSON.parse(server.logLines.at(-1)).err.cause.code).toBe('23514');
  expect(findLoggedValues([email, '$argon2id'])).toEqual([]);
});
