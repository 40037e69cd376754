import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { releaseCapture } from 'react-native-view-shot';
import {
  layOutLabel,
  type LabelContent,
  type LabelLayout,
  type Size,
} from '../../services/labels/labelLayout';
import { useErrorToast } from '../useErrorHandlers';
import type { IssueLabels } from './useLabelPrinting';
import { useServices } from '../useServices';

export interface CaptureRequest {
  layout: LabelLayout;
  resolve: (uri: string) => void;
  reject: (error: unknown) => void;
}

/** Shares a label as a PNG. The caller renders a `LabelImageCapture` while there is a `captureRequest`. */
export function useLabelSharing(issueLabels?: IssueLabels) {
  const { t } = useTranslation();
  const { sharer } = useServices();
  const [captureRequest, setCaptureRequest] = useState<CaptureRequest | null>(null);

  function captureImage(layout: LabelLayout): Promise<string> {
    const capture = new Promise<string>((resolve, reject) => setCaptureRequest({ layout, resolve, reject }));
    return capture.finally(() => setCaptureRequest(null));
  }

  const { mutate: shareImage, isPending: isSharing } = useMutation({
    async mutationFn({ label, size }: { label: LabelContent; size: Size }) {
      const issuedLabel = (await issueLabels?.([label]))?.[0] ?? label;
      const uri = await captureImage(layOutLabel(issuedLabel, size));
      const fileName = `${t('labels.fileName', { shortCode: issuedLabel.shortCode })}.png`;
      await sharer.shareFile({ uri, fileName, mimeType: 'image/png' }).finally(() => releaseCapture(uri));
    },
    onError: useErrorToast(),
  });

  return { shareImage, isSharing, captureRequest };
}
