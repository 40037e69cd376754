import { useTranslation } from 'react-i18next';
import { numberPins } from '../../services/marks/markShapes';
import type { EntryDraft } from '../../types/drafts';
import { AppText } from '../AppText';
import { BagBadges } from '../bags/BagBadges';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { RingBadge } from '../RingBadge';
import { Row } from '../Row';
import { EntrySummary } from './EntrySummary';
import { TimelineRow } from './TimelineRow';

export function DraftRow({ draft, onOpen }: { draft: EntryDraft; onOpen: () => void }) {
  const { t } = useTranslation();
  const photos = draft.photos.map((photo) => numberPins(photo, draft.parts));
  return (
    <TimelineRow marker={<RingBadge icon="pencil" tone="primary" />} hasNextRow={false}>
      <Card onPress={() => onOpen()}>
        <Row justify="space-between">
          <AppText variant="subheading" color="primary">
            {t('entries.timeline.continueDraft')}
          </AppText>
          <Icon name="chevron-forward" size={18} color="primary" />
        </Row>
        <EntrySummary content={{ ...draft, photos }} />
        <BagBadges labels={draft.attachedLabels} />
      </Card>
    </TimelineRow>
  );
}
