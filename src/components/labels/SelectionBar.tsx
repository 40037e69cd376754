import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { MAX_LABELS_PER_PRINT } from '../../services/labels/printJobs';
import { ActionBar } from '../ActionBar';

export function SelectionBar({
  selectedCount,
  onContinue,
}: {
  selectedCount: number;
  onContinue: () => void;
}) {
  const { t } = useTranslation();
  const isOverLimit = selectedCount > MAX_LABELS_PER_PRINT;
  const message = isOverLimit
    ? t('labels.selection.overLimit', { total: selectedCount, limit: MAX_LABELS_PER_PRINT })
    : t('labels.selection.count', { count: selectedCount });
  useAnnouncement(message);

  const action = {
    label: t('labels.selection.continue'),
    disabled: selectedCount === 0 || isOverLimit,
    onPress: () => onContinue(),
  };
  return <ActionBar message={message} isError={isOverLimit} action={action} />;
}
