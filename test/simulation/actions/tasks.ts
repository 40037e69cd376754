import { pickBy } from 'es-toolkit';
import { TASK_PRIORITIES, TASK_STATUSES } from '../../../protocol/records/tables';
import { reorderTasks } from '../../../src/services/tasks/taskList';
import { createTask, DEFAULT_TASK_VALUES, updateTask } from '../../../src/services/tasks/tasks';
import type { Action, ActionContext } from './actionContext';
import { recordTimerChanges } from './time';

export async function addTask({ account, pickRow, createWord, recordCreation }: ActionContext) {
  const project = await pickRow('projects');
  const values = { title: createWord(), notes: createWord() };
  const id = await createTask(account, project.id, { ...DEFAULT_TASK_VALUES, ...values });
  recordCreation({ table: 'tasks', id, projectId: project.id, ...values });
}

async function editTask(context: ActionContext) {
  const { account, random, ledger } = context;
  const task = await context.pickRow('tasks');
  const candidateValues = {
    title: context.createWord(),
    notes: random.drawBoolean(0.1) ? '' : context.editText(task.notes),
    dueDate: `${2100 + ledger.createUniqueNumber()}-01-01`,
    status: random.pickItem([...TASK_STATUSES, 'done'] as const),
    priority: random.pickItem(TASK_PRIORITIES),
    progress: random.drawInteger(0, 100),
  };
  const values = pickBy(candidateValues, () => random.drawBoolean(0.4));
  await context.runForm(task.id, () => recordTimerChanges(context, () => updateTask(account, task, values)));
  context.recordEdit(task, values);
}

async function shuffleTasks({ account, random, pickRow, listRows }: ActionContext) {
  const { projectId } = await pickRow('tasks');
  const tasks = listRows('tasks').filter((task) => task.projectId === projectId);
  await reorderTasks(account, projectId, random.shuffleItems(tasks.map((task) => task.id)));
}

export const TASK_ACTIONS: Action[] = [
  { weight: 3, requires: 'projects', run: addTask },
  { weight: 8, requires: 'tasks', run: editTask },
  { weight: 1, requires: 'tasks', run: shuffleTasks },
];
