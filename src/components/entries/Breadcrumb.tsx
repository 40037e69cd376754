import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Project, Task } from '../../db/rows';
import { useParentNavigation } from '../../hooks/entries/useParentNavigation';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { Touchable, type TouchableProps } from '../Touchable';

export function Breadcrumb({ project, task }: { project: Project; task: Task }) {
  const { t } = useTranslation();
  const { openProject, openTask } = useParentNavigation(task);
  return (
    <Row gap="xs" style={styles.row}>
      <ParentLink
        name={project.name}
        aria-label={t('entries.detail.openProject', { name: project.name })}
        onPress={openProject}
      />
      <Icon name="chevron-forward" size={14} color="muted" />
      <ParentLink
        name={task.title}
        aria-label={t('entries.detail.openTask', { name: task.title })}
        onPress={openTask}
      />
    </Row>
  );
}

function ParentLink({ name, ...touchableProps }: TouchableProps & { name: string }) {
  return (
    <Touchable style={styles.link} {...touchableProps}>
      <AppText variant="mono" color="muted" numberOfLines={2} style={styles.name}>
        {name}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: -spacing.md },
  link: { flexShrink: 1, justifyContent: 'center' },
  name: { textDecorationLine: 'underline' },
});
