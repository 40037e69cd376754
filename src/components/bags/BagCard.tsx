import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatStepNumber } from '../../services/entries/stepNumbers';
import { getNoteExcerpt } from '../../services/labels/entryLabels';
import type { LabelMatch } from '../../services/labels/labelLookup';
import { formatShortCode } from '../../services/labels/shortCodes';
import { spacing, type Tone } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { StorageLocationBadge } from '../parts/StorageLocationBadge';
import { RingBadge } from '../RingBadge';
import { Row } from '../Row';

interface BagCardProps {
  match: LabelMatch;
  tone?: Tone;
  trailingAction?: ReactNode;
  onPress?: () => void;
}

export function BagCard({ match: { bag, entry, task }, tone, ...cardProps }: BagCardProps) {
  return (
    <Card style={styles.card} {...cardProps}>
      <RingBadge label={formatStepNumber(entry)} tone={tone} />
      <View style={styles.content}>
        <AppText variant="subheading" numberOfLines={2}>
          {task.title}
        </AppText>
        {!!entry.note && (
          <AppText variant="caption" color="muted" numberOfLines={1}>
            {getNoteExcerpt(entry)}
          </AppText>
        )}
        <Row wrap justify="space-between">
          <AppText variant="mono" color="muted">
            {formatShortCode(bag.shortCode)}
          </AppText>
          <StorageLocationBadge storageLocation={entry.storageLocation} />
        </Row>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  content: { flex: 1, gap: spacing.xs },
});
