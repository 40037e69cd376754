import { createContext, memo, useContext, useState, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { fitContainer, Gallery, type GalleryRefType, type SwipeDirection } from 'react-native-zoom-toolkit';
import useLatestCallback from 'use-latest-callback';
import type { EntryPhoto } from '../../services/entries/timelineEntries';
import { getAspectRatio } from '../../services/marks/photoGeometry';
import { spacing } from '../../theme';
import { Photo } from './Photo';

const EMPTY_SIZE = { width: 0, height: 0 };

// Rendering `Gallery` rebuilds its gestures, which drops a double tap in progress. So its props never
// change, and its pages read the current photos from this context.
const PagesContext = createContext({ photos: [] as EntryPhoto[], size: EMPTY_SIZE });
const MemoizedGallery = memo(Gallery<string>);

interface ZoomablePhotoPagerProps {
  ref: Ref<GalleryRefType>;
  /** Their ids and order are read once. Give the pager a new `key` if those change. */
  photos: EntryPhoto[];
  initialIndex: number;
  onIndexChange: (index: number) => void;
  onSwipeDown: () => void;
}

export function ZoomablePhotoPager({
  ref,
  photos,
  initialIndex,
  onIndexChange,
  onSwipeDown,
}: ZoomablePhotoPagerProps) {
  const [size, setSize] = useState(EMPTY_SIZE);
  const [initialProps] = useState({ data: photos.map(({ id }) => id), initialIndex });
  const handleIndexChange = useLatestCallback(onIndexChange);
  const handleSwipe = useLatestCallback((direction: SwipeDirection) => direction === 'down' && onSwipeDown());
  return (
    <View style={styles.container} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      <PagesContext value={{ photos, size }}>
        <MemoizedGallery
          {...initialProps}
          ref={ref}
          windowSize={3}
          gap={spacing.lg}
          tapOnEdgeToItem={false}
          onIndexChange={handleIndexChange}
          onSwipe={handleSwipe}
          renderItem={renderPage}
        />
      </PagesContext>
    </View>
  );
}

function renderPage(photoId: string) {
  return <Page photoId={photoId} />;
}

function Page({ photoId }: { photoId: string }) {
  const { photos, size } = useContext(PagesContext);
  const photo = photos.find(({ id }) => id === photoId);
  if (!photo) return null;
  return (
    <Photo photo={photo} size="full" style={[styles.photo, fitContainer(getAspectRatio(photo), size)]} />
  );
}

const styles = StyleSheet.create({ container: { flex: 1 }, photo: { borderRadius: 0 } });
