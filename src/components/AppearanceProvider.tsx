import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type PropsWithChildren } from 'react';
import { Appearance, useColorScheme } from 'react-native';
import { z } from 'zod';
import { APPEARANCE_SETTINGS, AppearanceContext } from '../hooks/settings/useAppearanceSetting';
import { useStoredPreference } from '../hooks/settings/useStoredPreference';
import { darkPalette, lightPalette, PaletteContext } from '../theme';

const STORAGE_KEY = 'appearance';
const storedSettingSchema = z.enum(APPEARANCE_SETTINGS).catch('system');

/** Renders nothing until the stored setting is read, so the first frame has the correct palette. */
export function AppearanceProvider({ children }: PropsWithChildren) {
  const [appearance, setAppearance] = useStoredPreference(STORAGE_KEY, storedSettingSchema);
  const systemColorScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemColorScheme : appearance) === 'dark';
  const palette = isDark ? darkPalette : lightPalette;

  useEffect(() => {
    // Keyboards, pickers and share sheets follow this override.
    if (appearance) Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);

  useEffect(() => {
    if (appearance) void setBackgroundColorAsync(palette.page);
  }, [appearance, palette]);

  const state = useMemo(() => appearance && { appearance, setAppearance }, [appearance, setAppearance]);

  if (!state) return null;
  return (
    <AppearanceContext value={state}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <PaletteContext value={palette}>{children}</PaletteContext>
    </AppearanceContext>
  );
}
