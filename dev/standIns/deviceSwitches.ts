/** Phone states that a browser cannot produce. The first value of each switch is its default. */
export const DEVICE_SWITCHES = {
  camera: { label: 'Camera for photos', values: ['granted', 'denied'] },
  library: { label: 'Photo library', values: ['granted', 'denied'] },
  printing: { label: 'Printing', values: ['submitted', 'cancelled', 'failed'] },
  authentication: { label: 'Unlock prompt', values: ['authenticated', 'rejected', 'noPasscode'] },
} as const;

export type DeviceSwitchName = keyof typeof DEVICE_SWITCHES;
export type DeviceSwitchValue<Name extends DeviceSwitchName> =
  (typeof DEVICE_SWITCHES)[Name]['values'][number];

/** Switches are in localStorage, which the phone frame shares with the page around it. */
export function getSwitchKey(name: DeviceSwitchName): string {
  return `deviceSwitch.${name}`;
}

export function readDeviceSwitch<Name extends DeviceSwitchName>(name: Name): DeviceSwitchValue<Name> {
  const { values } = DEVICE_SWITCHES[name];
  const storedValue = localStorage.getItem(getSwitchKey(name));
  return values.find((value) => value === storedValue) ?? values[0];
}
