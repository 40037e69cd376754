import { useTranslation } from 'react-i18next';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { ProgressBar } from '../ProgressBar';
import { Row } from '../Row';

interface BagCheckSummaryProps {
  projectName: string;
  counts: { found: number; total: number };
}

export function BagCheckSummary({ projectName, counts }: BagCheckSummaryProps) {
  const { t } = useTranslation();
  const isComplete = counts.found === counts.total;
  const progress = t('bags.check.progress', counts);
  return (
    <Card isHighlighted={isComplete}>
      <AppText variant="mono" color="muted" numberOfLines={1}>
        {projectName}
      </AppText>
      <Row>
        {isComplete && <Icon name="checkmark-circle" size={24} color="accent" />}
        <AppText variant="heading">{isComplete ? t('bags.check.complete') : progress}</AppText>
      </Row>
      <ProgressBar label={progress} value={counts.found} total={counts.total} />
      {counts.found === 0 && (
        <AppText variant="caption" color="muted">
          {t('bags.check.instructions')}
        </AppText>
      )}
    </Card>
  );
}
