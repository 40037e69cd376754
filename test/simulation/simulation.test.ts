import { range } from 'es-toolkit';
import { TABLE_NAMES } from '../../protocol/records/metadata';
import type { TestServer } from '../support/testServer';
import { LEDGER_TABLE_NAMES } from './ledger/tables';
import { runHistory } from './runHistory';
import { startSimulationServer } from './server';

const HISTORY_COUNT = 40;

let server: TestServer;

beforeAll(async () => {
  server = await startSimulationServer();
});

afterAll(() => server?.stop());

// `npm run soak -- --histories 1 --seed S` prints the trace of a failing seed.
test.each(range(1, HISTORY_COUNT + 1))('the history with seed %i loses nothing', async (seed) => {
  const { violations } = await runHistory(server, seed);

  expect(violations).toEqual([]);
});

test('a seed replays the same history', async () => {
  const firstRun = await runHistory(server, 0);
  const secondRun = await runHistory(server, 0);

  expect(secondRun.trace).toEqual(firstRun.trace);
});

test('the ledger declares every synced table', () => {
  expect(new Set(LEDGER_TABLE_NAMES)).toEqual(new Set(TABLE_NAMES));
});
