import {
  DEVICE_SWITCHES,
  getSwitchKey,
  readDeviceSwitch,
  type DeviceSwitchName,
} from '../standIns/deviceSwitches';

const SWITCH_NAMES = Object.keys(DEVICE_SWITCHES) as DeviceSwitchName[];

export function DeviceSwitchPanel() {
  return (
    <fieldset>
      <legend>Simulated phone</legend>
      {SWITCH_NAMES.map((name) => (
        <label key={name}>
          {DEVICE_SWITCHES[name].label}
          <select
            defaultValue={readDeviceSwitch(name)}
            onChange={(event) => localStorage.setItem(getSwitchKey(name), event.target.value)}
          >
            {DEVICE_SWITCHES[name].values.map((value) => (
              <option key={value}>{value}</option>
            ))}
          </select>
        </label>
      ))}
    </fieldset>
  );
}
