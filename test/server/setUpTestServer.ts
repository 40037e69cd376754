import { startTestServer, type TestServer, type TestServerOptions } from '../support/testServer';

/** Runs one server for the enclosing suite. The returned object is filled in before the first test. */
export function setUpTestServer(options?: TestServerOptions): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startTestServer(options));
    await server.context.backgroundTasks.drain();
  });
  afterEach(() => {
    jest.restoreAllMocks();
    server.clock?.reset();
  });
  afterAll(() => server.stop?.());
  return server;
}
