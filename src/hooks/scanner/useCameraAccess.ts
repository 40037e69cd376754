import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useAppLock } from '../settings/useAppLock';

/** Asks for the camera on mount, and checks again when the user returns from the system settings. */
export function useCameraAccess(): 'pending' | 'granted' | 'denied' {
  const { runExempt } = useAppLock();
  const [permission, requestPermission, refreshPermission] = useCameraPermissions({ get: false });

  useEffect(() => {
    // Android's permission dialog moves the app to the background.
    void runExempt(requestPermission);
  }, [runExempt, requestPermission]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void refreshPermission();
    });
    return () => subscription.remove();
  }, [refreshPermission]);

  if (!permission) return 'pending';
  return permission.granted ? 'granted' : 'denied';
}
