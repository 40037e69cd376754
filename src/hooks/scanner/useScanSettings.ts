import { z } from 'zod';
import { useStoredPreference } from '../settings/useStoredPreference';

const switchSchema = z.enum(['on', 'off']).catch('on');

function useStoredSwitch(key: string) {
  const [state, saveState] = useStoredPreference(key, switchSchema);
  return { value: state !== 'off', onChange: (isOn: boolean) => saveState(isOn ? 'on' : 'off') };
}

export function useScanSettings() {
  return { beep: useStoredSwitch('scanBeep'), haptic: useStoredSwitch('scanHaptic') };
}
