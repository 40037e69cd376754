import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { useAndroidBackButton } from '../hooks/ui/useAndroidBackButton';
import { useAppLock, useAppLockState } from '../hooks/settings/useAppLock';
import { useErrorMessage } from '../hooks/useErrorHandlers';
import { useHideSplashScreen } from '../hooks/ui/useHideSplashScreen';
import { showToast } from '../stores/toastStore';

export function LockedScreen() {
  const { t } = useTranslation();
  const lock = useAppLock();
  const { isPromptDue } = useAppLockState();
  const describeError = useErrorMessage();
  const [errorMessage, setErrorMessage] = useState<string>();
  useHideSplashScreen();
  useAndroidBackButton(true, () => BackHandler.exitApp());

  const unlockApp = useLatestCallback(async () => {
    setErrorMessage(undefined);
    try {
      if ((await lock.unlock()) === 'noPasscode') showToast({ kind: 'error', message: t('lock.noPasscode') });
    } catch (error) {
      setErrorMessage(describeError(error));
    }
  });

  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  useEffect(() => {
    if (isPromptDue) void unlockApp();
  }, [isPromptDue, unlockApp]);

  return (
    <Screen footer={<Button icon="lock-open-outline" label={t('lock.unlock')} onPress={unlockApp} />}>
      <EmptyState icon="lock-closed" title={t('lock.title')} message={t('lock.message')} />
      {!!errorMessage && <Notice tone="danger" message={errorMessage} />}
    </Screen>
  );
}
