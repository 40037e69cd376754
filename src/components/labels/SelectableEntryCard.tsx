import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatStepNumber } from '../../services/entries/stepNumbers';
import type { EntryWithBags } from '../../services/labels/bags';
import { getNoteExcerpt } from '../../services/labels/entryLabels';
import { formatShortCode } from '../../services/labels/shortCodes';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Row } from '../Row';

interface SelectableEntryCardProps {
  entry: EntryWithBags;
  isSelected: boolean;
  onChange: (entryIds: string[], isSelected: boolean) => void;
}

export const SelectableEntryCard = memo(function SelectableEntryCard({
  entry,
  isSelected,
  onChange,
}: SelectableEntryCardProps) {
  const { t } = useTranslation();
  return (
    <Card
      role="checkbox"
      aria-checked={isSelected}
      isHighlighted={isSelected}
      style={styles.card}
      onPress={() => onChange([entry.id], !isSelected)}
    >
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={28}
        color={isSelected ? 'accent' : 'muted'}
      />
      <View style={styles.content}>
        <Row wrap justify="space-between">
          <Row wrap>
            <AppText variant="subheading">{t('labels.step', { step: formatStepNumber(entry) })}</AppText>
            {entry.printedAt !== null && <Badge tone="neutral" label={t('labels.selection.printed')} />}
            {entry.printedAt === null && entry.bags.length > 0 && (
              <Badge tone="neutral" label={t('bags.count', { count: entry.bags.length })} />
            )}
          </Row>
          <AppText variant="mono" color="muted">
            {formatShortCode(entry.shortCode)}
          </AppText>
        </Row>
        {!!entry.note && (
          <AppText variant="caption" color="muted" numberOfLines={1}>
            {getNoteExcerpt(entry)}
          </AppText>
        )}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  content: { flex: 1, gap: spacing.xxs },
});
