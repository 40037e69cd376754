import { useQuery } from '@tanstack/react-query';
import type { Attachment } from '../../db/rows';
import { useSyncStatusStore } from '../../stores/syncStatusStore';
import { useIsScreenFocused } from '../ui/useIsScreenFocused';
import { useSyncEngine } from '../sync/useSyncEngine';

const RETRY_INTERVAL_MS = 10_000;

/** Downloads a photo that is not on this device while it is on screen, and returns why it is missing. */
export function usePhotoDownload({ id, remotePath }: Attachment) {
  const { downloadPhoto } = useSyncEngine();
  const isOffline = useSyncStatusStore((status) => status.phase === 'offline');
  const { errorUpdateCount } = useQuery({
    queryKey: ['photoDownload', id],
    queryFn: () => downloadPhoto(id).then(() => null),
    enabled: useIsScreenFocused() && remotePath !== null && !isOffline,
    refetchInterval: RETRY_INTERVAL_MS,
    gcTime: 0,
    meta: { isSnapshot: true },
  });

  if (remotePath === null) return 'notUploaded';
  if (isOffline) return 'offline';
  return errorUpdateCount > 0 ? 'failed' : 'downloading';
}
