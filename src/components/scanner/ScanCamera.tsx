import { CameraView, type BarcodeBounds, type BarcodeSettings, type CameraViewProps } from 'expo-camera';
import { StyleSheet, View } from 'react-native';
import { useIsScreenFocused } from '../../hooks/ui/useIsScreenFocused';

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr'] };

interface ScanCameraProps extends CameraViewProps {
  /** Called for every video frame that holds a QR code. */
  onScan: (text: string, bounds?: BarcodeBounds) => void;
}

/** Mounted only while its screen is in focus, which frees the camera for photos and saves the battery. */
export function ScanCamera({ onScan, ...cameraProps }: ScanCameraProps) {
  const isFocused = useIsScreenFocused();
  if (!isFocused) return null;
  return (
    <>
      <CameraView
        facing="back"
        barcodeScannerSettings={BARCODE_SETTINGS}
        onBarcodeScanned={({ data, bounds }) => onScan(data, bounds)}
        style={StyleSheet.absoluteFill}
        {...cameraProps}
      />
      <View style={[StyleSheet.absoluteFill, styles.scrim]} />
    </>
  );
}

const styles = StyleSheet.create({
  // Keeps the frame and the status bar visible over a white label.
  scrim: { backgroundColor: 'black', opacity: 0.3, pointerEvents: 'none' },
});
