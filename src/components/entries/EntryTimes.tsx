import { useTranslation } from 'react-i18next';
import type { Entry } from '../../db/rows';
import { useDateFormatters } from '../../hooks/time/useDateFormatters';
import { IconLabel } from '../IconLabel';
import { Row } from '../Row';

export function EntryTimes({ entry: { createdAt, updatedAt } }: { entry: Entry }) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormatters();
  return (
    <Row wrap>
      <IconLabel
        icon="calendar-outline"
        label={t('entries.detail.created', { time: formatDateTime(createdAt) })}
      />
      {updatedAt > createdAt && (
        <IconLabel
          icon="create-outline"
          label={t('entries.detail.edited', { time: formatDateTime(updatedAt) })}
        />
      )}
    </Row>
  );
}
