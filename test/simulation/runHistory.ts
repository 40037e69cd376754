import { setTimeout } from 'node:timers/promises';
import { inspect } from 'node:util';
import type { TestServer } from '../support/testServer';
import { INVARIANT_CHECKS } from './checks/invariants';
import { ORACLE_CHECKS } from './checks/oracle';
import { Device } from './device/device';
import { readCopy } from './device/readCopy';
import { addNewDevice, healWorld } from './healing';
import { listCopyFacts } from './ledger/facts';
import { Ledger } from './ledger/ledger';
import { interceptFetch } from './network/network';
import { createRandom } from './random';
import { interleaveWork, runRandomSteps, setUpSharedRecords } from './schedule';
import { createServerAccount } from './serverAccount';
import type { World } from './world';

const DEADLOCK_TIMEOUT_MS = 50_000;

export interface HistoryResult {
  /** Empty if the history passed. Each starts with the name of its check. */
  violations: string[];
  trace: string[];
}

async function createWorld(testServer: TestServer, seed: number): Promise<World> {
  const random = createRandom(seed);
  testServer.clock.reset();
  const world: World = {
    random,
    clock: testServer.clock,
    server: await createServerAccount(testServer, random.createUuid()),
    devices: [],
    ledger: new Ledger(),
    requestFaults: [{ fault: null, weight: 1 }],
    lateRequests: [],
    trace: [],
    unexpectedErrors: [],
    interleaveWork,
  };
  world.devices.push(...['A', 'B', 'C'].map((name) => new Device(world, name)));
  return world;
}

async function findViolations(world: World): Promise<string[]> {
  const copy = readCopy(await addNewDevice(world));
  world.ledger.recordCopiedTasks(copy.rows);
  const serverCopy = await world.server.readCopy();
  const outcome = {
    world,
    serverCopy,
    ledger: world.ledger,
    rows: copy.rows,
    facts: new Set(listCopyFacts(copy)),
  };
  return Object.entries({ ...ORACLE_CHECKS, ...INVARIANT_CHECKS }).flatMap(([name, check]) =>
    check(outcome).map((detail) => `${name}: ${detail}`),
  );
}

async function simulateWorld(world: World): Promise<string[]> {
  await setUpSharedRecords(world);
  await runRandomSteps(world);
  await healWorld(world);
  return findViolations(world);
}

async function detectDeadlock(trace: string[]): Promise<never> {
  let eventCount: number;
  do {
    eventCount = trace.length;
    await setTimeout(DEADLOCK_TIMEOUT_MS, undefined, { ref: false });
  } while (trace.length > eventCount);
  throw new Error(`The history made no progress for ${DEADLOCK_TIMEOUT_MS} ms`);
}

function abbreviateUuids(line: string): string {
  return line.replace(/([0-9a-f]{6})[0-9a-f]{2}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g, '$1');
}

/** Runs the history that `seed` determines. Histories in one process must not overlap. */
export async function runHistory(testServer: TestServer, seed: number): Promise<HistoryResult> {
  const world = await createWorld(testServer, seed);
  const restoreFetch = interceptFetch(world);
  const violations: string[] = [];
  try {
    violations.push(...(await Promise.race([simulateWorld(world), detectDeadlock(world.trace)])));
  } catch (error) {
    world.unexpectedErrors.push(error);
  } finally {
    restoreFetch();
    await world.server.deleteAccount();
  }
  violations.push(...world.unexpectedErrors.map((error) => `unexpected error: ${inspect(error)}`));
  return { violations: violations.map(abbreviateUuids), trace: world.trace.map(abbreviateUuids) };
}
