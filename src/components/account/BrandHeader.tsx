import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../theme';
import { AppMark } from '../AppMark';
import { AppText } from '../AppText';

/** Below this window height the mark moves beside the name, so that the whole form stays visible. */
const COMPACT_WINDOW_HEIGHT = 780;

export function BrandHeader() {
  const { t } = useTranslation();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;

  return (
    <View style={styles.header}>
      <View style={[styles.logo, isCompact && styles.compactLogo]}>
        <AppMark size={isCompact ? 52 : 104} />
        <AppText role="heading" variant="display">
          {t('common.appName')}
        </AppText>
      </View>
      <AppText color="muted" align="center">
        {t('auth.tagline')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // Takes the spare height, which moves the form down to the thumb.
  header: {
    flexGrow: 1,
    justifyContent: 'center',
    alignItems: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.md,
  },
  logo: { alignItems: 'center', gap: spacing.md },
  compactLogo: { flexDirection: 'row' },
});
