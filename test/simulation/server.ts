import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startTestServer, type TestServer } from '../support/testServer';

/** Later than any real file's modification time, which the sweep compares with the server's clock. */
const START_TIME = Date.UTC(2100, 0, 1);
const TMPFS_DIRECTORY = '/dev/shm';

/** Starts the real server with a clock that only the simulation advances, and without waiting on fsync. */
export async function startSimulationServer(): Promise<TestServer> {
  const parentDirectory = existsSync(TMPFS_DIRECTORY) ? TMPFS_DIRECTORY : tmpdir();
  const mediaDirectory = await mkdtemp(join(parentDirectory, 'benchtag-simulation-'));
  const server = await startTestServer({ clock: { now: () => START_TIME }, config: { mediaDirectory } });
  const { database } = server;
  await server.restart(() => database.query(`alter database ${database.name} set synchronous_commit = off`));
  await server.context.backgroundTasks.drain();

  return {
    ...server,
    mediaDirectory,
    async stop() {
      await server.stop();
      await rm(mediaDirectory, { recursive: true });
    },
  };
}
