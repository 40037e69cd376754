import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { useDateFormatters } from '../../hooks/time/useDateFormatters';
import type { PeriodSelection } from '../../hooks/time/useTimeOverview';
import { PERIOD_UNITS } from '../../services/timeOverview/periods';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Row } from '../Row';
import { SegmentedSwitch } from '../SegmentedSwitch';

export function PeriodPicker({ selection }: { selection: PeriodSelection }) {
  const { t } = useTranslation();
  const { formatDate, formatDay } = useDateFormatters();
  const { unit, firstDay, lastDay } = selection.period;
  const title =
    unit === 'month'
      ? formatDate(firstDay, 'month')
      : t('time.sessions.range', { start: formatDay(firstDay), end: formatDay(lastDay) });
  useAnnouncement(title);

  return (
    <>
      <SegmentedSwitch
        label={t('timeOverview.period')}
        options={PERIOD_UNITS.map((value) => ({ value, label: t(`timeOverview.${value}.name`) }))}
        value={unit}
        onChange={selection.setUnit}
      />
      <Row justify="space-between">
        <IconButton
          icon="arrow-back"
          label={t(`timeOverview.${unit}.previous`)}
          onPress={selection.selectPrevious}
        />
        <AppText role="heading" variant="subheading" align="center">
          {title}
        </AppText>
        <IconButton
          icon="arrow-forward"
          label={t(`timeOverview.${unit}.next`)}
          disabled={selection.isCurrent}
          onPress={selection.selectNext}
        />
      </Row>
    </>
  );
}
