import { Image, type ImageProps } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getRotatedSize, placePhoto, type Size } from '../../services/marks/photoGeometry';
import type { MarkedPhoto } from '../../types/marks';
import { MarkOverlay } from './MarkOverlay';

interface MarkedImageProps extends Omit<ImageProps, 'style' | 'contentFit'> {
  photo: MarkedPhoto;
  isThumbnail: boolean;
}

/** Fills its parent with the photo's image, rotated, and its marks. */
export function MarkedImage({ photo, isThumbnail, ...imageProps }: MarkedImageProps) {
  const [frame, setFrame] = useState<Size>({ width: 0, height: 0 });
  const { rotation } = photo;
  const hasMarks = photo.pins.length > 0 || photo.arrows.length > 0;
  // Cropping could hide a mark.
  const fit = isThumbnail && !hasMarks ? 'cover' : 'contain';
  const imageStyle =
    rotation === 0
      ? StyleSheet.absoluteFill
      : { ...getRotatedSize({ ...frame, rotation }), transform: [{ rotate: `${rotation}deg` }] };

  return (
    <View
      style={[StyleSheet.absoluteFill, styles.frame]}
      onLayout={(event) => setFrame(event.nativeEvent.layout)}
    >
      <Image {...imageProps} contentFit={fit} style={imageStyle} />
      {hasMarks && frame.width > 0 && (
        <MarkOverlay photo={photo} placement={placePhoto(photo, frame, fit)} isThumbnail={isThumbnail} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { alignItems: 'center', justifyContent: 'center' } });
