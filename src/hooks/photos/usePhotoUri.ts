import { useQuery } from '@tanstack/react-query';
import { resolvePhotoUri, type PhotoSize } from '../../services/photos/photoFiles';
import { useAccount } from '../useAccount';

/** Resolves the URI of a photo that is on this device. Its file never changes, so writes do not refetch it. */
export function usePhotoUri(photoId: string, size: PhotoSize) {
  const account = useAccount();
  return useQuery({
    queryKey: ['photoUri', photoId, size],
    queryFn: () => resolvePhotoUri(account, photoId, size),
    gcTime: 0,
    meta: { isSnapshot: true },
  });
}
