import { compact } from 'es-toolkit';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormatters } from '../../hooks/time/useDateFormatters';
import type { TimelineEntry } from '../../services/entries/timelineEntries';
import { formatStepNumber } from '../../services/entries/stepNumbers';
import { getAttachedLabels } from '../../services/labels/bags';
import { formatShortCode } from '../../services/labels/shortCodes';
import { countUploadStates } from '../../services/photos/uploadStates';
import { AppText } from '../AppText';
import { BagBadges } from '../bags/BagBadges';
import { Card } from '../Card';
import { UploadSummary } from '../photos/UploadSummary';
import { RingBadge } from '../RingBadge';
import { Row } from '../Row';
import { EntrySummary, getNoteExcerpt } from './EntrySummary';
import { TimelineRow } from './TimelineRow';

interface EntryRowProps {
  entry: TimelineEntry;
  hasNextRow: boolean;
  onOpen: (entryId: string) => void;
}

export const EntryRow = memo(function EntryRow({ entry, hasNextRow, onOpen }: EntryRowProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormatters();
  const number = formatStepNumber(entry);
  const attachedLabels = getAttachedLabels(entry.bags);
  // Contains the visible texts in their order, which voice control matches against.
  const accessibleName = compact([
    t('entries.step', { number }),
    getNoteExcerpt(entry.note),
    ...entry.tags.map((tag) => tag.name),
    entry.storageLocation,
    ...countUploadStates(entry.photos).map(({ state, count }) =>
      t(`photos.uploadCounts.${state}`, { count }),
    ),
    ...attachedLabels.map((label) => formatShortCode(label.shortCode)),
    formatDateTime(entry.createdAt),
    formatShortCode(entry.shortCode),
    attachedLabels.length > 0 && t('bags.count', { count: entry.bags.length }),
    entry.photos.length > 0 && t('photos.count', { count: entry.photos.length }),
  ]).join(', ');

  return (
    <TimelineRow marker={<RingBadge label={number} />} hasNextRow={hasNextRow}>
      <Card aria-label={accessibleName} onPress={() => onOpen(entry.id)}>
        <EntrySummary
          content={entry}
          uploadSummary={entry.photos.length > 0 && <UploadSummary photos={entry.photos} />}
        />
        <BagBadges labels={attachedLabels} />
        <Row wrap justify="space-between">
          <AppText variant="mono" color="muted">
            {formatDateTime(entry.createdAt)}
          </AppText>
          <AppText variant="mono" color="muted">
            {formatShortCode(entry.shortCode)}
          </AppText>
        </Row>
      </Card>
    </TimelineRow>
  );
});
