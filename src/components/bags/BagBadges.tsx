import { formatShortCode } from '../../services/labels/shortCodes';
import type { PreprintedLabel } from '../../types/drafts';
import { Badge } from '../Badge';
import { Row } from '../Row';

export function BagBadges({ labels }: { labels: PreprintedLabel[] }) {
  if (labels.length === 0) return null;
  return (
    <Row wrap gap="xs">
      {labels.map(({ id, shortCode }) => (
        <Badge key={id} tone="neutral" icon="bag-outline" label={formatShortCode(shortCode)} />
      ))}
    </Row>
  );
}
