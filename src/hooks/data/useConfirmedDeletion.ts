import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { requestConfirmation } from '../../stores/confirmationStore';
import type { RootNavigation } from '../../types/navigation';
import { useDeleteWithUndo } from './useDeleteWithUndo';

/** Returns a function that asks, deletes a record of `table`, and closes every screen that shows it. */
export function useConfirmedDeletion(table: 'projects' | 'tasks', onBeforeClose?: () => void) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const deleteWithUndo = useDeleteWithUndo();

  function closeScreens(recordId: string): void {
    onBeforeClose?.();
    const { routes } = navigation.getState();
    const firstIndex = routes.findIndex(({ params }) => Object.values(params ?? {}).includes(recordId));
    if (firstIndex !== -1) navigation.pop(routes.length - firstIndex);
  }

  return async (recordId: string, name: string): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: t(`${table}.delete.title`, { name }),
      message: t(`${table}.delete.message`),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed && (await deleteWithUndo(table, recordId))) closeScreens(recordId);
  };
}
