import { useTranslation } from 'react-i18next';
import { useUnsavedChangesGuard } from '../forms/useUnsavedChangesGuard';

/** Asks before the screen is removed, because its list of scanned bags is not stored. */
export function useScannedBagsGuard(hasScannedBags: boolean): void {
  const { t } = useTranslation();
  useUnsavedChangesGuard(hasScannedBags, {
    title: t('bags.leave.title'),
    message: t('bags.leave.message'),
    cancelLabel: t('common.cancel'),
  });
}
