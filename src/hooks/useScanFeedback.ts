import { noop } from 'es-toolkit';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import type { BeepKind } from '../types/device';
import { useScanSettings } from './useScanSettings';
import { useServices } from './useServices';

const HAPTIC_TYPES = { success: NotificationFeedbackType.Success, warning: NotificationFeedbackType.Warning };

/** Returns a function that vibrates and beeps, as far as the settings allow. */
export function useScanFeedback(): (kind: BeepKind) => void {
  const { beeper } = useServices();
  const { settings } = useScanSettings();
  // Some tablets have no vibration motor, and a phone call makes audio unavailable.
  return (kind) => {
    if (settings.isHapticEnabled) notificationAsync(HAPTIC_TYPES[kind]).catch(noop);
    if (settings.isBeepEnabled) beeper.playBeep(kind).catch(noop);
  };
}
