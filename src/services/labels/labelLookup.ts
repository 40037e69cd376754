import { eq, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { definePreparedQuery } from '../../db/preparedQuery';
import { tombstones } from '../../db/schema/localTables';
import { entries, preprintedLabels } from '../../db/schema/syncedTables';
import { selectSingleRow } from '../../db/singleRow';
import type { NetworkMonitor } from '../../types/device';
import type { AccountContext } from '../accountContext';
import { selectEntriesWithParents, type EntryWithParents } from '../entries/entryQueries';
import { getOwnBag, selectAttachedBags, type Bag } from './bags';
import type { LabelCode } from './labelCodes';

export const PULL_TIMEOUT_MS = 4000;

interface LookupOptions {
  network: Pick<NetworkMonitor, 'isOnline'>;
  syncNow: () => Promise<void>;
  onPullStart?: () => void;
}

export interface LabelMatch extends EntryWithParents {
  /** The bag that carries the code. */
  bag: Bag;
}

const getEntriesByCodeQuery = definePreparedQuery((db, kind: LabelCode['kind']) =>
  selectEntriesWithParents(db, eq(entries[kind], sql.placeholder(kind))),
);

const getBagsByCodeQuery = definePreparedQuery((db, kind: LabelCode['kind']) =>
  selectSingleRow(db, { bags: selectAttachedBags(eq(preprintedLabels[kind], sql.placeholder(kind))) }),
);

/** Several entries match if different devices gave them one short code, or claimed one blank label. */
async function selectMatchesByCode(db: Db, code: LabelCode): Promise<LabelMatch[]> {
  const ownRows = await getEntriesByCodeQuery(db, code.kind).all(code);
  const matches = ownRows.map((row) => ({ ...row, bag: getOwnBag(row.entry) }));
  const { bags } = await getBagsByCodeQuery(db, code.kind).get(code);
  for (const bag of bags) {
    const [row] = await selectEntriesWithParents(db, eq(entries.id, bag.entryId));
    if (row) matches.push({ ...row, bag });
  }
  return matches;
}

export function findEntriesByCode({ database }: AccountContext, code: LabelCode): Promise<LabelMatch[]> {
  return database.read((db) => selectMatchesByCode(db, code));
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
): Promise<LabelMatch[]> {
  const localMatches = await findEntriesByCode(account, code);
  if (localMatches.length > 0) return localMatches;
  if ((await hasTombstone(account, code)) || !(await network.isOnline())) return [];
  onPullStart?.();
  await waitForSync(syncNow);
  return findEntriesByCode(account, code);
}
