import { isNull, sql } from 'drizzle-orm';
import type { Transaction } from '../db/database';
import { definePreparedQuery } from '../db/preparedQuery';
import { tags, tasks, timeSessions } from '../db/schema/syncedTables';
import { hasRows, selectSingleRow } from '../db/singleRow';
import { enforceRepeatRules, HAS_METER_MISMATCH, NEEDS_NEXT_OCCURRENCE } from './repeats/repeatRules';
import { enforceUniqueTagNames } from './tags/tagLinks';
import { enforceCompletionRules, HAS_INCONSISTENT_COMPLETION } from './tasks/completionRules';
import { enforceTimerRules } from './time/timerRules';

// After most pulls no rule has anything to correct, which one statement can tell.
const getCandidatesQuery = definePreparedQuery((db) =>
  selectSingleRow(db, {
    hasInconsistentCompletion: hasRows(tasks, HAS_INCONSISTENT_COMPLETION),
    hasMeterMismatch: hasRows(tasks, HAS_METER_MISMATCH),
    hasMissingOccurrence: hasRows(tasks, NEEDS_NEXT_OCCURRENCE),
    hasRunningTimer: hasRows(timeSessions, isNull(timeSessions.endedAt)),
    hasDuplicateTag: sql`(SELECT count(*) > count(DISTINCT foldedName) FROM ${tags})`.mapWith(Boolean),
  }),
);

/**
 * Restores the rules that edits from different devices can break together. Each rule is idempotent and
 * reaches the same result on every device, so devices that apply it at the same time still converge.
 */
export async function enforceRules(tx: Transaction): Promise<void> {
  const candidates = await getCandidatesQuery(tx.db).get();
  if (candidates.hasInconsistentCompletion) await enforceCompletionRules(tx);
  if (candidates.hasMeterMismatch || candidates.hasMissingOccurrence) await enforceRepeatRules(tx);
  if (candidates.hasRunningTimer) await enforceTimerRules(tx);
  if (candidates.hasDuplicateTag) await enforceUniqueTagNames(tx);
}
