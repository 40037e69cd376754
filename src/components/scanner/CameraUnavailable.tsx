import { useTranslation } from 'react-i18next';
import { useErrorToast } from '../../hooks/useErrorHandlers';
import { useServices } from '../../hooks/useServices';
import type { ButtonProps } from '../Button';
import { EmptyState } from '../EmptyState';

interface CameraUnavailableProps {
  reason: 'denied' | 'failed';
  onRetry: () => void;
}

export function CameraUnavailable({ reason, onRetry }: CameraUnavailableProps) {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  const showError = useErrorToast();
  const actions: Record<typeof reason, ButtonProps> = {
    denied: {
      icon: 'settings-outline',
      label: t('common.openSettings'),
      onPress: () => openSystemSettings().catch(showError),
    },
    failed: { icon: 'refresh', label: t('common.retry'), onPress: () => onRetry() },
  };
  return (
    <EmptyState
      icon="videocam-off-outline"
      tone="warning"
      title={t(`scanner.camera.${reason}.title`)}
      message={t(`scanner.camera.${reason}.message`)}
      action={{ variant: 'secondary', ...actions[reason] }}
    />
  );
}
