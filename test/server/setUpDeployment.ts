import { createServerBuild, startServerProcess, type ServerProcess } from '../support/serverProcess';
import { createTestStorage } from '../support/testServer';

/** Builds the server once, and gives each test empty storage on which to start processes. */
export function setUpDeployment() {
  const processes: ServerProcess[] = [];
  let build;
  let storage;

  beforeAll(() => {
    build = createServerBuild();
  });
  beforeEach(async () => {
    storage = await createTestStorage();
  });
  afterEach(async () => {
    await Promise.all(processes.splice(0).map((server) => server.stop('SIGKILL')));
    await storage?.remove();
  });
  afterAll(() => build?.remove());

  return {
    get storage() {
      return storage;
    },
    async startProcess(env = {}) {
      const server = await startServerProcess(build, { ...storage.env, DATABASE_POOL_SIZE: '4', ...env });
      processes.push(server);
      return server;
    },
  };
}
