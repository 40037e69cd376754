import { useTranslation } from 'react-i18next';
import type { ProjectDetail } from '../../services/tasks/taskList';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { ExpandableText } from '../ExpandableText';
import { MeterRow } from '../meters/MeterRow';
import { Row } from '../Row';
import { TotalTimeLabel } from '../time/TotalTimeLabel';

export function ProjectOverview({ detail }: { detail: ProjectDetail }) {
  const { t } = useTranslation();
  const { project, taskCount, entryCount } = detail;
  const countLabels = [
    t('projects.taskCount', { count: taskCount }),
    t('projects.stepCount', { count: entryCount }),
  ];

  return (
    <>
      <Row gap="md" wrap>
        {project.archived && <Badge tone="warning" icon="archive-outline" label={t('projects.archived')} />}
        <AppText variant="mono" color="muted">
          {countLabels.join(' · ')}
        </AppText>
        <TotalTimeLabel time={detail} />
      </Row>
      {!!project.description && <ExpandableText text={project.description} />}
      {project.meterUnit && <MeterRow projectId={project.id} />}
    </>
  );
}
