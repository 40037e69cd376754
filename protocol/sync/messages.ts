import { z } from 'zod';
import { LIMITS } from '../limits';
import { cursorSchema } from './cursor';

export const MAX_LINEAGE_LENGTH = 16;

/** A UUID, or several joined with `_` for a record whose id is derived from others. */
export const recordIdSchema = z.string().regex(/^[\w-]{1,160}$/);

const stampSchema = z.object({
  /** Server time of the edit. `null` until the server has received it; 0 for an automatic edit. */
  time: z.int().nonnegative().nullable(),
  /** Device time of the edit, while `time` is `null`. Defaults to the change's `createdAt`. */
  deviceTime: z.int().optional(),
  /** The edit's id, then the ids of the edits it replaced, newest first. */
  lineage: z
    .array(z.string().regex(/^\w{1,16}$/))
    .min(1)
    .max(MAX_LINEAGE_LENGTH),
});

export const changeSchema = z.object({
  id: z.guid(),
  /**
   * - `put`: a whole record.
   * - `patch`: the edited fields.
   * - `delete`: no fields.
   * - `rescue`: a whole record that must exist, even if it was deleted.
   * - `tombstone`: an old deletion, sent again to a restored server.
   */
  operation: z.enum(['put', 'patch', 'delete', 'rescue', 'tombstone']),
  table: z.string(),
  recordId: recordIdSchema,
  /** How many times the record has been brought back after a deletion. */
  generation: z.int().min(0).max(1_000_000),
  fields: z.record(z.string(), z.unknown()),
  /** The last edit of each field. A field unchanged since the record was created has no stamp. */
  stamps: z.record(z.string().regex(/^[a-z][a-zA-Z0-9]{0,39}$/), stampSchema),
  /** Device time. */
  createdAt: z.int(),
});

/** Changes are validated one by one, so that an invalid change does not block the others. */
export const pushRequestSchema = z.object({
  cursor: cursorSchema.nullable(),
  /** Device time, from which the server derives the device's clock offset. */
  sentAt: z.int(),
  changes: z.array(z.unknown()).max(LIMITS.changesPerPush),
  /** Asks for the first page of the pull that would follow, which saves a request. */
  includePage: z.boolean().optional(),
});

export const pullQuerySchema = z.object({ cursor: cursorSchema.optional() });

const changeResultSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('applied') }),
  /** The change holds work under a deleted record. The device must send it and its parents whole. */
  z.object({ status: z.literal('needs_rescue') }),
  z.object({
    status: z.literal('refused'),
    code: z.string(),
    message: z.string(),
    /** The server has a live version of the record, to which the device can return. */
    isRecordStored: z.boolean().optional(),
  }),
]);

export const pushResponseSchema = z.object({
  cursor: z.string(),
  /** In the order of the request's changes. */
  results: z.array(changeResultSchema),
});

export type Stamp = z.infer<typeof stampSchema>;
export type Stamps = Record<string, Stamp>;
export type Change = z.infer<typeof changeSchema>;
export type ChangeResult = z.infer<typeof changeResultSchema>;
export type PushRequest = z.infer<typeof pushRequestSchema>;
export type PushResponse = z.infer<typeof pushResponseSchema> & { page?: PullResponse };

/** `generation` and `stamps` are omitted while they are 0 and empty. */
export interface PulledRecord {
  id: string;
  generation?: number;
  stamps?: Stamps;
  [field: string]: unknown;
}

export type Tombstone = {
  id: string;
  table: string;
  generation: number;
  /** The stamps that the deleting device had seen. */
  stamps: Stamps;
};

export interface PullResponse {
  records: Record<string, PulledRecord[]>;
  tombstones: Tombstone[];
  cursor: string;
  hasMore: boolean;
}
