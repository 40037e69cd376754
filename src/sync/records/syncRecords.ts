import { noop } from 'es-toolkit';
import { parseCursor } from '../../../protocol/sync/cursor';
import type { PullResponse } from '../../../protocol/sync/messages';
import { hasErrorCode } from '../../services/api/errors';
import { findPendingDeletion } from '../../services/deletion/undoableDeletion';
import { listOpenRecordIds } from '../../services/openForms';
import type { SyncContext } from '../syncContext';
import { applyPage } from './applyPage';
import { readLocalState } from './localState';
import { pushBatch, type Prefetched } from './push';
import { enqueueFullResend } from './resend';
import { rewindCursorIfNeeded } from './syncCursor';

/** Receives the pulled fraction, from 0 to 1, after each page that is not the last. */
type ProgressListener = (fraction: number) => void;

function fetchPage({ storage, authorize }: SyncContext, cursor: string | null): Promise<PullResponse> {
  return authorize((accessToken) => storage.pullChanges(accessToken, cursor));
}

/** Stores `firstPage` and the pages that follow it. Returns false if a local write interrupted the pull. */
async function pullPages(context: SyncContext, firstPage: PullResponse, onProgress: ProgressListener) {
  const { account } = context;
  let page = firstPage;

  for (;;) {
    // The next page downloads while this one is stored. If it is never awaited, its error is irrelevant.
    const nextPage = page.hasMore ? fetchPage(context, page.cursor) : null;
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
  let isPulled = false;

  for (;;) {
    const { cursor, hasPendingChanges, hasPendingDeletion } =
      await context.account.database.read(readLocalState);
    // An undo puts back the rows as they were, so nothing may be pulled until its period has ended.
    if (hasPendingDeletion || (isPulled && !hasPendingChanges)) return;

    if (hasPendingChanges) {
      prefetched = await pushBatch(context, prefetched?.nextBatch);
      isPulled = false;
    } else {
      isPulled = await pullPages(context, prefetched?.page ?? (await fetchPage(context, cursor)), onProgress);
      prefetched = null;
    }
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
