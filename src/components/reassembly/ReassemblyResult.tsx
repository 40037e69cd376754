import { useTranslation } from 'react-i18next';
import { EmptyState } from '../EmptyState';

interface ReassemblyResultProps {
  stepCount: number;
  leftOverCount: number;
}

/** Takes the card's place when no step is pending. */
export function ReassemblyResult({ stepCount, leftOverCount }: ReassemblyResultProps) {
  const { t } = useTranslation();
  if (stepCount === 0) {
    return (
      <EmptyState
        icon="swap-vertical"
        title={t('reassembly.empty.title')}
        message={t('reassembly.empty.message')}
      />
    );
  }
  if (leftOverCount === 0) {
    return (
      <EmptyState
        icon="checkmark-done"
        title={t('reassembly.complete.title')}
        message={t('reassembly.complete.message')}
      />
    );
  }
  return (
    <EmptyState
      icon="file-tray-full-outline"
      tone="warning"
      title={t('reassembly.incomplete.title', { count: leftOverCount })}
      message={t('reassembly.incomplete.message')}
    />
  );
}
