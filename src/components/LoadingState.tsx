import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { spacing, usePalette } from '../theme';

export function LoadingState() {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <ActivityIndicator
      accessible
      // ActivityIndicator does not map aria-label to its native view.
      accessibilityLabel={t('common.loading')}
      size="large"
      color={palette.accent.text}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: spacing.xxl } });
