import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { i18n } from '../../src/i18n';
import { createDateFormatters } from '../../src/i18n/dateFormatters';
import { openDraft } from '../../src/services/entries/drafts';
import { saveEntry } from '../../src/services/entries/saveEntry';
import { createDraftPart } from '../../src/services/parts/draftParts';
import { getPhotoPath } from '../../src/services/photos/photoFiles';
import type { DraftPhoto, EntryContent } from '../../src/types/drafts';
import { createNodeTemporaryFileStore } from './nodeTransferFiles';
import type { TestAccount } from './testAccount';

/** Stores `jpeg` unchanged as a photo of the account, without a thumbnail. */
export async function storeJpeg({ files, userId }: TestAccount, jpeg: Buffer): Promise<DraftPhoto> {
  const id = randomUUID();
  const { width, height } = await sharp(jpeg).metadata();
  await files.writeBytes(getPhotoPath(userId, id, 'full'), jpeg);
  return { id, width, height, rotation: 0, pins: [], arrows: [] };
}

export async function addStep(account: TestAccount, taskId: string, content: Partial<EntryContent>) {
  return saveEntry(account, { ...(await openDraft(account, { taskId, entryId: null })), ...content });
}

export function createPart(name: string, count = '1', torque = '') {
  return { ...createDraftPart(randomUUID()), name, count, torque };
}

/** What `createReport` needs, but for its renderer, downloader and progress listener. */
export function createReportContext(account: TestAccount) {
  return {
    account,
    temporaryFiles: createNodeTemporaryFileStore(account.directory),
    formatters: createDateFormatters({ t: i18n.t, clock: account.clock, uses24HourClock: true }),
    signal: new AbortController().signal,
  };
}
