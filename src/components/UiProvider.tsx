import { useFonts } from 'expo-font';
import type { PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useToastLifecycle } from '../hooks/ui/useToastLifecycle';
import { fontAssets } from '../theme/fontAssets';
import { AppearanceProvider } from './AppearanceProvider';
import { DateFormattersProvider } from './DateFormattersProvider';
import { LanguageProvider } from './LanguageProvider';

/** Requires `ServicesContext`. Mounts `children` once the fonts, language and appearance are loaded. */
export function UiProvider({ children }: PropsWithChildren) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  useToastLifecycle();

  // A font that fails to load falls back to the system face and must not block start-up.
  const isReady = areFontsLoaded || fontError !== null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <LanguageProvider>
            <DateFormattersProvider>
              <AppearanceProvider>{isReady && children}</AppearanceProvider>
            </DateFormattersProvider>
          </LanguageProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
