import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';
import { createHttpAuthApi } from '../../src/services/api/httpAuthApi';
import { createHttpStorageApi } from '../../src/services/api/httpStorageApi';

const CREDENTIALS = { email: 'technician@example.com', password: 'torque-wrench' };
const UNREACHABLE = { name: 'NetworkError', reason: 'unreachable' };

let server;

async function startServer(handleRequest) {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${server.address().port}`;
  const files = { writeBytes: jest.fn(), openBlob: async () => new Blob(['photo']) };
  return { url, files, auth: createHttpAuthApi(url), storage: createHttpStorageApi(url, files) };
}

function startHtmlServer(status) {
  return startServer((request, response) => {
    response.writeHead(status, { 'Content-Type': 'text/html' }).end('<html>Accept the terms</html>');
  });
}

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
  server.closeAllConnections();
  server.close();
});

describe.each([200, 401, 403, 404, 410, 511])('an HTML page with status %i', (status) => {
  test.each([
    ['login', ({ auth }) => auth.login(CREDENTIALS)],
    ['refreshSession', ({ auth }) => auth.refreshSession('token')],
    ['requestPasswordReset', ({ auth }) => auth.requestPasswordReset(CREDENTIALS.email, 'en')],
    ['deleteAccount', ({ auth }) => auth.deleteAccount('token')],
    [
      'uploadAttachment',
      ({ storage }) => storage.uploadAttachment('token', { attachmentId: 'a', entryId: 'e' }, 'a.jpg'),
    ],
    ['downloadAttachment', ({ storage }) => storage.downloadAttachment('token', 'a', 'a.jpg')],
    ['deleteAttachment', ({ storage }) => storage.deleteAttachment('token', 'a')],
    ['pullChanges', ({ storage }) => storage.pullChanges('token', null)],
  ])('counts as no response to %s', async (_name, callApi) => {
    await expect(callApi(await startHtmlServer(status))).rejects.toMatchObject(UNREACHABLE);
  });
});

test.each([
  [413, 'body_too_large'],
  [429, 'rate_limited'],
  [502, 'unavailable'],
])("a reverse proxy's status %i becomes %s", async (status, code) => {
  const { auth } = await startHtmlServer(status);

  await expect(auth.login(CREDENTIALS)).rejects.toMatchObject({ name: 'ApiError', status, code });
});

test('an unknown error code keeps the message of the server', async () => {
  const error = { code: 'upgrade_required', message: 'Update the app.' };
  const { auth } = await startServer((request, response) =>
    response.writeHead(426).end(JSON.stringify({ error })),
  );

  await expect(auth.login(CREDENTIALS)).rejects.toMatchObject({ status: 426, ...error });
});

test('a redirect is not followed', async () => {
  const paths = [];
  const { auth } = await startServer((request, response) => {
    paths.push(request.url);
    response.writeHead(307, { Location: '/portal' }).end();
  });

  await expect(auth.login(CREDENTIALS)).rejects.toMatchObject(UNREACHABLE);
  expect(paths).toEqual(['/auth/login']);
});

test('a base URL may have a path and a trailing slash', async () => {
  const paths = [];
  const { url } = await startServer((request, response) => {
    paths.push(request.url);
    response.writeHead(204).end();
  });

  await createHttpAuthApi(`${url}/api/`).logout('token');

  expect(paths).toEqual(['/api/auth/logout']);
});

test('a login whose response body stalls times out after 15 seconds', async () => {
  const { auth } = await startServer((request, response) => response.writeHead(200).write('{"user":'));
  const fetchSpy = jest.spyOn(globalThis, 'fetch');
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });

  const login = auth.login(CREDENTIALS);
  await fetchSpy.mock.results[0].value;
  jest.advanceTimersByTime(15_000);

  await expect(login).rejects.toMatchObject({ name: 'NetworkError', reason: 'timeout' });
});

test('a truncated download writes no file', async () => {
  const { storage, files } = await startServer((request, response) => {
    response.writeHead(200, { 'Content-Length': 1000 });
    response.write(Buffer.from([0xff, 0xd8, 0xff, 0xe0]), () => response.destroy());
  });

  await expect(storage.downloadAttachment('token', 'a', 'a.jpg')).rejects.toMatchObject(UNREACHABLE);
  expect(files.writeBytes).not.toHaveBeenCalled();
});

describe('a download whose body ends without an error', () => {
  const JPEG = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0xff, 0xd9);

  async function downloadBytes(bytes, headers) {
    const { storage, files } = await startHtmlServer(500);
    jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response(bytes, { headers }));
    await storage.downloadAttachment('token', 'a', 'a.jpg');
    return files.writeBytes.mock.lastCall[1];
  }

  test.each([{ 'Content-Length': '6' }, {}])('is rejected if truncated, with headers %j', async (headers) => {
    await expect(downloadBytes(JPEG.slice(0, 4), headers)).rejects.toMatchObject(UNREACHABLE);
  });

  test.each([{ 'Content-Length': '6' }, {}, { 'Content-Length': '26', 'Content-Encoding': 'gzip' }])(
    'is stored if complete, with headers %j',
    async (headers) => {
      expect([...(await downloadBytes(JPEG, headers))]).toEqual([...JPEG]);
    },
  );
});

test('a large push is sent gzipped', async () => {
  const pushRequest = { cursor: null, sentAt: 0, changes: [{ note: '泵盖 Болт '.repeat(1000) }] };
  let received;
  const { storage } = await startServer(async (request, response) => {
    received = { encoding: request.headers['content-encoding'], body: await buffer(request) };
    response.end(JSON.stringify({ cursor: '0.0.', results: [] }));
  });

  await storage.pushChanges('token', pushRequest);

  expect(received.encoding).toBe('gzip');
  expect(JSON.parse(gunzipSync(received.body).toString())).toEqual(pushRequest);
});

test('a check of 2,500 photos is split into requests within the limit', async () => {
  const attachmentIds = Array.from({ length: 2500 }, () => randomUUID());
  const batchSizes = [];
  const { storage } = await startServer(async (request, response) => {
    const json = gunzipSync(await buffer(request)).toString();
    batchSizes.push(JSON.parse(json).attachmentIds.length);
    response.end(json);
  });

  expect(await storage.findMissingAttachments('token', attachmentIds)).toEqual(attachmentIds);
  expect(batchSizes).toEqual([1000, 1000, 500]);
});
