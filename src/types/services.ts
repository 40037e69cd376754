import type { Day } from 'date-fns';
import type { AuthApi, StorageApi } from './api';
import type {
  Beeper,
  Clock,
  CrashReporter,
  DateTimePickerComponent,
  DeviceAuthenticator,
  FileSharer,
  ImageResizer,
  LinkSource,
  NetworkMonitor,
  PdfRenderer,
  PhotoPicker,
  Printer,
  RandomSource,
} from './device';
import type { FilePicker, TemporaryFileStore } from './files';
import type { FileStore, KeyValueStore, SqliteDriver } from './storage';

/** Everything outside the app's own code. An entry point builds it and passes it to `App`. */
export interface AppServices {
  auth: AuthApi;
  storage: StorageApi;
  sqlite: SqliteDriver;
  files: FileStore;
  temporaryFiles: TemporaryFileStore;
  filePicker: FilePicker;
  secureStore: KeyValueStore;
  preferences: KeyValueStore;
  clock: Clock;
  random: RandomSource;
  images: ImageResizer;
  photoPicker: PhotoPicker;
  printer: Printer;
  pdfRenderer: PdfRenderer;
  beeper: Beeper;
  links: LinkSource;
  sharer: FileSharer;
  network: NetworkMonitor;
  authenticator: DeviceAuthenticator;
  crashReporter: CrashReporter;
  DateTimePicker: DateTimePickerComponent;
  /** 0 is Sunday. */
  getFirstWeekday: () => Day;
  openSystemSettings: () => Promise<void>;
}
