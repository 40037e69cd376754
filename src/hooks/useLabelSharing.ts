import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { releaseCapture } from 'react-native-view-shot';
import type { LabelLayout } from '../services/labels/labelLayout';
import { useErrorToast } from './useErrorHandlers';
import { useServices } from './useServices';

export interface CaptureRequest {
  layout: LabelLayout;
  resolve: (uri: string) => void;
  reject: (error: unknown) => void;
}

/** Shares a label as a PNG. The caller renders a `LabelImageCapture` while there is a `captureRequest`. */
export function useLabelSharing() {
  const { t } = useTranslation();
  const { sharer } = useServices();
  const [captureRequest, setCaptureRequest] = useState<CaptureRequest | null>(null);

  function captureImage(layout: LabelLayout): Promise<string> {
    const capture = new Promise<string>((resolve, reject) => setCaptureRequest({ layout, resolve, reject }));
    return capture.finally(() => setCaptureRequest(null));
  }

  const { mutate: shareImage, isPending: isSharing } = useMutation({
    async mutationFn({ layout, shortCode }: { layout: LabelLayout; shortCode: string }) {
      const uri = await captureImage(layout);
      const fileName = `${t('labels.fileName', { shortCode })}.png`;
      await sharer.shareFile({ uri, fileName, mimeType: 'image/png' }).finally(() => releaseCapture(uri));
    },
    onError: useErrorToast(),
  });

  return { shareImage, isSharing, captureRequest };
}
