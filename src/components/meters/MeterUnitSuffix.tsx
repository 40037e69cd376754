import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { MeterUnit } from '../../../protocol/records/repeatRule';
import { spacing } from '../../theme';
import { AppText } from '../AppText';

/** Belongs in a text field's `trailingAction` slot. */
export function MeterUnitSuffix({ unit }: { unit: MeterUnit }) {
  const { t } = useTranslation();
  return (
    <AppText variant="code" color="muted" style={styles.suffix}>
      {t(`meters.symbols.${unit}`)}
    </AppText>
  );
}

const styles = StyleSheet.create({ suffix: { paddingRight: spacing.inset } });
