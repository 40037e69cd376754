import { prepareZXingModule } from 'barcode-detector';
import { Asset } from 'expo-asset';
import readerWasm from 'zxing-wasm/reader/zxing_reader.wasm';
import { PreviewBarcodeDetector } from '../standIns/PreviewBarcodeDetector';

/** By default expo-camera's decoder loads its WebAssembly from a CDN, and fails silently without internet. */
export function configureBarcodeDecoder(): void {
  prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(readerWasm).uri } });
  Object.assign(globalThis, { BarcodeDetector: PreviewBarcodeDetector });
}
