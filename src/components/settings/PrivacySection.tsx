import { useTranslation } from 'react-i18next';
import { useAppLock, useAppLockState } from '../../hooks/settings/useAppLock';
import { useErrorToast } from '../../hooks/useErrorHandlers';
import { useServices } from '../../hooks/useServices';
import { showToast } from '../../stores/toastStore';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { SectionTitle } from '../SectionTitle';
import { SwitchRow } from '../SwitchRow';
import { CrashReportSwitch } from './CrashReportSwitch';

export function PrivacySection({ onOpenPrivacy }: { onOpenPrivacy: () => void }) {
  const { t } = useTranslation();
  const { collection } = useServices().crashReporter;
  const lock = useAppLock();
  const { status } = useAppLockState();
  const showError = useErrorToast();

  async function enableLock(): Promise<void> {
    if ((await lock.enable()) === 'noPasscode') showToast({ kind: 'error', message: t('lock.noPasscode') });
  }

  return (
    <>
      <SectionTitle title={t('privacy.title')} />
      <ListGroup>
        <SwitchRow
          icon="lock-closed-outline"
          label={t('lock.setting.label')}
          description={t('lock.setting.description')}
          value={status !== 'disabled'}
          onChange={(isEnabled) => (isEnabled ? enableLock() : lock.disable()).catch(showError)}
        />
        {collection && <CrashReportSwitch collection={collection} />}
        <ListRow icon="shield-checkmark-outline" label={t('privacy.open')} onPress={onOpenPrivacy} />
      </ListGroup>
    </>
  );
}
