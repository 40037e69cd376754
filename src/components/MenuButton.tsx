import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';
import type { SheetProps } from './Sheet';

interface MenuButtonProps {
  renderMenu: (sheetProps: Pick<SheetProps, 'isOpen' | 'onClose'>) => ReactNode;
}

/** A header's "More actions" button. Its menu mounts on the first press, and opens without rendering the screen. */
export function MenuButton({ renderMenu }: MenuButtonProps) {
  const { t } = useTranslation();
  const [menuState, setMenuState] = useState<'unmounted' | 'open' | 'closed'>('unmounted');
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.moreActions')}
        onPress={() => setMenuState('open')}
      />
      {menuState !== 'unmounted' &&
        renderMenu({ isOpen: menuState === 'open', onClose: () => setMenuState('closed') })}
    </>
  );
}
