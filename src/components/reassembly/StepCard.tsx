import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TimelineEntry } from '../../services/entries/timelineEntries';
import { formatStepNumber } from '../../services/entries/stepNumbers';
import type { ReassemblyStep } from '../../services/reassembly/steps';
import { spacing } from '../../theme';
import type { RootNavigation } from '../../types/navigation';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { PartList } from '../parts/PartList';
import { StorageLocationBadge } from '../parts/StorageLocationBadge';
import { PhotoGallery } from '../photos/PhotoGallery';
import { RingBadge } from '../RingBadge';
import { Row } from '../Row';
import { TextConflictNotice } from '../sync/TextConflictNotice';
import { Touchable } from '../Touchable';
import { BagProgress } from './BagProgress';
import { describeStep } from './describeStep';

/** Everything that the user needs to refit one step. */
export function StepCard({ step, entry }: { step: ReassemblyStep; entry: TimelineEntry }) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const entryId = entry.id;
  const number = formatStepNumber(step);

  return (
    <Card isHighlighted testID="next-step" style={styles.card}>
      <Touchable
        aria-label={t('common.fields.labelWithValue', {
          label: describeStep(t, step),
          value: step.taskTitle,
        })}
        onPress={() => navigation.navigate('EntryDetail', { entryId })}
        style={styles.header}
      >
        <RingBadge label={number} tone="primary" size={40} />
        <View style={styles.titles}>
          <AppText variant="subheading" numberOfLines={2}>
            {step.partNames ?? t('entries.step', { number })}
          </AppText>
          <AppText variant="mono" color="muted" numberOfLines={1}>
            {step.taskTitle}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={18} color="muted" />
      </Touchable>
      {(step.storageLocation !== '' || step.bags.length > 0) && (
        <Row wrap>
          <StorageLocationBadge storageLocation={step.storageLocation} />
          <BagProgress bags={step.bags} />
        </Row>
      )}
      {entry.photos.length > 0 && (
        <PhotoGallery
          photos={entry.photos}
          onOpenPhoto={(attachmentId) => navigation.navigate('PhotoViewer', { entryId, attachmentId })}
        />
      )}
      {entry.note !== '' && <AppText>{entry.note}</AppText>}
      <TextConflictNotice recordId={entryId} />
      <PartList parts={entry.parts} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginVertical: -spacing.xs },
  titles: { flex: 1 },
});
