import type { DraftTag } from '../../types/drafts';
import { Badge } from '../Badge';
import { StorageLocationBadge } from '../parts/StorageLocationBadge';
import { Row } from '../Row';

interface TagBadgesProps {
  tags: DraftTag[];
  /** Shown after the tags. */
  storageLocation?: string;
}

export function TagBadges({ tags, storageLocation = '' }: TagBadgesProps) {
  if (tags.length === 0 && storageLocation === '') return null;
  return (
    <Row wrap gap="xs">
      {tags.map((tag) => (
        <Badge key={tag.id ?? tag.name} label={tag.name} hexColor={tag.color} />
      ))}
      <StorageLocationBadge storageLocation={storageLocation} />
    </Row>
  );
}
