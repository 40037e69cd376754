import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { networkMonitor } from '../../src/services/device/networkMonitor';

jest.mock('expo-network');

test.each([
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: false, isInternetReachable: false }, false],
  [{ isConnected: false, type: 'UNKNOWN' }, true],
  [{}, true],
])('reads %j as isOnline %s', async (state, expected) => {
  getNetworkStateAsync.mockResolvedValue(state);
  expect(await networkMonitor.isOnline()).toBe(expected);
});

test('notifies only when the connection changes', () => {
  const listener = jest.fn();
  networkMonitor.subscribe(listener);
  const [emitState] = addNetworkStateListener.mock.lastCall;
  [true, true, false, true, true].forEach((isConnected) => emitState({ isConnected }));
  expect(listener.mock.calls.flat()).toEqual([true, false, true]);
});

test('removes the native listener on unsubscribe', () => {
  const remove = jest.fn();
  addNetworkStateListener.mockReturnValue({ remove });
  const unsubscribe = networkMonitor.subscribe(jest.fn());
  unsubscribe();
  expect(remove).toHaveBeenCalledTimes(1);
});
