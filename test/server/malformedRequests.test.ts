import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import { text } from 'node:stream/consumers';
import fc from 'fast-check';
import { errorBodySchema } from '../../protocol/errors';
import { OPERATIONS } from '../../server/src/openapi/operations';
import { createApi } from '../support/serverRequests';
import { dumpRows, listMediaFiles } from '../support/serverState';
import { createChange, createPhotoChanges } from '../support/syncChanges';
import {
  arbitraryBody,
  createJsonMutations,
  createUploadMutations,
  EXTREME_BODIES,
} from './malformedRequests';
import { setUpTestServer } from './setUpTestServer';

const SEED = Number(process.env.FUZZ_SEED ?? 1);
const RUN_COUNT = Number(process.env.FUZZ_RUN_COUNT ?? 25);
/** An accepted request deletes the account, or uses up the change ids for it. */
const SINGLE_USE_ACCOUNT_PATHS = ['/account', '/sync/changes'];

const server = setUpTestServer();
const credentials = { email: 'mutated@example.com', password: 'a valid password' };
const [putChange] = createPhotoChanges();
const patchChange = {
  ...createChange('patch', 'projects', putChange.recordId, { description: 'edited' }),
  stamps: { description: { time: null, lineage: ['edit'] } },
};

const MUTATIONS_BY_PATH = {
  '/auth/register': createJsonMutations(credentials),
  '/auth/login': createJsonMutations(credentials),
  '/auth/refresh': createJsonMutations({ refreshToken: 'token' }),
  '/auth/logout': createJsonMutations({ refreshToken: 'token' }),
  '/auth/reset-password': createJsonMutations({ email: credentials.email }),
  '/auth/reset-password/confirm': createJsonMutations({ ...credentials, code: '0000000000' }),
  '/attachments': createUploadMutations(randomUUID()),
  '/attachments/missing': createJsonMutations({ attachmentIds: [randomUUID()] }),
  '/sync/changes': createJsonMutations({ cursor: null, sentAt: 0, changes: [putChange, patchChange] }),
};

/** Uses node:http, because fetch sends no body with GET. */
async function sendRequest({ method, path }, { accessToken }, { headers, body }) {
  const request = http.request(server.url + path.replace('{id}', randomUUID()), {
    method,
    headers: {
      ...headers,
      Authorization: `Bearer ${accessToken}`,
      'Content-Length': Buffer.byteLength(body),
    },
  });
  const [response] = await once(request.end(body), 'response');
  return { status: response.statusCode, responseText: await text(response) };
}

/** Omits the rate limit counters, which a refused attempt does raise. */
async function readStoredData() {
  const rows = (await dumpRows(server)).filter((row) => !row.startsWith('rate_limits'));
  return { rows, files: await listMediaFiles(server) };
}

/** Asserts that each body is either accepted, or refused with a 4xx error that has written nothing. */
async function assertBodiesHandled(operation, bodies, examples = []) {
  let account;
  let expectedData;
  const property = fc.asyncProperty(bodies, async (body) => {
    account ??= await server.registerAccount();
    expectedData ??= await readStoredData();
    const { status, responseText } = await sendRequest(operation, account, body);
    if (status < 400) {
      expectedData = undefined;
      if (SINGLE_USE_ACCOUNT_PATHS.includes(operation.path)) account = undefined;
      return;
    }
    expect(status).toBeLessThan(500);
    expect(errorBodySchema.safeParse(JSON.parse(responseText)).success).toBe(true);
    expect(await readStoredData()).toEqual(expectedData);
  });
  await fc.assert(property, {
    seed: SEED,
    numRuns: RUN_COUNT,
    examples: examples.map((body) => [body]),
    endOnFailure: true,
  });
}

test.each(OPERATIONS)('$method $path handles malformed, oversized and deeply nested bodies', (operation) =>
  assertBodiesHandled(operation, arbitraryBody, EXTREME_BODIES),
);

test.each(OPERATIONS.filter(({ request }) => request))(
  '$method $path handles mutations of a valid body',
  (operation) => assertBodiesHandled(operation, MUTATIONS_BY_PATH[operation.path]),
);

test.each([
  ['/attachments/%E0%A4%A', 400],
  ['/attachments/%00', 404],
  ['/sync/changes?cursor=%00', 400],
  ['/sync/changes?cursor=0.0.&cursor=0.0.', 400],
  ['/sync/changes?cursor=999999999999999.999999999999999.x', 409],
])('GET %s gets a %i', async (path, expectedStatus) => {
  await createApi(server, await server.registerAccount())
    .agent.get(path)
    .expect(expectedStatus);
});
