import { useCallback, useState, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { fitContainer, Gallery, type GalleryRefType, type SwipeDirection } from 'react-native-zoom-toolkit';
import type { EntryPhoto } from '../../services/entries/entryQueries';
import { getAspectRatio } from '../../services/marks/photoGeometry';
import { spacing } from '../../theme';
import { Photo } from './Photo';

interface ZoomablePhotoPagerProps {
  ref: Ref<GalleryRefType>;
  photos: EntryPhoto[];
  initialIndex: number;
  onIndexChange: (index: number) => void;
  onSwipeDown: () => void;
}

export function ZoomablePhotoPager({ photos, onSwipeDown, ...galleryProps }: ZoomablePhotoPagerProps) {
  const [size, setSize] = useState({ width: 0, height: 0 });
  // A new handler would rebuild the gestures, even in the middle of one.
  const handleSwipe = useCallback(
    (direction: SwipeDirection) => direction === 'down' && onSwipeDown(),
    [onSwipeDown],
  );
  return (
    <View style={styles.container} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      <Gallery
        {...galleryProps}
        data={photos}
        keyExtractor={(photo) => photo.id}
        windowSize={3}
        gap={spacing.lg}
        tapOnEdgeToItem={false}
        onSwipe={handleSwipe}
        renderItem={(photo) => (
          <Photo
            photo={photo}
            size="full"
            style={[styles.photo, fitContainer(getAspectRatio(photo), size)]}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 }, photo: { borderRadius: 0 } });
