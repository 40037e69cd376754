import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

interface NoResultsStateProps {
  title?: string;
  message?: string;
  clearLabel?: string;
  onClear: () => void;
}

export function NoResultsState({ title, message, clearLabel, onClear }: NoResultsStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search"
      tone="neutral"
      title={title ?? t('common.noResults.title')}
      message={message ?? t('common.noResults.message')}
      action={{
        variant: 'secondary',
        label: clearLabel ?? t('common.noResults.clear'),
        onPress: () => onClear(),
      }}
    />
  );
}
