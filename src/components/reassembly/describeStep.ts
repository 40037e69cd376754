import type { TFunction } from 'i18next';
import { formatStepNumber } from '../../services/entries/stepNumbers';
import type { ReassemblyStep } from '../../services/reassembly/steps';

/** Returns "Step 3 · Wear ring". A step without parts is described by the first line of its note. */
export function describeStep(t: TFunction, step: ReassemblyStep): string {
  const number = formatStepNumber(step);
  const summary = step.partNames ?? step.noteExcerpt.split('\n')[0];
  return summary ? t('reassembly.stepWithSummary', { number, summary }) : t('entries.step', { number });
}
