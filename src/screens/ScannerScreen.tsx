import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DarkAppearance } from '../components/DarkAppearance';
import { CameraUnavailable } from '../components/scanner/CameraUnavailable';
import { MatchesSheet } from '../components/scanner/MatchesSheet';
import { ScanCamera } from '../components/scanner/ScanCamera';
import { ScanOverlay } from '../components/scanner/ScanOverlay';
import { ScanTool, ScanToolbar } from '../components/scanner/ScanToolbar';
import { ShortCodeForm } from '../components/scanner/ShortCodeForm';
import { Screen } from '../components/Screen';
import { Sheet } from '../components/Sheet';
import { useCameraAccess } from '../hooks/useCameraAccess';
import { useOpenLabel } from '../hooks/useOpenLabel';
import { useScanHandler } from '../hooks/useScanHandler';
import type { LabelCode } from '../services/labels/labelCodes';
import type { ScreenProps } from '../types/navigation';

export function ScannerScreen({ navigation }: ScreenProps<'Scanner'>) {
  const { t } = useTranslation();
  const cameraAccess = useCameraAccess();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isTyping, setIsTyping] = useState(false);
  const { openLabel, openEntry, matches, clearMatches } = useOpenLabel();
  const { status, handleScan, repeatScan, handleCameraReady } = useScanHandler({
    isPaused: isTyping || matches.length > 0,
    onCode: openLabel,
  });
  const matchesSheet = <MatchesSheet matches={matches} onSelect={openEntry} onClose={clearMatches} />;

  async function openTypedCode(code: LabelCode): Promise<boolean> {
    const isRecognized = await openLabel(code);
    if (isRecognized) setIsTyping(false);
    return isRecognized;
  }

  if (cameraAccess === 'denied' || hasCameraFailed) {
    return (
      <Screen title={t('scanner.title')} onClose={navigation.goBack}>
        <CameraUnavailable
          reason={cameraAccess === 'denied' ? 'denied' : 'failed'}
          onRetry={() => setHasCameraFailed(false)}
        />
        <ShortCodeForm onCode={openLabel} />
        {matchesSheet}
      </Screen>
    );
  }

  return (
    <DarkAppearance>
      <Screen
        isFullBleed
        onClose={navigation.goBack}
        background={
          cameraAccess === 'granted' && (
            <ScanCamera
              enableTorch={isTorchOn}
              onScan={handleScan}
              onCameraReady={handleCameraReady}
              onMountError={() => setHasCameraFailed(true)}
            />
          )
        }
        footer={
          <ScanToolbar>
            <ScanTool icon="keypad-outline" label={t('scanner.typeCode')} onPress={() => setIsTyping(true)} />
            <ScanTool
              icon={isTorchOn ? 'flash' : 'flash-outline'}
              label={t('scanner.torch')}
              isOn={isTorchOn}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          </ScanToolbar>
        }
      >
        <ScanOverlay status={status} onRepeat={repeatScan} />
        <Sheet title={t('scanner.typeCode')} isOpen={isTyping} onClose={() => setIsTyping(false)}>
          <ShortCodeForm autoFocus onCode={openTypedCode} />
        </Sheet>
        {matchesSheet}
      </Screen>
    </DarkAppearance>
  );
}
