import { useTranslation } from 'react-i18next';
import type { Size } from '../../services/labels/labelLayout';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Row } from '../Row';

interface LabelCaptionProps {
  size: Size;
  index: number;
  count: number;
  onIndexChange: (index: number) => void;
}

/** The previewed label's size and, among several labels, buttons to page through them. */
export function LabelCaption({ size, index, count, onIndexChange }: LabelCaptionProps) {
  const { t } = useTranslation();
  const dimensions = t('labels.dimensions', { ...size });
  const caption = (
    <AppText variant="mono" color="muted" align="center">
      {count === 1
        ? dimensions
        : t('labels.pager.position', { position: index + 1, total: count, dimensions })}
    </AppText>
  );
  if (count === 1) return caption;
  return (
    <Row justify="space-between">
      <IconButton
        icon="arrow-back"
        label={t('labels.pager.previous')}
        disabled={index === 0}
        onPress={() => onIndexChange(index - 1)}
      />
      {caption}
      <IconButton
        icon="arrow-forward"
        label={t('labels.pager.next')}
        disabled={index === count - 1}
        onPress={() => onIndexChange(index + 1)}
      />
    </Row>
  );
}
