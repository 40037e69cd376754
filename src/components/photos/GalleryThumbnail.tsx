import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { EntryPhoto } from '../../services/entries/timelineEntries';
import { getUploadState } from '../../services/photos/uploadStates';
import { radii, spacing, useStyles, type Palette } from '../../theme';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { Photo } from './Photo';
import { UPLOAD_STATE_APPEARANCE } from './uploadStateAppearance';

interface GalleryThumbnailProps {
  photo: EntryPhoto;
  number: number;
  total: number;
  isSelected: boolean;
  onPress: () => void;
}

export function GalleryThumbnail({ photo, number, total, isSelected, onPress }: GalleryThumbnailProps) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const state = getUploadState(photo);
  const { icon, tone } = UPLOAD_STATE_APPEARANCE[state];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={t('photos.positionWithState', { number, total, state: t(`photos.uploadStates.${state}`) })}
      style={styles.tile}
      onPress={onPress}
    >
      <Photo photo={photo} size="thumbnail" style={styles.tile} />
      {isSelected && <View style={[StyleSheet.absoluteFill, styles.selection]} />}
      <View style={styles.state}>
        <Icon name={icon} size={14} color={tone} />
      </View>
    </Touchable>
  );
}

function createStyles(palette: Palette) {
  return StyleSheet.create({
    tile: { flex: 1 },
    selection: { borderRadius: radii.thumbnail, borderWidth: 3, borderColor: palette.accent.text },
    state: {
      position: 'absolute',
      right: -spacing.xxs,
      bottom: -spacing.xxs,
      padding: spacing.xs,
      borderRadius: radii.capsule,
      backgroundColor: palette.page,
    },
  });
}
