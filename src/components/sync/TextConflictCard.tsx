import { useTranslation } from 'react-i18next';
import type { TextConflict } from '../../sync/issues/textConflicts';
import { Badge } from '../Badge';
import { IssueCard } from './IssueCard';
import { QuotedText } from './QuotedText';
import { TextConflictActions } from './TextConflictActions';

export function TextConflictCard({ conflict }: { conflict: TextConflict }) {
  const { t } = useTranslation();

  return (
    <IssueCard
      location={conflict.location}
      badge={<Badge tone="warning" icon="git-compare-outline" label={t('sync.conflict.badge')} />}
    >
      <QuotedText label={t('sync.conflict.currentVersion')} text={conflict.currentText} />
      <QuotedText label={t('sync.conflict.otherVersion')} text={conflict.text} />
      <TextConflictActions conflict={conflict} replaceLabel={t('sync.conflict.useOther')} />
    </IssueCard>
  );
}
