import { clamp } from 'es-toolkit';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import type { EntryPhoto } from '../../services/entries/timelineEntries';
import { getAspectRatio } from '../../services/marks/photoGeometry';
import { radii, spacing } from '../../theme';
import { Touchable } from '../Touchable';
import { GalleryThumbnail } from './GalleryThumbnail';
import { Photo } from './Photo';
import { PhotoGrid } from './PhotoGrid';

// A taller frame would push the note off the screen.
const MIN_ASPECT_RATIO = 1;
const MAX_ASPECT_RATIO = 16 / 9;

interface PhotoGalleryProps {
  photos: EntryPhoto[];
  onOpenPhoto: (attachmentId: string) => void;
  renderFooter?: (selectedPhoto: EntryPhoto) => ReactNode;
}

export function PhotoGallery({ photos, onOpenPhoto, renderFooter }: PhotoGalleryProps) {
  const { t } = useTranslation();
  const pagerRef = useRef<FlatList<EntryPhoto>>(null);
  const [width, setWidth] = useState(0);
  const [pageIndex, setPageIndex] = useState(0);
  const selectedIndex = clamp(pageIndex, 0, photos.length - 1);
  const selectedPhoto = photos[selectedIndex];
  const tallestRatio = Math.min(...photos.map(getAspectRatio));
  const aspectRatio = clamp(tallestRatio, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO);

  return (
    <View style={styles.gallery}>
      <View
        style={[styles.frame, { aspectRatio }]}
        // A covered screen can report a width of 0.
        onLayout={(event) => setWidth(event.nativeEvent.layout.width || width)}
      >
        <FlatList
          ref={pagerRef}
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          data={photos}
          keyExtractor={(photo) => photo.id}
          getItemLayout={(_photos, index) => ({ index, length: width, offset: width * index })}
          // Each mounted page holds a decoded photo of about 12 MB.
          initialNumToRender={1}
          windowSize={3}
          onScroll={({ nativeEvent }) =>
            width > 0 && setPageIndex(Math.round(nativeEvent.contentOffset.x / width))
          }
          renderItem={({ item, index }) => (
            <Touchable onPress={() => onOpenPhoto(item.id)}>
              <View
                role="img"
                aria-label={t('photos.openFullScreen', { number: index + 1 })}
                collapsable={false}
              >
                <Photo photo={item} size="full" style={[styles.page, { width, aspectRatio }]} />
              </View>
            </Touchable>
          )}
        />
      </View>
      {photos.length > 1 && (
        <View role="radiogroup" aria-label={t('photos.title')}>
          <PhotoGrid columnCount={5}>
            {photos.map((photo, index) => (
              <GalleryThumbnail
                key={photo.id}
                photo={photo}
                number={index + 1}
                total={photos.length}
                isSelected={index === selectedIndex}
                onPress={() => pagerRef.current?.scrollToIndex({ index, animated: false })}
              />
            ))}
          </PhotoGrid>
        </View>
      )}
      {selectedPhoto && renderFooter?.(selectedPhoto)}
    </View>
  );
}

const styles = StyleSheet.create({
  gallery: { gap: spacing.sm },
  frame: { overflow: 'hidden', borderRadius: radii.card },
  page: { borderRadius: 0 },
});
