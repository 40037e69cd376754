import type { DraftTag } from '../../types/drafts';
import { Badge } from '../Badge';
import { Row } from '../Row';

export function TagBadges({ tags }: { tags: DraftTag[] }) {
  if (tags.length === 0) return null;
  return (
    <Row wrap gap="xs">
      {tags.map((tag) => (
        <Badge key={tag.id ?? tag.name} label={tag.name} hexColor={tag.color} />
      ))}
    </Row>
  );
}
