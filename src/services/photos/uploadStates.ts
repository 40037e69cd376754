import { countBy } from 'es-toolkit';
import type { Attachment } from '../../db/rows';

/** In display order: what needs attention comes first. */
const UPLOAD_STATES = ['failed', 'pending', 'uploading', 'onOtherDevice', 'uploaded'] as const;

export type UploadState = (typeof UPLOAD_STATES)[number];

/** The `uploadState` column describes only this device's queue, which never holds another device's photo. */
export function getUploadState({ localUri, remotePath, uploadState }: Attachment): UploadState {
  return localUri === null && remotePath === null ? 'onOtherDevice' : uploadState;
}

export function countUploadStates(photos: Attachment[]): { state: UploadState; count: number }[] {
  const counts = countBy(photos, getUploadState);
  return UPLOAD_STATES.filter((state) => state in counts).map((state) => ({ state, count: counts[state] }));
}
