import { isNull } from 'drizzle-orm';
import { noop } from 'es-toolkit';
import { parseCursor } from '../../../protocol/sync/cursor';
import type { PullResponse } from '../../../protocol/sync/messages';
import type { Db } from '../../db/database';
import { definePreparedQuery } from '../../db/preparedQuery';
import { outbox } from '../../db/schema/localTables';
import { hasErrorCode } from '../../services/api/errors';
import { findPendingDeletion, getPendingDeletion } from '../../services/deletion/undoableDeletion';
import { listOpenRecordIds } from '../../services/openForms';
import type { SyncContext } from '../syncContext';
import { applyPage } from './applyPage';
import { pushBatch, type Prefetched } from './push';
import { enqueueFullResend } from './resend';
import { readCursor, rewindCursorIfNeeded } from './syncCursor';

/** Receives the pulled fraction, from 0 to 1, after each page that is not the last. */
type ProgressListener = (fraction: number) => void;

const getPendingChangeQuery = definePreparedQuery((db) =>
  db.select({ sequence: outbox.sequence }).from(outbox).where(isNull(outbox.refusal)).limit(1),
);

export async function hasPendingChanges(db: Db): Promise<boolean> {
  return Boolean(await getPendingChangeQuery(db).get());
}

/** Returns false if a local write interrupted the pull. */
async function pullPages(
  { account, storage, authorize }: SyncContext,
  onProgress: ProgressListener,
  firstPage?: PullResponse,
) {
  const fetchPage = (cursor: string | null) => authorize((token) => storage.pullChanges(token, cursor));
  let page = firstPage ?? (await fetchPage(await account.database.read(readCursor)));

  for (;;) {
    // The next page downloads while this one is stored. If it is never awaited, its error is irrelevant.
    const nextPage = page.hasMore ? fetchPage(page.cursor) : null;
    nextPage?.catch(noop);
    const isApplied = await account.database.write(
      (tx) => applyPage(tx, page, listOpenRecordIds(account)),
      'sync',
    );
    if (!isApplied || !nextPage) return isApplied;

    const { position, commitVersion } = parseCursor(page.cursor);
    onProgress(position / commitVersion);
    page = await nextPage;
  }
}

async function exchangeChanges(context: SyncContext, onProgress: ProgressListener): Promise<void> {
  let prefetched: Prefetched | null = null;
  // An undo puts back the rows as they were, so nothing may be pulled until its period has ended.
  while (!(await getPendingDeletion(context.account))) {
    const { nextBatch, page }: Prefetched = prefetched ?? {};
    prefetched = await pushBatch(context, nextBatch);
    if (prefetched) continue;
    const isComplete = await pullPages(context, onProgress, page);
    if (isComplete && !(await context.account.database.read(hasPendingChanges))) return;
  }
}

/** Pushes and pulls until this device and the server are equal. Calls must not overlap. */
export async function syncRecords(context: SyncContext, onProgress: ProgressListener = noop): Promise<void> {
  const { database } = context.account;
  await rewindCursorIfNeeded(database);
  try {
    await exchangeChanges(context, onProgress);
  } catch (error) {
    if (!hasErrorCode(error, 'history_changed')) throw error;
    await database.write(async (tx) => {
      if (!(await findPendingDeletion(tx.db))) await enqueueFullResend(tx);
    }, 'sync');
    await exchangeChanges(context, onProgress);
  }
}
