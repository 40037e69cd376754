import { randomBytes } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import { applyChanges } from '../../../protocol/sync/applyChanges';
import { formatCursor, parseCursor, type Cursor } from '../../../protocol/sync/cursor';
import type { PushRequest, PushResponse } from '../../../protocol/sync/messages';
import type { ServerRecord } from '../../../protocol/sync/serverRecord';
import { users } from '../auth/schema';
import type { ServerContext } from '../context';
import type { Transaction } from '../db/connection';
import { ApiError } from '../http/ApiError';
import { isCursorInHistory } from './history';
import { createRecordStore, insertAppliedChangeIds, upsertRecords } from './recordStore';
import { syncCommits, syncHeads } from './schema';

interface Head {
  version: number;
  token: string;
}

/** Locks the account's head row until the transaction ends, creating it on the first push. */
async function lockHead(tx: Transaction, userId: string, cursor: Cursor): Promise<Head> {
  // The user row is locked before the head row, as in account deletion, so the two cannot deadlock.
  const [head] = await tx
    .insert(syncHeads)
    .select(sql`select id, 0, '' from ${users} where id = ${userId} for key share`)
    .onConflictDoUpdate({ target: syncHeads.userId, set: { version: syncHeads.version } })
    .returning({
      version: syncHeads.version,
      token: syncHeads.token,
      isInHistory: isCursorInHistory(userId, cursor),
    });
  if (!head) throw new ApiError('account_deleted');
  if (!head.isInHistory) throw new ApiError('history_changed');
  return head;
}

async function commitRecords(
  tx: Transaction,
  userId: string,
  records: ServerRecord[],
  head: Head,
): Promise<Head> {
  if (records.length === 0) return head;
  const nextHead = { version: head.version + records.length, token: randomBytes(9).toString('base64url') };
  await upsertRecords(tx, userId, records, head.version);
  await tx.insert(syncCommits).values({ userId, ...nextHead });
  await tx.update(syncHeads).set(nextHead).where(eq(syncHeads.userId, userId));
  return nextHead;
}

export function pushChanges(
  { db, clock }: ServerContext,
  userId: string,
  request: PushRequest,
): Promise<PushResponse> {
  const cursor = parseCursor(request.cursor);
  const receivedAt = clock.now();

  return db.transaction(async (tx) => {
    const previousHead = await lockHead(tx, userId, cursor);
    const outcome = await applyChanges(createRecordStore(tx, userId), request, receivedAt);
    const head = await commitRecords(tx, userId, outcome.writtenRecords, previousHead);
    await insertAppliedChangeIds(tx, userId, outcome.appliedChangeIds);

    const isUpToDate = cursor.position === previousHead.version && outcome.isKnownToSender;
    const position = isUpToDate ? head.version : cursor.position;
    return {
      results: outcome.results,
      cursor: formatCursor({ position, commitVersion: head.version, commitToken: head.token }),
    };
  });
}
