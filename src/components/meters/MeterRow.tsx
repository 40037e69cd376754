import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDateFormatters } from '../../hooks/time/useDateFormatters';
import { useMeter } from '../../hooks/projects/useMeter';
import { formatMeterValue } from '../../i18n/formatRepeat';
import type { RootNavigation } from '../../types/navigation';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';

/** Shows the project's latest reading and opens its meter. */
export function MeterRow({ projectId }: { projectId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { formatDay } = useDateFormatters();
  const { data: meter } = useMeter(projectId);
  const reading = meter?.readings[0];

  return (
    <ListGroup>
      <ListRow
        icon="speedometer-outline"
        label={t('meters.title')}
        value={
          reading
            ? `${formatMeterValue(t, reading.value, meter.project.meterUnit)} · ${formatDay(reading.createdAt)}`
            : meter?.readings && t('common.fields.notSet')
        }
        onPress={() => navigation.navigate('Meter', { projectId })}
      />
    </ListGroup>
  );
}
