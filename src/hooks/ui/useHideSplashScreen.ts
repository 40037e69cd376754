import { hide } from 'expo-splash-screen';
import { useEffect } from 'react';

export function useHideSplashScreen(): void {
  useEffect(() => {
    hide();
  }, []);
}
