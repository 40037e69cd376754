import { round } from 'es-toolkit';
import { z } from 'zod';
import { getRecordSchema } from '../../../protocol/records/metadata';
import { torqueSchema, type TorqueUnit } from '../../../protocol/records/partValues';
import type { Part } from '../../db/rows';
import { formatDecimalInput } from '../../i18n/formatDecimalInput';
import type { DraftPart, EntryContent } from '../../types/drafts';
import { parseDecimal } from '../../utils/parseDecimal';
import { isPartPinned } from '../marks/markEditing';

export const DEFAULT_TORQUE_UNIT: TorqueUnit = 'Nm';
const TORQUE_DECIMALS = 3;

// The custom messages are translation keys.
const NUMBER_ERRORS = { ambiguous: 'parts.errors.ambiguous', unreadable: 'validation.number' };

const optionalNumberSchema = z.string().transform((text, context) => {
  if (text.trim() === '') return null;
  const result = parseDecimal(text);
  if ('value' in result) return result.value;
  context.addIssue(NUMBER_ERRORS[result.error]);
  return z.NEVER;
});

const torqueValueSchema = torqueSchema.shape.value.refine(
  (value) => round(value, TORQUE_DECIMALS) === value,
  'parts.errors.decimals',
);

const { name: nameSchema, count: countSchema } = getRecordSchema('parts').shape;

/** Turns a part as it was typed into the values of its record. */
export const draftPartSchema = z
  .object({
    id: z.string(),
    name: nameSchema,
    count: optionalNumberSchema.pipe(z.number()).pipe(countSchema),
    torque: optionalNumberSchema.pipe(torqueValueSchema.nullable()),
    torqueUnit: torqueSchema.shape.unit,
  })
  .transform(({ torque, torqueUnit, ...part }) => ({
    ...part,
    torque: torque === null ? null : { value: torque, unit: torqueUnit },
  }));

export function createDraftPart(id: string, torqueUnit = DEFAULT_TORQUE_UNIT): DraftPart {
  return { id, name: '', count: '1', torque: '', torqueUnit };
}

/** Writes 1.125 as "1.1250", which is not ambiguous. */
function formatTorqueInput(value: number): string {
  const text = formatDecimalInput(value);
  return 'value' in parseDecimal(text) ? text : formatDecimalInput(value, TORQUE_DECIMALS + 1);
}

export function toDraftPart({
  id,
  name,
  count,
  torque,
}: Pick<Part, 'id' | 'name' | 'count' | 'torque'>): DraftPart {
  const part = { ...createDraftPart(id), name, count: String(count) };
  return torque ? { ...part, torque: formatTorqueInput(torque.value), torqueUnit: torque.unit } : part;
}

/** Validates a typed part and keeps it in the form that a draft stores. */
export const validDraftPartSchema = draftPartSchema.transform(toDraftPart);

/** Whether the part was added and then neither filled in nor pinned. */
export function isUnusedPart(
  part: DraftPart,
  photos: EntryContent['photos'],
  savedParts: DraftPart[],
): boolean {
  return (
    `${part.name}${part.torque}`.trim() === '' &&
    part.count === '1' &&
    !savedParts.some(({ id }) => id === part.id) &&
    !isPartPinned(photos, part.id)
  );
}
