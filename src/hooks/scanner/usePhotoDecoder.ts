import { compact, uniq } from 'es-toolkit';
import { scanFromURLAsync } from 'expo-camera';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { pickPhotoWithoutDraft } from '../../services/photos/pickPhotos';
import { showToast } from '../../stores/toastStore';
import { useErrorToast } from '../useErrorHandlers';
import { useServices } from '../useServices';

export function usePhotoDecoder() {
  const { t } = useTranslation();
  const services = useServices();
  const showError = useErrorToast();
  const [isDecoding, setIsDecoding] = useState(false);

  function showDenial(): void {
    const onPress = () => services.openSystemSettings().catch(showError);
    showToast({
      kind: 'error',
      message: t('scanner.photo.denied'),
      action: { label: t('common.openSettings'), onPress },
    });
  }

  /** Lets the user choose a photo, and resolves to the texts of its QR codes, or `null` without a photo. */
  async function decodePhoto(): Promise<string[] | null> {
    setIsDecoding(true);
    try {
      const result = await pickPhotoWithoutDraft(services);
      if (result.status === 'denied') showDenial();
      if (result.status !== 'picked' || !result.uris[0]) return null;
      const barcodes = await scanFromURLAsync(result.uris[0], ['qr']);
      // iOS omits `data` for a binary QR code.
      return uniq(compact(barcodes.map((barcode) => barcode.data)));
    } catch {
      showToast({ kind: 'error', message: t('scanner.photo.unreadable') });
      return null;
    } finally {
      setIsDecoding(false);
    }
  }

  return { decodePhoto, isDecoding };
}
