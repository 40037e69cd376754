import { createApp } from '../../server/src/createApp';
import { createApi } from '../support/serverRequests';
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
