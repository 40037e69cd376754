import { millisecondsInDay } from 'date-fns/constants';
import { desc, eq } from 'drizzle-orm';
import { z } from 'zod';
import { timestampSchema } from '../../../protocol/records/fields';
import { findRows } from '../../db/readRecords';
import type { TimeSession } from '../../db/rows';
import { timeSessions } from '../../db/schema/syncedTables';
import { insertRecords, updateRecord } from '../../db/writeRecords';
import type { Clock } from '../../types/device';
import type { AccountContext } from '../accountContext';
import { deleteRecords } from '../deletion/deleteRecords';
import { markTaskUpdated } from '../tasks/tasks';

export interface TimeRange {
  startedAt: number;
  endedAt: number;
}

/** The messages are translation keys. */
export function createTimeRangeSchema(clock: Clock) {
  return z
    .object({ startedAt: timestampSchema, endedAt: timestampSchema })
    .refine(({ startedAt, endedAt }) => endedAt > startedAt, {
      path: ['endedAt'],
      error: 'time.errors.endNotAfterStart',
    })
    .refine(({ endedAt }) => endedAt <= clock.now(), { path: ['endedAt'], error: 'time.errors.inFuture' })
    .refine(({ startedAt, endedAt }) => endedAt - startedAt <= millisecondsInDay, {
      path: ['endedAt'],
      error: 'time.errors.tooLong',
    });
}

export async function findTimeSession(
  { database }: AccountContext,
  sessionId: string,
): Promise<TimeSession | null> {
  const [session] = await database.read((db) => findRows(db, 'timeSessions', [sessionId]));
  return session ?? null;
}

/** Newest first. */
export function listTimeSessions({ database }: AccountContext, taskId: string): Promise<TimeSession[]> {
  return database.read((db) =>
    db
      .select()
      .from(timeSessions)
      .where(eq(timeSessions.taskId, taskId))
      .orderBy(desc(timeSessions.startedAt)),
  );
}

export function addManualSession(account: AccountContext, taskId: string, range: TimeRange): Promise<string> {
  return account.database.write(async (tx) => {
    const validRange = createTimeRangeSchema(account.clock).parse(range);
    const id = tx.random.createUuid();
    await markTaskUpdated(tx, taskId);
    await insertRecords(tx, 'timeSessions', [{ id, taskId, manual: true, ...validRange }]);
    return id;
  });
}

export function correctTimeSession(
  account: AccountContext,
  baseline: TimeSession,
  range: TimeRange,
): Promise<void> {
  return account.database.write(async (tx) => {
    await updateRecord(tx, 'timeSessions', baseline, createTimeRangeSchema(account.clock).parse(range));
    await markTaskUpdated(tx, baseline.taskId);
  });
}

export function deleteTimeSession({ database }: AccountContext, sessionId: string): Promise<void> {
  return database.write((tx) => deleteRecords(tx, 'timeSessions', [sessionId]));
}
