import { sql } from 'drizzle-orm';
import { applyChanges } from '../../../protocol/sync/applyChanges';
import { formatCursor, parseCursor, type Cursor } from '../../../protocol/sync/cursor';
import type { PushRequest, PushResponse } from '../../../protocol/sync/messages';
import { createPage } from '../../../protocol/sync/serverRecord';
import { users } from '../auth/schema';
import type { ServerContext } from '../context';
import { runInTransaction, type Transaction } from '../db/connection';
import { defineStatement } from '../db/statement';
import { ApiError } from '../http/ApiError';
import { commitOutcome, type Head } from './commit';
import { IS_CURSOR_IN_HISTORY, type AccountCursor } from './history';
import { createRecordStore } from './recordStore';
import { syncHeads } from './schema';

/** More records could exceed the byte limit of a page. */
const MAX_ECHOED_RECORD_COUNT = 12;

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

/** The response has the requested page only if that takes no further query. */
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

    const { results, writtenRecords, isKnownToSender } = outcome;
    const createCursor = (position: number) =>
      formatCursor({ position, commitVersion: head.version, commitToken: head.token });
    if (cursor.position !== previousHead.version) return { results, cursor: createCursor(cursor.position) };

    // The sender was up to date, so it lacks at most the records of this push.
    const unknownRecords = isKnownToSender ? [] : writtenRecords;
    const hasPage = request.includePage && unknownRecords.length <= MAX_ECHOED_RECORD_COUNT;
    return {
      results,
      cursor: createCursor(isKnownToSender ? head.version : cursor.position),
      page: hasPage ? createPage(unknownRecords, createCursor(head.version), false) : undefined,
    };
  });
}
