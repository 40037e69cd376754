import type { BarcodeBounds } from 'expo-camera';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import useLatestCallback from 'use-latest-callback';
import { useCameraAccess } from '../../hooks/scanner/useCameraAccess';
import { useCameraZoom } from '../../hooks/scanner/useCameraZoom';
import { useFrameFilter } from '../../hooks/scanner/useFrameFilter';
import { useScanner, type ScannerOptions } from '../../hooks/scanner/useScanner';
import { DarkAppearance } from '../DarkAppearance';
import { IconButton } from '../IconButton';
import { Screen } from '../Screen';
import { Sheet } from '../Sheet';
import { CameraUnavailable } from './CameraUnavailable';
import { ScanCamera } from './ScanCamera';
import { ScanFallbackTools, type BatchSwitch } from './ScanFallbackTools';
import { ScanOverlay } from './ScanOverlay';
import { ScanTool, ScanToolbar } from './ScanToolbar';
import { ShortCodeForm } from './ShortCodeForm';

interface ScannerViewProps extends ScannerOptions {
  /** Says what to point the camera at. */
  prompt?: string;
  /** The button under a typed code. */
  submitLabel?: string;
  batchSwitch?: BatchSwitch;
  /** Progress and actions, shown above the toolbar. */
  panel?: ReactNode;
  /** Sheets. Set `isPaused` while one is open. */
  children?: ReactNode;
  onClose: () => void;
}

/** A whole screen that reads labels from the camera, the keyboard or a photo. */
export function ScannerView({
  prompt,
  submitLabel,
  batchSwitch,
  panel,
  children,
  onClose,
  ...options
}: ScannerViewProps) {
  const { t } = useTranslation();
  const cameraAccess = useCameraAccess();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isTyping, setIsTyping] = useState(false);
  const { zoom, isZoomed, pinchGesture, toggleZoom } = useCameraZoom();
  const { frameRef, previewRef, classifyCode } = useFrameFilter();
  const scanner = useScanner({ ...options, isPaused: options.isPaused || isTyping });

  const handleDetection = useLatestCallback((text: string, bounds?: BarcodeBounds) => {
    const decision = classifyCode(text, bounds);
    const isIdle = scanner.state.status === 'ready' && !scanner.state.message;
    if (decision === 'accept') scanner.handleScan(text);
    if (decision === 'outsideFrame' && isIdle) {
      scanner.showOutcome({ status: 'ready', message: t('scanner.messages.outsideFrame') });
    }
  });

  const submitTypedCode: typeof scanner.submitCode = async (code) => {
    const outcome = await scanner.submitCode(code);
    if (outcome.status === 'found') setIsTyping(false);
    return outcome;
  };

  if (cameraAccess === 'denied' || hasCameraFailed) {
    return (
      <Screen title={t('scanner.title')} onClose={onClose} footer={panel}>
        <CameraUnavailable
          reason={cameraAccess === 'denied' ? 'denied' : 'failed'}
          onRetry={() => setHasCameraFailed(false)}
        />
        <ShortCodeForm submitLabel={submitLabel} onCode={submitTypedCode} />
        <ScanFallbackTools scanner={scanner} batchSwitch={batchSwitch} />
        {children}
      </Screen>
    );
  }

  return (
    <DarkAppearance>
      <Screen
        isFullBleed
        onClose={onClose}
        background={
          <View ref={previewRef} style={styles.fill}>
            {cameraAccess === 'granted' && (
              <ScanCamera
                enableTorch={isTorchOn}
                zoom={zoom}
                onScan={handleDetection}
                onCameraReady={scanner.handleCameraReady}
                onMountError={() => setHasCameraFailed(true)}
              />
            )}
          </View>
        }
        footer={
          <>
            {panel}
            <ScanToolbar>
              <ScanTool
                icon="image-outline"
                label={t('scanner.tools.photo')}
                aria-label={t('scanner.photo.read')}
                disabled={scanner.isDecoding}
                onPress={scanner.scanPhoto}
              />
              <ScanTool
                icon="keypad-outline"
                label={t('scanner.tools.code')}
                aria-label={t('scanner.typeCode')}
                onPress={() => setIsTyping(true)}
              />
              {batchSwitch && (
                <ScanTool
                  icon={batchSwitch.value ? 'layers' : 'layers-outline'}
                  label={t('scanner.tools.batch')}
                  isOn={batchSwitch.value}
                  onPress={() => batchSwitch.onChange(!batchSwitch.value)}
                />
              )}
              <ScanTool
                icon={isTorchOn ? 'flash' : 'flash-outline'}
                label={t('scanner.tools.torch')}
                isOn={isTorchOn}
                onPress={() => setIsTorchOn(!isTorchOn)}
              />
            </ScanToolbar>
          </>
        }
      >
        <GestureDetector gesture={pinchGesture}>
          <View collapsable={false} style={styles.fill}>
            <ScanOverlay
              state={scanner.state}
              prompt={prompt}
              frameRef={frameRef}
              accessory={
                <IconButton
                  role="switch"
                  aria-checked={isZoomed}
                  variant={isZoomed ? 'accent' : 'secondary'}
                  icon="search"
                  label={t('scanner.tools.zoom')}
                  onPress={toggleZoom}
                />
              }
              onRepeat={options.isContinuous ? undefined : scanner.repeatScan}
            />
          </View>
        </GestureDetector>
        <Sheet title={t('scanner.typeCode')} isOpen={isTyping} onClose={() => setIsTyping(false)}>
          <ShortCodeForm autoFocus submitLabel={submitLabel} onCode={submitTypedCode} />
        </Sheet>
        {children}
      </Screen>
    </DarkAppearance>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
