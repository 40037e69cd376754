import { useCallback, useState } from 'react';

/** One sheet shared by a list's rows. `item` outlives closing, so the sheet keeps its content as it exits. */
export function useItemSheet<Item>() {
  const [item, setItem] = useState<Item>();
  const [isOpen, setIsOpen] = useState(false);
  const openSheet = useCallback((selectedItem: Item) => {
    setItem(selectedItem);
    setIsOpen(true);
  }, []);

  return { item, openSheet, sheetProps: { isOpen, onClose: () => setIsOpen(false) } };
}
