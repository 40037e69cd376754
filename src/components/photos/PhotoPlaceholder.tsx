import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { PhotoSize } from '../../services/photos/photoFiles';
import { spacing, usePalette } from '../../theme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';

const ICONS = {
  offline: 'cloud-offline-outline',
  notUploaded: 'phone-portrait-outline',
  failed: 'cloud-download-outline',
  unreadable: 'alert-circle-outline',
} as const satisfies Record<string, IconName>;

interface PhotoPlaceholderProps {
  reason: keyof typeof ICONS | 'downloading';
  size: PhotoSize;
}

export function PhotoPlaceholder({ reason, size }: PhotoPlaceholderProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const message = t(`photos.missing.${reason}`);
  return (
    <View accessible role="img" aria-label={message} style={styles.placeholder}>
      {reason === 'downloading' ? (
        <ActivityIndicator aria-hidden color={palette.mutedText} />
      ) : (
        <Icon name={ICONS[reason]} size={size === 'full' ? 36 : 22} color="muted" />
      )}
      {size === 'full' && (
        <AppText variant="caption" align="center" style={styles.message}>
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  message: { maxWidth: 280, paddingHorizontal: spacing.lg },
});
