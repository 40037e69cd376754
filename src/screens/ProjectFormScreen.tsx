import { useNavigation } from '@react-navigation/native';
import { pick } from 'es-toolkit';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../protocol/limits';
import { SubmitFooter } from '../components/account/SubmitFooter';
import { FormTextField } from '../components/FormTextField';
import { IconButton } from '../components/IconButton';
import { ListGroup } from '../components/ListGroup';
import { RecordLoader } from '../components/RecordLoader';
import { Screen } from '../components/Screen';
import { SwitchRow } from '../components/SwitchRow';
import type { Project } from '../db/rows';
import { useAccount } from '../hooks/useAccount';
import { useAccountSnapshot } from '../hooks/useAccountQuery';
import { useConfirmedDeletion } from '../hooks/useConfirmedDeletion';
import { useFormSubmission } from '../hooks/useFormSubmission';
import { useRetainedRecord } from '../hooks/useRetainedRecord';
import { useUnsavedChangesGuard } from '../hooks/useUnsavedChangesGuard';
import { useValidatedForm } from '../hooks/useValidatedForm';
import {
  createProject,
  DEFAULT_PROJECT_VALUES,
  findProject,
  projectFormSchema,
  updateProject,
} from '../services/projects/projects';
import { updateProjectListOptions } from '../stores/projectListStore';
import type { RootNavigation, ScreenProps } from '../types/navigation';

export function ProjectFormScreen({ route }: ScreenProps<'ProjectForm'>) {
  const { projectId } = route.params;
  return projectId ? <StoredProjectForm projectId={projectId} /> : <ProjectForm />;
}

function StoredProjectForm({ projectId }: { projectId: string }) {
  const query = useAccountSnapshot((account) => findProject(account, projectId));
  return (
    <RecordLoader query={query} subject="projects">
      {(project) => <ProjectForm project={project} />}
    </RecordLoader>
  );
}

function ProjectForm({ project }: { project?: Project }) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const account = useAccount();
  useRetainedRecord(project?.id);
  const initialValues = pick(project ?? DEFAULT_PROJECT_VALUES, projectFormSchema.keyof().options);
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
      const projectId = await createProject(account, values);
      // An earlier filter would hide the new project from the list.
      updateProjectListOptions(account.userId, { archived: false, search: '' });
      disableGuard();
      navigation.replace('ProjectDetail', { projectId });
    }
  });

  return (
    <Screen
      title={t(project ? 'projects.form.editTitle' : 'projects.form.newTitle')}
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
