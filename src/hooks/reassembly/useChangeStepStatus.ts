import { useTranslation } from 'react-i18next';
import { formatStepNumber } from '../../services/entries/stepNumbers';
import { setStepStatus } from '../../services/reassembly/progress';
import type { ReassemblyStep, StepStatus } from '../../services/reassembly/steps';
import { showToast } from '../../stores/toastStore';
import { useAccountMutation } from '../data/useAccountMutation';

/** Returns a function that changes a step's status and offers to undo it. */
export function useChangeStepStatus() {
  const { t } = useTranslation();
  const undo = useAccountMutation((account, step: ReassemblyStep) =>
    setStepStatus(account, step.id, step.status),
  );
  const change = useAccountMutation(
    async (account, { step, status }: { step: ReassemblyStep; status: StepStatus }) => {
      await setStepStatus(account, step.id, status);
      showToast({
        message: t(`reassembly.changed.${status}`, { number: formatStepNumber(step) }),
        kind: status === 'refitted' ? 'success' : 'info',
        action: { label: t('common.undo'), onPress: () => undo.mutate(step) },
      });
    },
  );

  return (step: ReassemblyStep, status: StepStatus) => change.mutate({ step, status });
}
