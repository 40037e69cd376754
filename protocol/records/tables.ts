import { z } from 'zod';
import { createBase32Pattern } from '../base32';
import { LIMITS } from '../limits';
import { recordIdSchema } from '../sync/messages';
import {
  createTextSchema,
  defineField,
  defineLongText,
  defineName,
  defineParent,
  timestampSchema,
  type Field,
} from './fields';
import { METER_UNITS, meterValueSchema, repeatRuleSchema } from './repeatRule';
import { pointSchema, rotationSchema, torqueSchema } from './partValues';

export const TASK_STATUSES = ['todo', 'in_progress', 'blocked', 'done'] as const;
export const TASK_PRIORITIES = ['low', 'medium', 'high', 'critical'] as const;
export const SHORT_CODE_LENGTH = 8;

export type TaskStatus = (typeof TASK_STATUSES)[number];
export type TaskPriority = (typeof TASK_PRIORITIES)[number];

const createdAt = defineField('integer', timestampSchema, { merge: 'fixed' });
const updatedAt = defineField('integer', timestampSchema);
const shortCode = defineField('text', z.string().regex(createBase32Pattern(SHORT_CODE_LENGTH)), {
  merge: 'fixed',
});

/** The synced tables, parents first. Validation, merging and the SQLite columns derive from this. */
export const TABLES = {
  projects: {
    name: defineName(LIMITS.projectNameLength),
    description: defineLongText(LIMITS.projectDescriptionLength),
    archived: defineField('boolean', z.boolean()),
    meterUnit: defineField('text', z.enum(METER_UNITS).nullable()),
    createdAt,
    updatedAt,
  },
  tasks: {
    projectId: defineParent('projects'),
    title: defineName(LIMITS.taskTitleLength),
    notes: defineLongText(LIMITS.taskNotesLength),
    status: defineField('text', z.enum(TASK_STATUSES)),
    priority: defineField('text', z.enum(TASK_PRIORITIES)),
    dueDate: defineField('text', z.iso.date().nullable()),
    progress: defineField('integer', z.int().min(0).max(100)),
    sortIndex: defineField('integer', z.int32()),
    completedAt: defineField('integer', timestampSchema.nullable()),
    /** The meter reading at which the task is due. */
    dueMeter: defineField('real', meterValueSchema.nullable()),
    /** One field, so that concurrent edits never mix the parts of two rules. */
    repeat: defineField('json', repeatRuleSchema.nullable()),
    /** The series' day of the month, which a shorter month may have clamped in `dueDate`. */
    anchorDay: defineField('integer', z.int().min(1).max(31).nullable(), { merge: 'fixed' }),
    /** The next occurrence was created. Stays set after that task is deleted. */
    hasRepeated: defineField('boolean', z.boolean(), { merge: 'max', defaultValue: false }),
    /** The task that this one repeats or copies. Not a parent: it may have been deleted. */
    earlierTaskId: defineField('text', recordIdSchema.nullable(), { merge: 'fixed' }),
    /** The highest step number ever assigned, so that none is reused after a deletion. */
    lastStepNumber: defineField('integer', z.int32().min(0), { merge: 'max' }),
    createdAt,
    /** The latest work on the task, its entries and its time included. */
    updatedAt,
  },
  timeSessions: {
    taskId: defineParent('tasks'),
    startedAt: defineField('integer', timestampSchema, { isWork: true }),
    endedAt: defineField('integer', timestampSchema.nullable(), { isWork: true }),
    manual: defineField('boolean', z.boolean(), { merge: 'fixed' }),
  },
  entries: {
    taskId: defineParent('tasks'),
    stepNumber: defineField('integer', z.int32().min(1), { merge: 'fixed' }),
    /** Distinguishes entries that got one step number on different devices: 1 shows as "4b". */
    stepSuffix: defineField('integer', z.int32().min(0), { merge: 'max' }),
    shortCode,
    createdAt,
    updatedAt,
    note: defineLongText(LIMITS.entryNoteLength),
    /** When the entry's label was first sent to a printer. */
    printedAt: defineField('integer', timestampSchema.nullable()),
    /** Where the entry's parts are kept. Empty if unknown. */
    storageLocation: defineField('text', createTextSchema(LIMITS.storageLocationLength), {
      defaultValue: '',
    }),
    refittedAt: defineField('integer', timestampSchema.nullable()),
    /** Why reassembly passes over the entry. `refittedAt` takes precedence. */
    skipReason: defineField('text', z.enum(['leftOver', 'nothingToRefit']).nullable()),
    /** Replaces `createdAt` as the sort key of reassembly once the entry has been moved. */
    reassemblyRank: defineField('integer', z.int().nullable()),
  },
  attachments: {
    entryId: defineParent('entries'),
    remotePath: defineField('text', z.string().max(200).nullable(), { merge: 'max' }),
    width: defineField('integer', z.int32().min(1), { merge: 'fixed' }),
    height: defineField('integer', z.int32().min(1), { merge: 'fixed' }),
    order: defineField('integer', z.int32().min(0)),
    /** Applied when the photo is drawn. The file, `width` and `height` never change. */
    rotation: defineField('integer', rotationSchema, { defaultValue: 0 }),
  },
  parts: {
    entryId: defineParent('entries'),
    name: defineName(LIMITS.partNameLength),
    count: defineField('integer', z.int().min(1).max(LIMITS.partCount), { isWork: true }),
    torque: defineField('json', torqueSchema.nullable(), { isWork: true }),
    order: defineField('integer', z.int32().min(0), { merge: 'fixed' }),
  },
  /** A mark never rescues its photo, whose file is deleted at once. */
  pins: {
    attachmentId: defineParent('attachments', 'cascade'),
    partId: defineParent('parts', 'cascade'),
    position: defineField('json', pointSchema),
  },
  arrows: {
    attachmentId: defineParent('attachments', 'cascade'),
    tail: defineField('json', pointSchema),
    head: defineField('json', pointSchema),
  },
  tags: {
    name: defineName(LIMITS.tagNameLength),
    color: defineField('text', z.string().regex(/^#[0-9a-f]{6}$/i)),
  },
  entryTags: {
    entryId: defineParent('entries', 'cascade'),
    tagId: defineParent('tags'),
  },
  meterReadings: {
    projectId: defineParent('projects'),
    value: defineField('real', meterValueSchema, { merge: 'fixed' }),
    createdAt,
  },
  /** A label printed before it has an entry. It is blank while it has no claim. */
  preprintedLabels: { shortCode, createdAt },
  labelClaims: {
    labelId: defineParent('preprintedLabels'),
    /** Not a parent: the claim outlives a deleted entry, so its label is never blank again. */
    entryId: defineField('text', recordIdSchema, { merge: 'fixed' }),
    createdAt,
  },
  /** A bag that was scanned during reassembly. `bagId` is the id in its label's QR code. */
  bagScans: {
    entryId: defineParent('entries', 'cascade'),
    bagId: defineField('text', recordIdSchema, { merge: 'fixed' }),
    createdAt,
  },
  /** A version of a text field that lost to a concurrent edit. */
  textConflicts: {
    recordId: defineParent(null),
    recordTable: defineField('text', z.string().max(40), { merge: 'fixed' }),
    field: defineField('text', z.string().max(40), { merge: 'fixed' }),
    text: defineField('text', createTextSchema(LIMITS.entryNoteLength), { merge: 'fixed' }),
    createdAt,
  },
  /** Marks a record that survived a deletion, until the user dismisses it. Created by the server. */
  rescues: {
    recordId: defineParent(null, 'cascade'),
    recordTable: defineField('text', z.string().max(40), { merge: 'fixed' }),
    createdAt,
  },
} satisfies Record<string, Record<string, Field>>;

export type TableName = keyof typeof TABLES;

type FieldsOf<Table extends TableName> = (typeof TABLES)[Table];

export type FieldValues<Table extends TableName> = {
  [Name in keyof FieldsOf<Table>]: FieldsOf<Table>[Name] extends Field<infer Value> ? Value : never;
};
