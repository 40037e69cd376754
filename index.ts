import { registerRootComponent } from 'expo';
import { openSettings } from 'expo-linking';
import { createElement } from 'react';
import { App } from './App';
import { getApiUrl } from './src/config/apiUrl';
import { createHttpAuthApi } from './src/services/api/httpAuthApi';
import { createHttpStorageApi } from './src/services/api/httpStorageApi';
import { authenticator } from './src/services/device/authenticator';
import { beeper } from './src/services/device/beeper';
import { startCrashReporter } from './src/services/device/crashReporter';
import { DateTimePicker } from './src/services/device/DateTimePicker';
import { expirePickedPhotos } from './src/services/device/expirePickedPhotos';
import { filePicker } from './src/services/device/filePicker';
import { fileSharer } from './src/services/device/fileSharer';
import { fileStore } from './src/services/device/fileStore';
import { getFirstWeekday } from './src/services/device/firstWeekday';
import { imageResizer } from './src/services/device/imageResizer';
import { linkSource } from './src/services/device/linkSource';
import { networkMonitor } from './src/services/device/networkMonitor';
import { pdfRenderer } from './src/services/device/pdfRenderer';
import { photoPicker } from './src/services/device/photoPicker';
import { preferenceStore } from './src/services/device/preferenceStore';
import { printer } from './src/services/device/printer';
import { randomSource } from './src/services/device/randomSource';
import { secureStore } from './src/services/device/secureStore';
import { sqliteDriver } from './src/services/device/sqliteDriver';
import { systemClock } from './src/services/device/systemClock';
import { deleteStaleTemporaryFiles, temporaryFileStore } from './src/services/device/temporaryFileStore';
import type { AppServices } from './src/types/services';

const crashReporter = startCrashReporter();
const apiUrl = getApiUrl();

const services: AppServices = {
  auth: createHttpAuthApi(apiUrl),
  storage: createHttpStorageApi(apiUrl, fileStore),
  sqlite: sqliteDriver,
  files: fileStore,
  temporaryFiles: temporaryFileStore,
  filePicker,
  secureStore,
  preferences: preferenceStore,
  clock: systemClock,
  random: randomSource,
  images: imageResizer,
  photoPicker: expirePickedPhotos(photoPicker),
  printer,
  pdfRenderer,
  beeper,
  links: linkSource,
  sharer: fileSharer,
  network: networkMonitor,
  authenticator,
  crashReporter,
  DateTimePicker,
  getFirstWeekday,
  openSystemSettings: openSettings,
};

try {
  deleteStaleTemporaryFiles();
} catch (error) {
  crashReporter.reportError(error);
}

registerRootComponent(() => createElement(App, { services }));
