import type { PropsWithChildren } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import { Button } from '../Button';
import { MessageScreen } from './MessageScreen';

/** Reports a render error in `children` and offers to mount them again. */
export function CrashBoundary({ onBack, children }: PropsWithChildren<{ onBack?: () => void }>) {
  const { t } = useTranslation();
  const { crashReporter } = useServices();

  return (
    <ErrorBoundary
      onError={(error) => crashReporter.reportError(error)}
      fallbackRender={({ resetErrorBoundary }) => (
        <MessageScreen icon="construct" title={t('errors.crash.title')} message={t('errors.crash.message')}>
          {onBack && <Button variant="secondary" label={t('errors.crash.goBack')} onPress={() => onBack()} />}
          <Button icon="refresh" label={t('common.retry')} onPress={() => resetErrorBoundary()} />
        </MessageScreen>
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
