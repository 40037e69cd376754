import { useFonts } from 'expo-font';
import type { PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useToastLifecycle } from '../hooks/useToastLifecycle';
import { i18n } from '../i18n';
import { fontAssets } from '../theme/fontAssets';
import { AppearanceProvider } from './AppearanceProvider';

/** Requires `ServicesContext`. Mounts `children` once the fonts and the appearance setting are loaded. */
export function UiProvider({ children }: PropsWithChildren) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  useToastLifecycle();

  // A font that fails to load falls back to the system face and must not block start-up.
  const isReady = areFontsLoaded || fontError !== null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <AppearanceProvider>{isReady && children}</AppearanceProvider>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
