import { createProject, setProjectArchived, updateProject } from '../../../src/services/projects/projects';
import type { Action, ActionContext } from './actionContext';

export async function addProject({ account, createWord, recordCreation }: ActionContext) {
  const values = { name: createWord(), description: createWord(), archived: false };
  recordCreation({ table: 'projects', id: await createProject(account, values), ...values });
}

async function editProject({ account, random, ...context }: ActionContext) {
  const project = await context.pickRow('projects');
  const values = random.drawBoolean()
    ? { name: context.createWord() }
    : { description: context.editText(project.description) };
  await context.runForm(project.id, () => updateProject(account, project, values));
  context.recordEdit(project, values);
}

async function toggleArchived({ account, pickRow }: ActionContext) {
  const project = await pickRow('projects');
  await setProjectArchived(account, project.id, !project.archived);
}

export const PROJECT_ACTIONS: Action[] = [
  { weight: 1, run: addProject },
  { weight: 3, requires: 'projects', run: editProject },
  { weight: 1, requires: 'projects', run: toggleArchived },
];
