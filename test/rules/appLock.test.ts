import fc from 'fast-check';
import { createAppLock, EXEMPTION_TIMEOUT_MS } from '../../src/services/lock/appLock';
import { exemptSystemDialogs } from '../../src/services/lock/exemptSystemDialogs';
import { createMemoryKeyValueStore } from '../support/memoryKeyValueStore';

let nowMs;
let services;
let lock;
const authenticateUser = jest.fn();

const getStatus = () => lock.getState().status;

async function launchApp() {
  lock = createAppLock(services);
  await lock.restore();
}

function spendInBackground(durationMs = 1000) {
  lock.handleBackground();
  nowMs += durationMs;
  lock.handleForeground();
}

beforeEach(async () => {
  nowMs = Date.parse('2027-01-08T10:00:00Z');
  authenticateUser.mockReset().mockResolvedValue('authenticated');
  services = {
    preferences: createMemoryKeyValueStore(),
    authenticator: { authenticateUser },
    clock: { now: () => nowMs },
  };
  await launchApp();
});

test('does not lock by default', () => {
  spendInBackground();
  expect(getStatus()).toBe('disabled');
});

test.each(['rejected', 'noPasscode'])('is not enabled by a prompt that gives %s', async (result) => {
  authenticateUser.mockResolvedValue(result);
  await lock.enable();
  await launchApp();
  expect(getStatus()).toBe('disabled');
});

test('locks if the setting cannot be read', async () => {
  services.preferences.getItem = () => Promise.reject(new Error('I/O error'));
  await expect(launchApp()).rejects.toThrow('I/O error');
  expect(getStatus()).toBe('locked');
});

describe('once enabled', () => {
  beforeEach(() => lock.enable());

  test('locks at launch', async () => {
    await launchApp();
    expect(lock.getState()).toEqual({ status: 'locked', isPromptDue: true });
  });

  test('locks on entering the background, without a prompt', () => {
    lock.handleBackground();
    expect(lock.getState()).toEqual({ status: 'locked', isPromptDue: false });
  });

  test('prompts on return from the background', () => {
    spendInBackground();
    expect(lock.getState()).toEqual({ status: 'locked', isPromptDue: true });
  });

  test('stays disabled after a restart', async () => {
    await lock.disable();
    await launchApp();
    expect(getStatus()).toBe('disabled');
  });

  test.each([
    ['photoPicker', 'pickPhotos'],
    ['filePicker', 'pickFile'],
    ['printer', 'printHtml'],
    ['sharer', 'shareFile'],
  ])('does not lock during %s.%s', async (serviceName, methodName) => {
    services[serviceName] = { [methodName]: async () => spendInBackground(EXEMPTION_TIMEOUT_MS - 1) };
    await exemptSystemDialogs(services, lock)[serviceName][methodName]();
    expect(getStatus()).toBe('unlocked');
  });

  test('does not lock if a result arrives before the app is active again', async () => {
    await lock.runExempt(async () => lock.handleBackground());
    lock.handleForeground();
    expect(getStatus()).toBe('unlocked');
  });

  test.each([
    [500, 'unlocked'],
    [5000, 'locked'],
  ])('entering the background %d ms after printing resolved leaves it %s', async (delayMs, expected) => {
    services.printer = { printHtml: async () => 'submitted' };
    await exemptSystemDialogs(services, lock).printer.printHtml();
    nowMs += delayMs;
    spendInBackground(60_000);
    expect(getStatus()).toBe(expected);
  });

  test.each([
    ['the timeout', EXEMPTION_TIMEOUT_MS],
    ['the clock is set back', -1000],
  ])('locks during a system dialog after %s', async (_description, durationMs) => {
    await lock.runExempt(async () => spendInBackground(durationMs));
    expect(lock.getState()).toEqual({ status: 'locked', isPromptDue: true });
  });

  test('ends the exemption of a dialog that fails', async () => {
    await expect(lock.runExempt(() => Promise.reject(new Error('No camera')))).rejects.toThrow();
    spendInBackground();
    expect(getStatus()).toBe('locked');
  });

  test('ends the exemption of a dialog that never settles', () => {
    lock.runExempt(() => new Promise(() => {}));
    nowMs += EXEMPTION_TIMEOUT_MS;
    spendInBackground();
    expect(getStatus()).toBe('locked');
  });
});

describe('while locked', () => {
  beforeEach(async () => {
    await lock.enable();
    await launchApp();
  });

  test.each([
    ['authenticated', 'unlocked'],
    ['rejected', 'locked'],
  ])('a prompt that backgrounds the app and gives %s is not repeated', async (result, status) => {
    authenticateUser.mockImplementation(async () => {
      lock.handleBackground();
      return result;
    });
    await lock.unlock();
    lock.handleForeground();
    expect(lock.getState()).toEqual({ status, isPromptDue: false });
  });

  test('locks again directly after an unlock', async () => {
    await lock.unlock();
    spendInBackground();
    expect(getStatus()).toBe('locked');
  });

  test('is disabled if the passcode has been removed', async () => {
    authenticateUser.mockResolvedValue('noPasscode');
    await lock.unlock();
    expect(getStatus()).toBe('disabled');
  });

  test('no sequence of events unlocks without a successful prompt', async () => {
    authenticateUser.mockResolvedValue('rejected');
    const events = {
      background: lock.handleBackground,
      foreground: lock.handleForeground,
      unlock: lock.unlock,
      enable: lock.enable,
      dialog: () => lock.runExempt(async () => spendInBackground()),
    };
    await fc.assert(
      fc.asyncProperty(fc.array(fc.constantFrom(...Object.keys(events))), async (eventNames) => {
        for (const eventName of eventNames) {
          await events[eventName]();
          expect(getStatus()).toBe('locked');
        }
      }),
      { seed: 1 },
    );
  });
});
