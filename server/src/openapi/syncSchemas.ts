import { z } from 'zod';
import { LIMITS } from '../../../protocol/limits';
import { getRecordSchema, TABLE_NAMES } from '../../../protocol/records/metadata';
import { changeSchema, pushRequestSchema, pushResponseSchema } from '../../../protocol/sync/messages';

const { recordId: id, generation, stamps } = changeSchema.shape;
const table = z.enum(TABLE_NAMES);

/** `pushRequestSchema` leaves the changes untyped, because the server validates them one by one. */
export const documentedPushRequestSchema = pushRequestSchema.extend({
  changes: z.array(changeSchema.extend({ table })).max(LIMITS.changesPerPush),
});

/** Fields are optional: a record from an older app lacks those that were added since. */
const recordListSchemas = TABLE_NAMES.map((name) => [
  name,
  z.array(
    z
      .object({ ...getRecordSchema(name).shape, generation, stamps })
      .partial()
      .extend({ id }),
  ),
]);

export const pullResponseSchema = z.object({
  records: z.object(Object.fromEntries(recordListSchemas)).partial(),
  tombstones: z.array(z.object({ id, table, generation, stamps })),
  cursor: z.string(),
  hasMore: z.boolean(),
});

export const documentedPushResponseSchema = pushResponseSchema.extend({
  page: pullResponseSchema.optional(),
});
