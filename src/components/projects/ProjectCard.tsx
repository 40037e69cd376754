import { sum } from 'es-toolkit';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { TASK_STATUSES } from '../../../protocol/records/tables';
import { getNearestDue, type ProjectSummary } from '../../services/projects/projectList';
import { markMatches } from '../../services/search/markMatches';
import { spacing } from '../../theme';
import type { RootNavigation } from '../../types/navigation';
import type { CalendarDay } from '../../utils/calendarDay';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { IconLabel } from '../IconLabel';
import { StackedBar } from '../ProgressBar';
import { Row } from '../Row';
import { MarkedText } from '../search/MarkedText';
import { MatchExcerpt } from '../search/MatchExcerpt';
import { STATUS_APPEARANCES } from '../tasks/taskAppearance';
import { useDueLabels } from '../tasks/useDueLabels';
import { TotalTimeLabel } from '../time/TotalTimeLabel';

// Tasks still to do are the unfilled part of the bar.
const BAR_STATUSES = ['done', 'in_progress', 'blocked'] as const;

interface ProjectCardProps {
  project: ProjectSummary;
  /** The search text whose matches are marked. */
  query: string;
  today: CalendarDay;
  onOpenMenu: (project: ProjectSummary) => void;
}

export const ProjectCard = memo(function ProjectCard({
  project,
  query,
  today,
  onOpenMenu,
}: ProjectCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { name, taskCounts } = project;
  const [due] = useDueLabels(getNearestDue(project), today);
  const segments = BAR_STATUSES.map((status) => ({
    value: taskCounts[status],
    tone: STATUS_APPEARANCES[status].tone,
  }));
  const countLabels = TASK_STATUSES.filter((status) => taskCounts[status] > 0).map((status) =>
    t(`projects.statusCounts.${status}`, { count: taskCounts[status] }),
  );

  return (
    <Card
      onPress={() => navigation.navigate('ProjectDetail', { projectId: project.id })}
      cornerAction={
        <IconButton
          variant="plain"
          icon="ellipsis-vertical"
          iconSize={18}
          label={t('common.moreActionsFor', { name })}
          onPress={() => onOpenMenu(project)}
        />
      }
    >
      <MarkedText variant="subheading" segments={markMatches(name, query)} style={styles.name} />
      <MatchExcerpt text={project.description} query={query} />
      <StackedBar segments={segments} total={sum(Object.values(taskCounts))} />
      <AppText variant="mono" color="muted">
        {countLabels.join(' · ') || t('projects.noTasks')}
      </AppText>
      <Row justify="space-between" wrap>
        <IconLabel icon={due.icon} label={due.label} color={due.tone} />
        <TotalTimeLabel time={project} />
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({ name: { paddingRight: spacing.xxl } });
