import { View } from 'react-native';
import { createFakeBackend } from '../../dev/fakes/fakeBackend';
import type { Clock } from '../../src/types/device';
import type { AppServices } from '../../src/types/services';
import { createMemoryKeyValueStore } from './memoryKeyValueStore';
import { createNodeServices } from './nodeServices';

/** Pick a value with `fireEvent(screen.getByTestId('date-time-picker'), 'change', date)`. */
function TestDateTimePicker() {
  return <View testID="date-time-picker" />;
}

/** Real SQLite and files under `directory`, the in-memory backend, and Jest mocks for system dialogs. */
export function createScreenServices(directory: string, clock?: Clock) {
  const nodeServices = createNodeServices(directory, clock);
  const backend = createFakeBackend(nodeServices);
  const services: AppServices = {
    ...nodeServices,
    auth: backend.auth,
    storage: backend.createStorageApi(nodeServices.files),
    network: backend.network,
    secureStore: createMemoryKeyValueStore(),
    preferences: createMemoryKeyValueStore(),
    photoPicker: {
      pickPhotos: jest.fn().mockResolvedValue({ status: 'cancelled' }),
      takePendingPhotoUris: jest.fn().mockResolvedValue([]),
    },
    beeper: { playBeep: jest.fn().mockResolvedValue(undefined) },
    links: { getInitialUrl: async () => null, subscribe: () => () => {} },
    printer: { printHtml: jest.fn().mockResolvedValue('submitted') },
    pdfRenderer: { renderPdf: jest.fn().mockResolvedValue('file:///cache/report.pdf') },
    filePicker: { pickFile: jest.fn().mockResolvedValue(null) },
    sharer: { shareFile: jest.fn().mockResolvedValue(undefined) },
    authenticator: { authenticateUser: jest.fn().mockResolvedValue('authenticated') },
    crashReporter: { reportError: jest.fn() },
    DateTimePicker: TestDateTimePicker,
    getFirstWeekday: () => 1,
    openSystemSettings: jest.fn().mockResolvedValue(undefined),
  };
  return { services, backend };
}
