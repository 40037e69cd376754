import { getApps } from '@react-native-firebase/app';
import {
  deleteUnsentReports,
  getCrashlytics,
  recordError,
  setCrashlyticsCollectionEnabled,
} from '@react-native-firebase/crashlytics';
import fc from 'fast-check';
import { startCrashReporter } from '../../src/services/device/crashReporter';
import { redactError } from '../../src/services/device/redactError';

jest.mock('@react-native-firebase/app', () => ({ getApps: jest.fn() }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
  deleteUnsentReports: jest.fn(),
  setCrashlyticsCollectionEnabled: jest.fn(async (crashlytics, isEnabled) => {
    crashlytics.isCrashlyticsCollectionEnabled = isEnabled;
  }),
}));

const FRAMES = '    at saveEntry (address at index.android.bundle:1:4711)\n    at apply (native)';
const REDACTED_PROPERTIES = { message: 'TypeError', stack: `Error: TypeError\n${FRAMES}` };
const previousHandler = jest.fn();

function createHermesError(message = 'Failed query, params: gate code 4711') {
  const error = new TypeError(message, { cause: message });
  return Object.assign(error, { stack: `TypeError: ${message}\n${FRAMES}`, params: [message] });
}

function getOwnProperties(error) {
  return Object.fromEntries(Object.getOwnPropertyNames(error).map((name) => [name, error[name]]));
}

beforeEach(() => {
  jest.clearAllMocks();
  getApps.mockReturnValue([{ name: '[DEFAULT]' }]);
  getCrashlytics.mockReturnValue({ isCrashlyticsCollectionEnabled: true });
  ErrorUtils.setGlobalHandler(previousHandler);
  globalThis.HermesInternal = { enablePromiseRejectionTracker: jest.fn() };
});

test('reports only the type and the stack frames of an error', () => {
  startCrashReporter().reportError(createHermesError());
  expect(getOwnProperties(recordError.mock.lastCall[1])).toEqual(REDACTED_PROPERTIES);
});

test('redacts an uncaught error before the previous handler receives it', () => {
  startCrashReporter();
  ErrorUtils.getGlobalHandler()(createHermesError(), true);
  const [error, isFatal] = previousHandler.mock.lastCall;
  expect([getOwnProperties(error), isFatal]).toEqual([REDACTED_PROPERTIES, true]);
});

test('reports an unhandled rejection, redacted', () => {
  startCrashReporter();
  const [{ onUnhandled }] = globalThis.HermesInternal.enablePromiseRejectionTracker.mock.lastCall;
  onUnhandled(1, createHermesError());
  expect(getOwnProperties(recordError.mock.lastCall[1])).toEqual(REDACTED_PROPERTIES);
});

test('removes any message, including lines that look like stack frames', () => {
  const line = fc.oneof(fc.string(), fc.constant('    at Mill Road (bay:4:2)'));
  fc.assert(
    fc.property(fc.array(line), (lines) => {
      const redactedError = redactError(createHermesError(lines.join('\n')));
      expect(getOwnProperties(redactedError)).toEqual(REDACTED_PROPERTIES);
    }),
    { seed: 1 },
  );
});

test('reports only the type of a thrown value that is not an error', () => {
  expect(redactError('gate code 4711').message).toBe('Thrown value of type string');
});

test('does not call Crashlytics in a build without the Firebase files', () => {
  getApps.mockReturnValue([]);
  startCrashReporter().reportError(createHermesError());
  expect(getCrashlytics).not.toHaveBeenCalled();
  expect(recordError).not.toHaveBeenCalled();
});

test('leaves the global handler alone while collection is disabled', () => {
  getCrashlytics.mockReturnValue({ isCrashlyticsCollectionEnabled: false });
  startCrashReporter();
  expect(ErrorUtils.getGlobalHandler()).toBe(previousHandler);
});

test('offers no switch in a build without the Firebase files', () => {
  getApps.mockReturnValue([]);
  expect(startCrashReporter().collection).toBeUndefined();
});

test('switching off disables native collection', async () => {
  await startCrashReporter().collection.setEnabled(false);
  expect(setCrashlyticsCollectionEnabled).toHaveBeenCalledWith(getCrashlytics(), false);
});

test('records no error after switching off', async () => {
  const reporter = startCrashReporter();
  await reporter.collection.setEnabled(false);
  reporter.reportError(createHermesError());
  expect(recordError).not.toHaveBeenCalled();
});

describe('switching on', () => {
  beforeEach(async () => {
    getCrashlytics.mockReturnValue({ isCrashlyticsCollectionEnabled: false });
    await startCrashReporter().collection.setEnabled(true);
  });

  test('deletes the crashes stored while collection was off', () => {
    expect(deleteUnsentReports).toHaveBeenCalled();
  });

  test('redacts uncaught errors without a restart', () => {
    ErrorUtils.getGlobalHandler()(createHermesError(), true);
    expect(getOwnProperties(previousHandler.mock.lastCall[0])).toEqual(REDACTED_PROPERTIES);
  });
});
