import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import type { AccountContext } from '../../services/accountContext';
import { useAccountMutation } from '../data/useAccountMutation';

interface Move {
  movedId: string;
  /** The item whose index the moved one takes. */
  targetId: string;
  orderedIds: string[];
}

/** Shows a new order at once, until `storedItems` is read again or saving fails. */
export function useItemOrder<Item extends { id: string }>(
  storedItems: Item[] | undefined,
  saveMove: (account: AccountContext, move: Move) => Promise<void>,
) {
  const { t } = useTranslation();
  const [pendingOrder, setPendingOrder] = useState<{ baseline?: Item[]; items: Item[] }>();
  const { mutate } = useAccountMutation(saveMove);
  if (pendingOrder && pendingOrder.baseline !== storedItems) setPendingOrder(undefined);
  const items = pendingOrder?.items ?? storedItems ?? [];

  /** Does nothing if `toIndex` is outside the list. */
  function moveItem(fromIndex: number, toIndex: number): void {
    const movedItem = items[fromIndex];
    const targetItem = items[toIndex];
    if (!movedItem || !targetItem || fromIndex === toIndex) return;
    const reorderedItems = items.filter((item) => item !== movedItem);
    reorderedItems.splice(toIndex, 0, movedItem);
    const orderedIds = reorderedItems.map(({ id }) => id);

    setPendingOrder({ baseline: storedItems, items: reorderedItems });
    mutate(
      { movedId: movedItem.id, targetId: targetItem.id, orderedIds },
      { onError: () => setPendingOrder(undefined) },
    );
    AccessibilityInfo.announceForAccessibility(
      t('tasks.reorder.moved', { position: toIndex + 1, total: items.length }),
    );
  }

  return { items, moveItem };
}
