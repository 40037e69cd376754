import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry: () => void;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert"
      tone="danger"
      title={title ?? t('common.loadError.title')}
      message={message ?? t('common.loadError.message')}
      action={{ icon: 'refresh', label: t('common.retry'), onPress: () => onRetry() }}
    />
  );
}
