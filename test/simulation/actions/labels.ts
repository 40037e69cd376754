import {
  createLabelCandidate,
  findBlankLabel,
  issueBlankLabels,
} from '../../../src/services/labels/blankLabels';
import { setEntriesPrinted } from '../../../src/services/labels/entryLabels';
import { attachLabel, detachLabel } from '../../../src/services/labels/labelClaims';
import type { Action, ActionContext } from './actionContext';

async function printEntryLabel({ account, pickRow, recordEdit }: ActionContext) {
  const entry = await pickRow('entries');
  const changedIds = await setEntriesPrinted(account, [entry.id], true);
  if (changedIds.length > 0) recordEdit(entry, { printedAt: account.clock.now() });
}

async function printBlankLabel({ account, recordCreation }: ActionContext) {
  const [label] = await issueBlankLabels(account, [createLabelCandidate(account.random)]);
  recordCreation({ table: 'preprintedLabels', ...label });
}

async function attachBlankLabel({ account, ledger, pickRow, recordCreation }: ActionContext) {
  const { id: labelId } = await pickRow('preprintedLabels');
  const { id: entryId } = await pickRow('entries');
  const id = `${labelId}_${entryId}`;
  // The ledger needs each record to be created once.
  if (ledger.createdRows.some((row) => row.id === id)) return;
  if (!(await findBlankLabel(account, { kind: 'id', id: labelId }))) return;
  await attachLabel(account, labelId, entryId);
  recordCreation({ table: 'labelClaims', id, labelId, entryId });
}

async function bagEntry(context: ActionContext) {
  const hasLabel = context.listRows('preprintedLabels').length > 0;
  await (hasLabel ? attachBlankLabel(context) : printBlankLabel(context));
}

async function detachBag({ account, pickRow, recordDeletion }: ActionContext) {
  const claim = await pickRow('labelClaims');
  await recordDeletion(claim, () => detachLabel(account, claim.labelId, claim.entryId));
}

export const LABEL_ACTIONS: Action[] = [
  { weight: 2, requires: 'entries', run: printEntryLabel },
  { weight: 1, run: printBlankLabel },
  { weight: 4, requires: 'entries', run: bagEntry },
  { weight: 1, requires: 'labelClaims', run: detachBag },
];
