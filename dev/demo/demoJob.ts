import type { MeterUnit, RepeatRule } from '../../protocol/records/repeatRule';
import type { TaskPriority, TaskStatus } from '../../protocol/records/tables';
import type { Position } from './pictures/canvas';

interface DemoPart {
  name: string;
  /** One pin for each piece. */
  positions: Position[];
  torqueNm?: number;
}

export interface DemoStep {
  note: string;
  /** An SVG document. */
  picture: string;
  arrows?: { tail: Position; head: Position }[];
  tags: string[];
  parts: DemoPart[];
  storageLocation: string;
  /** How many blank labels are attached. */
  bagCount: number;
}

export interface DemoSession {
  daysAgo: number;
  startHour: number;
  minutes: number;
  /** Logged at even intervals during the session. */
  steps?: DemoStep[];
  /** How many of the project's steps are refitted during the session, in reassembly order. */
  refitCount?: number;
}

export interface DemoTask {
  title: string;
  notes?: string;
  status: TaskStatus;
  priority: TaskPriority;
  progress?: number;
  /** Negative for a day in the past. */
  dueInDays?: number;
  dueMeter?: number;
  repeat?: RepeatRule;
  sessions?: DemoSession[];
}

export interface DemoJob {
  name: string;
  description: string;
  createdDaysAgo: number;
  meterReadings?: { daysAgo: number; value: number; unit: MeterUnit }[];
  tasks: DemoTask[];
}
