import { partition } from 'es-toolkit';
import type { IconName } from './Icon';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

export interface MenuItem {
  label: string;
  icon: IconName;
  description?: string;
  isDestructive?: boolean;
  disabled?: boolean;
  /** May navigate, share, print or open another sheet immediately. */
  onPress: () => void;
}

interface MenuSheetProps extends Pick<SheetProps, 'title' | 'isOpen' | 'onClose'> {
  items: readonly MenuItem[];
}

export function MenuSheet({ items, ...sheetProps }: MenuSheetProps) {
  // Destructive items get a group of their own, away from a slipping thumb.
  const groups = partition(items, (item) => !item.isDestructive).filter((group) => group.length > 0);
  return (
    <Sheet {...sheetProps}>
      {groups.map((groupItems, index) => (
        <ListGroup key={index}>
          {groupItems.map(({ isDestructive, onPress, ...rowProps }) => (
            <ListRow
              key={rowProps.label}
              {...rowProps}
              tone={isDestructive ? 'danger' : 'accent'}
              trailing={null}
              onPress={() => {
                sheetProps.onClose();
                onPress();
              }}
            />
          ))}
        </ListGroup>
      ))}
    </Sheet>
  );
}
