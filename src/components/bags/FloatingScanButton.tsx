import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes } from '../../theme';
import { IconButton } from '../IconButton';

/** Belongs in `Screen`'s `floating` slot, within reach of a thumb. */
export function FloatingScanButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <IconButton
      variant="accent"
      icon="scan"
      iconSize={26}
      label={t('bags.scan.action')}
      style={styles.button}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ button: { width: sizes.button, height: sizes.button } });
