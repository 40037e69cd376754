import { z } from 'zod';
import { createApp } from '../../server/src/createApp';
import { createApi } from '../support/serverRequests';
import { createChange, createPhotoChanges } from '../support/syncChanges';
import { setUpTestServer } from './setUpTestServer';

const server = setUpTestServer();
let document;

beforeAll(async () => {
  document = (await createApi(server).agent.get('/openapi.json').expect(200)).body;
});

test('documents exactly the routes that the server has', () => {
  const servedRoutes = createApp(server.context, [])
    .router.stack.flatMap((layer) => layer.handle.stack ?? [])
    .flatMap(({ route }) =>
      Object.keys(route.methods).map((method) => `${method} ${route.path.replace(/:(\w+)/g, '{$1}')}`),
    );
  const documentedRoutes = Object.entries(document.paths).flatMap(([path, operations]) =>
    Object.keys(operations).map((method) => `${method} ${path}`),
  );
  expect(documentedRoutes.sort()).toEqual(servedRoutes.sort());
});

test('takes the limits from the validation schemas', () => {
  const { schema } = document.paths['/auth/register'].post.requestBody.content['application/json'];
  expect(schema.properties.password).toEqual({ type: 'string', minLength: 8, maxLength: 128 });
});

test('a pulled page matches its documented schema', async () => {
  const api = createApi(server, await server.registerAccount());
  await api.pushChanges([...createPhotoChanges(), createChange('delete', 'tags', 'deleted')]);
  const { schema } = document.paths['/sync/changes'].get.responses[200].content['application/json'];
  const { body } = await api.pullChanges();
  expect(z.fromJSONSchema(schema).parse(body)).toEqual(body);
});
