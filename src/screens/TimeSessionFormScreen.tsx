import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SubmitFooter } from '../components/account/SubmitFooter';
import { IconButton } from '../components/IconButton';
import { RecordLoader } from '../components/RecordLoader';
import { Screen } from '../components/Screen';
import { DurationCard } from '../components/time/DurationCard';
import { InstantFields } from '../components/time/InstantFields';
import type { TimeSession } from '../db/rows';
import { useAccount } from '../hooks/useAccount';
import { useAccountMutation } from '../hooks/data/useAccountMutation';
import { useAccountSnapshot } from '../hooks/data/useAccountQuery';
import { useFormSubmission } from '../hooks/forms/useFormSubmission';
import { useRetainedRecord } from '../hooks/data/useRetainedRecord';
import { useTimeRangeForm } from '../hooks/time/useTimeRangeForm';
import { useUnsavedChangesGuard } from '../hooks/forms/useUnsavedChangesGuard';
import {
  addManualSession,
  correctTimeSession,
  deleteTimeSession,
  findTimeSession,
} from '../services/time/timeSessions';
import { requestConfirmation } from '../stores/confirmationStore';
import type { ScreenProps } from '../types/navigation';

export function TimeSessionFormScreen({ route }: ScreenProps<'TimeSessionForm'>) {
  const { taskId, sessionId } = route.params;
  return sessionId ? <StoredSessionForm sessionId={sessionId} /> : <SessionForm taskId={taskId} />;
}

function StoredSessionForm({ sessionId }: { sessionId: string }) {
  const query = useAccountSnapshot((account) => findTimeSession(account, sessionId));
  return (
    <RecordLoader query={query} subject="time">
      {(session) => <SessionForm taskId={session.taskId} session={session} />}
    </RecordLoader>
  );
}

function SessionForm({ taskId, session }: { taskId: string; session?: TimeSession }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  useRetainedRecord(session?.id ?? taskId);
  const { form, durationMs, changeStart, changeEnd, changeDuration } = useTimeRangeForm(session);
  const { disableGuard } = useUnsavedChangesGuard(form.formState.isDirty);

  function closeForm(): void {
    disableGuard();
    navigation.goBack();
  }

  const submission = useFormSubmission(form, async (range) => {
    if (session) await correctTimeSession(account, session, range);
    else await addManualSession(account, taskId, range);
    closeForm();
  });
  const deletion = useAccountMutation(deleteTimeSession);

  async function confirmDeletion(sessionId: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('time.delete.title'),
      message: t('time.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(sessionId, { onSuccess: closeForm });
  }

  return (
    <Screen
      title={t(session ? 'time.form.editTitle' : 'time.addManual')}
      onClose={navigation.goBack}
      headerRight={
        session && (
          <IconButton
            icon="trash-outline"
            label={t('time.delete.action')}
            onPress={() => confirmDeletion(session.id)}
          />
        )
      }
      footer={<SubmitFooter submission={submission} icon="checkmark" label={t('common.save')} />}
    >
      <InstantFields control={form.control} name="startedAt" onChange={changeStart} />
      <InstantFields control={form.control} name="endedAt" onChange={changeEnd} />
      <DurationCard durationMs={durationMs} onChange={changeDuration} />
    </Screen>
  );
}
