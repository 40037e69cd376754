import { sql } from 'drizzle-orm';
import { applyChanges } from '../../../protocol/sync/applyChanges';
import { formatCursor, parseCursor, type Cursor } from '../../../protocol/sync/cursor';
import type { PushRequest, PushResponse } from '../../../protocol/sync/messages';
import { users } from '../auth/schema';
import type { ServerContext } from '../context';
import type { Transaction } from '../db/connection';
import { ApiError } from '../http/ApiError';
import { commitOutcome, type Head } from './commit';
import { isCursorInHistory } from './history';
import { createRecordStore } from './recordStore';
import { syncHeads } from './schema';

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
    const head = await commitOutcome(tx, userId, outcome, previousHead);

    const isUpToDate = cursor.position === previousHead.version && outcome.isKnownToSender;
    const position = isUpToDate ? head.version : cursor.position;
    return {
      results: outcome.results,
      cursor: formatCursor({ position, commitVersion: head.version, commitToken: head.token }),
    };
  });
}
