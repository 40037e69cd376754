import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { parseCursor } from '../../protocol/sync/cursor';
import { countStatuses, createApi, createJpegBytes } from '../support/serverRequests';
import { createPhotoChanges } from '../support/syncChanges';
import { registerAccount } from '../support/testServer';
import { setUpDeployment } from './setUpDeployment';

const DEVICE_COUNT = 6;
const STEPS_PER_DEVICE = 16;
const STEP_COUNT = DEVICE_COUNT * STEPS_PER_DEVICE;
const PHOTO_BYTES = 100_000;

const deployment = setUpDeployment();
let servers;
let account;

beforeEach(async () => {
  servers = await Promise.all([deployment.startProcess(), deployment.startProcess()]);
  account = await registerAccount(servers[0].url);
});

test('nothing acknowledged is lost or applied twice when one of two processes is killed under load', async () => {
  const apis = servers.map((server) => createApi(server, account));
  const survivorApi = apis[1];
  const acknowledgedSteps = [];
  let retryCount = 0;

  async function sendWithFailover(api, sendRequest) {
    const response = await sendRequest(api).catch(() => {
      retryCount += 1;
      return sendRequest(survivorApi);
    });
    expect(response.ok).toBe(true);
  }

  async function runDevice(deviceIndex) {
    for (const index of range(deviceIndex, deviceIndex + STEPS_PER_DEVICE)) {
      const attachmentId = randomUUID();
      const [photo, changes] = [createJpegBytes(PHOTO_BYTES), createPhotoChanges(attachmentId)];
      await sendWithFailover(apis[index % 2], (api) => api.uploadPhoto(attachmentId, photo));
      await sendWithFailover(apis[(index + 1) % 2], (api) => api.pushChanges(changes));
      acknowledgedSteps.push({ attachmentId, photo, changes });
      if (acknowledgedSteps.length === STEP_COUNT / 2) await servers[0].stop('SIGKILL');
    }
  }

  await Promise.all(range(DEVICE_COUNT).map(runDevice));

  expect(retryCount).toBeGreaterThan(0);
  const { body: page } = await survivorApi.pullChanges();
  const pulledIds = Object.values(page.records)
    .flat()
    .map(({ id }) => id);
  const expectedIds = acknowledgedSteps.flatMap(({ changes }) => changes.map(({ recordId }) => recordId));
  expect(pulledIds.sort()).toEqual(expectedIds.sort());
  expect(parseCursor(page.cursor).position).toBe(expectedIds.length);
  for (const { attachmentId, photo } of acknowledgedSteps) {
    await survivorApi.downloadPhoto(attachmentId).expect(200, photo);
  }
  const [usage] = await deployment.storage.database.query('select byte_count from photo_usage');
  expect(Number(usage.byte_count)).toBe(STEP_COUNT * PHOTO_BYTES);
});

test('two processes share one rate limit', async () => {
  const statusCounts = await countStatuses(16, (index) =>
    createApi(servers[index % 2]).logIn({ ...account, password: 'wrong' }),
  );
  expect(statusCounts).toEqual({ 400: 10, 429: 6 });
});

test('a rate limit outlives the process that counted the attempts', async () => {
  await countStatuses(10, () => createApi(servers[0]).logIn({ ...account, password: 'wrong' }));
  await servers[0].stop('SIGKILL');
  await createApi(servers[1]).logIn(account).expect(429);
});
