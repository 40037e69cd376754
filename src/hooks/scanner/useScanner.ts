import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { parseScannedCode, type LabelCode } from '../../services/labels/labelCodes';
import { usePhotoDecoder } from './usePhotoDecoder';
import { useScanHandler, type CodeHandler, type ScanOutcome } from './useScanHandler';

export interface ScannerOptions {
  onCode: CodeHandler;
  isPaused?: boolean;
  /** The scanner stays open for label after label, and takes every label of a photo. */
  isContinuous?: boolean;
}

/** Passes the codes from the camera, the keyboard and photos to `onCode`. */
export function useScanner({ onCode, isPaused = false, isContinuous }: ScannerOptions) {
  const { t } = useTranslation();
  const { decodePhoto, isDecoding } = usePhotoDecoder();
  const { clearScans, ...handler } = useScanHandler({ isPaused: isPaused || isDecoding, onCode });

  // A label that is still in view when batch mode starts belongs in the batch.
  useEffect(() => {
    if (isContinuous) clearScans();
  }, [isContinuous, clearScans]);

  async function scanPhoto(): Promise<void> {
    const texts = await decodePhoto();
    if (!texts) return;
    const labelTexts = texts.filter(parseScannedCode);
    if (texts.length === 0) {
      handler.showOutcome({ status: 'ignored', message: t('scanner.photo.noCode') });
    } else if (labelTexts.length === 0) {
      handler.showOutcome({ status: 'ignored' });
    } else if (labelTexts.length > 1 && !isContinuous) {
      handler.showOutcome({ status: 'ignored', message: t('scanner.photo.severalLabels') });
    } else {
      for (const text of labelTexts) await handler.processScan(text);
    }
  }

  /** The form shows the other outcomes beside its field. */
  async function submitCode(code: LabelCode): Promise<ScanOutcome> {
    const outcome = await onCode(code);
    if (outcome.status === 'found' && isContinuous) handler.showOutcome(outcome);
    return outcome;
  }

  return { ...handler, scanPhoto, isDecoding, submitCode };
}
