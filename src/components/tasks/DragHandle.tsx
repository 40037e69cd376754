import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../IconButton';

interface DragHandleProps {
  title: string;
  onDragStart: () => void;
  /** A screen reader's alternative to dragging. `offset` is -1 for up and 1 for down. */
  onMove: (offset: number) => void;
}

export function DragHandle({ title, onDragStart, onMove }: DragHandleProps) {
  const { t } = useTranslation();
  return (
    <IconButton
      variant="plain"
      icon="reorder-three"
      iconSize={26}
      label={t('tasks.reorder.handle', { title })}
      onPressIn={onDragStart}
      accessibilityActions={[
        { name: 'moveUp', label: t('tasks.reorder.moveUp') },
        { name: 'moveDown', label: t('tasks.reorder.moveDown') },
      ]}
      onAccessibilityAction={({ nativeEvent }) => onMove(nativeEvent.actionName === 'moveUp' ? -1 : 1)}
      style={styles.handle}
    />
  );
}

const styles = StyleSheet.create({ handle: { height: 'auto', alignSelf: 'stretch', touchAction: 'none' } });
