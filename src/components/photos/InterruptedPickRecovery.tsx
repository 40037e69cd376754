import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAccount } from '../../hooks/useAccount';
import { useErrorToast } from '../../hooks/useErrorHandlers';
import { useServices } from '../../hooks/useServices';
import { takeInterruptedPick } from '../../services/photos/pickPhotos';
import type { RootNavigation } from '../../types/navigation';

/** Reopens the editor with its new photos if Android destroyed the app while a picker was open. */
export function InterruptedPickRecovery() {
  const navigation = useNavigation<RootNavigation>();
  const services = useServices();
  const { userId } = useAccount();
  const showError = useErrorToast();

  useEffect(() => {
    async function reopenEditor(): Promise<void> {
      const pick = await takeInterruptedPick(services, userId);
      if (!pick) return;
      const { taskId, entryId, uris } = pick;
      navigation.navigate('TaskDetail', { taskId });
      navigation.navigate('EntryEditor', { taskId, entryId: entryId ?? undefined, recoveredPhotoUris: uris });
    }
    reopenEditor().catch(showError);
  }, [navigation, services, userId, showError]);

  return null;
}
