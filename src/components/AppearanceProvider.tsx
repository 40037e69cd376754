import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, useState, type PropsWithChildren } from 'react';
import { Appearance, useColorScheme } from 'react-native';
import { z } from 'zod';
import {
  APPEARANCE_SETTINGS,
  AppearanceContext,
  type AppearanceSetting,
} from '../hooks/useAppearanceSetting';
import { useServices } from '../hooks/useServices';
import { darkPalette, lightPalette, PaletteContext } from '../theme';

const STORAGE_KEY = 'appearance';
const storedSettingSchema = z.enum(APPEARANCE_SETTINGS).catch('system');

/** Renders nothing until the stored setting is read, so the first frame has the correct palette. */
export function AppearanceProvider({ children }: PropsWithChildren) {
  const { preferences, crashReporter } = useServices();
  const [appearance, setAppearance] = useState<AppearanceSetting>();
  const systemColorScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemColorScheme : appearance) === 'dark';
  const palette = isDark ? darkPalette : lightPalette;

  useEffect(() => {
    void preferences
      .getItem(STORAGE_KEY)
      .catch((error) => crashReporter.reportError(error))
      .then((value) => setAppearance(storedSettingSchema.parse(value)));
  }, [preferences, crashReporter]);

  useEffect(() => {
    // Keyboards, pickers and share sheets follow this override.
    if (appearance) Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);

  useEffect(() => {
    if (appearance) void setBackgroundColorAsync(palette.page);
  }, [appearance, palette]);

  const state = useMemo(() => {
    function saveAppearance(value: AppearanceSetting): void {
      setAppearance(value);
      preferences.setItem(STORAGE_KEY, value).catch((error) => crashReporter.reportError(error));
    }
    return appearance && { appearance, setAppearance: saveAppearance };
  }, [appearance, preferences, crashReporter]);

  if (!state) return null;
  return (
    <AppearanceContext value={state}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <PaletteContext value={palette}>{children}</PaletteContext>
    </AppearanceContext>
  );
}
