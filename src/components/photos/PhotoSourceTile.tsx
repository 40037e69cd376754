import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { radii, sizes, spacing, usePalette, useStyles, type Palette } from '../../theme';
import type { PhotoSource } from '../../types/device';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

const ICONS = { camera: 'camera-outline', library: 'images-outline' } as const;

interface PhotoSourceTileProps {
  source: PhotoSource;
  isLoading: boolean;
  onPress: () => void;
}

export function PhotoSourceTile({ source, isLoading, onPress }: PhotoSourceTileProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const styles = useStyles(createStyles);
  return (
    <Touchable aria-busy={isLoading} style={styles.tile} onPress={onPress}>
      {isLoading ? (
        <ActivityIndicator aria-hidden color={palette.accent.text} />
      ) : (
        <Icon name={ICONS[source]} size={24} color="accent" />
      )}
      <AppText variant="label" color="accent" numberOfLines={1} adjustsFontSizeToFit>
        {t(`photos.sources.${source}`)}
      </AppText>
    </Touchable>
  );
}

function createStyles(palette: Palette) {
  return StyleSheet.create({
    tile: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      padding: spacing.xxs,
      borderRadius: radii.thumbnail,
      borderWidth: sizes.border,
      borderStyle: 'dashed',
      borderColor: palette.accent.text,
    },
  });
}
