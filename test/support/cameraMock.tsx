import { act, screen } from '@testing-library/react-native';
import { createPermissionHook } from 'expo';
import { View } from 'react-native';

// Use with `jest.mock('expo-camera', () => jest.requireActual('../support/cameraMock'))`.

export const cameraPermission = { granted: true };

const readPermission = async (): Promise<any> => ({ ...cameraPermission });

export const useCameraPermissions = createPermissionHook({
  getMethod: readPermission,
  requestMethod: readPermission,
});

export function CameraView(props: object) {
  return <View testID="camera" {...props} />;
}

export function queryCamera() {
  return screen.queryByTestId('camera', { includeHiddenElements: true });
}

/** Reports `text` from `frameCount` consecutive frames. */
export async function scanText(text: string, frameCount = 1): Promise<void> {
  const camera = await screen.findByTestId('camera', { includeHiddenElements: true });
  await act(async () => {
    for (let index = 0; index < frameCount; index++)
      camera.props.onBarcodeScanned({ type: 'qr', data: text });
  });
}
