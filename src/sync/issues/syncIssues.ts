import type { AccountContext } from '../../services/accountContext';
import { listRefusedChanges } from './refusedChanges';
import { listRescues } from './rescues';
import { listTextConflicts } from './textConflicts';

export type SyncIssue = Awaited<ReturnType<typeof listSyncIssues>>[number];

/** Lists all that needs the user. Refused changes come first, because only this device has them. */
export async function listSyncIssues(account: AccountContext) {
  return [
    ...(await listRefusedChanges(account)).map((change) => ({ ...change, kind: 'refusal' as const })),
    ...(await listTextConflicts(account)).map((conflict) => ({ ...conflict, kind: 'conflict' as const })),
    ...(await listRescues(account)).map((rescue) => ({ ...rescue, kind: 'rescue' as const })),
  ];
}
