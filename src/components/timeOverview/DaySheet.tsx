import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormatters } from '../../hooks/time/useDateFormatters';
import { formatDuration } from '../../i18n/formatDuration';
import type { DayTotal, SessionSegment } from '../../services/timeOverview/timeOverview';
import type { RootNavigation } from '../../types/navigation';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { Sheet, type SheetProps } from '../Sheet';
import { ProjectTotalRow } from './ProjectTotalRow';

interface DaySheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  total: DayTotal;
}

/** One day's sessions by project. Each opens its task. */
export function DaySheet({ total, ...sheetProps }: DaySheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { formatDate, formatTime } = useDateFormatters();

  function describeRange({ startedAt, endedAt, isRunning }: SessionSegment): string {
    const times = { start: formatTime(startedAt), end: formatTime(endedAt) };
    return t(isRunning ? 'time.sessions.running' : 'time.sessions.range', times);
  }

  function openTask(taskId: string): void {
    sheetProps.onClose();
    navigation.navigate('TaskDetail', { taskId });
  }

  return (
    <Sheet title={formatDate(total.day, 'dayWithWeekday')} {...sheetProps}>
      {total.projects.map((project) => (
        <Fragment key={project.id}>
          <ProjectTotalRow project={project} />
          <ListGroup>
            {project.segments.map((segment) => (
              <ListRow
                key={segment.sessionId}
                label={segment.taskTitle}
                description={describeRange(segment)}
                value={formatDuration(segment.endedAt - segment.startedAt)}
                onPress={() => openTask(segment.taskId)}
              />
            ))}
          </ListGroup>
        </Fragment>
      ))}
    </Sheet>
  );
}
