import { Badge } from '../Badge';

/** Renders nothing for an entry without a storage location. Put it in a `Row`. */
export function StorageLocationBadge({ storageLocation }: { storageLocation: string }) {
  if (storageLocation.trim() === '') return null;
  return <Badge tone="accent" icon="cube-outline" label={storageLocation} />;
}
