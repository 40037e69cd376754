import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { User } from '../../protocol/auth';
import { openAccount } from '../../src/services/account';
import { createNodeServices } from './nodeServices';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A clock that moves only when told to. */
export function createManualClock(start = '2026-06-15T12:00:00Z') {
  let time = Date.parse(start);
  return {
    now: () => time,
    advance(durationMs: number) {
      time += durationMs;
    },
  };
}

export type TestAccount = Awaited<ReturnType<typeof openTestAccount>>;

/** Opens an account on real SQLite in a temporary directory. */
export async function openTestAccount(
  user: User = { id: randomUUID(), email: 'owner@example.com', createdAt: '2026-01-01T00:00:00Z' },
  clock = createManualClock(),
  directory = mkdtempSync(join(tmpdir(), 'benchtag-account-')),
  createServices = createNodeServices,
) {
  const account = await openAccount(createServices(directory, clock), user);
  return {
    ...account,
    clock,
    user,
    directory,
    async dispose() {
      await account.database.close();
      rmSync(directory, { recursive: true, force: true });
    },
  };
}

/** Closes the account and opens its files again, as a relaunch of the app does. */
export async function reopenTestAccount(account: TestAccount): Promise<TestAccount> {
  await account.database.close();
  return openTestAccount(account.user, account.clock, account.directory);
}
