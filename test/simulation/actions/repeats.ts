import { CALENDAR_UNITS, REPEAT_ORIGINS } from '../../../protocol/records/repeatRule';
import { addMeterReading, deleteMeterReading } from '../../../src/services/meters/meterReadings';
import { copyProject } from '../../../src/services/repeats/copyProject';
import { setTaskStatus, updateTask } from '../../../src/services/tasks/tasks';
import type { Action, ActionContext } from './actionContext';
import { recordTimerChanges } from './time';

async function editRepeatRule({ account, random, pickRow, runForm }: ActionContext) {
  const task = await pickRow('tasks');
  const calendarInterval = { count: random.drawInteger(1, 12), unit: random.pickItem(CALENDAR_UNITS) };
  const rule = {
    origin: random.pickItem(REPEAT_ORIGINS),
    calendarInterval,
    meterInterval: random.drawInteger(1, 500),
  };
  const repeat = random.pickItem([
    rule,
    { ...rule, calendarInterval: null },
    { ...rule, meterInterval: null },
    null,
  ]);
  await runForm(task.id, () => updateTask(account, task, { repeat }));
}

async function completeRepeatingTask(context: ActionContext) {
  const repeatingTasks = context.listRows('tasks').filter((task) => task.repeat);
  if (repeatingTasks.length === 0) return;
  const { id } = context.random.pickItem(repeatingTasks);
  await recordTimerChanges(context, () => setTaskStatus(context.account, id, 'done'));
}

async function addReading({ account, ledger, pickRow, runForm, recordCreation }: ActionContext) {
  const project = await pickRow('projects');
  const value = ledger.createUniqueNumber();
  const id = await runForm(project.id, () => addMeterReading(account, project.id, { value, unit: 'hours' }));
  recordCreation({ table: 'meterReadings', id, projectId: project.id, value });
}

async function deleteReading({ account, pickRow, recordDeletion }: ActionContext) {
  const reading = await pickRow('meterReadings');
  await recordDeletion(reading, () => deleteMeterReading(account, reading.id));
}

async function repeatJob({ account, pickRow, createWord, recordCreation }: ActionContext) {
  const earlierProject = await pickRow('projects');
  const values = { name: createWord(), description: createWord(), archived: false };
  recordCreation({ table: 'projects', id: await copyProject(account, earlierProject.id, values), ...values });
}

export const REPEAT_ACTIONS: Action[] = [
  { weight: 3, requires: 'tasks', run: editRepeatRule },
  { weight: 3, requires: 'tasks', run: completeRepeatingTask },
  { weight: 1, requires: 'projects', run: addReading },
  { weight: 0.5, requires: 'meterReadings', run: deleteReading },
  { weight: 0.5, requires: 'tasks', run: repeatJob },
];
