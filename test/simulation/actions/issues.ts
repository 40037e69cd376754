import { sortBy } from 'es-toolkit';
import { dismissRescue, listRescues } from '../../../src/sync/issues/rescues';
import { listTextConflicts, resolveTextConflict } from '../../../src/sync/issues/textConflicts';
import { listWordFacts, type Row } from '../ledger/facts';
import type { Action, ActionContext } from './actionContext';

async function resolveConflict({ account, random, ledger, ...context }: ActionContext) {
  const row = await context.pickRow('textConflicts');
  const conflict = (await listTextConflicts(account)).find(({ id }) => id === row.id)!;
  const chosenText = random.pickItem([conflict.text, conflict.currentText, conflict.combinedText!]);
  await context.syncSometimes();
  await resolveTextConflict(account, conflict, chosenText);

  context.recordEdit({ ...conflict.record, table: conflict.recordTable } as Row, {
    [conflict.field]: chosenText,
  });
  const chosenFacts = listWordFacts({ ...row, text: chosenText });
  ledger.recordReplacement([...listWordFacts(row), ...chosenFacts], chosenFacts);
}

async function dismissRescueNotice({ account, random, ledger, listRows }: ActionContext) {
  const rescue = random.pickItem(sortBy(await listRescues(account), ['id']));
  await dismissRescue(account, rescue);
  const notices = listRows('rescues').filter(({ id }) => rescue.noticeIds.includes(id));
  for (const { recordId } of [rescue, ...notices]) ledger.dismissedRescueIds.add(recordId);
}

export const ISSUE_ACTIONS: Action[] = [
  { weight: 6, requires: 'textConflicts', run: resolveConflict },
  { weight: 3, requires: 'rescues', run: dismissRescueNotice },
];
