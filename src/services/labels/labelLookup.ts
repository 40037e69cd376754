import { eq } from 'drizzle-orm';
import { tombstones } from '../../db/schema/localTables';
import { entries } from '../../db/schema/syncedTables';
import type { NetworkMonitor } from '../../types/device';
import type { AccountContext } from '../accountContext';
import { selectEntriesWithParents, type EntryWithParents } from '../entries/entryQueries';
import type { LabelCode } from './labelCodes';

export const PULL_TIMEOUT_MS = 4000;

interface LookupOptions {
  network: Pick<NetworkMonitor, 'isOnline'>;
  syncNow: () => Promise<void>;
  onPullStart?: () => void;
}

/** A short code can match several entries that were created on different devices. */
export function findEntriesByCode(
  { database }: AccountContext,
  code: LabelCode,
): Promise<EntryWithParents[]> {
  const condition = code.kind === 'id' ? eq(entries.id, code.id) : eq(entries.shortCode, code.shortCode);
  return database.read((db) => selectEntriesWithParents(db, condition));
}

async function hasTombstone({ database }: AccountContext, code: LabelCode): Promise<boolean> {
  if (code.kind !== 'id') return false;
  return database.read(async (db) => (await db.$count(tombstones, eq(tombstones.id, code.id))) > 0);
}

/** The sync continues in the background after the timeout. */
function waitForSync(syncNow: LookupOptions['syncNow']): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, PULL_TIMEOUT_MS);
    syncNow()
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
}

/** Searches this device, and again after a short pull if another device may have made the label. */
export async function lookUpLabel(
  account: AccountContext,
  code: LabelCode,
  { network, syncNow, onPullStart }: LookupOptions,
): Promise<EntryWithParents[]> {
  const localMatches = await findEntriesByCode(account, code);
  if (localMatches.length > 0) return localMatches;
  if ((await hasTombstone(account, code)) || !(await network.isOnline())) return [];
  onPullStart?.();
  await waitForSync(syncNow);
  return findEntriesByCode(account, code);
}
