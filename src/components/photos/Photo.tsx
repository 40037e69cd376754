import { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Attachment } from '../../db/rows';
import { usePhotoDownload } from '../../hooks/photos/usePhotoDownload';
import { usePhotoUri } from '../../hooks/photos/usePhotoUri';
import type { EntryPhoto } from '../../services/entries/timelineEntries';
import type { PhotoSize } from '../../services/photos/photoFiles';
import { radii, useStyles, type Palette } from '../../theme';
import type { MarkedPhoto } from '../../types/marks';
import { MarkedImage } from '../marks/MarkedImage';
import { PhotoPlaceholder } from './PhotoPlaceholder';

interface PhotoProps {
  photo: EntryPhoto | MarkedPhoto;
  /** A thumbnail without marks is cropped to fill its frame. A full photo is shown whole. */
  size: PhotoSize;
  /** Must give the frame its size. */
  style: StyleProp<ViewStyle>;
}

/** Draws every photo in the app, rotated and with its marks. The enclosing control carries the accessible name. */
export function Photo({ photo, size, style }: PhotoProps) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.frame, style]}>
      {'localUri' in photo && photo.localUri === null ? (
        <RemotePhoto photo={photo} size={size} />
      ) : (
        <LocalPhoto key={photo.id} photo={photo} size={size} />
      )}
    </View>
  );
}

function RemotePhoto({ photo, size }: { photo: Attachment; size: PhotoSize }) {
  return <PhotoPlaceholder reason={usePhotoDownload(photo)} size={size} />;
}

function LocalPhoto({ photo, size }: { photo: MarkedPhoto; size: PhotoSize }) {
  const { data: uri, isError } = usePhotoUri(photo.id, size);
  const [hasDecodeError, setHasDecodeError] = useState(false);
  if (isError || hasDecodeError) return <PhotoPlaceholder reason="unreadable" size={size} />;
  if (!uri) return null;
  return (
    <MarkedImage
      photo={photo}
      isThumbnail={size === 'thumbnail'}
      testID={`photo-${size}`}
      accessibilityLabel=""
      source={{ uri }}
      // A disk cache would keep copies after the photo or the account is deleted.
      cachePolicy="memory"
      // Zooming needs every pixel of a full photo.
      allowDownscaling={size === 'thumbnail'}
      onError={() => setHasDecodeError(true)}
    />
  );
}

function createStyles(palette: Palette) {
  return StyleSheet.create({
    frame: {
      overflow: 'hidden',
      borderRadius: radii.thumbnail,
      backgroundColor: palette.track,
      pointerEvents: 'box-only',
    },
  });
}
