import { LIMITS } from '../../../protocol/limits';
import type { PullResponse } from '../../../protocol/sync/messages';
import type { SyncContext } from '../syncContext';
import { isOldestBatch, readBatch, type Batch } from './outboxBatch';
import { storeResults } from './pushResults';
import { readCursor, writeCursor } from './syncCursor';

/** What one push has fetched ahead for the next step of the sync. */
export interface Prefetched {
  /** Read and encoded while the server merged the previous batch. */
  nextBatch?: Batch;
  /** The first page of the pull, if the push emptied the outbox. */
  page?: PullResponse;
}

/** Sends the oldest changes of the outbox. Returns `null` if there were none. */
export async function pushBatch(context: SyncContext, preparedBatch?: Batch): Promise<Prefetched | null> {
  const { account, storage, authorize, changesPerPush = LIMITS.changesPerPush } = context;
  const { database, clock } = account;
  const batch = await database.read(async (db) =>
    preparedBatch && (await isOldestBatch(db, preparedBatch)) ? preparedBatch : readBatch(db, changesPerPush),
  );
  const { changes, isLast } = batch;
  if (changes.length === 0) return null;

  async function prepareNextBatch(): Promise<Batch> {
    const nextBatch = await database.read((db) => readBatch(db, changesPerPush, batch));
    storage.preparePush(nextBatch.changes);
    return nextBatch;
  }

  const cursor = await database.read(readCursor);
  const [response, nextBatch] = await Promise.all([
    authorize((accessToken) =>
      storage.pushChanges(accessToken, { changes, cursor, sentAt: clock.now(), includePage: isLast }),
    ),
    // A failure must not discard the response. The next push repeats the read and reports it.
    isLast ? undefined : prepareNextBatch().catch(() => undefined),
  ]);
  await database.write(async (tx) => {
    await storeResults(tx, batch, response.results);
    await writeCursor(tx, response.cursor);
  }, 'sync');
  return { nextBatch, page: response.page };
}
