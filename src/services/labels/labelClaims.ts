import { differenceBy } from 'es-toolkit';
import type { Transaction } from '../../db/database';
import { findRows, getRow } from '../../db/readRecords';
import { insertRecords } from '../../db/writeRecords';
import type { EntryDraft } from '../../types/drafts';
import type { AccountContext } from '../accountContext';
import { deleteRecords } from '../deletion/deleteRecords';
import { markTaskUpdated } from '../tasks/tasks';

/** The id is derived, so the same claim made on two devices is one record. */
function getClaimId(labelId: string, entryId: string): string {
  return `${labelId}_${entryId}`;
}

async function insertClaim(tx: Transaction, labelId: string, entryId: string): Promise<void> {
  const id = getClaimId(labelId, entryId);
  if ((await findRows(tx.db, 'labelClaims', [id])).length > 0) return;
  await insertRecords(tx, 'labelClaims', [{ id, labelId, entryId, createdAt: tx.now }]);
}

/** A label that another entry has claimed since the draft took it ends up with both claims. */
export async function saveAttachedLabels(tx: Transaction, entryId: string, draft: EntryDraft): Promise<void> {
  const addedLabels = differenceBy(draft.attachedLabels, draft.baseline.attachedLabels, ({ id }) => id);
  for (const label of addedLabels) await insertClaim(tx, label.id, entryId);

  const removedLabels = differenceBy(draft.baseline.attachedLabels, draft.attachedLabels, ({ id }) => id);
  const removedClaimIds = removedLabels.map((label) => getClaimId(label.id, entryId));
  await deleteRecords(tx, 'labelClaims', removedClaimIds);
}

export function attachLabel({ database }: AccountContext, labelId: string, entryId: string): Promise<void> {
  return database.write(async (tx) => {
    const { taskId } = await getRow(tx.db, 'entries', entryId);
    await insertClaim(tx, labelId, entryId);
    await markTaskUpdated(tx, taskId);
  });
}

/** The label is blank again unless another entry claims it too. Rejects if the entry is deleted. */
export function detachLabel({ database }: AccountContext, labelId: string, entryId: string): Promise<void> {
  return database.write(async (tx) => {
    const { taskId } = await getRow(tx.db, 'entries', entryId);
    await deleteRecords(tx, 'labelClaims', [getClaimId(labelId, entryId)]);
    await markTaskUpdated(tx, taskId);
  });
}
