import { useFocusEffect } from '@react-navigation/native';
import { noop } from 'es-toolkit';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useCallback, useId } from 'react';

export function useKeepAwakeWhileFocused(): void {
  const tag = useId();
  useFocusEffect(
    useCallback(() => {
      // Both calls reject on Android while the app has no activity, and so no screen to keep on.
      const activation = activateKeepAwakeAsync(tag).catch(noop);
      return () => void activation.then(() => deactivateKeepAwake(tag)).catch(noop);
    }, [tag]),
  );
}
