import { startPartialUpload } from '../support/partialUpload';
import { countStatuses, createApi } from '../support/serverRequests';
import { dumpRows, waitUntil } from '../support/serverState';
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
