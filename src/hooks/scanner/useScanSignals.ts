import { noop } from 'es-toolkit';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import type { BeepKind } from '../../types/device';
import { useScanSettings } from './useScanSettings';
import { useServices } from '../useServices';

const HAPTIC_TYPES = { success: NotificationFeedbackType.Success, warning: NotificationFeedbackType.Warning };

/** Returns a function that vibrates and beeps, as far as the settings allow. */
export function useScanSignals(): (kind: BeepKind) => void {
  const { beeper } = useServices();
  const { beep, haptic } = useScanSettings();
  // Some tablets have no vibration motor, and a phone call makes audio unavailable.
  return (kind) => {
    if (haptic.value) notificationAsync(HAPTIC_TYPES[kind]).catch(noop);
    if (beep.value) beeper.playBeep(kind).catch(noop);
  };
}
