import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ReassemblyStep, StepStatus } from '../../services/reassembly/steps';
import { spacing, type Tone } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import type { IconName } from '../Icon';
import { StorageLocationBadge } from '../parts/StorageLocationBadge';
import { RingBadge } from '../RingBadge';
import { Row } from '../Row';
import { BagProgress } from './BagProgress';
import { describeStep } from './describeStep';

export const STEP_APPEARANCES: Record<StepStatus, { icon: IconName; tone: Tone }> = {
  pending: { icon: 'ellipse-outline', tone: 'neutral' },
  refitted: { icon: 'checkmark', tone: 'accent' },
  leftOver: { icon: 'play-skip-forward', tone: 'warning' },
  nothingToRefit: { icon: 'remove', tone: 'neutral' },
};

interface StepRowProps {
  step: ReassemblyStep;
  showsBags?: boolean;
  isHighlighted?: boolean;
  trailingAction?: ReactNode;
  onPress?: () => void;
}

export function StepRow({ step, showsBags = false, ...cardProps }: StepRowProps) {
  const { t } = useTranslation();
  const appearance = STEP_APPEARANCES[step.status];
  return (
    <Card testID="step-row" style={styles.card} {...cardProps}>
      <RingBadge {...appearance} />
      <View style={styles.body}>
        <AppText variant="subheading" numberOfLines={2}>
          {describeStep(t, step)}
        </AppText>
        <Row wrap justify="space-between" style={styles.details}>
          <AppText variant="mono" color="muted" numberOfLines={1}>
            {step.taskTitle}
          </AppText>
          {step.status === 'pending' || showsBags ? (
            <StorageLocationBadge storageLocation={step.storageLocation} />
          ) : (
            <AppText variant="mono" color={appearance.tone}>
              {t(`reassembly.statuses.${step.status}`)}
            </AppText>
          )}
        </Row>
        {showsBags && step.bags.length > 0 && (
          <Row wrap>
            <BagProgress bags={step.bags} />
          </Row>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  body: { flex: 1, gap: spacing.xs },
  details: { rowGap: spacing.xs },
});
