import type { BarcodeBounds } from 'expo-camera';
import { useRef, useState } from 'react';
import { Platform, type View } from 'react-native';
import { createFrameFilter, type CodePosition } from '../../services/scanner/frameFilter';
import { useServices } from '../useServices';

/** Attach `frameRef` to the aiming frame, and `previewRef` to a view that the camera fills. */
export function useFrameFilter() {
  const { clock } = useServices();
  const frameRef = useRef<View>(null);
  const previewRef = useRef<View>(null);
  // On Android, expo-camera reports only the first code of each video frame.
  const [filter] = useState(() => createFrameFilter(clock, { reportsEveryCode: Platform.OS !== 'android' }));

  /** Both platforms report a size of 0 if the decoder gave no corner points. */
  function getPosition(bounds?: BarcodeBounds): CodePosition | null {
    if (!bounds?.size.width || !frameRef.current || !previewRef.current) return null;
    const preview = previewRef.current.getBoundingClientRect();
    const { x, y, width, height } = frameRef.current.getBoundingClientRect();
    return {
      bounds: { ...bounds.origin, ...bounds.size },
      frame: { x: x - preview.x, y: y - preview.y, width, height },
    };
  }

  const classifyCode = (text: string, bounds?: BarcodeBounds) => filter(text, getPosition(bounds));
  return { frameRef, previewRef, classifyCode };
}
