import { useEffect, useMemo, useRef } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { CaptureRequest } from '../../hooks/labels/useLabelSharing';
import { snapCodeToPixels } from '../../services/labels/qrCodes';
import { LabelView } from './LabelView';

/** 610 dpi. */
const PIXELS_PER_MM = 24;

function waitForFrame(): Promise<unknown> {
  return new Promise((resolve) => requestAnimationFrame(resolve));
}

/**
 * Draws the label at the image's full pixel size and captures it: view-shot's `width` and `height` options
 * only stretch a bitmap of the view. Place it behind opaque content, since a hidden view captures as blank.
 */
export function LabelImageCapture({ request }: { request: CaptureRequest }) {
  const labelRef = useRef<View>(null);
  const layout = useMemo(() => snapCodeToPixels(request.layout, PIXELS_PER_MM), [request]);

  useEffect(() => {
    // The native views are mounted in the first frame and drawn by the second.
    waitForFrame()
      .then(waitForFrame)
      .then(() => captureRef(labelRef, { format: 'png', result: 'tmpfile' }))
      .then(request.resolve, (error) => labelRef.current && request.reject(error));
  }, [request]);

  return (
    <View aria-hidden style={styles.container}>
      <LabelView ref={labelRef} layout={layout} pointsPerMm={PIXELS_PER_MM / PixelRatio.get()} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
