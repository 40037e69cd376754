import { useTranslation } from 'react-i18next';
import { useDateFormatters } from '../../hooks/time/useDateFormatters';
import { useItemSheet } from '../../hooks/ui/useItemSheet';
import { formatDuration } from '../../i18n/formatDuration';
import type { TimeOverview } from '../../services/timeOverview/timeOverview';
import type { CalendarDay } from '../../utils/calendarDay';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { Row } from '../Row';
import { SectionTitle } from '../SectionTitle';
import { DaySheet } from './DaySheet';
import { ProjectTotalRow } from './ProjectTotalRow';
import { TimeChart } from './TimeChart';

export function PeriodSummary({ overview, today }: { overview: TimeOverview; today: CalendarDay }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatters();
  const daySheet = useItemSheet<CalendarDay>();
  const workedDays = overview.days.filter((total) => total.durationMs > 0);
  const selectedTotal = workedDays.find((total) => total.day === daySheet.item);

  return (
    <>
      <Card>
        <Row accessible wrap justify="space-between">
          <AppText variant="overline" color="muted">
            {t('time.total')}
          </AppText>
          <AppText variant="title">{formatDuration(overview.durationMs)}</AppText>
        </Row>
        <TimeChart overview={overview} today={today} onSelectDay={daySheet.openSheet} />
        {overview.projects.map((project) => (
          <ProjectTotalRow key={project.id} project={project} />
        ))}
      </Card>
      <SectionTitle title={t('timeOverview.byDay')} />
      <ListGroup>
        {workedDays.map(({ day, durationMs }) => (
          <ListRow
            key={day}
            label={formatDate(day, 'dayWithWeekday')}
            value={formatDuration(durationMs)}
            onPress={() => daySheet.openSheet(day)}
          />
        ))}
      </ListGroup>
      {selectedTotal && <DaySheet total={selectedTotal} {...daySheet.sheetProps} />}
    </>
  );
}
