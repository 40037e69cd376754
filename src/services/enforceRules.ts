import type { Transaction } from '../db/database';
import { enforceRepeatRules } from './repeats/repeatRules';
import { enforceUniqueTagNames } from './tags/tagLinks';
import { enforceCompletionRules } from './tasks/completionRules';
import { enforceTimerRules } from './time/timerRules';

/**
 * Restores the rules that edits from different devices can break together. Each rule is idempotent and
 * reaches the same result on every device, so devices that apply it at the same time still converge.
 */
export async function enforceRules(tx: Transaction): Promise<void> {
  await enforceCompletionRules(tx);
  await enforceRepeatRules(tx);
  await enforceTimerRules(tx);
  await enforceUniqueTagNames(tx);
}
