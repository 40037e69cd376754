import { range } from 'es-toolkit';
import { openDraft } from '../../src/services/entries/drafts';
import { saveEntry } from '../../src/services/entries/saveEntry';
import {
  createLabelCandidate,
  findBlankLabel,
  issueBlankLabels,
} from '../../src/services/labels/blankLabels';
import { findEntriesByCode } from '../../src/services/labels/labelLookup';
import type { PreprintedLabel } from '../../src/types/drafts';
import type { TestAccount } from './testAccount';

export function addBlankLabels(account: TestAccount, labelCount = 1) {
  return issueBlankLabels(
    account,
    range(labelCount).map(() => createLabelCandidate(account.random)),
  );
}

export async function addBaggedEntry(
  account: TestAccount,
  taskId: string,
  attachedLabels: PreprintedLabel[],
) {
  return saveEntry(account, { ...(await openDraft(account, { taskId, entryId: null })), attachedLabels });
}

/** Resolves to "blank", "unknown" or the sorted ids of the label's entries. */
export async function readLabelState(account: TestAccount, { id }: PreprintedLabel) {
  const matches = await findEntriesByCode(account, { kind: 'id', id });
  if (matches.length > 0) return matches.map(({ entry }) => entry.id).sort();
  return (await findBlankLabel(account, { kind: 'id', id })) ? 'blank' : 'unknown';
}
