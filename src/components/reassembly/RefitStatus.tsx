import { useTranslation } from 'react-i18next';
import { useAccountQuery } from '../../hooks/data/useAccountQuery';
import { useDateFormatters } from '../../hooks/time/useDateFormatters';
import { findStep } from '../../services/reassembly/reassemblyQueries';
import { Badge } from '../Badge';
import { Row } from '../Row';
import { STEP_APPEARANCES } from './StepRow';

/** When an entry was refitted, or why it was not. Renders nothing while it is pending. */
export function RefitStatus({ entryId }: { entryId: string }) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormatters();
  const { data: step } = useAccountQuery(['reassemblyStep', entryId], (account) =>
    findStep(account, entryId),
  );
  if (!step || step.status === 'pending') return null;

  const label =
    step.refittedAt === null
      ? t(`reassembly.statuses.${step.status}`)
      : t('reassembly.refittedAt', { time: formatDateTime(step.refittedAt) });
  return (
    <Row>
      <Badge label={label} {...STEP_APPEARANCES[step.status]} />
    </Row>
  );
}
