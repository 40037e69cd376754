import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { TaskStatus } from '../../../protocol/records/tables';
import type { TimeSession } from '../../db/rows';
import { formatDuration } from '../../i18n/formatDuration';
import type { AccountContext } from '../../services/accountContext';
import { setTaskStatus } from '../../services/tasks/tasks';
import { isLongSession, startTimer, stopTimer } from '../../services/time/timer';
import { getSessionDurationMs } from '../../services/time/totalTime';
import { requestConfirmation } from '../../stores/confirmationStore';
import type { RootNavigation } from '../../types/navigation';
import { useAccountMutation } from '../data/useAccountMutation';
import { useServices } from '../useServices';

/** Resolves to the session that it closed, if any. */
type TimerAction = (account: AccountContext) => Promise<TimeSession | null>;

/** Returns a function that resolves to true if `session` is long and the user wants to correct its end. */
export function useLongSessionPrompt(): (session: TimeSession) => Promise<boolean> {
  const { t } = useTranslation();
  const { clock } = useServices();

  return async (session) => {
    if (!isLongSession(session, clock.now())) return false;
    const duration = formatDuration(getSessionDurationMs(session, clock.now()));
    return requestConfirmation({
      title: t('time.longSession.title', { duration }),
      message: t('time.longSession.message'),
      confirmLabel: t('time.longSession.correct'),
      cancelLabel: t('time.longSession.keep'),
    });
  };
}

/** The actions that can close the running session. Each offers to correct a long one. */
export function useTimerActions() {
  const navigation = useNavigation<RootNavigation>();
  const confirmCorrection = useLongSessionPrompt();
  const { mutate } = useAccountMutation(async (account, action: TimerAction) => {
    const session = await action(account);
    if (session && (await confirmCorrection(session))) {
      navigation.navigate('TimeSessionForm', { taskId: session.taskId, sessionId: session.id });
    }
  });

  return {
    startTimer: (taskId: string) => mutate((account) => startTimer(account, taskId)),
    stopTimer: () => mutate(stopTimer),
    setTaskStatus: (taskId: string, status: TaskStatus) =>
      mutate((account) => setTaskStatus(account, taskId, status)),
  };
}
