import { randomUUID } from 'node:crypto';
import { pick } from 'es-toolkit';
import { OPERATIONS } from '../../server/src/openapi/operations';
import { createApi, createJpegBytes } from '../support/serverRequests';
import { dumpRows } from '../support/serverState';
import { createChange, createPhotoChanges } from '../support/syncChanges';
import { setUpTestServer } from './setUpTestServer';

const server = setUpTestServer();
const photo = createJpegBytes();
const password = 'the other password';

function createIdentifiers() {
  const attachmentId = randomUUID();
  return {
    userId: randomUUID(),
    email: `${randomUUID()}@example.com`,
    attachmentId,
    changes: createPhotoChanges(attachmentId),
    cursor: '4.4.unknown',
  };
}

async function createOwner() {
  const identifiers = createIdentifiers();
  const account = await server.registerAccount(identifiers);
  const api = createApi(server, account);
  await api.uploadPhoto(identifiers.attachmentId, photo).expect(201);
  await api.requestReset(account);
  await server.readResetCode(account.email);
  const { body } = await api.pushChanges(identifiers.changes);
  expect(body.results).toEqual(Array(4).fill({ status: 'applied' }));
  return { ...identifiers, userId: account.user.id, cursor: body.cursor, api };
}

const pushAs = (operation, api, { changes }) =>
  api.pushChanges(changes.map(({ table, recordId }) => createChange(operation, table, recordId)));

/** For each route, the requests that `account` sends with the identifiers of `target`. */
const REQUESTS_BY_ROUTE = {
  'post /auth/login': (api, target) => [api.logIn({ email: target.email, password })],
  'post /auth/refresh': (api, target) => [api.refresh({ refreshToken: target.userId })],
  'post /auth/logout': (api, { userId }, account) => [api.logOut(account).send({ userId })],
  'post /auth/reset-password': (api, target) => [api.requestReset(target)],
  'post /auth/reset-password/confirm': async (api, { email }, account) => {
    await api.requestReset(account);
    return [api.confirmReset({ email, password, code: await server.readResetCode(account.email) })];
  },
  'delete /account': (api, { userId }) => [api.deleteAccount().query({ userId }).send({ userId })],
  'post /attachments': (api, { userId, attachmentId }) => [
    api.uploadPhoto(attachmentId).field({ userId }),
    api.uploadPhoto(`../${userId}/${attachmentId}`),
  ],
  'post /attachments/missing': (api, target) => [api.findMissingPhotos([target.attachmentId])],
  'get /attachments/{id}': (api, target) => getAttachmentPaths(target).map(api.downloadPhoto),
  'delete /attachments/{id}': (api, target) => getAttachmentPaths(target).map(api.deletePhoto),
  'get /sync/changes': (api, { userId, cursor }) => [
    api.pullChanges().query({ userId }),
    api.pullChanges(cursor),
  ],
  'post /sync/changes': (api, target) => [
    api.pushChanges([], target.cursor),
    pushAs('patch', api, target),
    api.pushChanges(target.changes.slice(1)),
    api.pushChanges(target.changes),
    pushAs('delete', api, target),
  ],
};
/** Registration has its own test, since its 409 must reveal that an address is taken. */
const EXEMPT_ROUTES = ['post /auth/register', 'get /health', 'get /openapi.json'];

function getAttachmentPaths({ userId, attachmentId }) {
  return [attachmentId, encodeURIComponent(`../${userId}/${attachmentId}`)];
}

/** Sends the route's requests from a new account. Masks the values that differ between any two runs. */
async function collectResponses(route, target) {
  const account = await server.registerAccount({ password });
  const responses = [];
  for (const request of await REQUESTS_BY_ROUTE[route](createApi(server, account), target, account)) {
    responses.push(pick(await request, ['status', 'body']));
  }
  return JSON.stringify(responses)
    .replaceAll(account.user.id, 'USER_ID')
    .replaceAll(target.attachmentId, 'ATTACHMENT_ID')
    .replace(/("cursor":"\d+\.\d+\.)[\w-]+/g, '$1TOKEN');
}

/** Omits the reset code, which anyone may have replaced and mailed to the owner. */
async function readOwnerData({ userId, attachmentId, api }) {
  return {
    rows: (await dumpRows(server)).filter((row) => row.includes(userId) && !row.startsWith('reset_codes')),
    photo: (await api.downloadPhoto(attachmentId).expect(200)).body,
  };
}

test('every route is covered', () => {
  const routes = OPERATIONS.map(({ method, path }) => `${method} ${path}`);
  expect([...Object.keys(REQUESTS_BY_ROUTE), ...EXEMPT_ROUTES].sort()).toEqual(routes.sort());
});

describe.each(Object.keys(REQUESTS_BY_ROUTE))('%s', (route) => {
  test("answers for another account's identifiers as it does for unknown ones", async () => {
    const owner = await createOwner();
    expect(await collectResponses(route, owner)).toBe(await collectResponses(route, createIdentifiers()));
  });

  test("leaves another account's data unchanged", async () => {
    const owner = await createOwner();
    const expectedData = await readOwnerData(owner);
    await collectResponses(route, owner);
    expect(await readOwnerData(owner)).toEqual(expectedData);
  });
});

test("registering another account's address leaves its data unchanged", async () => {
  const owner = await createOwner();
  const expectedData = await readOwnerData(owner);
  await createApi(server).register({ email: owner.email, password }).expect(409);
  expect(await readOwnerData(owner)).toEqual(expectedData);
});

test.each(OPERATIONS.filter(({ requiresToken }) => requiresToken))(
  '$method $path requires a token',
  async ({ method, path }) => {
    await createApi(server).agent[method](path.replace('{id}', randomUUID())).expect(401);
  },
);
