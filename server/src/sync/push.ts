import { sql } from 'drizzle-orm';
import { applyChanges } from '../../../protocol/sync/applyChanges';
import { formatCursor, parseCursor, type Cursor } from '../../../protocol/sync/cursor';
import type { PushRequest, PushResponse } from '../../../protocol/sync/messages';
import { users } from '../auth/schema';
import type { ServerContext } from '../context';
import { runInTransaction, type Transaction } from '../db/connection';
import { defineStatement } from '../db/statement';
import { ApiError } from '../http/ApiError';
import { commitOutcome, type Head } from './commit';
import { IS_CURSOR_IN_HISTORY, type AccountCursor } from './history';
import { createRecordStore } from './recordStore';
import { syncHeads } from './schema';

// The user row is locked before the head row, as in account deletion, so the two cannot deadlock.
const upsertHead = defineStatement<AccountCursor, { version: string; token: string; isInHistory: boolean }>(
  sql`
    insert into ${syncHeads} (user_id)
    select id from ${users} where id = ${sql.placeholder('userId')} for key share
    on conflict (user_id) do update set version = ${syncHeads.version}
    returning version, token, ${IS_CURSOR_IN_HISTORY} as "isInHistory"`,
  'lock_sync_head',
);

/** Locks the account's head row until the transaction ends, creating it on the first push. */
async function lockHead(tx: Transaction, userId: string, cursor: Cursor): Promise<Head> {
  const [head] = await upsertHead(tx, { userId, ...cursor });
  if (!head) throw new ApiError('account_deleted');
  if (!head.isInHistory) throw new ApiError('history_changed');
  return { version: Number(head.version), token: head.token };
}

export function pushChanges(
  { db, clock }: ServerContext,
  userId: string,
  request: PushRequest,
): Promise<PushResponse> {
  const cursor = parseCursor(request.cursor);
  const receivedAt = clock.now();

  return runInTransaction(db, async (tx) => {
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
