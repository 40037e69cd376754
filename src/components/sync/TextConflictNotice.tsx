import { useTranslation } from 'react-i18next';
import { useTextConflicts } from '../../hooks/sync/useTextConflicts';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { QuotedText } from './QuotedText';
import { TextConflictActions } from './TextConflictActions';

/** Shows each other version of the record's text. Renders nothing if there is none. */
export function TextConflictNotice({ recordId }: { recordId: string }) {
  const { t } = useTranslation();
  const { data: conflicts, isPlaceholderData } = useTextConflicts(recordId);
  if (!conflicts || isPlaceholderData) return null;

  return conflicts.map((conflict) => (
    <Card key={conflict.id}>
      <Row>
        <Icon name="git-compare-outline" color="warning" />
        <AppText variant="label" color="warning">
          {t('sync.conflict.title')}
        </AppText>
      </Row>
      <QuotedText label={t('sync.conflict.otherVersion')} text={conflict.text} />
      <TextConflictActions conflict={conflict} replaceLabel={t('sync.conflict.use')} />
    </Card>
  ));
}
