import { randomUUID } from 'node:crypto';
import { startPartialUpload } from '../support/partialUpload';
import { countStatuses, createApi } from '../support/serverRequests';
import { dumpRows, waitUntil } from '../support/serverState';
import { createTestBucket, hasTestObjectStore } from '../support/testBucket';
import { registerAccount } from '../support/testServer';
import { setUpDeployment } from './setUpDeployment';

const deployment = setUpDeployment();

test('processes that start together on an empty database all become healthy', async () => {
  const statusCounts = await countStatuses(3, async () =>
    createApi(await deployment.startProcess()).checkHealth(),
  );
  expect(statusCounts).toEqual({ 200: 3 });
});

test('a new deployment has no account', async () => {
  await deployment.startProcess();
  expect(await dumpRows(deployment.storage)).toEqual([]);
});

test.each([
  ['SMTP_URL is not set', () => ({ SMTP_URL: '' })],
  ['Cannot write to MEDIA_DIR', () => ({ MEDIA_DIR: 'main.js' })],
  [
    'Cannot migrate the database at DATABASE_URL',
    ({ DATABASE_URL }) => ({ DATABASE_URL: DATABASE_URL.replace('_test_', '_absent_') }),
  ],
])('exits at start with "%s"', async (message, getOverrides) => {
  const start = deployment.startProcess(getOverrides(deployment.storage.env));
  await expect(start).rejects.toThrow(`Exit code 1: Benchtag server: ${message}`);
});

test('names PORT when it is in use', async () => {
  const { url } = await deployment.startProcess();
  await expect(deployment.startProcess({ PORT: new URL(url).port })).rejects.toThrow('HOST and PORT');
});

test('SIGTERM refuses new connections, completes a request in flight and exits with 0', async () => {
  const server = await deployment.startProcess();
  const upload = await startPartialUpload(
    { ...deployment.storage, url: server.url },
    await registerAccount(server.url),
  );

  const exitCode = server.stop('SIGTERM');
  await waitUntil(() => server.logMessages.includes('draining'));

  await expect(createApi(server).checkHealth()).rejects.toThrow(/ECONN|hang up/);
  expect(await upload.finish()).toBe(201);
  expect(await exitCode).toBe(0);
});

(hasTestObjectStore ? describe : describe.skip)('with S3', () => {
  let bucket;
  let env;

  beforeAll(async () => {
    bucket = await createTestBucket();
    env = {
      S3_ENDPOINT: bucket.config.endpoint,
      S3_BUCKET: bucket.config.bucket,
      S3_ACCESS_KEY_ID: bucket.config.accessKeyId,
      S3_SECRET_ACCESS_KEY: bucket.config.secretAccessKey,
    };
  });
  afterAll(() => bucket?.remove());

  test('a process with another MEDIA_DIR serves a photo after its uploader has exited', async () => {
    const attachmentId = randomUUID();
    const firstServer = await deployment.startProcess(env);
    const account = await registerAccount(firstServer.url);
    await createApi(firstServer, account).uploadPhoto(attachmentId).expect(201);
    expect(await firstServer.stop()).toBe(0);

    const secondServer = await deployment.startProcess({ ...env, MEDIA_DIR: 'other-media' });
    await createApi(secondServer, account).downloadPhoto(attachmentId).expect(200);
  });

  test.each(['S3_BUCKET', 'S3_SECRET_ACCESS_KEY'])('exits at start when %s is wrong', async (name) => {
    await expect(deployment.startProcess({ ...env, [name]: 'wrong' })).rejects.toThrow(
      'Cannot open S3_BUCKET',
    );
  });
});
