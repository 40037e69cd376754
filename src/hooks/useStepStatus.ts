import { delay } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { formatStepNumber } from '../services/entries/stepNumbers';
import { setStepStatus } from '../services/reassembly/progress';
import type { ReassemblyStep, StepStatus } from '../services/reassembly/steps';
import { showToast } from '../stores/toastStore';
import { useAccountMutation } from './useAccountMutation';

/** The next step appears under the same button, which the second half of a double tap would tick unseen. */
const DOUBLE_TAP_TIMEOUT_MS = 400;

/** Changes a step's status and offers to undo it. */
export function useStepStatus() {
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
      await delay(DOUBLE_TAP_TIMEOUT_MS);
    },
  );

  return {
    changeStatus: (step: ReassemblyStep, status: StepStatus) => change.mutate({ step, status }),
    isChanging: change.isPending,
  };
}
