import { z } from 'zod';
import type { KeyValueStore } from '../../types/storage';

const STORAGE_KEY = 'scanSettings';

const settingsSchema = z.object({
  isBeepEnabled: z.boolean().default(true),
  isHapticEnabled: z.boolean().default(true),
});

export type ScanSettings = z.infer<typeof settingsSchema>;

export const DEFAULT_SCAN_SETTINGS = settingsSchema.parse({});

export async function loadScanSettings(preferences: KeyValueStore): Promise<ScanSettings> {
  return settingsSchema.parse(JSON.parse((await preferences.getItem(STORAGE_KEY)) ?? '{}'));
}

export function saveScanSettings(preferences: KeyValueStore, settings: ScanSettings): Promise<void> {
  return preferences.setItem(STORAGE_KEY, JSON.stringify(settings));
}
