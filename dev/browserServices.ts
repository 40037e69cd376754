import { beeper } from '../src/services/device/beeper';
import { networkMonitor } from '../src/services/device/networkMonitor';
import { preferenceStore } from '../src/services/device/preferenceStore';
import { randomSource } from '../src/services/device/randomSource';
import { systemClock } from '../src/services/device/systemClock';
import type { AppServices } from '../src/types/services';
import './standIns/appearancePolyfill';
import { blobTemporaryFileStore } from './standIns/blobTemporaryFileStore';
import { canvasImageResizer } from './standIns/canvasImageResizer';
import { chromiumPdfRenderer } from './standIns/chromiumPdfRenderer';
import { consoleCrashReporter } from './standIns/consoleCrashReporter';
import { DateTimeInput } from './standIns/DateTimeInput';
import { downloadSharer } from './standIns/downloadSharer';
import { evictingSqliteDriver } from './standIns/evictingSqliteDriver';
import { fragmentLinkSource } from './standIns/fragmentLinkSource';
import { iframePrinter } from './standIns/iframePrinter';
import { indexedDbFileStore } from './standIns/indexedDbFileStore';
import { inputFilePicker } from './standIns/inputFilePicker';
import { getLocaleFirstWeekday } from './standIns/localeFirstWeekday';
import { localSecureStore } from './standIns/localSecureStore';
import { switchableAuthenticator } from './standIns/switchableAuthenticator';
import { switchablePhotoPicker } from './standIns/switchablePhotoPicker';
import { showSystemSettingsNotice } from './standIns/systemSettings';

/** The phone's own services where they work in a browser, and stand-ins where they do not. */
export const browserServices: Omit<AppServices, 'auth' | 'storage'> = {
  preferences: preferenceStore,
  clock: systemClock,
  random: randomSource,
  network: networkMonitor,
  beeper,

  sqlite: evictingSqliteDriver,
  files: indexedDbFileStore,
  temporaryFiles: blobTemporaryFileStore,
  images: canvasImageResizer,
  filePicker: inputFilePicker,
  secureStore: localSecureStore,
  photoPicker: switchablePhotoPicker,
  printer: iframePrinter,
  pdfRenderer: chromiumPdfRenderer,
  links: fragmentLinkSource,
  sharer: downloadSharer,
  authenticator: switchableAuthenticator,
  crashReporter: consoleCrashReporter,
  DateTimePicker: DateTimeInput,
  getFirstWeekday: getLocaleFirstWeekday,
  openSystemSettings: showSystemSettingsNotice,
};
