import type { PhotoPickResult, PhotoSource } from '../../types/device';
import type { AppServices } from '../../types/services';
import type { DraftTarget } from '../entries/drafts';

type PickerServices = Pick<AppServices, 'photoPicker' | 'preferences'>;

interface PickTarget extends DraftTarget {
  userId: string;
}

const PICK_TARGET_KEY = 'photoPickTarget';

/** Records `target` first, because Android may destroy the app while the picker is open. */
export async function pickPhotosForDraft(
  { photoPicker, preferences }: PickerServices,
  target: PickTarget,
  source: PhotoSource,
  maxCount: number,
): Promise<PhotoPickResult> {
  await preferences.setItem(PICK_TARGET_KEY, JSON.stringify(target));
  return photoPicker.pickPhotos(source, maxCount);
}

/** Clears the recorded target, so that an interrupted pick is not added to an earlier draft. */
export async function pickPhotoWithoutDraft({
  photoPicker,
  preferences,
}: PickerServices): Promise<PhotoPickResult> {
  await preferences.removeItem(PICK_TARGET_KEY);
  return photoPicker.pickPhotos('library', 1);
}

/** Returns the photos of the user's last picker, with their draft, if the app never received them. */
export async function takeInterruptedPick(
  { photoPicker, preferences }: PickerServices,
  userId: string,
): Promise<(DraftTarget & { uris: string[] }) | null> {
  const target: PickTarget | null = JSON.parse((await preferences.getItem(PICK_TARGET_KEY)) ?? 'null');
  if (target?.userId !== userId) return null;
  const uris = await photoPicker.takePendingPhotoUris();
  return uris.length > 0 ? { taskId: target.taskId, entryId: target.entryId, uris } : null;
}
