import { useTranslation } from 'react-i18next';
import {
  deleteWithUndo,
  UNDO_PERIOD_MS,
  undoDeletion,
  type PendingDeletion,
} from '../../services/deletion/undoableDeletion';
import { showToast } from '../../stores/toastStore';
import { useAccount } from '../useAccount';
import { useErrorToast } from '../useErrorHandlers';

/** Returns a function that deletes a record and offers Undo. It resolves to false if the deletion failed. */
export function useDeleteWithUndo() {
  const { t } = useTranslation();
  const account = useAccount();
  const showError = useErrorToast();

  async function restoreRecord(recordId: string): Promise<void> {
    const isRestored = await undoDeletion(account, recordId);
    showToast(
      isRestored ? { message: t('deletion.undone') } : { kind: 'error', message: t('deletion.expired') },
    );
  }

  return async function deleteRecord(table: PendingDeletion['table'], recordId: string): Promise<boolean> {
    try {
      await deleteWithUndo(account, table, recordId);
    } catch (error) {
      showError(error);
      return false;
    }
    showToast({
      message: t(`deletion.deleted.${table}`),
      timeoutMs: UNDO_PERIOD_MS,
      action: { label: t('common.undo'), onPress: () => restoreRecord(recordId).catch(showError) },
    });
    return true;
  };
}
