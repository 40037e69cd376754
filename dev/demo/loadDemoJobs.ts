import { addDays, addMinutes, set, subDays } from 'date-fns';
import type { AccountContext } from '../../src/services/accountContext';
import { addMeterReading } from '../../src/services/meters/meterReadings';
import { createProject } from '../../src/services/projects/projects';
import { recordBagScan } from '../../src/services/reassembly/bagScans';
import { findReassembly } from '../../src/services/reassembly/reassemblyQueries';
import { createTask, DEFAULT_TASK_VALUES, setTaskStatus } from '../../src/services/tasks/tasks';
import { startTimer, stopTimer } from '../../src/services/time/timer';
import { getCalendarDay } from '../../src/utils/calendarDay';
import type { DemoJob, DemoSession, DemoTask } from './demoJob';
import { LAPTOP_JOB } from './jobs/laptopJob';
import { LATHE_JOB } from './jobs/latheJob';
import { PUMP_JOB } from './jobs/pumpJob';
import { logDemoStep, printBlankLabels } from './logDemoStep';

const DEMO_JOBS = [LAPTOP_JOB, LATHE_JOB, PUMP_JOB];
const SPARE_LABEL_COUNT = 8;
const WORKDAY_START_HOUR = 7;

/** `setTime` sets the clock that `account` reads. */
interface DemoDevice {
  account: AccountContext;
  setTime: (time: Date) => void;
}

function getPastTime(daysAgo: number, hours = WORKDAY_START_HOUR): Date {
  return set(subDays(new Date(), daysAgo), { hours, minutes: 0, seconds: 0, milliseconds: 0 });
}

async function refitNextStep(account: AccountContext, projectId: string): Promise<void> {
  const reassembly = await findReassembly(account, { projectId });
  for (const bag of reassembly?.next?.step.bags ?? []) await recordBagScan(account, bag);
}

async function loadSession(
  { account, setTime }: DemoDevice,
  projectId: string,
  taskId: string,
  session: DemoSession,
) {
  const { daysAgo, startHour, minutes, steps = [], refitCount = 0 } = session;
  const actions = [
    () => startTimer(account, taskId),
    ...steps.map((step) => () => logDemoStep(account, taskId, step)),
    ...Array.from({ length: refitCount }, () => () => refitNextStep(account, projectId)),
    () => stopTimer(account),
  ];
  for (const [index, runAction] of actions.entries()) {
    setTime(addMinutes(getPastTime(daysAgo, startHour), (minutes * index) / (actions.length - 1)));
    await runAction();
  }
}

async function loadTask(device: DemoDevice, projectId: string, task: DemoTask): Promise<void> {
  const { status, dueInDays, sessions = [], ...values } = task;
  const dueDate = dueInDays === undefined ? null : getCalendarDay(addDays(new Date(), dueInDays));
  const taskId = await createTask(device.account, projectId, { ...DEFAULT_TASK_VALUES, ...values, dueDate });
  for (const session of sessions) await loadSession(device, projectId, taskId, session);
  await setTaskStatus(device.account, taskId, status);
}

async function loadJob(device: DemoDevice, job: DemoJob): Promise<void> {
  const { name, description, createdDaysAgo, meterReadings = [], tasks } = job;
  device.setTime(getPastTime(createdDaysAgo));
  const projectId = await createProject(device.account, { name, description, archived: false });
  for (const { daysAgo, ...reading } of meterReadings) {
    device.setTime(getPastTime(daysAgo));
    await addMeterReading(device.account, projectId, reading);
  }
  for (const task of tasks) {
    device.setTime(getPastTime(createdDaysAgo));
    await loadTask(device, projectId, task);
  }
}

/** Replays the jobs through the app's use cases, each action at its time in the past. */
export async function loadDemoJobs(device: DemoDevice): Promise<void> {
  for (const job of DEMO_JOBS) await loadJob(device, job);
  await printBlankLabels(device.account, SPARE_LABEL_COUNT);
}
