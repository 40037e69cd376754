import { clamp } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { Platform } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';

// With a lens maximum of M, expo-camera magnifies by M ^ zoom on iOS and by M * zoom on Android.
// Beyond these values a code is too blurred to decode.
const MAX_CAMERA_ZOOM = Platform.OS === 'ios' ? 0.3 : 0.6;
const TOGGLED_LEVEL = 0.5;

/** `zoom` is the camera's prop. The toggle serves a user who has no second finger free. */
export function useCameraZoom() {
  const [level, setLevel] = useState(0);
  const pinchGesture = useMemo(
    () =>
      Gesture.Pinch()
        .runOnJS(true)
        .onChange(({ scaleChange }) =>
          setLevel((current) => clamp(current + Math.log2(scaleChange) / 2, 0, 1)),
        ),
    [],
  );
  const isZoomed = level > 0;
  return {
    zoom: level * MAX_CAMERA_ZOOM,
    isZoomed,
    pinchGesture,
    toggleZoom: () => setLevel(isZoomed ? 0 : TOGGLED_LEVEL),
  };
}
