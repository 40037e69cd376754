import { range } from 'es-toolkit';
import type { Point } from '../../protocol/records/partValues';
import type { AccountContext } from '../../src/services/accountContext';
import { openDraft } from '../../src/services/entries/drafts';
import { saveEntry } from '../../src/services/entries/saveEntry';
import { createLabelCandidate, issueBlankLabels } from '../../src/services/labels/blankLabels';
import { toDraftPart } from '../../src/services/parts/draftParts';
import { importPhoto } from '../../src/services/photos/photoFiles';
import { addTagByName } from '../../src/services/tags/draftTags';
import { listTags } from '../../src/services/tags/tags';
import type { DraftPhoto, DraftTag, PreprintedLabel } from '../../src/types/drafts';
import type { DemoStep } from './demoJob';
import { PICTURE_SIZE, type Position } from './pictures/canvas';

export function printBlankLabels(account: AccountContext, count: number): Promise<PreprintedLabel[]> {
  const candidates = range(count).map(() => createLabelCandidate(account.random));
  return issueBlankLabels(account, candidates);
}

function toPoint([x, y]: Position): Point {
  return { x: x / PICTURE_SIZE.width, y: y / PICTURE_SIZE.height };
}

/** The account's image resizer is sharp, which renders the SVG. */
async function importPicture(account: AccountContext, svg: string): Promise<DraftPhoto> {
  const path = `${account.random.createUuid()}.svg`;
  await account.files.writeBytes(path, Buffer.from(svg));
  return importPhoto(account, await account.files.resolveUri(path));
}

export async function logDemoStep(account: AccountContext, taskId: string, step: DemoStep): Promise<void> {
  const { createUuid } = account.random;
  const knownTags = await listTags(account);
  const parts = step.parts.map((part) => ({
    ...part,
    id: createUuid(),
    count: part.positions.length,
    torque: part.torqueNm ? { value: part.torqueNm, unit: 'Nm' as const } : null,
  }));
  const pins = parts.flatMap(({ id: partId, positions }) =>
    positions.map((position) => ({ id: createUuid(), partId, position: toPoint(position) })),
  );
  const arrows = (step.arrows ?? []).map(({ tail, head }) => ({
    id: createUuid(),
    tail: toPoint(tail),
    head: toPoint(head),
  }));

  await saveEntry(account, {
    ...(await openDraft(account, { taskId, entryId: null })),
    note: step.note,
    photos: [{ ...(await importPicture(account, step.picture)), pins, arrows }],
    tags: step.tags.reduce<DraftTag[]>((tags, name) => addTagByName(tags, name, knownTags), []),
    parts: parts.map(toDraftPart),
    storageLocation: step.storageLocation,
    attachedLabels: await printBlankLabels(account, step.bagCount),
  });
}
