import type { DeviceAuthenticator } from '../../src/types/device';
import { readDeviceSwitch } from './deviceSwitches';

/** Shows no prompt. A switch sets the result. */
export const switchableAuthenticator: DeviceAuthenticator = {
  authenticateUser: async () => readDeviceSwitch('authentication'),
};
