import { once } from 'node:events';
import net from 'node:net';
import { pipeline } from 'node:stream';
import { sql } from 'drizzle-orm';
import { noop } from 'es-toolkit';
import { runInTransaction } from '../../server/src/db/connection';
import { createApi } from '../support/serverRequests';
import { waitForBlockedQuery } from '../support/serverState';
import { createTestDatabase } from '../support/testDatabase';
import { startTestServer } from '../support/testServer';

let database;
let proxy;
let server;

/** Starts a TCP proxy on loopback in front of PostgreSQL. */
async function startDatabaseProxy(databaseUrl) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = [];
  const listener = net.createServer((socket) => {
    const upstream = net.connect(Number(port || 5432), hostname);
    sockets.push(socket, upstream);
    pipeline(socket, upstream, socket, noop);
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  const proxyPort = listener.address().port;
  const dropConnections = () => sockets.splice(0).forEach((socket) => socket.destroy());

  return {
    url: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${proxyPort}` }).href,
    dropConnections,
    resume: () => once(listener.listen(proxyPort, '127.0.0.1'), 'listening'),
    stop() {
      listener.close();
      dropConnections();
    },
  };
}

beforeAll(async () => {
  database = await createTestDatabase();
  proxy = await startDatabaseProxy(database.url);
  server = await startTestServer({ config: { databaseUrl: proxy.url } });
  await server.context.backgroundTasks.drain();
});

afterAll(async () => {
  await server?.stop();
  proxy?.stop();
  await database?.drop();
});

test('requests get a 503 during an outage and succeed after it', async () => {
  const account = await server.registerAccount();
  const api = createApi(server, account);
  async function getStatuses() {
    const responses = [
      await api.checkHealth(),
      await api.findMissingPhotos(),
      await api.logIn(account),
      await api.refresh(account),
    ];
    return responses.map(({ status }) => status);
  }

  proxy.stop();
  const outageStatuses = await getStatuses();
  await proxy.resume();

  expect(outageStatuses).toEqual([503, 503, 503, 503]);
  expect(await getStatuses()).toEqual([200, 200, 200, 200]);
});

test('a transaction that PostgreSQL terminates gets a 503 and writes nothing', async () => {
  const credentials = { email: 'terminated@example.com', password: 'any password' };
  const transaction = await database.beginTransaction('lock table sign_ins');
  const registration = Promise.resolve(createApi(server).register(credentials));
  await waitForBlockedQuery({ database });
  await database.query(
    "select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
  );
  await transaction.commit();

  expect((await registration).status).toBe(503);
  await createApi(server).register(credentials).expect(201);
});

test('a connection lost at BEGIN is released from the pool', async () => {
  const { db } = server.context;
  await db.execute(sql`select 1`);
  proxy.dropConnections();
  await expect(runInTransaction(db, async () => {})).rejects.toThrow('begin');
  expect(db.$client.totalCount).toBe(db.$client.idleCount);
});
