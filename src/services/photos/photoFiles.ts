import { intersection } from 'es-toolkit';
import type { DraftPhoto } from '../../types/drafts';
import type { AccountContext } from '../accountContext';

export type PhotoSize = 'full' | 'thumbnail';

const JPEG_OPTIONS = {
  full: { maxEdge: 2048, quality: 0.8 },
  thumbnail: { maxEdge: 400, quality: 0.7 },
};

/** From this many photos on, one listing of the directory costs less than a call for each absent file. */
const MIN_PHOTO_COUNT_FOR_LISTING = 500;

export function getPhotoDirectory(userId: string): string {
  return `photos/${userId}`;
}

export function getPhotoFileName(photoId: string, size: PhotoSize): string {
  return size === 'full' ? `${photoId}.jpg` : `${photoId}.thumbnail.jpg`;
}

export function getPhotoPath(userId: string, photoId: string, size: PhotoSize): string {
  return `${getPhotoDirectory(userId)}/${getPhotoFileName(photoId, size)}`;
}

async function storeResized(account: AccountContext, sourceUri: string, photoId: string, size: PhotoSize) {
  const image = await account.images.resizeToJpeg(sourceUri, JPEG_OPTIONS[size]);
  await account.files.importFile(image.uri, getPhotoPath(account.userId, photoId, size));
  return image;
}

export function resolvePhotoUri(account: AccountContext, photoId: string, size: PhotoSize): Promise<string> {
  return account.files.resolveUri(getPhotoPath(account.userId, photoId, size));
}

export async function createThumbnail(account: AccountContext, photoId: string): Promise<void> {
  await storeResized(account, await resolvePhotoUri(account, photoId, 'full'), photoId, 'thumbnail');
}

/** Stores a picked image and its thumbnail. Add the result to a draft, or the next launch deletes it. */
export async function importPhoto(account: AccountContext, sourceUri: string): Promise<DraftPhoto> {
  const id = account.random.createUuid();
  account.recentPhotoIds.add(id);
  const { width, height } = await storeResized(account, sourceUri, id, 'full');
  await createThumbnail(account, id);
  return { id, width, height, rotation: 0, pins: [], arrows: [] };
}

export async function deletePhotoFiles(
  { files, userId }: Pick<AccountContext, 'files' | 'userId'>,
  photoIds: string[],
): Promise<void> {
  const directory = getPhotoDirectory(userId);
  let fileNames = photoIds.flatMap((id) => [getPhotoFileName(id, 'full'), getPhotoFileName(id, 'thumbnail')]);
  if (photoIds.length >= MIN_PHOTO_COUNT_FOR_LISTING)
    fileNames = intersection(await files.listFileNames(directory), fileNames);
  for (const fileName of fileNames) await files.deleteFile(`${directory}/${fileName}`);
}
