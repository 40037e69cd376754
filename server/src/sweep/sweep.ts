import { lte } from 'drizzle-orm';
import { removeAccountFiles } from '../account/deletion';
import { pendingAccountDeletions } from '../account/schema';
import { resetCodes, signIns } from '../auth/schema';
import type { ServerContext } from '../context';
import { removeStagedFiles } from '../media/staging';
import { rateLimits } from '../rateLimits/schema';

const HOUR_MS = 60 * 60_000;
const SWEEP_INTERVAL_MS = HOUR_MS;
/** Far longer than the 5 minutes that Node allows a request. */
const STAGED_FILE_MAX_AGE_MS = HOUR_MS;

/** Sweeps now and at every interval. Returns a function that cancels the schedule. */
export function scheduleSweeps(context: ServerContext): () => void {
  const startSweep = () => context.backgroundTasks.track('sweep', runSweep(context));
  const timer = setInterval(startSweep, SWEEP_INTERVAL_MS);
  startSweep();
  return () => clearInterval(timer);
}

/** Every step is idempotent, so any number of processes may sweep at once. */
export async function runSweep(context: ServerContext): Promise<void> {
  const { config, clock } = context;
  await deleteExpiredRows(context);
  await removeStagedFiles(config.mediaDirectory, new Date(clock.now() - STAGED_FILE_MAX_AGE_MS));
  await completeAccountDeletions(context);
}

async function deleteExpiredRows({ db, clock }: ServerContext): Promise<void> {
  const now = new Date(clock.now());
  await db.delete(signIns).where(lte(signIns.refreshExpiresAt, now));
  await db.delete(resetCodes).where(lte(resetCodes.expiresAt, now));
  await db.delete(rateLimits).where(lte(rateLimits.expire, now.getTime()));
}

async function completeAccountDeletions(context: ServerContext): Promise<void> {
  for (const { userId } of await context.db.select().from(pendingAccountDeletions)) {
    await removeAccountFiles(context, userId);
  }
}
