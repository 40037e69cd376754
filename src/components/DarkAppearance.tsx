import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren } from 'react';
import { useIsScreenFocused } from '../hooks/ui/useIsScreenFocused';
import { darkPalette, PaletteContext } from '../theme';

/** Forces the dark palette on a screen that is drawn over a camera preview or a photo. */
export function DarkAppearance({ children }: PropsWithChildren) {
  const isFocused = useIsScreenFocused();
  return (
    <PaletteContext value={darkPalette}>
      {isFocused && <StatusBar style="light" />}
      {children}
    </PaletteContext>
  );
}
