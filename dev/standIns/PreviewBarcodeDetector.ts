import { BarcodeDetector, type DetectedBarcode } from 'barcode-detector';

/**
 * In a browser, expo-camera swaps the preview's width and height when it scales a code's bounds, and
 * ignores cropping and mirroring. Returns the box that this scaling turns into the true position.
 */
function compensateBox(box: DOMRectReadOnly, video: HTMLVideoElement): DOMRectReadOnly {
  const { videoWidth, videoHeight, clientWidth, clientHeight } = video;
  const coverScale = Math.max(clientWidth / videoWidth, clientHeight / videoHeight);
  const isMirrored = new DOMMatrix(getComputedStyle(video).transform).a < 0;
  const videoX = isMirrored ? videoWidth - box.right : box.x;
  const previewX = (videoX - videoWidth / 2) * coverScale + clientWidth / 2;
  const previewY = (box.y - videoHeight / 2) * coverScale + clientHeight / 2;
  const inverseScaleX = videoWidth / clientHeight;
  const inverseScaleY = clientWidth / videoHeight;
  return new DOMRectReadOnly(
    previewX * inverseScaleX,
    previewY * inverseScaleY,
    box.width * coverScale * inverseScaleX,
    box.height * coverScale * inverseScaleY,
  );
}

/** Makes expo-camera report bounds in the preview's coordinates, as it does on a phone. */
export class PreviewBarcodeDetector extends BarcodeDetector {
  override async detect(image: ImageBitmap): Promise<DetectedBarcode[]> {
    const barcodes = await super.detect(image);
    const video = document.querySelector('video');
    if (!video) return barcodes;
    return barcodes.map((barcode) => ({
      ...barcode,
      boundingBox: compensateBox(barcode.boundingBox, video),
    }));
  }
}
