import { once } from 'node:events';
import http from 'node:http';
import { gzipSync } from 'node:zlib';
import { LIMITS } from '../../protocol/limits';
import { createApi } from '../support/serverRequests';
import { createPhotoChanges } from '../support/syncChanges';
import { setUpTestServer } from './setUpTestServer';

const server = setUpTestServer();

/** Sends a valid logout request whose body is padded to `byteCount` before compression. */
function postGzipBody(byteCount) {
  return fetch(`${server.url}/auth/logout`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' },
    body: gzipSync('{"refreshToken":"token"}'.padEnd(byteCount)),
  });
}

test('accepts a gzip body that inflates to exactly 5 MB', async () => {
  expect((await postGzipBody(LIMITS.jsonBodyBytes)).status).toBe(204);
});

test('refuses a gzip body that inflates past 5 MB', async () => {
  const response = await postGzipBody(LIMITS.jsonBodyBytes + 1);
  expect(response.status).toBe(413);
  expect((await response.json()).error.message).toBe('The request is larger than 5 MB.');
});

test('refuses a huge Content-Length without waiting for the body', async () => {
  const request = http.request(`${server.url}/auth/login`, {
    method: 'POST',
    headers: { 'Content-Length': 1e9 },
  });
  request.flushHeaders();
  const [response] = await once(request, 'response');
  response.destroy();
  expect(response.statusCode).toBe(413);
});

test('answers an unknown route with a JSON error', async () => {
  const { body } = await createApi(server).agent.get('/unknown').expect(404);
  expect(body.error.code).toBe('not_found');
});

test('sends no CORS header and none that only HTML needs', async () => {
  const { headers } = await createApi(server).checkHealth().set('Origin', 'https://example.com');
  expect(Object.keys(headers).sort()).toEqual([
    'cache-control',
    'connection',
    'content-length',
    'content-type',
    'date',
    'strict-transport-security',
    'vary',
    'x-content-type-options',
  ]);
});

test('compresses a large response', async () => {
  await createApi(server).agent.get('/openapi.json').expect('Content-Encoding', 'gzip');
});

test("an idle sync takes under 1 KB with a phone's request headers", async () => {
  const account = await server.registerAccount();
  const { body } = await createApi(server, account).pushChanges(createPhotoChanges());
  const request = http.get(`${server.url}/sync/changes?cursor=${body.cursor}`, {
    agent: new http.Agent({ keepAlive: true }),
    headers: {
      Authorization: `Bearer ${account.accessToken}`,
      Accept: 'application/json',
      'Accept-Encoding': 'gzip, deflate, br',
      'Accept-Language': 'en-GB,en;q=0.9',
      'User-Agent': 'Benchtag/1 CFNetwork/1568.100.1 Darwin/24.0.0',
    },
  });
  const [response] = await once(request, 'response');
  const { socket } = response;
  await once(response.resume(), 'end');
  expect(response.statusCode).toBe(200);
  expect(socket.bytesWritten + socket.bytesRead).toBeLessThan(1000);
});
