import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatStepNumber } from '../../services/entries/stepNumbers';
import type { RecordLocation } from '../../sync/issues/recordLocation';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Row } from '../Row';

interface IssueCardProps {
  badge: ReactNode;
  location: RecordLocation;
  children: ReactNode;
}

/** Names the kind of an issue and the record that it concerns. */
export function IssueCard({ badge, location: { project, task, entry, tag }, children }: IssueCardProps) {
  const { t } = useTranslation();
  const names = compact([
    project?.name,
    task?.title,
    entry && t('sync.issues.step', { step: formatStepNumber(entry) }),
    tag && t('sync.issues.tag', { name: tag.name }),
  ]);

  return (
    <Card>
      <Row>{badge}</Row>
      {names.length > 1 && (
        <AppText variant="mono" color="muted">
          {names.slice(0, -1).join(' › ')}
        </AppText>
      )}
      <AppText role="heading" variant="subheading">
        {names.at(-1) ?? t('sync.issues.deletedRecord')}
      </AppText>
      {children}
    </Card>
  );
}
