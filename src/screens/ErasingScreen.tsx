import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageScreen } from '../components/account/MessageScreen';
import { Button } from '../components/Button';
import { useServices } from '../hooks/useServices';
import { useSession } from '../hooks/account/useSession';
import { eraseAccountData } from '../services/account';
import { getAccountLock } from '../services/session/accountLock';

/** Erases this device's copy of a deleted account, which ends the session. */
export function ErasingScreen() {
  const { t } = useTranslation();
  const services = useServices();
  const session = useSession();
  const [status, setStatus] = useState<'running' | 'failed'>('running');

  const eraseData = useCallback(
    (userId: string) =>
      getAccountLock(services.sqlite, userId).runExclusive(() => eraseAccountData(services, userId)),
    [services],
  );

  useEffect(() => {
    if (status !== 'running') return;
    session.finishErasing(eraseData).catch((error: unknown) => {
      services.crashReporter.reportError(error);
      setStatus('failed');
    });
  }, [status, session, services, eraseData]);

  return (
    <MessageScreen
      icon="trash"
      title={t(`auth.erase.${status}.title`)}
      message={t(`auth.erase.${status}.message`)}
    >
      {status === 'failed' && (
        <Button icon="refresh" label={t('common.retry')} onPress={() => setStatus('running')} />
      )}
    </MessageScreen>
  );
}
