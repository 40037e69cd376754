import { useNavigation } from '@react-navigation/native';
import { pick } from 'es-toolkit';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../protocol/limits';
import { SubmitFooter } from '../components/account/SubmitFooter';
import { FormTextField } from '../components/FormTextField';
import { IconButton } from '../components/IconButton';
import { ListGroup } from '../components/ListGroup';
import { Notice } from '../components/Notice';
import { RecordLoader } from '../components/RecordLoader';
import { Screen } from '../components/Screen';
import { SwitchRow } from '../components/SwitchRow';
import type { Project } from '../db/rows';
import { useAccount } from '../hooks/useAccount';
import { useAccountSnapshot } from '../hooks/data/useAccountQuery';
import { useConfirmedDeletion } from '../hooks/data/useConfirmedDeletion';
import { useFormSubmission } from '../hooks/forms/useFormSubmission';
import { useRetainedRecord } from '../hooks/data/useRetainedRecord';
import { useUnsavedChangesGuard } from '../hooks/forms/useUnsavedChangesGuard';
import { useValidatedForm } from '../hooks/forms/useValidatedForm';
import {
  createProject,
  DEFAULT_PROJECT_VALUES,
  findProject,
  projectFormSchema,
  updateProject,
} from '../services/projects/projects';
import { copyProject } from '../services/repeats/copyProject';
import { updateProjectListOptions } from '../stores/projectListStore';
import type { RootNavigation, ScreenProps } from '../types/navigation';

export function ProjectFormScreen({ route }: ScreenProps<'ProjectForm'>) {
  const { projectId, earlierProjectId } = route.params;
  if (earlierProjectId) return <StoredProjectForm projectId={earlierProjectId} isCopy />;
  return projectId ? <StoredProjectForm projectId={projectId} /> : <ProjectForm />;
}

function StoredProjectForm({ projectId, isCopy }: { projectId: string; isCopy?: boolean }) {
  const query = useAccountSnapshot((account) => findProject(account, projectId));
  return (
    <RecordLoader query={query} subject="projects">
      {(project) => (isCopy ? <ProjectForm earlierProject={project} /> : <ProjectForm project={project} />)}
    </RecordLoader>
  );
}

function ProjectForm({ project, earlierProject }: { project?: Project; earlierProject?: Project }) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const account = useAccount();
  useRetainedRecord(project?.id);
  const newValues = earlierProject ? { ...earlierProject, archived: false } : DEFAULT_PROJECT_VALUES;
  const newTitle = t(earlierProject ? 'repeats.again.title' : 'projects.form.newTitle');
  const initialValues = pick(project ?? newValues, projectFormSchema.keyof().options);
  const form = useValidatedForm(projectFormSchema, initialValues);
  const { field: archived } = useController({ control: form.control, name: 'archived' });
  const { disableGuard } = useUnsavedChangesGuard(form.formState.isDirty);
  const deleteProject = useConfirmedDeletion('projects', disableGuard);

  const submission = useFormSubmission(form, async (values) => {
    if (project) {
      await updateProject(account, project, values);
      disableGuard();
      navigation.goBack();
    } else {
      const projectId = earlierProject
        ? await copyProject(account, earlierProject.id, values)
        : await createProject(account, values);
      // An earlier filter would hide the new project from the list.
      updateProjectListOptions(account.userId, { archived: false, search: '' });
      disableGuard();
      navigation.replace('ProjectDetail', { projectId });
    }
  });

  return (
    <Screen
      title={project ? t('projects.form.editTitle') : newTitle}
      onClose={navigation.goBack}
      headerRight={
        project && (
          <IconButton
            icon="trash-outline"
            label={t('projects.delete.action')}
            onPress={() => deleteProject(project.id, project.name)}
          />
        )
      }
      footer={<SubmitFooter submission={submission} icon="checkmark" label={t('common.save')} />}
    >
      {earlierProject && (
        <Notice
          icon="copy-outline"
          tone="accent"
          message={t('repeats.again.message', { name: earlierProject.name })}
        />
      )}
      <FormTextField
        control={form.control}
        name="name"
        label={t('projects.form.name')}
        placeholder={t('projects.form.namePlaceholder')}
        characterLimit={LIMITS.projectNameLength}
        autoFocus={!project}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('description')}
      />
      <FormTextField
        control={form.control}
        name="description"
        label={t('projects.form.description')}
        placeholder={t('projects.form.descriptionPlaceholder')}
        characterLimit={LIMITS.projectDescriptionLength}
        multiline
      />
      {project && (
        <ListGroup>
          <SwitchRow
            label={t('projects.archived')}
            description={t('projects.form.archivedHint')}
            value={archived.value}
            onChange={archived.onChange}
          />
        </ListGroup>
      )}
    </Screen>
  );
}
