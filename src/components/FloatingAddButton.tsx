import { StyleSheet } from 'react-native';
import { IconButton } from './IconButton';

/** Belongs last in `Screen`'s `floating` slot. */
export function FloatingAddButton({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <IconButton
      icon="add"
      iconSize={32}
      variant="primary"
      label={label}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { width: 62, height: 62 } });
