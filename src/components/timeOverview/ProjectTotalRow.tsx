import { StyleSheet } from 'react-native';
import { formatDuration } from '../../i18n/formatDuration';
import type { ProjectTotal } from '../../services/timeOverview/timeOverview';
import { AppText } from '../AppText';
import { Row } from '../Row';
import { SeriesFill } from './SeriesFill';

/** A line of the chart's legend. */
export function ProjectTotalRow({ project }: { project: ProjectTotal }) {
  return (
    <Row accessible>
      <SeriesFill seriesIndex={project.rank} style={styles.swatch} />
      <AppText variant="label" numberOfLines={2} style={styles.name}>
        {project.name}
      </AppText>
      <AppText variant="code">{formatDuration(project.durationMs)}</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ swatch: { width: 20, height: 20 }, name: { flex: 1 } });
