import { useTranslation } from 'react-i18next';
import { RestorePlan } from '../components/backup/RestorePlan';
import { Button } from '../components/Button';
import { ChooseFileScreen } from '../components/files/ChooseFileScreen';
import { ChosenFileCard } from '../components/files/ChosenFileCard';
import { JobProgress } from '../components/files/JobProgress';
import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { useDateFormatters } from '../hooks/time/useDateFormatters';
import { useRestore } from '../hooks/files/useRestore';
import { showToast } from '../stores/toastStore';
import type { ScreenProps } from '../types/navigation';

export function RestoreScreen({ navigation }: ScreenProps<'Restore'>) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormatters();
  const { picker, checkJob, restoreJob, startRestore } = useRestore(() => {
    navigation.popToTop();
    showToast({ message: t('backup.restore.done') });
  });
  const title = t('backup.restore.title');

  const isRestoring = restoreJob.state.status === 'running';
  const currentJob = isRestoring ? restoreJob : checkJob;
  if (currentJob.state.status === 'running') {
    return (
      <Screen
        title={title}
        onBack={navigation.goBack}
        footer={<Button variant="secondary" label={t('common.cancel')} onPress={currentJob.cancelJob} />}
      >
        <JobProgress
          label={t(isRestoring ? 'backup.restore.restoring' : 'backup.restore.checking')}
          percent={currentJob.state.percent}
        />
      </Screen>
    );
  }

  const { state } = checkJob;
  if (state.status !== 'done' || picker.isPicking) {
    return (
      <ChooseFileScreen
        title={title}
        intro={{
          icon: 'refresh',
          title: t('backup.restore.introTitle'),
          message: t('backup.restore.introMessage'),
        }}
        refusal={state.status === 'failed' ? state.message : undefined}
        isLoading={picker.isPicking}
        onChoose={picker.pickFile}
      />
    );
  }

  const { backup, hasChanges, isSynced } = state.result;
  return (
    <Screen
      title={title}
      onBack={navigation.goBack}
      footer={
        hasChanges || !isSynced ? (
          <Button label={t('backup.restore.submit')} onPress={() => startRestore(backup)} />
        ) : (
          <Button label={t('common.done')} onPress={() => navigation.goBack()} />
        )
      }
    >
      <ChosenFileCard
        icon="save-outline"
        fileName={backup.fileName}
        description={t('backup.restore.createdAt', { dateTime: formatDateTime(backup.manifest.createdAt) })}
        onChooseAnother={picker.pickFile}
      />
      {restoreJob.state.status === 'failed' && <Notice tone="danger" message={restoreJob.state.message} />}
      <RestorePlan {...state.result} />
    </Screen>
  );
}
