import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { GalleryRefType } from 'react-native-zoom-toolkit';
import type { EntryPhoto } from '../../services/entries/timelineEntries';
import { getUploadState } from '../../services/photos/uploadStates';
import { radii, sizes, spacing, useStyles, type Palette } from '../../theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { IconLabel } from '../IconLabel';
import { Row } from '../Row';
import { Screen } from '../Screen';
import { UPLOAD_STATE_APPEARANCE } from './uploadStateAppearance';
import { ZoomablePhotoPager } from './ZoomablePhotoPager';

interface PhotoViewerProps {
  photos: EntryPhoto[];
  initialPhotoId: string;
  onMarkUp: (photoId: string) => void;
  onClose: () => void;
}

export function PhotoViewer({ photos, initialPhotoId, onMarkUp, onClose }: PhotoViewerProps) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const pagerRef = useRef<GalleryRefType>(null);
  const [photoId, setPhotoId] = useState<string | undefined>(initialPhotoId);
  const photoIds = photos.map(({ id }) => id);
  const index = Math.max(
    0,
    photoIds.findIndex((id) => id === photoId),
  );
  const photo = photos[index];
  const state = photo && getUploadState(photo);

  return (
    <Screen
      isFullBleed
      onClose={onClose}
      headerRight={
        state && (
          <>
            <View style={styles.capsule}>
              <IconLabel
                icon={UPLOAD_STATE_APPEARANCE[state].icon}
                color={UPLOAD_STATE_APPEARANCE[state].tone}
                label={t(`photos.uploadStates.${state}`)}
              />
            </View>
            <IconButton icon="locate-outline" label={t('markup.open')} onPress={() => onMarkUp(photo.id)} />
          </>
        )
      }
      background={
        <ZoomablePhotoPager
          // The pager tracks an index, which goes stale when sync adds, moves or removes a photo.
          key={photoIds.join()}
          ref={pagerRef}
          photos={photos}
          initialIndex={index}
          onIndexChange={(nextIndex) => setPhotoId(photoIds[nextIndex])}
          onSwipeDown={onClose}
        />
      }
      footer={
        photos.length > 1 && (
          <Row justify="space-between">
            <IconButton
              icon="chevron-back"
              label={t('photos.previous')}
              disabled={index === 0}
              onPress={() => pagerRef.current?.setIndex(index - 1)}
            />
            <View style={styles.capsule}>
              <AppText role="heading" aria-live="polite" variant="label">
                {t('photos.position', { number: index + 1, total: photos.length })}
              </AppText>
            </View>
            <IconButton
              icon="chevron-forward"
              label={t('photos.next')}
              disabled={index === photos.length - 1}
              onPress={() => pagerRef.current?.setIndex(index + 1)}
            />
          </Row>
        )
      }
    />
  );
}

function createStyles(palette: Palette) {
  return StyleSheet.create({
    capsule: {
      flexShrink: 1,
      paddingHorizontal: spacing.inset,
      paddingVertical: spacing.sm,
      borderRadius: radii.capsule,
      borderWidth: sizes.border,
      borderColor: palette.border,
      backgroundColor: palette.card,
    },
  });
}
